import type { Subscription } from '../../socket';

/** Finds subscriptions by a key other than their topic. */
export class SubscriptionIndex<State> {
  private readonly subscriptionsByKey = new Map<string, Set<Subscription<State>>>();

  add(key: string, subscription: Subscription<State>): void {
    this.subscriptionsByKey.set(
      key,
      (this.subscriptionsByKey.get(key) ?? new Set()).add(subscription),
    );
  }

  remove(key: string, subscription: Subscription<State>): void {
    const subscriptions = this.subscriptionsByKey.get(key);
    subscriptions?.delete(subscription);
    if (subscriptions?.size === 0) this.subscriptionsByKey.delete(key);
  }

  has(key: string): boolean {
    return this.subscriptionsByKey.has(key);
  }

  list(key: string): Subscription<State>[] {
    return [...(this.subscriptionsByKey.get(key) ?? [])];
  }
}
