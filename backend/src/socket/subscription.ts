import type { Channel } from './channel';
import type { Connection } from './connection';
import { encodeEvent, encodeFrame, encodeReply, type Frame, type Reference } from './frames';

/** One connection's membership of one topic. */
export class Subscription<State> {
  /** The latest result of the channel's `authorize`. */
  state!: State;
  /** On the `performance.now()` timeline. */
  readonly createdAtMs = performance.now();
  isAuthorized = false;
  private isEnded = false;
  // While authorization is pending, deliveries wait, so that nothing is sent under stale access.
  private pendingCheckCount = 1;
  private deferredDeliveries: (() => void)[] | null = null;

  constructor(
    readonly channel: Channel<State>,
    private readonly connection: Connection,
    readonly topic: string,
    readonly resourceId: string,
    private readonly joinRef: Reference,
  ) {}

  get userId(): string {
    return this.connection.identity.userId;
  }

  get sessionId(): string {
    return this.connection.identity.sessionId;
  }

  push(event: string, payload: object): void {
    this.deliver(() => encodeEvent(this.topic, event, payload));
  }

  ping(onPong: () => void): void {
    this.connection.ping(onPong);
  }

  deliver(selectFrame: (subscription: Subscription<State>) => Buffer | null): void {
    if (this.isEnded) return;
    if (this.pendingCheckCount > 0) {
      (this.deferredDeliveries ??= []).push(() => this.deliver(selectFrame));
      return;
    }
    const frame = selectFrame(this);
    if (frame) this.connection.send(frame);
  }

  /** If access was lost, the client is told to rejoin, and that join's refusal gives the reason. */
  reauthorize(): void {
    this.pendingCheckCount++;
    this.connection.enqueueTask(async () => {
      if (this.isEnded) return;
      try {
        await this.authorize();
        this.finishCheck();
      } catch {
        await this.end('phx_error');
      }
    });
  }

  forceRejoin(): void {
    this.pendingCheckCount++;
    this.connection.enqueueTask(() => this.end('phx_error'));
  }

  /** Ends the subscription after the events already sent to it. The client does not rejoin. */
  close(): void {
    this.connection.enqueueTask(() => this.end('phx_close'));
  }

  async join(joinFrame: Frame): Promise<void> {
    this.connection.subscriptions.set(this.topic, this);
    this.channel.addSubscription(this);
    try {
      await this.authorize();
      const response = await this.channel.definition.onJoin?.(this, joinFrame.payload);
      this.connection.send(encodeReply(joinFrame, 'ok', response));
    } catch (error) {
      await this.end();
      throw error;
    }
    this.finishCheck();
  }

  async end(event?: 'phx_close' | 'phx_error'): Promise<void> {
    if (this.isEnded) return;
    this.isEnded = true;
    this.connection.subscriptions.delete(this.topic);
    this.channel.removeSubscription(this);

    const { joinRef, topic } = this;
    if (event)
      this.connection.send(encodeFrame({ joinRef, ref: joinRef, topic, event, payload: {} }));
    if (this.isAuthorized) await this.channel.definition.onLeave?.(this);
  }

  private async authorize(): Promise<void> {
    const { resourceId, userId, sessionId } = this;
    this.state = await this.channel.definition.authorize({ resourceId, userId, sessionId });
    this.isAuthorized = true;
  }

  private finishCheck(): void {
    this.pendingCheckCount--;
    const deliveries = this.deferredDeliveries ?? [];
    this.deferredDeliveries = null;
    for (const runDelivery of deliveries) runDelivery();
  }
}
