/** A file from a picker or the recorder. The system may delete it once the app has exited. */
export interface TemporaryFile {
  uri: string;
  mimeType: string;
}

/** An app-owned copy that outlives restarts and app updates. Plain JSON, so it can be persisted. */
export interface StoredFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
}

interface TransferOptions {
  /** An absolute URL. */
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number, totalBytes: number) => void;
}

export interface RangeRequest extends TransferOptions {
  method: 'PATCH' | 'POST';
  file: StoredFile;
  startByte: number;
  /** Exclusive. */
  endByte: number;
}

export interface RangeResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface DownloadRequest extends TransferOptions {
  fileName: string;
  mimeType: string;
}

/** Transfers resolve with any HTTP status, and reject on a network failure or an abort. */
export interface Files {
  storeFile(file: TemporaryFile): Promise<StoredFile>;
  /** A URI for an Image or a player, valid until the app exits, or null if the file is gone. */
  getFileUri(file: StoredFile): Promise<string | null>;
  /** Does nothing if the file is already gone. */
  deleteFile(file: StoredFile): Promise<void>;
  /** Sends the bytes as the request body. `onProgress` counts within the range. */
  sendFileRange(request: RangeRequest): Promise<RangeResponse>;
  /** Downloads to disk and, on status 200, lets the user keep the file outside the app. */
  downloadAndSave(request: DownloadRequest): Promise<{ status: number }>;
}
