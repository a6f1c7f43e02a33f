import type { PushMessage } from '@afterglow/contract/notifications';
import type { Unsubscribe } from './subscription';

export type { PushMessage };

export interface PushChannel {
  /** Resolves to the token by which the server's push sender addresses this installation. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
