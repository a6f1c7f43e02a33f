import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { DownloadRequest, RangeRequest, RangeResponse } from '#shared/device';
import { convertPathToUri, getCachePath, getStoredFilePath } from './filePaths';

const FIRST_SCOPED_STORAGE_API_LEVEL = 29;

async function runTransfer(
  signal: AbortSignal | undefined,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) throw new Error('The transfer was aborted before it started.');
  const task = startTask();
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

function lowerCaseHeaderNames(headers: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

/** blob-util sends only whole files, so the range is first copied to a file of its own. */
export async function sendFileRange(request: RangeRequest): Promise<RangeResponse> {
  const { method, url, headers, file, startByte, endByte, signal, onProgress } = request;
  const chunkPath = getCachePath(`chunk-${createUuid()}`);
  await BlobUtil.fs.slice(getStoredFilePath(file), chunkPath, startByte, endByte);
  try {
    const response = await runTransfer(signal, () =>
      BlobUtil.fetch(method, url, headers, BlobUtil.wrap(chunkPath)).uploadProgress(sentBytes =>
        onProgress?.(sentBytes, endByte - startByte),
      ),
    );
    const info = response.info();
    const body = await response.text();
    return { status: info.status, headers: lowerCaseHeaderNames(info.headers), body };
  } finally {
    await BlobUtil.fs.unlink(chunkPath);
  }
}

async function exportFile(path: string, { fileName, mimeType }: DownloadRequest): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= FIRST_SCOPED_STORAGE_API_LEVEL) {
    const entry = { name: fileName, parentFolder: '', mimeType };
    await BlobUtil.MediaCollection.copyToMediaStore(entry, 'Download', path);
    await BlobUtil.fs.unlink(path);
    return;
  }
  await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  // Android's sheet resolves before the receiving app has read the file.
  if (Platform.OS === 'ios') await BlobUtil.fs.unlink(path);
}

export async function downloadAndSave(request: DownloadRequest): Promise<{ status: number }> {
  const { url, headers, fileName, signal, onProgress } = request;
  const path = getCachePath(fileName);
  const response = await runTransfer(signal, () =>
    BlobUtil.config({ path })
      .fetch('GET', url, headers)
      .progress((receivedBytes, totalBytes) => onProgress?.(receivedBytes, totalBytes)),
  ).catch(async error => {
    await BlobUtil.fs.unlink(path);
    throw error;
  });
  const { status } = response.info();
  if (status === 200) await exportFile(path, request);
  else await BlobUtil.fs.unlink(path);
  return { status };
}
