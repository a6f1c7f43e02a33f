import { postRoutes } from '@afterglow/contract/posts';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callApi, isRefusal } from '#shared/api';
import { Touchable } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { chatKeys } from '../services/chatCache';
import { Quote } from './Quote';

export function StoryQuote({
  storyId,
  onLongPress,
}: {
  storyId: string;
  onLongPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { data: story, error } = useQuery({
    queryKey: chatKeys.story(storyId),
    queryFn: ({ signal }) => callApi(postRoutes.getPost, { params: { id: storyId } }, { signal }),
  });

  if (!story || isRefusal(error)) {
    return (
      <View className="py-1">
        <Quote
          title={t('story.reply')}
          text={error ? t('story.unavailable') : undefined}
          imageUrl={null}
        />
      </View>
    );
  }
  return (
    <Touchable
      className="py-1"
      onPress={() => navigation.push('StoryViewer', { authorId: story.authorId, storyId })}
      onLongPress={onLongPress}
    >
      <Quote
        title={t('story.reply')}
        text={story.caption || t('story.view')}
        imageUrl={story.media[0]?.thumbnailUrl ?? null}
      />
    </Touchable>
  );
}
