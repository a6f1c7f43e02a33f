import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { translateError } from '#shared/i18n';
import { registerSessionReset } from '#shared/session';

export interface ToastOptions {
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  message: string;
}

// The message is kept outside the toast component so that it outlives a sheet that closes.
export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));
registerSessionReset(() => useToastStore.setState({ toast: null }));

export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), { kind: 'error' });
}

export function removeToast(toast: ToastMessage): void {
  useToastStore.setState(state => (state.toast === toast ? { toast: null } : state));
}
