import type { Unsubscribe } from './subscription';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  link: string;
}

export interface PushChannel {
  /** Resolves to the token by which the server's push sender addresses this installation. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
