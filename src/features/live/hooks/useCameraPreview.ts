import { useEffect, useRef, useState } from 'react';
import { getDevice } from '#shared/device';
import {
  CAPTURE_PERMISSIONS,
  openCapture,
  OPPOSITE_FACING,
  releaseCapture,
  type Capture,
} from '../services/capture';

export interface CameraPreview {
  capture: Capture | null;
  /** A permission was refused, or the camera failed to open. */
  isUnavailable: boolean;
  flipCamera(): Promise<void>;
  /** Transfers ownership of the capture to the caller. */
  takeCapture(): Capture | null;
  restart(): void;
}

async function openPermittedCapture(): Promise<Capture | null> {
  for (const name of CAPTURE_PERMISSIONS.video) {
    if ((await getDevice().permissions.request(name)) !== 'granted') return null;
  }
  return openCapture('video').catch(() => null);
}

export function useCameraPreview(isEnabled: boolean): CameraPreview {
  const [capture, setCapture] = useState<Capture | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const ownedCaptureRef = useRef<Capture | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    let isCancelled = false;
    void openPermittedCapture().then(openedCapture => {
      if (isCancelled) return openedCapture && releaseCapture(openedCapture);
      ownedCaptureRef.current = openedCapture;
      setCapture(openedCapture);
      setIsUnavailable(!openedCapture);
    });
    return () => {
      isCancelled = true;
      if (ownedCaptureRef.current) releaseCapture(ownedCaptureRef.current);
      ownedCaptureRef.current = null;
      setCapture(null);
      setIsUnavailable(false);
    };
  }, [isEnabled, restartCount]);

  return {
    capture,
    isUnavailable,
    restart: () => setRestartCount(count => count + 1),

    async flipCamera() {
      if (!capture) return;
      const facing = OPPOSITE_FACING[capture.facing];
      const track = await getDevice().rtc.switchCamera(capture.stream, facing);
      if (ownedCaptureRef.current !== capture) return track.stop();
      ownedCaptureRef.current = { ...capture, facing };
      setCapture(ownedCaptureRef.current);
    },

    takeCapture() {
      const ownedCapture = ownedCaptureRef.current;
      ownedCaptureRef.current = null;
      return ownedCapture;
    },
  };
}
