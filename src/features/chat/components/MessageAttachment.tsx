import type { Message } from '@afterglow/contract/chat';
import type { Media } from '@afterglow/contract/media';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getAspectRatio, MediaImage, useStoredFileUri, VoiceNotePlayer } from '#features/media';
import { Touchable } from '#shared/components';
import { navigate } from '#shared/navigation';
import type { Attachment } from '../services/messageHandler';

const MAX_PHOTO_WIDTH = 280;
const PHOTO_WINDOW_FRACTION = 0.6;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

type Measurements = Partial<Pick<Media, 'width' | 'height' | 'durationSec' | 'waveform'>>;

interface MessageAttachmentProps {
  message: Message;
  /** The local file of a message that is still in the outbox. */
  attachment?: Attachment;
  onLongPress: () => void;
}

export function MessageAttachment({
  message,
  attachment,
  onLongPress,
}: MessageAttachmentProps): ReactElement {
  const { t } = useTranslation('chat');
  const windowWidth = useWindowDimensions().width;
  const url = useStoredFileUri(attachment?.file) ?? message.mediaUrl;
  const measurements: Measurements = attachment ?? message.media ?? {};
  const { width = null, height = null, durationSec = null, waveform = null } = measurements;

  if (message.kind === 'voice') {
    return (
      <VoiceNotePlayer variant="bubble" url={url} durationSec={durationSec} waveform={waveform} />
    );
  }
  const photoWidth = Math.min(MAX_PHOTO_WIDTH, windowWidth * PHOTO_WINDOW_FRACTION);
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, getAspectRatio({ width, height })),
  );
  return (
    <Touchable
      aria-label={t('photo.open')}
      className="-mx-2 overflow-hidden rounded-field bg-glass"
      style={{ minWidth: photoWidth, height: photoWidth / aspectRatio }}
      onPress={() =>
        url &&
        navigate('ChatPhoto', {
          url,
          authorName: message.author.displayName,
          createdAt: message.createdAt,
        })
      }
      onLongPress={onLongPress}
    >
      <MediaImage url={url} placeholder={message.media?.placeholder} />
    </Touchable>
  );
}
