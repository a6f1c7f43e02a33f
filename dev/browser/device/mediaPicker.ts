import type { LibraryOptions, MediaPicker } from '#shared/device';
import { showCamera } from './camera';
import { createElement } from './dom';
import { createPickedMedia } from './mediaMetadata';

const ACCEPTED_TYPES = {
  photo: 'image/*,.heic',
  video: 'video/*',
  mixed: 'image/*,.heic,video/*',
};

function chooseFiles({ kind, selectionLimit }: LibraryOptions): Promise<File[]> {
  return new Promise(resolve => {
    const handleClose = () => {
      resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
      input.remove();
    };
    const input = createElement('input', {
      type: 'file',
      hidden: true,
      accept: ACCEPTED_TYPES[kind],
      multiple: selectionLimit > 1,
      onchange: handleClose,
      oncancel: handleClose,
    });
    document.body.append(input);
    input.click();
  });
}

export const mediaPicker: MediaPicker = {
  async pickFromLibrary(options) {
    const files = await chooseFiles(options);
    return Promise.all(files.map(createPickedMedia));
  },

  async captureWithCamera({ kind }) {
    const blob = await showCamera(kind);
    return blob && createPickedMedia(blob);
  },
};
