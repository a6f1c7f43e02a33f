import { ALLOWED_MEDIA_KINDS } from '@afterglow/contract/media';
import type { PostKind } from '@afterglow/contract/posts';
import { captureWithCamera, pickFromLibrary } from '#features/media';
import type { IconName } from '#shared/components';
import type { PickedMedia, PickedMediaKind } from '#shared/device';
import { i18n } from '#shared/i18n';

export interface MediaSource {
  label: string;
  icon: IconName;
  onPress: () => Promise<void>;
}

/** Lists the library first, and then the camera modes that `kind` allows. */
export function listMediaSources(
  kind: PostKind,
  selectionLimit: number,
  onPicked: (media: PickedMedia[]) => void,
): MediaSource[] {
  const allowsPhotos = ALLOWED_MEDIA_KINDS[kind].includes('photo');

  async function openLibrary(): Promise<void> {
    onPicked(await pickFromLibrary({ kind: allowsPhotos ? 'mixed' : 'video', selectionLimit }));
  }

  async function openCamera(mediaKind: PickedMediaKind): Promise<void> {
    const capturedMedia = await captureWithCamera(mediaKind);
    if (capturedMedia) onPicked([capturedMedia]);
  }

  const library: MediaSource = {
    label: i18n.t('media:picker.chooseFromLibrary'),
    icon: 'images-outline',
    onPress: openLibrary,
  };
  const photoCamera: MediaSource = {
    label: i18n.t('media:picker.takePhoto'),
    icon: 'camera-outline',
    onPress: () => openCamera('photo'),
  };
  const videoCamera: MediaSource = {
    label: i18n.t('media:picker.recordVideo'),
    icon: 'videocam-outline',
    onPress: () => openCamera('video'),
  };
  return allowsPhotos ? [library, photoCamera, videoCamera] : [library, videoCamera];
}
