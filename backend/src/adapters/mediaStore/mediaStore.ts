import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are relative paths that the server builds. Deleting something absent is not an error. */
export interface MediaStore {
  /** Holds the originals, which are never served. */
  uploads: DataStore;
  /** Returns a local path of a finished upload. A remote store downloads it to `workDirectory`. */
  fetchUpload(uploadId: string, workDirectory: string): Promise<string>;
  deleteUpload(uploadId: string): Promise<void>;
  /** The file becomes readable only once it is complete. */
  writeFile(key: string, content: Readable): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readFile(key: string, range?: ByteRange): Promise<Readable | null>;
  getFileSize(key: string): Promise<number>;
  deleteFiles(keys: string[]): Promise<void>;
}
