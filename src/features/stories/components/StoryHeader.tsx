import type { Story } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthorLink, MuteButton } from '#features/posts';
import { IconButton } from '#shared/components';

interface StoryHeaderProps {
  story: Story;
  isPaused: boolean;
  onTogglePause: () => void;
  onClose: () => void;
}

export function StoryHeader({
  story,
  isPaused,
  onTogglePause,
  onClose,
}: StoryHeaderProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  return (
    <View className="flex-row items-center pl-3 pr-1">
      <View className="flex-1 flex-row">
        <AuthorLink post={story} isOverMedia />
      </View>
      {story.media.some(media => media.hasAudio) && <MuteButton scope="fullScreen" />}
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'media.play' : 'media.pause')}
        color="white"
        onPress={onTogglePause}
      />
      <IconButton icon="close" label={t('common:actions.close')} color="white" onPress={onClose} />
    </View>
  );
}
