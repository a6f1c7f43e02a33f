import { randomUUID } from 'node:crypto';
import type { BusTransport } from '../adapters/busTransport';
import type { Queryable } from '../db';
import type { Logger } from '../logger';

interface BusEvent<Payload> {
  busEventName: string;
  /** Never set; it only carries the payload type. */
  payloadType?: Payload;
}

/** `Payload` must survive JSON serialization. */
export function defineBusEvent<Payload>(busEventName: string): BusEvent<Payload> {
  return { busEventName };
}

/** This process may have missed events, so state derived from them must be read again. */
export const busGapEvent = defineBusEvent<null>('bus.gap');

type BusMessage = [eventName: string, payload: unknown];

interface BusBatch {
  senderId: string;
  messages: BusMessage[];
}

const GAP_NOTICE_RETRY_MS = 1000;

/** Delivers committed changes to the handlers of every server process, this one included. */
export class EventBus {
  private readonly senderId = randomUUID();
  private readonly handlersByName = new Map<string, ((payload: never) => unknown)[]>();
  private unsentMessages: BusMessage[] = [];
  private lastFlush: Promise<void> = Promise.resolve();
  private gapNoticeTimer?: NodeJS.Timeout;

  constructor(
    private readonly transport: BusTransport,
    private readonly logger: Logger,
  ) {}

  connect(): Promise<void> {
    return this.transport.listen({
      onMessage: text => this.receiveBatch(JSON.parse(text) as BusBatch),
      onReconnect: () => this.dispatchMessage([busGapEvent.busEventName, null]),
    });
  }

  /** Handlers start in publication order and are not awaited. */
  subscribe<Payload>(event: BusEvent<Payload>, handler: (payload: Payload) => unknown): void {
    const handlers = this.handlersByName.get(event.busEventName) ?? [];
    this.handlersByName.set(event.busEventName, [...handlers, handler]);
  }

  /** Publishes when `db` commits, or at once when `db` is not a transaction. */
  publish<Payload>(
    db: Queryable,
    event: BusEvent<Payload>,
    payload: NoInfer<Payload>,
  ): Promise<void> {
    return db.runAfterCommit(() => {
      const message: BusMessage = [event.busEventName, payload];
      const sent = this.sendMessage(message);
      this.dispatchMessage(message);
      return sent;
    });
  }

  async close(): Promise<void> {
    await this.lastFlush;
    clearTimeout(this.gapNoticeTimer);
    await this.transport.close();
  }

  // Messages that arrive while one batch is in flight share the next batch.
  private sendMessage(message: BusMessage): Promise<void> {
    this.unsentMessages.push(message);
    if (this.unsentMessages.length === 1)
      this.lastFlush = this.lastFlush.then(() => this.flushMessages());
    return this.lastFlush;
  }

  private async flushMessages(): Promise<void> {
    const batch: BusBatch = { senderId: this.senderId, messages: this.unsentMessages };
    this.unsentMessages = [];
    try {
      await this.transport.send(JSON.stringify(batch));
    } catch (error) {
      this.logger.warn('Event bus send failed', { error });
      this.scheduleGapNotice();
    }
  }

  private scheduleGapNotice(): void {
    this.gapNoticeTimer ??= setTimeout(() => {
      this.gapNoticeTimer = undefined;
      void this.sendMessage([busGapEvent.busEventName, null]);
    }, GAP_NOTICE_RETRY_MS).unref();
  }

  private receiveBatch({ senderId, messages }: BusBatch): void {
    if (senderId === this.senderId) return;
    for (const message of messages) this.dispatchMessage(message);
  }

  private dispatchMessage([eventName, payload]: BusMessage): void {
    for (const handler of this.handlersByName.get(eventName) ?? []) {
      void this.runHandler(eventName, () => handler(payload as never));
    }
  }

  private async runHandler(eventName: string, handler: () => unknown): Promise<void> {
    try {
      await handler();
    } catch (error) {
      this.logger.error('Event bus handler failed', { eventName, error });
    }
  }
}
