import type { PushMessage } from './push';
import type { Unsubscribe } from './subscription';

export interface Notifications {
  /**
   * Replaces a notification with the same id. `channelName` is the translated label in Android's
   * notification settings.
   */
  show(message: PushMessage, options: { channelName: string }): Promise<void>;
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
  /** The tap that arrived before any `onTap` listener, as in a cold start. Returned only once. */
  takeInitialTap(): Promise<PushMessage | null>;
  dismissAll(): Promise<void>;
}
