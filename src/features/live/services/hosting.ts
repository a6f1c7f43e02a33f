import { liveRoutes, type LiveConnection, type LiveSession } from '@afterglow/contract/live';
import { callApi, UnreachableError } from '#shared/api';
import { confirmAction, showErrorToast, showToast } from '#shared/components';
import { i18n } from '#shared/i18n';
import { applySessionEnd, closeRoom, enterAsHost } from './activeRoom';
import { releaseCapture, requestCapture, type Capture } from './capture';
import { cacheSessionChange } from './liveCache';

/** Takes ownership of `capture`. Nobody is notified of a session whose camera failed to open. */
export async function startHosting(
  capture: Capture,
  requestConnection: () => Promise<LiveConnection>,
): Promise<LiveSession> {
  const { session, stream } = await requestConnection().catch((error: unknown) => {
    releaseCapture(capture);
    throw error;
  });
  enterAsHost(session, capture, stream);
  cacheSessionChange(session);
  return session;
}

/** Starts a scheduled session or resumes a running one. Resolves with null without a capture. */
export async function hostExistingSession(session: LiveSession): Promise<LiveSession | null> {
  const route = session.state === 'live' ? liveRoutes.publishLive : liveRoutes.startScheduledLive;
  const capture = await requestCapture(session.mode);
  return capture && startHosting(capture, () => callApi(route, { params: { id: session.id } }));
}

export async function confirmEndSession({ id, state }: LiveSession): Promise<void> {
  const action = state === 'scheduled' ? 'cancel' : 'end';
  const isConfirmed = await confirmAction({
    title: i18n.t(`live:${action}.title`),
    message: i18n.t(`live:${action}.message`),
    confirmLabel: i18n.t(`live:${action}.confirm`),
    cancelLabel: i18n.t(`live:${action}.dismiss`),
    isDestructive: true,
  });
  if (!isConfirmed) return;

  try {
    applySessionEnd(await callApi(liveRoutes.endLive, { params: { id } }));
  } catch (error) {
    if (action === 'cancel' || !(error instanceof UnreachableError)) return showErrorToast(error);
    // Publishing must not resume when the network returns. The host timeout ends the session.
    closeRoom();
    showToast(i18n.t('live:end.offline'));
  }
}
