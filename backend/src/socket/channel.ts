import { encodeEvent } from './frames';
import type { Subscription } from './subscription';

export interface JoinRequest {
  /** The UUID after the colon in the topic. */
  resourceId: string;
  userId: string;
  sessionId: string;
}

export interface ChannelDefinition<State> {
  /** The part of the topic before the colon. */
  prefix: string;
  /** Runs on join and after each access change. It throws an AppError to refuse. */
  authorize(request: JoinRequest): Promise<State>;
  /** Returns the join reply. Events broadcast since the join began are sent after the reply. */
  onJoin?(subscription: Subscription<State>, payload: unknown): Promise<unknown> | unknown;
  /** Runs once for each subscription that was authorized, however it ends. */
  onLeave?(subscription: Subscription<State>): Promise<unknown> | unknown;
  /** Handlers of client pushes by event name. Each validates `payload` and returns the reply. */
  pushHandlers?: Record<string, PushHandler<State>['handle']>;
}

// Declared as a method, so that a Channel<State> is assignable to Channel<unknown>.
interface PushHandler<State> {
  handle(subscription: Subscription<State>, payload: unknown): Promise<unknown> | unknown;
}

/** The subscriptions that this process holds to one kind of topic. */
export class Channel<State> {
  private readonly subscriptionsByResourceId = new Map<string, Set<Subscription<State>>>();

  constructor(readonly definition: ChannelDefinition<State>) {}

  listResourceIds(): string[] {
    return [...this.subscriptionsByResourceId.keys()];
  }

  /** Counts joins in progress too, so a caller can skip a broadcast when this is false. */
  hasSubscriptions(resourceId: string): boolean {
    return this.subscriptionsByResourceId.has(resourceId);
  }

  listSubscriptions(resourceId: string): Subscription<State>[] {
    return [...this.getSubscriptions(resourceId)].filter(subscription => subscription.isAuthorized);
  }

  broadcast(resourceId: string, event: string, payload: object): void {
    this.broadcastEach(resourceId, event, () => payload);
  }

  /** `selectPayload` returns null to skip a subscriber. Each distinct object is encoded once. */
  broadcastEach(
    resourceId: string,
    event: string,
    selectPayload: (subscription: Subscription<State>) => object | null,
  ): void {
    const framesByPayload = new Map<object, Buffer>();
    const selectFrame = (subscription: Subscription<State>): Buffer | null => {
      const payload = selectPayload(subscription);
      if (!payload) return null;
      const frame = framesByPayload.get(payload) ?? encodeEvent(subscription.topic, event, payload);
      framesByPayload.set(payload, frame);
      return frame;
    };
    for (const subscription of this.getSubscriptions(resourceId)) subscription.deliver(selectFrame);
  }

  /** Runs `authorize` again for every subscriber of one topic. */
  reauthorize(resourceId: string): void {
    for (const subscription of this.getSubscriptions(resourceId)) subscription.reauthorize();
  }

  /** Makes every subscriber of one topic rejoin, which is how a client learns to catch up. */
  forceRejoin(resourceId: string): void {
    for (const subscription of this.getSubscriptions(resourceId)) subscription.forceRejoin();
  }

  addSubscription(subscription: Subscription<State>): void {
    const subscriptions = this.getSubscriptions(subscription.resourceId).add(subscription);
    this.subscriptionsByResourceId.set(subscription.resourceId, subscriptions);
  }

  removeSubscription(subscription: Subscription<State>): void {
    const subscriptions = this.getSubscriptions(subscription.resourceId);
    subscriptions.delete(subscription);
    if (subscriptions.size === 0) this.subscriptionsByResourceId.delete(subscription.resourceId);
  }

  private getSubscriptions(resourceId: string): Set<Subscription<State>> {
    return this.subscriptionsByResourceId.get(resourceId) ?? new Set();
  }
}
