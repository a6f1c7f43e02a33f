import type { TemporaryFile } from './files';

export type PickedMediaKind = 'photo' | 'video';

/** A measurement is null when the platform can't read it. The server's values are authoritative. */
export interface PickedMedia extends TemporaryFile {
  kind: PickedMediaKind;
  sizeBytes: number | null;
  width: number | null;
  height: number | null;
  /** Android rounds it down to whole seconds. A player's `onLoad` reports the exact value. */
  durationSec: number | null;
}

export interface LibraryOptions {
  kind: PickedMediaKind | 'mixed';
  selectionLimit: number;
}

/** Both methods reject on a failure, such as a missing camera. */
export interface MediaPicker {
  /** Resolves to an empty array when the user cancels. */
  pickFromLibrary(options: LibraryOptions): Promise<PickedMedia[]>;
  /** Resolves to null when the user cancels. Needs the camera permission, and the microphone for video. */
  captureWithCamera(options: { kind: PickedMediaKind }): Promise<PickedMedia | null>;
}
