import { getUserTopic, type AccountUserEvents } from '@afterglow/contract/accounts';
import { focusManager } from '@tanstack/react-query';
import { isOnline, subscribeToConnectivity } from '#shared/connectivity';
import type { Unsubscribe } from '#shared/device';
import { outbox } from '#shared/outbox';
import {
  refreshCurrentUser,
  selectSessionPhase,
  sessionStore,
  type SessionState,
} from '#shared/session';
import { socket } from '#shared/socket';

function selectMemberToken(state: SessionState): string | null {
  return selectSessionPhase(state) === 'member' ? state.token : null;
}

function updateOutboxActivity(): void {
  if (isOnline() && selectMemberToken(sessionStore.getState())) outbox.resume();
  else outbox.pause();
}

function openSocket(serverUrl: string, token: string, userId: string): void {
  socket.open({
    serverUrl,
    token,
    onOpen: updateOutboxActivity,
    // GET /me reveals whether the cause is the token, the account's status or the network.
    onConnectionError: () => isOnline() && refreshCurrentUser(),
  });
  socket.join<AccountUserEvents>(getUserTopic(userId), {
    events: { 'me:changed': refreshCurrentUser },
    onJoin: refreshCurrentUser,
    onRefused: refreshCurrentUser,
  });
}

/** Synchronizes the socket and the outbox with the session, the network and the app's state. */
export function startServerSync(serverUrl: string): Unsubscribe {
  const unsubscribers = [
    sessionStore.subscribe((state, previousState) => {
      const token = selectMemberToken(state);
      if (token === selectMemberToken(previousState)) return;
      if (token && state.user) openSocket(serverUrl, token, state.user.id);
      else socket.close();
      updateOutboxActivity();
    }),
    subscribeToConnectivity(isNowOnline => {
      if (isNowOnline) socket.reconnectIfClosed();
      updateOutboxActivity();
    }),
    focusManager.subscribe(isFocused => {
      if (!isFocused) return;
      socket.reconnectIfClosed();
      void refreshCurrentUser();
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
