import type { User, UserSummary } from '@afterglow/contract/accounts';
import { createStore, useStore } from 'zustand';

export type SessionPhase = 'signedOut' | 'onboarding' | 'suspended' | 'deleted' | 'member';

/** An onboarded user, whose handle and display name are set. */
type CurrentUser = User & UserSummary;

export interface SessionState {
  token: string | null;
  user: User | null;
  /** The server refused the last token, as opposed to the user signing out. */
  isExpired: boolean;
}

export const sessionStore = createStore<SessionState>(() => ({
  token: null,
  user: null,
  isExpired: false,
}));

export function selectSessionPhase({ user }: SessionState): SessionPhase {
  if (!user) return 'signedOut';
  if (user.status !== 'active') return user.status;
  return user.isOnboarded ? 'member' : 'onboarding';
}

function requireOnboardedUser(user: User | null): CurrentUser {
  if (!user?.isOnboarded) throw new Error('The session has no onboarded user.');
  return user as CurrentUser;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(sessionStore, selector);
}

/** For member screens and runtimes. Throws in the signed-out and onboarding phases. */
export function useCurrentUser(): CurrentUser {
  return requireOnboardedUser(useSession(state => state.user));
}

export function getCurrentUser(): CurrentUser {
  return requireOnboardedUser(sessionStore.getState().user);
}
