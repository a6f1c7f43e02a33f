import {
  encodeUploadMetadata,
  TUS_VERSION,
  UPLOAD_PATH,
  type UploadMetadata,
} from '@afterglow/contract/media';
import { parseErrorResponse, UnreachableError, type ApiClient } from '#shared/api';
import type { Files, RangeRequest, RangeResponse } from '#shared/device';

const IDLE_TIMEOUT_MS = 60_000;

export interface TusConnection {
  api: ApiClient;
  files: Files;
  signal: AbortSignal;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Aborts a request that stops making progress, since a dead mobile connection never fails. */
async function sendRequest(
  { api, signal }: TusConnection,
  send: (
    request: { headers: Record<string, string>; signal: AbortSignal },
    resetTimeout: () => void,
  ) => Promise<RangeResponse>,
): Promise<RangeResponse> {
  const requestController = new AbortController();
  const abortRequest = (): void => requestController.abort();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  function resetTimeout(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  }
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);

  const headers = { ...api.getAuthorizationHeaders(), 'Tus-Resumable': TUS_VERSION };
  const response = await send({ headers, signal: requestController.signal }, resetTimeout)
    .catch((error: Error) => {
      throw new UnreachableError(error.message);
    })
    .finally(() => {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', abortRequest);
    });
  if (response.status >= 300) throw parseErrorResponse(response.status, parseJson(response.body));
  return response;
}

function sendEmptyRequest(
  connection: TusConnection,
  method: 'POST' | 'HEAD',
  path: string,
  extraHeaders: Record<string, string> = {},
): Promise<RangeResponse> {
  return sendRequest(connection, async ({ headers, signal }) => {
    const response = await fetch(`${connection.api.serverUrl}${path}`, {
      method,
      headers: { ...headers, ...extraHeaders },
      signal,
    });
    const responseHeaders: Record<string, string> = {};
    response.headers.forEach((value: string, name: string) => (responseHeaders[name] = value));
    return { status: response.status, headers: responseHeaders, body: await response.text() };
  });
}

function readHeader(response: RangeResponse, name: string): string {
  const value = response.headers[name];
  if (value === undefined) throw new Error(`The tus response has no ${name} header.`);
  return value;
}

/** Returns the media id. */
export async function createUpload(
  connection: TusConnection,
  sizeBytes: number,
  metadata: UploadMetadata,
): Promise<string> {
  const response = await sendEmptyRequest(connection, 'POST', UPLOAD_PATH, {
    'Upload-Length': String(sizeBytes),
    'Upload-Metadata': encodeUploadMetadata(metadata),
  });
  const location = readHeader(response, 'location');
  return location.slice(location.lastIndexOf('/') + 1);
}

export async function fetchUploadOffset(
  connection: TusConnection,
  mediaId: string,
): Promise<number> {
  const response = await sendEmptyRequest(connection, 'HEAD', `${UPLOAD_PATH}/${mediaId}`);
  return Number(readHeader(response, 'upload-offset'));
}

/** Returns the server's offset after the chunk. */
export async function sendChunk(
  connection: TusConnection,
  mediaId: string,
  { onProgress, ...range }: Pick<RangeRequest, 'file' | 'startByte' | 'endByte' | 'onProgress'>,
): Promise<number> {
  const response = await sendRequest(connection, ({ headers, signal }, resetTimeout) =>
    connection.files.sendFileRange({
      ...range,
      method: 'PATCH',
      url: `${connection.api.serverUrl}${UPLOAD_PATH}/${mediaId}`,
      headers: {
        ...headers,
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': String(range.startByte),
      },
      signal,
      onProgress(sentBytes, totalBytes) {
        resetTimeout();
        onProgress?.(sentBytes, totalBytes);
      },
    }),
  );
  return Number(readHeader(response, 'upload-offset'));
}
