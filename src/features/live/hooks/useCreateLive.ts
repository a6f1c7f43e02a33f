import { liveRoutes, type LiveSession, type LiveSetup } from '@afterglow/contract/live';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi, isApiError } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { requestCapture } from '../services/capture';
import { startHosting } from '../services/hosting';
import { cacheSessionChange } from '../services/liveCache';
import type { CameraPreview } from './useCameraPreview';

interface NewLive {
  setup: LiveSetup;
  /** Null starts the session now. */
  scheduledAt: Date | null;
}

async function scheduleLive(setup: LiveSetup, scheduledAt: Date): Promise<LiveSession> {
  const body = { ...setup, scheduledAt: scheduledAt.toISOString() };
  const session = await callApi(liveRoutes.scheduleLive, { body });
  cacheSessionChange(session);
  return session;
}

async function startLive(setup: LiveSetup, preview: CameraPreview): Promise<LiveSession | null> {
  const capture = preview.takeCapture() ?? (await requestCapture(setup.mode));
  return capture && startHosting(capture, () => callApi(liveRoutes.startLive, { body: setup }));
}

export function useCreateLive(
  preview: CameraPreview,
  openRoom: (sessionId: string) => void,
): UseMutationResult<LiveSession | null, Error, NewLive> {
  return useMutation({
    mutationFn: ({ setup, scheduledAt }) =>
      scheduledAt ? scheduleLive(setup, scheduledAt) : startLive(setup, preview),
    onSuccess: session => session && openRoom(session.id),
    onError(error) {
      showErrorToast(error);
      if (isApiError(error, 'already_live')) openRoom(String(error.details.sessionId));
      else preview.restart();
    },
  });
}
