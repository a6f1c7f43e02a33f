import type { LiveSession } from '@afterglow/contract/live';
import { showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { buildLiveLink, navigate } from '#shared/navigation';
import { cacheSession } from './liveCache';

/** Caches the session first, so that the room connects without waiting for a request. */
export function openSession(session: LiveSession): void {
  cacheSession(session);
  navigate('LiveRoom', { sessionId: session.id });
}

export function shareSession({ id, title }: LiveSession): void {
  getDevice()
    .shareSheet.shareLink({ url: buildLiveLink(id), message: title })
    .catch(showErrorToast);
}
