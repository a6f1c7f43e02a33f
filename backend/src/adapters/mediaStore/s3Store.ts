import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { NoSuchKey, S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { S3Store } from '@tus/s3-store';
import { ERRORS as TUS_ERRORS } from '@tus/server';
import { ConfigurationError } from '../../config';
import type { MediaStore } from './mediaStore';

interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

// The default in-memory cache never evicts an upload that another server finishes.
const DISABLED_CACHE = { get: async () => undefined, set: async () => {}, delete: async () => {} };

export async function createS3Store({ bucket, ...connection }: S3Options): Promise<MediaStore> {
  const clientConfig: S3ClientConfig = {
    ...connection,
    forcePathStyle: true,
    // The `auto` mode would query the instance metadata address.
    defaultsMode: 'standard',
    // Many S3-compatible servers reject the SDK's optional checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each playing video holds a socket, so the default pool of 50 would stall other requests.
    requestHandler: { httpAgent: { maxSockets: Infinity }, httpsAgent: { maxSockets: Infinity } },
  };
  const client = new S3(clientConfig);
  await client.headBucket({ Bucket: bucket }).catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot open S3_BUCKET (${error.name}): check S3_ENDPOINT and the access key, and create the bucket.`,
    );
  });

  async function deleteFiles(keys: string[]): Promise<void> {
    await Promise.all(keys.map(key => client.deleteObject({ Bucket: bucket, Key: key })));
  }

  const uploads = new S3Store({
    s3ClientConfig: { ...clientConfig, bucket },
    cache: DISABLED_CACHE,
  });

  return {
    uploads,
    deleteFiles,

    async fetchUpload(uploadId, workDirectory) {
      const path = join(workDirectory, uploadId);
      await pipeline(await uploads.read(uploadId), createWriteStream(path));
      return path;
    },

    async deleteUpload(uploadId) {
      await uploads.remove(uploadId).catch(async (error: unknown) => {
        if (error !== TUS_ERRORS.FILE_NOT_FOUND) throw error;
        // S3Store.remove() deletes nothing once the multipart upload has been completed.
        await deleteFiles([uploadId, `${uploadId}.info`, `${uploadId}.part`]);
      });
    },

    async writeFile(key, content) {
      // The SDK accepts only core streams, and libraries such as archiver bring their own class.
      const body = Readable.from(content, { objectMode: false });
      await new Upload({ client, params: { Bucket: bucket, Key: key, Body: body } }).done();
    },

    async readFile(key, range) {
      try {
        const { Body } = await client.getObject({
          Bucket: bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end}`,
        });
        return Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async getFileSize(key) {
      const { ContentLength = 0 } = await client.headObject({ Bucket: bucket, Key: key });
      return ContentLength;
    },
  };
}
