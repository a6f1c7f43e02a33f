import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#shared/components';
import { toggleMuted, useIsMuted, type SoundScope } from '../store/soundStore';

export function MuteButton({ scope }: { scope: SoundScope }): ReactElement {
  const { t } = useTranslation('posts');
  const isMuted = useIsMuted(scope);
  const isInFeed = scope === 'feed';
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={t(isMuted ? 'media.unmute' : 'media.mute')}
      variant={isInFeed ? 'scrim' : 'plain'}
      size={isInFeed ? 'small' : 'medium'}
      color="white"
      onPress={() => toggleMuted(scope)}
    />
  );
}
