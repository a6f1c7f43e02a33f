import type {
  MediaFailureCode,
  MediaKind,
  MediaPurpose,
  Rendition,
} from '@afterglow/contract/media';

export interface InputFile {
  inputPath: string;
  signal: AbortSignal;
}

export interface Conversion extends InputFile {
  /** Each rendition is written here, in a file named after it. */
  workDirectory: string;
}

export interface ProcessingRequest {
  purpose: MediaPurpose;
  trimStartSec: number | null;
  trimEndSec: number | null;
  isMuted: boolean;
}

export type UploadConversion = Conversion & ProcessingRequest;

export interface Size {
  width: number;
  height: number;
}

export interface MediaProperties extends Partial<Size> {
  kind: MediaKind;
  hasAudio: boolean;
  durationSec?: number;
  placeholder?: string;
  waveform?: number[];
}

export interface ConversionResult extends MediaProperties {
  renditions: Rendition[];
}

/** The file itself is the cause, so the job is not retried. */
export class MediaRejection extends Error {
  constructor(
    readonly code: MediaFailureCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
