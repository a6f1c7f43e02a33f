/** Starts recording, and returns the function that stops it. */
export function recordStream(stream: MediaStream, mimeType: string): () => Promise<Blob> {
  const recorder = new MediaRecorder(stream, { mimeType });
  const recording = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(new Blob([event.data], { type: mimeType }));
  });
  recorder.start();
  return () => {
    recorder.stop();
    return recording;
  };
}
