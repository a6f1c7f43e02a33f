import type { ReactElement } from 'react';
import { create } from 'zustand';
import { registerSessionReset } from '#shared/session';

interface OverlayState {
  /** The mounted hosts, from the app's root to the topmost sheet. */
  hostIds: string[];
  dialog: ReactElement | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ hostIds: [], dialog: null }));
registerSessionReset(() => useOverlayStore.setState({ dialog: null }));

/** Returns the function that unregisters the host. */
export function registerHost(hostId: string): () => void {
  useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useOverlayStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter(id => id !== hostId) }));
}
