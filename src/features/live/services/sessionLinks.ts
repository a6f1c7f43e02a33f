import type { LiveSession } from '@afterglow/contract/live';
import { StackActions } from '@react-navigation/native';
import { showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { buildLiveLink, navigate, navigationRef } from '#shared/navigation';
import { cacheSession } from './liveCache';

/** Caches the session first, so that the room connects without waiting for a request. */
export function openSession(session: LiveSession): void {
  cacheSession(session);
  navigate('LiveRoom', { sessionId: session.id });
}

/** A room screen that stayed in the stack would enter its room again when it is uncovered. */
export function closeRoomScreens(): void {
  const rootState = navigationRef.getRootState();
  if (!rootState) return;
  const { key: target, routes } = rootState;
  for (const { key: source } of routes.filter(route => route.name === 'LiveRoom')) {
    navigationRef.dispatch({ ...StackActions.pop(), source, target });
  }
}

export function shareSession({ id, title }: LiveSession): void {
  getDevice()
    .shareSheet.shareLink({ url: buildLiveLink(id), message: title })
    .catch(showErrorToast);
}
