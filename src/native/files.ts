import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { Files } from '#shared/device';
import { convertPathToUri, convertUriToPath, getStoredFilePath } from './filePaths';
import { downloadAndSave, sendFileRange } from './fileTransfers';

export const files: Files = {
  async storeFile({ uri, mimeType }) {
    // AVPlayer chooses its demuxer by the extension.
    const extension = /\.\w+$/.exec(uri)?.[0] ?? '';
    const name = `upload-${createUuid()}${extension}`;
    const path = getStoredFilePath({ name });
    await BlobUtil.fs.cp(convertUriToPath(uri), path);
    const { size } = await BlobUtil.fs.stat(path);
    return { name, mimeType, sizeBytes: size };
  },

  async getFileUri(file) {
    const path = getStoredFilePath(file);
    return (await BlobUtil.fs.exists(path)) ? convertPathToUri(path) : null;
  },

  async deleteFile(file) {
    const path = getStoredFilePath(file);
    if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
  },

  sendFileRange,
  downloadAndSave,
};
