import type { Duplex } from 'node:stream';
import { idSchema } from '@afterglow/contract/core';
import type { WebSocket } from 'ws';
import { AppError, toAppError } from '../errors';
import type { Identity } from '../http';
import type { Logger } from '../logger';
import type { Channel } from './channel';
import { corkUntilNextTick } from './corking';
import { decodeFrame, encodeReply, type Frame } from './frames';
import { Subscription } from './subscription';
import type { UserRateLimiter } from './userRateLimiter';

const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;
const MAX_SUBSCRIPTION_COUNT = 100;
const MAX_CONSECUTIVE_REJECTION_COUNT = 100;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export interface ConnectionOptions {
  channelsByPrefix: Map<string, Channel<unknown>>;
  frameLimiter: UserRateLimiter;
  logger: Logger;
}

/** One authenticated WebSocket. Its frames are handled one at a time, in arrival order. */
export class Connection {
  readonly subscriptions = new Map<string, Subscription<unknown>>();
  /** Cleared by each liveness check and set by any sign of the peer. */
  isAlive = true;
  private lastTask: Promise<void> = Promise.resolve();
  private queuedTaskCount = 0;
  private consecutiveRejectionCount = 0;
  private pongListener: (() => void) | null = null;

  constructor(
    readonly socket: WebSocket,
    /** The TCP stream under `socket`. */
    private readonly stream: Duplex,
    readonly identity: Identity,
    private readonly options: ConnectionOptions,
  ) {}

  send(frame: Buffer): void {
    if (!this.isOpen) return;
    // A slow reader is dropped; it catches up over HTTP after reconnecting.
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) return this.socket.terminate();
    corkUntilNextTick(this.stream);
    this.socket.send(frame, { binary: false });
  }

  /** `onPong` replaces the listener of an earlier ping that is still unanswered. */
  ping(onPong: () => void): void {
    this.pongListener = onPong;
    if (this.isOpen) this.socket.ping();
  }

  receivePong(): void {
    this.isAlive = true;
    this.pongListener?.();
    this.pongListener = null;
  }

  enqueueTask(task: () => Promise<void>): void {
    this.queuedTaskCount++;
    this.lastTask = this.lastTask
      .then(task)
      .catch((error: unknown) => void this.options.logger.error('Socket task failed', { error }))
      .finally(() => this.queuedTaskCount--);
  }

  receiveText(text: string): void {
    if (!this.isOpen) return;
    this.isAlive = true;
    const frame = decodeFrame(text);
    if (!this.admitFrame() || !frame) {
      this.rejectFrame(frame);
      return;
    }

    this.consecutiveRejectionCount = 0;
    if (frame.topic === 'phoenix') this.send(encodeReply(frame, 'ok', {}));
    else this.enqueueTask(() => this.handleFrame(frame));
  }

  /** Resolves when every queued task and every `onLeave` has finished. */
  endSubscriptions(): Promise<void> {
    for (const subscription of this.subscriptions.values())
      this.enqueueTask(() => subscription.end());
    return this.lastTask;
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private admitFrame(): boolean {
    const { frameLimiter } = this.options;
    return (
      frameLimiter.takeToken(this.identity.userId) && this.queuedTaskCount < frameLimiter.burstCount
    );
  }

  private rejectFrame(frame: Frame | null): void {
    if (frame) this.send(encodeReply(frame, 'error', new AppError('rate_limited')));
    this.consecutiveRejectionCount++;
    if (this.consecutiveRejectionCount > MAX_CONSECUTIVE_REJECTION_COUNT) {
      this.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many rejected frames.');
    }
  }

  private async handleFrame(frame: Frame): Promise<void> {
    if (!this.isOpen) return;
    try {
      if (frame.event === 'phx_join') await this.joinTopic(frame);
      else if (frame.event === 'phx_leave') await this.leaveTopic(frame);
      else this.send(encodeReply(frame, 'ok', await this.handlePush(frame)));
    } catch (error) {
      this.send(encodeReply(frame, 'error', toAppError(error, this.options.logger)));
    }
  }

  private async joinTopic(frame: Frame): Promise<void> {
    await this.subscriptions.get(frame.topic)?.end('phx_close');

    const [prefix = '', topicId] = frame.topic.split(':');
    const channel = this.options.channelsByPrefix.get(prefix);
    const resourceId = idSchema.safeParse(topicId).data;
    if (!channel || !resourceId || frame.topic !== `${prefix}:${resourceId}`)
      throw new AppError('not_found');
    if (this.subscriptions.size >= MAX_SUBSCRIPTION_COUNT) {
      throw new AppError('rate_limited', {
        message: `A socket can join at most ${MAX_SUBSCRIPTION_COUNT} topics.`,
      });
    }
    if (!this.isOpen) return;
    await new Subscription(channel, this, frame.topic, resourceId, frame.joinRef).join(frame);
  }

  private async leaveTopic(frame: Frame): Promise<void> {
    this.send(encodeReply(frame, 'ok', {}));
    await this.subscriptions.get(frame.topic)?.end('phx_close');
  }

  private handlePush({ topic, event, payload }: Frame): unknown {
    const subscription = this.subscriptions.get(topic);
    if (!subscription) throw new AppError('channel_not_joined');

    const { pushHandlers = {} } = subscription.channel.definition;
    const handler = Object.hasOwn(pushHandlers, event) ? pushHandlers[event] : undefined;
    if (!handler) throw new AppError('invalid_request', { message: `Unknown event "${event}".` });
    return handler(subscription, payload);
  }
}
