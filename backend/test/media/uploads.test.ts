import { appendFile, stat } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { join } from 'node:path';
import { MAX_FILE_BYTES, mediaRoutes } from '@afterglow/contract/media';
import { setUpTestServer, sql, waitUntil } from '../../../test/support';
import {
  createPhoto,
  createUpload,
  listStoredFiles,
  sendChunk,
  startUpload,
  uploadPhoto,
  waitForProcessing,
} from '../../../test/support/media';
import { attachMedia } from '../../src/modules/media';

const HOUR_SEC = 3600;
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0', 'Content-Type': 'application/offset+octet-stream' };

const server = setUpTestServer();
let owner, unrelatedUser, photo;
beforeAll(async () => {
  [owner, unrelatedUser] = await server.createUsers(2);
  photo = await createPhoto();
});

const createPhotoUpload = (user = owner, purpose = 'post') =>
  createUpload(user, photo.length, { purpose });
const getMedia = id => owner.call(mediaRoutes.getMedia, { params: { id } });
const getUploadPath = id => join(server.storage.mediaDirectory, 'uploads', id);

async function readOffset(id) {
  const response = await owner.http.head(`/media/${id}`).set(TUS_HEADERS).expect(200);
  return Number(response.headers['upload-offset']);
}

function attachUploads(mediaIds, { ownerId = owner.id, purpose = 'post' } = {}) {
  return server.db.runTransaction(transaction =>
    attachMedia(transaction, { ownerId, mediaIds, purpose }),
  );
}

describe('resuming', () => {
  test('continues from the last byte after a server restart', async () => {
    const id = await createPhotoUpload();
    await sendChunk(owner, id, 0, photo.subarray(0, 100));
    await server.restart();
    expect(await readOffset(id)).toBe(100);
    await sendChunk(owner, id, 100, photo.subarray(100));
    expect((await waitForProcessing(owner, id)).status).toBe('ready');
  });

  test('takes over from a stalled request and keeps its bytes', async () => {
    const id = await createPhotoUpload();
    const headers = {
      ...owner.headers,
      ...TUS_HEADERS,
      'Upload-Offset': 0,
      'Content-Length': photo.length,
    };
    const stalledRequest = createHttpRequest(`${server.url}/media/${id}`, {
      method: 'PATCH',
      headers,
    });
    stalledRequest.on('error', () => {}).write(photo.subarray(0, 100));
    await waitUntil(async () => (await stat(getUploadPath(id))).size === 100);

    await sendChunk(owner, id, 100, photo.subarray(100));
    stalledRequest.destroy();
    expect((await waitForProcessing(owner, id)).status).toBe('ready');
  });

  test('refuses a chunk at the wrong offset', async () => {
    await expect(
      sendChunk(owner, await createPhotoUpload(), 5, photo.subarray(5)),
    ).rejects.toMatchObject({ status: 409, code: 'upload_offset_mismatch' });
  });

  test('reports the full offset after the original was deleted', async () => {
    const { id } = await uploadPhoto(owner);
    await server.waitForJobs();
    expect(await readOffset(id)).toBe(photo.length);
  });

  test('processes an upload whose last byte was stored just before a crash', async () => {
    const id = await createPhotoUpload();
    await appendFile(getUploadPath(id), photo);
    await readOffset(id);
    await server.waitForJobs();
    expect((await getMedia(id)).status).toBe('ready');
  });
});

describe('limits', () => {
  test.each([
    ['avatar', 'photo'],
    ['voice', 'audio'],
    ['reel', 'video'],
  ])('refuses an oversized %s before any byte', async (purpose, kind) => {
    await expect(createUpload(owner, MAX_FILE_BYTES[kind] + 1, { purpose })).rejects.toMatchObject({
      status: 413,
      code: `${kind}_too_large`,
    });
  });

  test('refuses bytes beyond Upload-Length', async () => {
    await expect(
      sendChunk(owner, await createPhotoUpload(), 0, Buffer.concat([photo, photo])),
    ).rejects.toMatchObject({ status: 413 });
  });

  test.each([
    {},
    { purpose: 'banner' },
    { purpose: 'reel', trimStart: -1 },
    { purpose: 'reel', trimStart: 'soon' },
    { purpose: 'reel', trimStart: 5, trimEnd: 5 },
  ])('refuses the metadata %j', async metadata => {
    await expect(createUpload(owner, 10, metadata)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('refuses a 51st unfinished upload', async () => {
    const user = await server.createUser();
    await Promise.all(Array.from({ length: 50 }, () => createPhotoUpload(user)));
    await expect(createPhotoUpload(user)).rejects.toMatchObject({ code: 'too_many_uploads' });
  });
});

describe('ownership', () => {
  test('creating an upload requires a session', async () => {
    await expect(createPhotoUpload(server.anonymous)).rejects.toMatchObject({ status: 401 });
  });

  test.each(['get', 'head', 'patch', 'delete'])(
    "%s on another member's upload is a 404",
    async method => {
      const response = await unrelatedUser.http[method](`/media/${await createPhotoUpload()}`).set({
        ...TUS_HEADERS,
        'Upload-Offset': 0,
      });
      expect(response.status).toBe(404);
    },
  );

  test("a query string cannot redirect a request to another member's upload", async () => {
    const path = `/media/${await createPhotoUpload(unrelatedUser)}?next=/${await createPhotoUpload()}`;
    expect((await unrelatedUser.http.head(path).set(TUS_HEADERS)).status).toBe(404);
  });
});

describe('attachMedia', () => {
  test('returns the media in the requested order', async () => {
    const ids = [await createPhotoUpload(), await createPhotoUpload()].sort().reverse();
    expect((await attachUploads(ids)).map(media => media.id)).toEqual(ids);
  });

  test("refuses another member's upload", async () => {
    await expect(attachUploads([await createPhotoUpload(unrelatedUser)])).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('refuses another purpose', async () => {
    await expect(
      attachUploads([await createPhotoUpload()], { purpose: 'reel' }),
    ).rejects.toMatchObject({ code: 'media_wrong_purpose' });
  });

  test('lets one of two concurrent attempts succeed', async () => {
    const id = await createPhotoUpload();
    const results = await Promise.allSettled([attachUploads([id]), attachUploads([id])]);
    expect(results.map(result => result.reason?.code).sort()).toEqual([
      'media_already_attached',
      undefined,
    ]);
  });

  test('refuses an avatar that is not ready', async () => {
    await expect(
      attachUploads([await createPhotoUpload(owner, 'avatar')], { purpose: 'avatar' }),
    ).rejects.toMatchObject({ code: 'media_not_ready' });
  });

  test('protects the upload from DELETE /media/:id', async () => {
    const [{ id }] = await attachUploads([await createPhotoUpload()]);
    await expect(owner.call(mediaRoutes.deleteUpload, { params: { id } })).rejects.toMatchObject({
      code: 'media_already_attached',
    });
  });
});

describe('cleanup', () => {
  async function listRemainingFiles(id) {
    await server.waitForJobs();
    return listStoredFiles(server.storage, id);
  }

  test('deletes the original once it is processed', async () => {
    const paths = await listRemainingFiles((await uploadPhoto(owner)).id);
    expect(paths).toEqual([
      expect.stringContaining('image.webp'),
      expect.stringContaining('thumbnail.webp'),
    ]);
  });

  test('deletes the original of a refused file', async () => {
    expect(await listRemainingFiles(await startUpload(owner, photo, { purpose: 'reel' }))).toEqual(
      [],
    );
  });

  test('deletes unattached uploads after 24 hours', async () => {
    const ids = [await createPhotoUpload(), (await uploadPhoto(owner)).id];
    await server.advanceClock(24 * HOUR_SEC);
    expect(await Promise.all(ids.map(listRemainingFiles))).toEqual([[], []]);
  });

  test('counts those hours from the latest chunk', async () => {
    const id = await createPhotoUpload();
    await server.advanceClock(20 * HOUR_SEC);
    await sendChunk(owner, id, 0, photo.subarray(0, 100));
    await server.advanceClock(20 * HOUR_SEC);
    expect(await readOffset(id)).toBe(100);
  });

  test('fails an upload whose processing job was lost', async () => {
    const [{ id }] = await attachUploads([await createPhotoUpload()]);
    await server.db.execute(sql`UPDATE media SET status = 'processing' WHERE id = ${id}`);
    await server.advanceClock(24 * HOUR_SEC);
    expect((await getMedia(id)).status).toBe('failed');
  });

  test('keeps attached media', async () => {
    const [{ id }] = await attachUploads([(await uploadPhoto(owner)).id]);
    await server.advanceClock(48 * HOUR_SEC);
    expect(await listRemainingFiles(id)).toHaveLength(2);
  });

  test('fails an attached upload that is never finished', async () => {
    const [{ id }] = await attachUploads([await createPhotoUpload()]);
    await server.advanceClock(24 * HOUR_SEC);
    expect(await getMedia(id)).toMatchObject({
      status: 'failed',
      errorCode: 'media_upload_expired',
    });
  });
});
