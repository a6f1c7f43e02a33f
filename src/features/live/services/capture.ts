import type { StreamMode } from '@afterglow/contract/streaming';
import { ensurePermissions } from '#features/media';
import { showToast } from '#shared/components';
import { getDevice, type CameraFacing, type PermissionName, type RtcStream } from '#shared/device';
import { i18n } from '#shared/i18n';

const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };

export const CAPTURE_PERMISSIONS = {
  audio: ['microphone'],
  video: ['camera', 'microphone'],
} satisfies Record<StreamMode, PermissionName[]>;

export const OPPOSITE_FACING = { user: 'environment', environment: 'user' } as const;

export interface Capture {
  stream: RtcStream;
  facing: CameraFacing;
}

export async function openCapture(mode: StreamMode): Promise<Capture> {
  const facing = 'user';
  const stream = await getDevice().rtc.getUserMedia({
    audio: true,
    video: mode === 'video' && { facingMode: facing, ...VIDEO_FORMAT },
  });
  return { stream, facing };
}

export function releaseCapture({ stream }: Capture): void {
  getDevice().rtc.releaseStream(stream);
}

/** Resolves with null after telling the user why the camera or microphone did not open. */
export async function requestCapture(mode: StreamMode): Promise<Capture | null> {
  if (!(await ensurePermissions(CAPTURE_PERMISSIONS[mode]))) return null;
  try {
    return await openCapture(mode);
  } catch {
    showToast(i18n.t(`live:captureFailed.${mode}`), { kind: 'error' });
    return null;
  }
}
