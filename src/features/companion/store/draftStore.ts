import type { Mood } from '@afterglow/contract/companion';
import { create } from 'zustand';
import { registerSessionReset } from '#shared/session';

interface DraftState {
  text: string;
  mood: Mood | null;
  /** Kept after a failure, so that resending the same text cannot be counted twice. */
  failedRequest: { id: string; text: string; error: Error; needsCrisisCard: boolean } | null;
}

/** Outlives the screen, so that leaving it loses no typed text. */
export const useDraftStore = create<DraftState>(() => ({
  text: '',
  mood: null,
  failedRequest: null,
}));

registerSessionReset(() => useDraftStore.setState(useDraftStore.getInitialState()));
