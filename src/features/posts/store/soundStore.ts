import { create } from 'zustand';

/** Feeds start silent. Reels and stories, which the user opens, start with sound. */
export type SoundScope = 'feed' | 'fullScreen';

const useMutedStore = create<Record<SoundScope, boolean>>(() => ({
  feed: true,
  fullScreen: false,
}));

export function useIsMuted(scope: SoundScope): boolean {
  return useMutedStore(state => state[scope]);
}

export function toggleMuted(scope: SoundScope): void {
  useMutedStore.setState(state => ({ [scope]: !state[scope] }));
}
