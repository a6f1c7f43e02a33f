import type { Unsubscribe } from './subscription';

export interface Links {
  /** Opens an https:, tel:, sms: or mailto: URL outside the app. Rejects if nothing handles it. */
  openUrl(url: string): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
