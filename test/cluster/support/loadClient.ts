import { randomUUID } from 'node:crypto';
import { coinRoutes } from '@afterglow/contract/coins';
import { postRoutes } from '@afterglow/contract/posts';
import { createApiClient } from '#shared/api';
import { Outbox } from '#shared/outbox';
import { transferSources } from '../../../src/features/media/services/resumableUpload';
import { ChatClient } from '../../logic/support/chatClient';
import { createMemoryStorage } from '../../logic/support/memoryStorage';
import { waitUntil, type TestUser } from '../../support';
import { createReceipt } from '../../support/coins';

const WRITE_INTERVAL_MS = 200;
const RETRY_DELAY_MS = 100;

function createDeviceFiles(bytes: Buffer) {
  return {
    getFileUri: async () => 'file:///photo.jpg',
    async sendFileRange({ url, method, headers, startByte, endByte }) {
      const body = bytes.subarray(startByte, endByte);
      const response = await fetch(url, { method, headers, body });
      const { status } = response;
      return { status, headers: Object.fromEntries(response.headers), body: await response.text() };
    },
  };
}

interface LoadOptions {
  hubId: string;
  liveId: string;
  photo: Buffer;
}

/**
 * A member who keeps one message, post, gift and purchase in flight, through the app's socket,
 * outbox, uploader and API client. In the app, a tap or a restore repeats a gift or a purchase
 * with the same id; here the outbox does.
 */
export class LoadClient {
  /** One uuid for each queued write, in order. A message carries it as its body. */
  readonly queuedIds = { message: [], post: [], gift: [], purchase: [] };
  readonly chat: ChatClient;
  /** The gift requests that the server refused or did not answer. */
  giftFailureCount = 0;
  private readonly outbox = new Outbox();
  private readonly handlers;
  private timer: NodeJS.Timeout;

  constructor(
    readonly user: TestUser,
    options: LoadOptions,
  ) {
    this.chat = new ChatClient(user.serverUrl, user, options.hubId);
    this.handlers = Object.entries(this.createSendFunctions(options)).map(([kind, send]) => ({
      kind,
      getLane: () => kind,
      send,
    }));
  }

  async open(): Promise<void> {
    await this.chat.startApp();
    await this.outbox.open({
      storage: createMemoryStorage(),
      handlers: this.handlers,
      getRetryDelayMs: () => RETRY_DELAY_MS,
    });
    this.outbox.resume();
    this.timer = setInterval(() => this.fillEmptyLanes(), WRITE_INTERVAL_MS);
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all([this.chat.stopApp(), this.outbox.close()]);
  }

  /** Waits until a write of each kind that was queued after this call is acknowledged. */
  async waitForProgress(): Promise<void> {
    // A lane takes its next write only after the previous one was acknowledged.
    await Promise.all(
      Object.values(this.queuedIds).map(ids => {
        const expectedCount = ids.length + 2;
        return this.waitUnlessFailed(() => ids.length >= expectedCount);
      }),
    );
  }

  /** Stops queueing, and waits until every write is acknowledged. */
  async drainOutboxes(): Promise<void> {
    clearInterval(this.timer);
    await this.waitUnlessFailed(() => this.listOutboxItems().length === 0);
  }

  private listOutboxItems() {
    return [...this.chat.outbox.getItems(), ...this.outbox.getItems()];
  }

  private waitUnlessFailed(isDone: () => boolean): Promise<boolean> {
    return waitUntil(() => {
      const item = this.listOutboxItems().find(({ status }) => status === 'failed');
      if (item)
        throw new Error(`The outbox item of kind "${item.kind}" failed: ${item.failure.message}`);
      return isDone();
    });
  }

  private fillEmptyLanes(): void {
    if (this.chat.outbox.getItems().length === 0)
      void this.chat.queueMessage(this.createId('message'));
    for (const handler of this.handlers) {
      if (this.outbox.getItems(handler).length === 0)
        void this.outbox.enqueue(handler, this.createId(handler.kind));
    }
  }

  private createId(kind: string): string {
    const id = randomUUID();
    this.queuedIds[kind].push(id);
    return id;
  }

  private createSendFunctions({ liveId, photo }: LoadOptions) {
    const { user } = this;
    const api = createApiClient({ serverUrl: user.serverUrl, getToken: () => user.token });
    const files = createDeviceFiles(photo);
    const source = { purpose: 'post', file: { name: 'photo.jpg', sizeBytes: photo.length } };

    return {
      post: async (id, sendContext) => {
        const mediaIds = await transferSources([source], { ...sendContext, api, files });
        await api.callApi(postRoutes.createPost, { body: { id, kind: 'post', mediaIds } });
      },
      gift: id =>
        api
          .callApi(coinRoutes.sendGift, { params: { id: liveId }, body: { id, giftId: 'spark' } })
          .catch(error => {
            this.giftFailureCount++;
            throw error;
          }),
      purchase: async (_id, { checkpoint, saveCheckpoint }) => {
        // The local store is part of the dev server, so it is down whenever that server is.
        const receipt =
          checkpoint ?? (await waitUntil(() => createReceipt(user).catch(() => null)));
        await saveCheckpoint(receipt);
        await api.callApi(coinRoutes.verifyPurchase, { body: receipt });
      },
    };
  }
}
