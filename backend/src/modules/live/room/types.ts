import type { Channel, Subscription } from '../../../socket';

export interface SubscriberState {
  isHost: boolean;
  blockedUserIds: ReadonlySet<string>;
}

export type LiveChannel = Channel<SubscriberState>;
export type LiveSubscription = Subscription<SubscriberState>;
