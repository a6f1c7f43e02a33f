import type { PickedMediaKind } from '#shared/device';
import { createButton, createElement, showDialog } from './dom';
import { recordStream } from './streamRecording';

type CaptureListener = (blob: Blob | null) => void;

function createPhotoShutter(preview: HTMLVideoElement, onCapture: CaptureListener) {
  return createButton('Take photo', () => {
    const canvas = createElement('canvas', {
      width: preview.videoWidth,
      height: preview.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(preview, 0, 0);
    canvas.toBlob(onCapture, 'image/jpeg');
  });
}

function createVideoShutter(stream: MediaStream, onCapture: CaptureListener) {
  const shutter = createButton('Start recording', () => {
    const stopRecording = recordStream(stream, 'video/webm');
    shutter.textContent = 'Stop recording';
    shutter.onclick = () => stopRecording().then(onCapture);
  });
  return shutter;
}

/** Stands in for the system's camera screen. Resolves to null when the user cancels. */
export async function showCamera(kind: PickedMediaKind): Promise<Blob | null> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: true,
    audio: kind === 'video',
  });
  const blob = await showDialog<Blob | null>({
    title: 'Camera',
    className: 'system-camera',
    renderContent(closeDialog) {
      const preview = createElement('video', { srcObject: stream, autoplay: true, muted: true });
      const shutter =
        kind === 'video'
          ? createVideoShutter(stream, closeDialog)
          : createPhotoShutter(preview, closeDialog);
      shutter.disabled = true;
      preview.onplaying = () => shutter.removeAttribute('disabled');
      return [preview, shutter];
    },
  });
  stream.getTracks().forEach(track => track.stop());
  return blob;
}
