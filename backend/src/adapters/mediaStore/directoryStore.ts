import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import type { MediaStore } from './mediaStore';

async function removePaths(paths: string[]): Promise<void> {
  await Promise.all(paths.map(path => rm(path, { force: true })));
}

export async function createDirectoryStore(rootDirectory: string): Promise<MediaStore> {
  const uploadDirectory = resolve(rootDirectory, 'uploads');
  await mkdir(uploadDirectory, { recursive: true, mode: 0o700 });
  const getPath = (key: string): string => resolve(rootDirectory, key);
  const getPartialPath = (key: string): string => `${getPath(key)}.partial`;

  return {
    uploads: new FileStore({ directory: uploadDirectory }),

    fetchUpload: async uploadId => join(uploadDirectory, uploadId),

    // FileStore.remove() keeps the metadata file when the data file is already gone.
    deleteUpload: uploadId =>
      removePaths([uploadId, `${uploadId}.json`].map(name => join(uploadDirectory, name))),

    async writeFile(key, content) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      await pipeline(content, createWriteStream(getPartialPath(key), { flush: true }));
      await rename(getPartialPath(key), getPath(key));
    },

    async readFile(key, range) {
      try {
        return (await open(getPath(key))).createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    getFileSize: async key => (await stat(getPath(key))).size,

    deleteFiles: keys => removePaths([...keys.map(getPath), ...keys.map(getPartialPath)]),
  };
}
