import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { ByteRange } from '../../adapters/mediaStore';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';

interface StoredFile {
  key: string;
  sizeBytes: number;
  contentType: string;
  cacheControl: string;
}

const UNSATISFIABLE_RANGE = -1;

/** A malformed or multi-part Range header is ignored, as RFC 9110 allows. */
function readRange(request: Request, response: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new AppError('range_not_satisfiable');
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Streams a file of the media store, or the byte range that the request asks for. */
export async function sendStoredFile(
  { adapters }: ServerContext,
  request: Request,
  response: Response,
  file: StoredFile,
): Promise<void> {
  const range = readRange(request, response, file.sizeBytes);
  const content = await adapters.mediaStore.readFile(file.key, range);
  if (!content) throw new AppError('not_found');

  response.set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': file.cacheControl,
    'Content-Type': file.contentType,
    'Content-Length': range ? range.end - range.start + 1 : file.sizeBytes,
  });
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  if (request.method === 'HEAD') {
    content.destroy();
    response.end();
    return;
  }
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    // Players close the connection whenever they seek.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
