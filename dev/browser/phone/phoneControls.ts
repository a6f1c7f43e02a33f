import type { navigationRef } from '#shared/navigation';

/** What the dev page and the browser tests can do to a running phone. */
export interface PhoneControls {
  navigation: typeof navigationRef;
  setOffline(isOffline: boolean): void;
  signInWithInboxCode(email: string): Promise<void>;
}

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}

export function getOfflineStorageKey(namespace: string): string {
  return `afterglow-dev:${namespace}:offline`;
}

export function isPhoneOffline(namespace: string): boolean {
  return localStorage.getItem(getOfflineStorageKey(namespace)) === 'true';
}
