import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import { getBackoffDelayMs } from '#shared/api';
import {
  createOutboxRepository,
  type OutboxRepository,
  type OutboxRepositoryOptions,
} from './outboxRepository';
import { chooseErrorAction, describeFailure } from './retryPolicy';
import type { OutboxHandler, OutboxItem, SendContext } from './types';

interface OutboxOptions extends OutboxRepositoryOptions {
  handlers: OutboxHandler[];
  getRetryDelayMs?: (failureCount: number) => number;
}

/** The item that occupies a lane, while it is being sent or waits out a backoff delay. */
interface Delivery {
  itemId: string;
  lane: string;
  abortController: AbortController;
  failureCount: number;
  backoffTimer?: ReturnType<typeof setTimeout>;
}

export class Outbox {
  readonly store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  private readonly deliveriesByLane = new Map<string, Delivery>();
  private handlersByKind = new Map<string, OutboxHandler>();
  private repository: OutboxRepository | null = null;
  private getRetryDelayMs = getBackoffDelayMs;
  private isPaused = true;

  /** Loads the stored items. Nothing is sent before `resume()`. */
  async open(options: OutboxOptions): Promise<void> {
    const repository = createOutboxRepository(options);
    this.store.setState({ items: await repository.loadItems() });
    this.repository = repository;
    this.handlersByKind = new Map(options.handlers.map(handler => [handler.kind, handler]));
    this.getRetryDelayMs = options.getRetryDelayMs ?? getBackoffDelayMs;
  }

  /** Aborts running sends and unloads the items, which stay in storage. */
  async close(): Promise<void> {
    this.pause();
    for (const delivery of [...this.deliveriesByLane.values()]) this.cancelDelivery(delivery);
    const lastWrite = this.repository?.saveItems(this.getItems());
    this.repository = null;
    this.store.setState({ items: [] });
    await lastWrite;
  }

  pause(): void {
    this.isPaused = true;
  }

  /** Starts sending, and cuts short any backoff delay. */
  resume(): void {
    this.isPaused = false;
    for (const delivery of [...this.deliveriesByLane.values()]) {
      if (delivery.backoffTimer) this.cancelDelivery(delivery);
    }
    this.startDeliveries();
  }

  /** Returns the items of `handler`, or all items, oldest first. */
  getItems<Payload, Checkpoint>(
    handler?: OutboxHandler<Payload, unknown, Checkpoint>,
  ): OutboxItem<Payload, Checkpoint>[] {
    const items = this.store.getState().items as OutboxItem<Payload, Checkpoint>[];
    return handler ? items.filter(item => item.kind === handler.kind) : items;
  }

  /** The item is listed synchronously. The promise resolves once it is stored, not once sent. */
  async enqueue<Payload>(
    handler: OutboxHandler<Payload>,
    payload: NoInfer<Payload>,
  ): Promise<void> {
    const { kind } = handler;
    if (!this.repository) throw new Error(`Cannot enqueue "${kind}" in a closed outbox.`);
    if (!this.handlersByKind.has(kind)) throw new Error(`Outbox kind "${kind}" is not registered.`);

    const lane = handler.getLane(payload);
    const lastItem = this.getItems()
      .filter(item => item.lane === lane)
      .pop();
    if (handler.coalesce && lastItem?.kind === kind && lastItem.status === 'queued') {
      const mergedPayload = handler.coalesce(lastItem.payload as Payload, payload);
      return this.updateItem(lastItem.id, { payload: mergedPayload });
    }

    const item: OutboxItem = {
      id: createUuid(),
      kind,
      lane,
      payload,
      createdAt: new Date().toISOString(),
      status: 'queued',
      retryCount: 0,
      progress: 0,
    };
    return this.setItems([...this.getItems(), item]);
  }

  async retry(itemId: string): Promise<void> {
    if (this.findItem(itemId)?.status !== 'failed') return;
    await this.updateItem(itemId, { status: 'queued', retryCount: 0, failure: undefined });
  }

  async discard(itemId: string): Promise<void> {
    const item = this.findItem(itemId);
    if (!item) return;
    const delivery = this.deliveriesByLane.get(item.lane);
    if (delivery?.itemId === itemId) this.cancelDelivery(delivery);
    await this.removeItem(itemId);
    await this.handlersByKind.get(item.kind)?.onDiscarded?.(item.payload, item.checkpoint);
  }

  async discardAll(): Promise<void> {
    this.pause();
    await Promise.allSettled(this.getItems().map(item => this.discard(item.id)));
  }

  private findItem(itemId: string): OutboxItem | undefined {
    return this.getItems().find(item => item.id === itemId);
  }

  private async setItems(items: OutboxItem[]): Promise<void> {
    const write = this.repository?.saveItems(items);
    this.store.setState({ items });
    this.startDeliveries();
    await write;
  }

  private applyChanges(itemId: string, changes: Partial<OutboxItem>): OutboxItem[] {
    return this.getItems().map(item => (item.id === itemId ? { ...item, ...changes } : item));
  }

  private updateItem(itemId: string, changes: Partial<OutboxItem>): Promise<void> {
    return this.setItems(this.applyChanges(itemId, changes));
  }

  private updateItemInMemory(itemId: string, changes: Partial<OutboxItem>): void {
    this.store.setState({ items: this.applyChanges(itemId, changes) });
  }

  private removeItem(itemId: string): Promise<void> {
    return this.setItems(this.getItems().filter(item => item.id !== itemId));
  }

  private cancelDelivery(delivery: Delivery): void {
    clearTimeout(delivery.backoffTimer);
    delivery.abortController.abort();
    this.deliveriesByLane.delete(delivery.lane);
  }

  private startDeliveries(): void {
    if (this.isPaused) return;
    for (const { id, lane, status } of this.getItems()) {
      if (status !== 'queued' || this.deliveriesByLane.has(lane)) continue;
      const abortController = new AbortController();
      const delivery: Delivery = { itemId: id, lane, abortController, failureCount: 0 };
      this.deliveriesByLane.set(lane, delivery);
      void this.attemptDelivery(delivery);
    }
  }

  private async attemptDelivery(delivery: Delivery): Promise<void> {
    const item = this.findItem(delivery.itemId);
    const handler = item && this.handlersByKind.get(item.kind);
    if (this.isPaused || !item || !handler) return this.cancelDelivery(delivery);

    const { signal } = delivery.abortController;
    delivery.backoffTimer = undefined;
    this.updateItemInMemory(item.id, { status: 'sending' });
    let result: unknown;
    try {
      result = await handler.send(item.payload, this.createSendContext(item, signal));
    } catch (error) {
      if (!signal.aborted) this.handleSendError(delivery, handler, error);
      return;
    }
    if (signal.aborted) return;

    try {
      handler.onSent?.(result, item.payload);
    } finally {
      this.deliveriesByLane.delete(delivery.lane);
      void this.removeItem(item.id);
    }
  }

  private createSendContext(item: OutboxItem, signal: AbortSignal): SendContext<unknown> {
    return {
      signal,
      checkpoint: item.checkpoint,
      reportProgress: progress => this.updateItemInMemory(item.id, { progress }),
      saveCheckpoint: async checkpoint => {
        const savedCheckpoint = this.findItem(item.id)?.checkpoint;
        const isUnchanged = JSON.stringify(checkpoint) === JSON.stringify(savedCheckpoint);
        if (signal.aborted || isUnchanged) return;
        await this.updateItem(item.id, { checkpoint, retryCount: 0 });
      },
    };
  }

  private handleSendError(delivery: Delivery, handler: OutboxHandler, error: unknown): void {
    const item = this.findItem(delivery.itemId);
    if (!item) return;
    const action = chooseErrorAction(error, item.retryCount, this.isPaused);

    if (action === 'fail') {
      const failure = describeFailure(error);
      this.deliveriesByLane.delete(delivery.lane);
      void this.updateItem(item.id, { status: 'failed', failure });
      if (handler.discardOnFailure) void this.discard(item.id);
      handler.onFailed?.(failure, item.payload);
      return;
    }

    delivery.failureCount += 1;
    delivery.backoffTimer = setTimeout(
      () => void this.attemptDelivery(delivery),
      this.getRetryDelayMs(delivery.failureCount),
    );
    const retryCount = action === 'retry' ? item.retryCount + 1 : item.retryCount;
    void this.updateItem(item.id, { status: 'queued', retryCount });
  }
}

/** The signed-in account's queue. */
export const outbox = new Outbox();
