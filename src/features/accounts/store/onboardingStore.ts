import { MIN_INTEREST_COUNT } from '@afterglow/contract/accounts';
import type { Interest } from '@afterglow/contract/core';
import { create } from 'zustand';
import { registerSessionReset } from '#shared/session';
import type { Preferences } from '../services/preferences';

interface OnboardingDraft extends Preferences {
  handle: string;
  displayName: string;
  interests: Interest[];
}

export const useOnboardingStore = create<OnboardingDraft>(() => ({
  handle: '',
  displayName: '',
  interests: [],
  isPrivate: false,
  dmPolicy: 'everyone',
  trackingConsent: false,
  notificationPrefs: {
    likes: true,
    comments: true,
    follows: true,
    liveStarts: true,
    hubMentions: true,
    dms: true,
  },
}));

registerSessionReset(() => useOnboardingStore.setState(useOnboardingStore.getInitialState()));

export function selectMissingInterestCount({ interests }: OnboardingDraft): number {
  return Math.max(0, MIN_INTEREST_COUNT - interests.length);
}

export function setOnboardingInterests(interests: Interest[]): void {
  useOnboardingStore.setState({ interests });
}
