import { MAX_FILE_BYTES, MAX_PHOTO_PIXELS, type MediaFailureCode } from '@afterglow/contract/media';
import { showActionSheet, showToast, type SheetAction } from '#shared/components';
import {
  getDevice,
  type LibraryOptions,
  type PickedMedia,
  type PickedMediaKind,
} from '#shared/device';
import { i18n, translateErrorCode } from '#shared/i18n';
import { ensurePermissions } from './permissionGate';

function findExceededLimit({
  kind,
  sizeBytes,
  width,
  height,
}: PickedMedia): MediaFailureCode | null {
  if (sizeBytes === 0) return 'media_empty';
  if ((sizeBytes ?? 0) > MAX_FILE_BYTES[kind]) return `${kind}_too_large`;
  if ((width ?? 0) * (height ?? 0) > MAX_PHOTO_PIXELS) return 'media_too_many_pixels';
  return null;
}

/** Drops the files that the server would refuse, and shows why. */
function filterUploadableMedia(pickedMedia: PickedMedia[]): PickedMedia[] {
  const errorCode = pickedMedia.map(findExceededLimit).find(Boolean);
  if (errorCode) showToast(translateErrorCode(errorCode), { kind: 'error' });
  return pickedMedia.filter(media => findExceededLimit(media) === null);
}

/** Resolves to an empty array after a cancellation, a refusal or a failure. */
export async function pickFromLibrary(options: LibraryOptions): Promise<PickedMedia[]> {
  if (!(await ensurePermissions(['photos']))) return [];
  try {
    return filterUploadableMedia(await getDevice().mediaPicker.pickFromLibrary(options));
  } catch {
    showToast(i18n.t('media:picker.libraryFailed'), { kind: 'error' });
    return [];
  }
}

/** Resolves to null after a cancellation, a refusal or a failure. */
export async function captureWithCamera(kind: PickedMediaKind): Promise<PickedMedia | null> {
  if (!(await ensurePermissions(kind === 'video' ? ['camera', 'microphone'] : ['camera'])))
    return null;
  try {
    const capturedMedia = await getDevice().mediaPicker.captureWithCamera({ kind });
    return filterUploadableMedia(capturedMedia ? [capturedMedia] : [])[0] ?? null;
  } catch {
    showToast(i18n.t('media:picker.cameraFailed'), { kind: 'error' });
    return null;
  }
}

/** Offers the library and the camera in an action sheet. */
export function choosePhoto(
  onPicked: (photo: PickedMedia) => void,
  extraActions: (SheetAction | false | null | undefined)[] = [],
): void {
  function handleResult(photo: PickedMedia | null | undefined): void {
    if (photo) onPicked(photo);
  }
  showActionSheet({
    actions: [
      {
        label: i18n.t('media:picker.chooseFromLibrary'),
        icon: 'images-outline',
        onPress: async () =>
          handleResult((await pickFromLibrary({ kind: 'photo', selectionLimit: 1 }))[0]),
      },
      {
        label: i18n.t('media:picker.takePhoto'),
        icon: 'camera-outline',
        onPress: async () => handleResult(await captureWithCamera('photo')),
      },
      ...extraActions,
    ],
  });
}
