import { createApiClient } from '#shared/api';
import { Outbox } from '#shared/outbox';
import {
  CHUNK_BYTES,
  pollUntilReady,
  transferSources,
} from '../../src/features/media/services/resumableUpload';
import { setUpTestServer, waitUntil } from '../support';
import { createPhoto } from '../support/media';
import { createMemoryStorage } from './support/memoryStorage';

const SERVER_ERROR_RESPONSE = { status: 500, headers: {}, body: '' };

const server = setUpTestServer();

/** The app's outbox and uploader. `interceptChunk` stands for the network. */
class UploadingApp {
  storage = createMemoryStorage();
  chunkOffsets = [];
  hasFile = true;
  interceptChunk = (_request, sendChunk) => sendChunk();

  constructor(user, bytes) {
    this.bytes = bytes;
    const api = createApiClient({ serverUrl: server.url, getToken: () => user.token });
    const files = {
      getFileUri: async () => (this.hasFile ? 'file:///photo.jpg' : null),
      sendFileRange: async request => {
        this.chunkOffsets.push(request.startByte);
        return this.interceptChunk(request, (changes = {}) =>
          this.sendChunk({ ...request, ...changes }),
        );
      },
    };
    this.handler = {
      kind: 'upload',
      getLane: () => 'uploads',
      async send(source, sendContext) {
        const context = { ...sendContext, api, files };
        const [mediaId] = await transferSources([source], context);
        return pollUntilReady(context, mediaId);
      },
      onSent: media => (this.media = media),
    };
  }

  async sendChunk({ url, method, headers, startByte, endByte }) {
    const response = await fetch(url, {
      method,
      headers,
      body: this.bytes.subarray(startByte, endByte),
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  }

  async launch() {
    this.outbox = new Outbox();
    await this.outbox.open({
      storage: this.storage,
      handlers: [this.handler],
      getRetryDelayMs: () => 1,
    });
    this.outbox.resume();
  }

  enqueueUpload(purpose = 'post') {
    return this.outbox.enqueue(this.handler, {
      purpose,
      file: { name: 'photo.jpg', sizeBytes: this.bytes.length },
    });
  }

  async exitAfterFirstChunk() {
    this.interceptChunk = (_request, sendChunk) =>
      this.chunkOffsets.length === 2 ? new Promise(() => {}) : sendChunk();
    await this.enqueueUpload();
    await waitUntil(() => this.chunkOffsets.length === 2);
    await this.outbox.close();
  }

  waitForMedia() {
    return waitUntil(() => this.media);
  }

  waitForFailure() {
    return waitUntil(() => this.outbox.getItems().find(item => item.status === 'failed'));
  }
}

let app;
beforeEach(async () => {
  // JPEG decoders ignore the padding that makes this file two chunks long.
  app = new UploadingApp(
    await server.createUser(),
    Buffer.concat([await createPhoto()], CHUNK_BYTES + 1000),
  );
  await app.launch();
});
afterEach(() => app.outbox.close());

test('resumes after the app and the server have restarted', async () => {
  await app.exitAfterFirstChunk();
  await server.restart();
  await app.launch();
  await app.waitForMedia();
  expect(app.chunkOffsets).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
});

test('resumes inside a chunk that was cut off', async () => {
  app.interceptChunk = async ({ startByte }, sendChunk) => {
    if (startByte > 0) return sendChunk();
    await sendChunk({ endByte: 12_345 });
    throw new Error('Connection reset.');
  };
  await app.enqueueUpload();
  await app.waitForMedia();
  expect(app.chunkOffsets).toEqual([0, 12_345]);
});

test('starts again when the server has swept the upload', async () => {
  await app.exitAfterFirstChunk();
  await server.advanceClock(25 * 3600);
  await app.launch();
  await app.waitForMedia();
  expect(app.chunkOffsets).toEqual([0, CHUNK_BYTES, 0, CHUNK_BYTES]);
});

test('fails after three retries of a chunk', async () => {
  app.interceptChunk = () => SERVER_ERROR_RESPONSE;
  await app.enqueueUpload();
  await app.waitForFailure();
  expect(app.chunkOffsets).toEqual([0, 0, 0, 0]);
});

test('uses no retry while the network is down', async () => {
  app.interceptChunk = (_request, sendChunk) =>
    app.chunkOffsets.length <= 6 ? Promise.reject(new Error('Offline.')) : sendChunk();
  await app.enqueueUpload();
  expect(await app.waitForMedia()).toMatchObject({ status: 'ready' });
});

test('recovers from an offset conflict', async () => {
  app.interceptChunk = async ({ startByte }, sendChunk) => {
    if (startByte === 0) await sendChunk({ endByte: 2000 });
    return sendChunk({ endByte: startByte === 0 ? 10 : app.bytes.length });
  };
  await app.enqueueUpload();
  await app.waitForMedia();
  expect(app.chunkOffsets).toEqual([0, 2000]);
});

test("fails with the server's reason for a refused file", async () => {
  await app.enqueueUpload('reel');
  expect((await app.waitForFailure()).failure.code).toBe('media_no_video');
});

test('fails when the local file is gone', async () => {
  app.hasFile = false;
  await app.enqueueUpload();
  expect((await app.waitForFailure()).failure.code).toBe('media_file_missing');
});
