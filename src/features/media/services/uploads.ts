import { mediaRoutes, type Media, type MediaPurpose } from '@afterglow/contract/media';
import { callApi, getAuthorizationHeaders, getServerUrl } from '#shared/api';
import { getDevice, type StoredFile, type TemporaryFile } from '#shared/device';
import type { SendContext } from '#shared/outbox';
import {
  pollUntilReady,
  transferSources,
  type UploadCheckpoint,
  type UploadSource,
} from './resumableUpload';
import type { TusConnection } from './tusClient';

function createConnection(signal: AbortSignal): TusConnection {
  const api = { serverUrl: getServerUrl(), callApi, getAuthorizationHeaders };
  return { api, files: getDevice().files, signal };
}

/** For an outbox handler. Resolves to the media ids once the server has every byte. */
export function transferFiles(
  sources: UploadSource[],
  sendContext: SendContext<UploadCheckpoint>,
): Promise<string[]> {
  return transferSources(sources, { ...sendContext, ...createConnection(sendContext.signal) });
}

export function waitForMedia(mediaId: string, signal: AbortSignal): Promise<Media> {
  return pollUntilReady(createConnection(signal), mediaId);
}

/** For an outbox handler. Resolves once every file is processed. */
export async function uploadFiles(
  sources: [UploadSource, ...UploadSource[]],
  sendContext: SendContext<UploadCheckpoint>,
): Promise<[Media, ...Media[]]> {
  const mediaIds = await transferFiles(sources, sendContext);
  const media = await Promise.all(mediaIds.map(id => waitForMedia(id, sendContext.signal)));
  return media as [Media, ...Media[]];
}

export async function discardUploads(
  files: StoredFile[],
  checkpoint?: UploadCheckpoint,
): Promise<void> {
  // Not awaited, and failures are ignored: the server sweeps uploads that were never attached.
  void Promise.allSettled(
    (checkpoint?.uploads ?? []).map(({ mediaId }) =>
      callApi(mediaRoutes.deleteUpload, { params: { id: mediaId } }),
    ),
  );
  await Promise.all(files.map(file => getDevice().files.deleteFile(file)));
}

interface DirectUploadOptions {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Uploads at once, without the outbox and without retries. */
export async function uploadTemporaryFile(
  temporaryFile: TemporaryFile,
  purpose: MediaPurpose,
  { onProgress, signal = new AbortController().signal }: DirectUploadOptions = {},
): Promise<Media> {
  const file = await getDevice().files.storeFile(temporaryFile);
  try {
    const [media] = await uploadFiles([{ file, purpose }], {
      signal,
      checkpoint: undefined,
      saveCheckpoint: async () => {},
      reportProgress: progress => onProgress?.(progress),
    });
    return media;
  } finally {
    await getDevice().files.deleteFile(file);
  }
}
