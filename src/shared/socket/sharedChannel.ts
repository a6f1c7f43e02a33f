import type { ErrorResponse } from '@afterglow/contract/core';
import type { Channel } from 'phoenix';
import { ApiError, createApiError, isRefusal, UnreachableError } from '#shared/api';
import type { ChannelOptions, ChannelSubscription } from './types';

const PUSH_TIMEOUT_MS = 15_000;

export type Subscriber = ChannelOptions<Record<string, unknown>>;

interface PendingPush {
  send(): void;
  reject(error: Error): void;
}

/** One Phoenix channel shared by all subscribers of a topic, since a second join closes the first. */
export class SharedChannel {
  private readonly subscribers = new Set<Subscriber>();
  private readonly pendingPushes = new Set<PendingPush>();
  private currentJoin: { reply: unknown } | null = null;
  private closeReason: Error | null = null;

  constructor(
    private readonly channel: Channel,
    private readonly onClosed: () => void,
  ) {
    channel.onMessage = (event: string, payload: unknown) => {
      for (const subscriber of [...this.subscribers]) subscriber.events?.[event]?.(payload);
      return payload;
    };
    channel.onError(() => this.handleDrop());
    channel.onClose(() => this.handleRefusal(createApiError('forbidden')));
    channel
      .join()
      .receive('ok', (reply: unknown) => this.handleJoin(reply))
      .receive('error', (reply: ErrorResponse['error']) => {
        const error = new ApiError(reply);
        // Phoenix repeats a failed join until leave(), which only suits a transient error.
        if (isRefusal(error)) this.handleRefusal(error);
      });
  }

  subscribe(options: Subscriber): ChannelSubscription {
    const subscriber = { ...options };
    this.subscribers.add(subscriber);
    const existingJoin = this.currentJoin;
    // Deferred so that the caller holds its subscription before onJoin runs.
    void Promise.resolve().then(() => {
      const isStillJoined = existingJoin === this.currentJoin && this.subscribers.has(subscriber);
      if (existingJoin && isStillJoined) subscriber.onJoin?.(existingJoin.reply);
    });

    return {
      push: (event, payload) => this.push(event, payload),
      leave: () => {
        this.subscribers.delete(subscriber);
        if (this.subscribers.size === 0) this.close();
      },
    };
  }

  close(reason: Error = new UnreachableError('The channel is closed.')): void {
    if (this.closeReason) return;
    this.closeReason = reason;
    this.subscribers.clear();
    this.rejectPendingPushes(reason);
    this.channel.leave();
    this.onClosed();
  }

  // Phoenix's own buffer would send a push after its caller was told that it failed.
  private push<Reply>(event: string, payload: object): Promise<Reply> {
    if (this.closeReason) return Promise.reject(this.closeReason);

    return new Promise<Reply>((resolve, reject) => {
      const timeout = setTimeout(
        () => pendingPush.reject(new UnreachableError(`The push "${event}" timed out.`)),
        PUSH_TIMEOUT_MS,
      );
      const removePendingPush = (): void => {
        clearTimeout(timeout);
        this.pendingPushes.delete(pendingPush);
      };
      const pendingPush: PendingPush = {
        send: () => {
          this.channel
            .push(event, payload, PUSH_TIMEOUT_MS)
            .receive('ok', (reply: Reply) => {
              removePendingPush();
              resolve(reply);
            })
            .receive('error', (reply: ErrorResponse['error']) =>
              pendingPush.reject(new ApiError(reply)),
            );
        },
        reject: error => {
          removePendingPush();
          reject(error);
        },
      };
      this.pendingPushes.add(pendingPush);
      if (this.currentJoin) pendingPush.send();
    });
  }

  private rejectPendingPushes(error: Error): void {
    for (const pendingPush of [...this.pendingPushes]) pendingPush.reject(error);
  }

  private handleJoin(reply: unknown): void {
    this.currentJoin = { reply };
    for (const pendingPush of [...this.pendingPushes]) pendingPush.send();
    for (const subscriber of [...this.subscribers]) subscriber.onJoin?.(reply);
  }

  private handleDrop(): void {
    this.currentJoin = null;
    this.rejectPendingPushes(new UnreachableError('The channel was interrupted.'));
    for (const subscriber of [...this.subscribers]) subscriber.onDrop?.();
  }

  private handleRefusal(error: ApiError): void {
    const subscribers = [...this.subscribers];
    this.close(error);
    for (const subscriber of subscribers) subscriber.onRefused?.(error);
  }
}
