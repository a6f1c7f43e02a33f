import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { translateError } from '#shared/i18n';
import { registerSessionReset } from '#shared/session';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;

interface ToastOptions {
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  message: string;
  expiresAtMs: number;
}

// The message is kept outside the toast component so that it outlives a sheet that closes.
export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));
registerSessionReset(() => useToastStore.setState({ toast: null }));

export function showToast(message: string, options: ToastOptions = {}): void {
  const isLong = options.action !== undefined || options.kind === 'error';
  const expiresAtMs = Date.now() + (isLong ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS);
  useToastStore.setState({ toast: { message, expiresAtMs, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), { kind: 'error' });
}

export function removeToast(toast: ToastMessage): void {
  useToastStore.setState(state => (state.toast === toast ? { toast: null } : state));
}
