import type { Story } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmDeletePost, reportPost, sharePost } from '#features/posts';
import { Button, Icon, IconButton, Text, Touchable, useSheet } from '#shared/components';
import { formatCount, formatShortName } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';
import { removeCachedStory } from '../services/storyCache';
import { ViewersSheet } from './ViewersSheet';

interface StoryFooterProps {
  story: Story;
  /** Reports a sheet or dialog, during which the story must not advance. */
  onDialogChange: (isOpen: boolean) => void;
  onDeleted: () => void;
}

function ReplyButton({ story }: { story: Story }): ReactElement {
  const { t } = useTranslation('stories');
  const navigation = useAppNavigation();
  return (
    <Touchable
      className="mr-1 flex-1 flex-row items-center gap-2 rounded-full border border-white/50 px-4"
      onPress={() => navigation.push('DirectChat', { userId: story.authorId, storyId: story.id })}
    >
      <Icon name="chatbubble-outline" size={18} color="white" />
      <Text color="white" numberOfLines={1} className="shrink">
        {t('viewer.reply', { name: formatShortName(story.author.displayName) })}
      </Text>
    </Touchable>
  );
}

export function StoryFooter({ story, onDialogChange, onDeleted }: StoryFooterProps): ReactElement {
  const { t } = useTranslation(['stories', 'common']);
  const viewersSheet = useSheet({ onClosed: () => onDialogChange(false) });
  const { viewCount } = story;
  const isOwnStory = viewCount !== null;

  function openViewers(): void {
    onDialogChange(true);
    viewersSheet.open();
  }

  async function shareStory(): Promise<void> {
    onDialogChange(true);
    await sharePost(story);
    onDialogChange(false);
  }

  async function deleteStory(): Promise<void> {
    onDialogChange(true);
    if (await confirmDeletePost(story)) {
      removeCachedStory(story);
      onDeleted();
    }
    onDialogChange(false);
  }

  return (
    <View className="-mr-2 flex-row items-center pb-3 pt-1">
      {isOwnStory ? (
        <View className="flex-1 items-start">
          <Button
            label={t('viewer.viewCount', {
              count: viewCount,
              formattedCount: formatCount(viewCount),
            })}
            icon="eye-outline"
            variant="glass"
            size="small"
            onPress={openViewers}
          />
          <ViewersSheet storyId={story.id} sheet={viewersSheet} />
        </View>
      ) : (
        <ReplyButton story={story} />
      )}
      {!story.isExpired && (
        <IconButton
          icon="arrow-redo-outline"
          color="white"
          label={t('common:actions.share')}
          onPress={shareStory}
        />
      )}
      {isOwnStory ? (
        <IconButton
          icon="trash-outline"
          color="white"
          label={t('viewer.delete')}
          onPress={deleteStory}
        />
      ) : (
        <IconButton
          icon="flag-outline"
          color="white"
          label={t('common:actions.report')}
          onPress={() => reportPost(story)}
        />
      )}
    </View>
  );
}
