import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { mediaRoutes } from '@afterglow/contract/media';
import sharp from 'sharp';
import { createMediaStore } from '../../backend/src/adapters/mediaStore';
import { startServerProcess, startTestServer } from '../support';
import {
  createUpload,
  downloadFile,
  sendChunk,
  startUpload,
  uploadPhoto,
  uploadVideo,
  waitForProcessing,
} from '../support/media';
import { startS3Server } from './support/s3Server';

const MEGABYTE = 1024 * 1024;

let s3Server, server, user;
beforeAll(async () => {
  s3Server = await startS3Server();
  server = await startTestServer({ environment: s3Server.environment });
  user = await server.createUser();
});
afterAll(async () => {
  await server?.stop();
  await s3Server?.stop();
});

test('an upload resumes on another server after the first was killed', async () => {
  const photo = await sharp(randomBytes(12 * MEGABYTE), {
    raw: { width: 2048, height: 2048, channels: 3 },
  })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const offset = 9 * MEGABYTE;
  const firstServer = await startServerProcess({
    storage: server.storage,
    environment: s3Server.environment,
  });
  let mediaId;
  try {
    mediaId = await createUpload(user.switchServer(firstServer), photo.length, { purpose: 'post' });
    await sendChunk(user.switchServer(firstServer), mediaId, 0, photo.subarray(0, offset));
    await firstServer.kill();
  } finally {
    await firstServer.stop();
  }

  await user.http
    .head(`/media/${mediaId}`)
    .set('Tus-Resumable', '1.0.0')
    .expect('Upload-Offset', String(offset));
  await sendChunk(user, mediaId, offset, photo.subarray(offset));
  expect(await waitForProcessing(user, mediaId)).toMatchObject({ status: 'ready', width: 1440 });
});

test('serves a byte range', async () => {
  const { url } = await uploadVideo(user);
  const response = await fetch(url, { headers: { range: 'bytes=100-199' } });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    (await downloadFile(url)).subarray(100, 200),
  );
});

test('keeps only the renditions of a processed upload', async () => {
  const { id } = await uploadPhoto(user);
  await server.waitForJobs();
  expect(await s3Server.listKeys(id)).toEqual([
    expect.stringContaining('image.webp'),
    expect.stringContaining('thumbnail.webp'),
  ]);
});

test('deleting media removes every object', async () => {
  const { id } = await uploadVideo(user);
  await user.call(mediaRoutes.deleteUpload, { params: { id } });
  await server.waitForJobs();
  expect(await s3Server.listKeys(id)).toEqual([]);
});

test('sweeps an abandoned multipart upload', async () => {
  const id = await createUpload(user, MEGABYTE, { purpose: 'post' });
  await sendChunk(user, id, 0, Buffer.alloc(100));
  await server.advanceClock(25 * 3600);
  await server.waitForJobs();
  expect(await s3Server.listKeys(id)).toEqual([]);
});

test('an empty upload fails with its reason', async () => {
  const id = await startUpload(user, Buffer.alloc(0), { purpose: 'post' });
  expect((await waitForProcessing(user, id)).errorCode).toBe('media_empty');
});

test('stores a multi-part stream of unknown length', async () => {
  const { mediaStore } = server.context.adapters;
  const chunks = Array.from({ length: 12 }, () => randomBytes(MEGABYTE));
  await mediaStore.writeFile('exports/archive.zip', Readable.from(chunks));
  const storedBytes = await buffer(await mediaStore.readFile('exports/archive.zip'));
  expect(storedBytes.equals(Buffer.concat(chunks))).toBe(true);
  expect(await mediaStore.getFileSize('exports/archive.zip')).toBe(12 * MEGABYTE);
});

test('reads a missing file as null', async () => {
  expect(await server.context.adapters.mediaStore.readFile('exports/missing.zip')).toBeNull();
});

test('a wrong key stops the start and names the setting', async () => {
  await expect(
    createMediaStore({ ...server.context.settings, S3_SECRET_ACCESS_KEY: 'wrong' }),
  ).rejects.toThrow('S3_BUCKET');
});
