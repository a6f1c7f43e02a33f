// Runs in Chromium. Marks a stream with the wall clock, and reads the delay back from a copy.

const BIT_COUNT = 16;
const BARCODE_HEIGHT_RATIO = 0.1;
const BEEP_PERIOD_MS = 2000;
const BEEP_DURATION_MS = 300;
const QUIET_GAIN = 0.05;
const BEEP_GAIN = 0.8;
const AUDIO_POLL_INTERVAL_MS = 4;

export function watchFrames(video: HTMLVideoElement, onFrame: () => void): void {
  video.requestVideoFrameCallback(() => {
    if (!video.isConnected) return;
    onFrame();
    watchFrames(video, onFrame);
  });
}

export function attachVideo(stream: MediaStream, muted: boolean): HTMLVideoElement {
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted,
    autoplay: true,
    width: 160,
  });
  document.body.replaceChildren(video);
  return video;
}

function createBarcodeTrack(camera: MediaStream): MediaStreamTrack {
  const { width, height } = camera.getVideoTracks()[0].getSettings();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false });
  const video = attachVideo(camera, true);
  watchFrames(video, () => {
    const nowMs = Date.now();
    context.drawImage(video, 0, 0);
    for (let bit = 0; bit < BIT_COUNT; bit++) {
      context.fillStyle = nowMs & (1 << bit) ? 'white' : 'black';
      context.fillRect(
        (bit * width) / BIT_COUNT,
        0,
        width / BIT_COUNT,
        height * BARCODE_HEIGHT_RATIO,
      );
    }
  });
  return canvas.captureStream().getVideoTracks()[0];
}

function createBeepTrack(): MediaStreamTrack {
  const context = new AudioContext();
  const [oscillator, amplifier] = [context.createOscillator(), context.createGain()];
  const destination = context.createMediaStreamDestination();
  oscillator.connect(amplifier).connect(destination);
  oscillator.start();
  setInterval(() => {
    amplifier.gain.value = Date.now() % BEEP_PERIOD_MS < BEEP_DURATION_MS ? BEEP_GAIN : QUIET_GAIN;
  }, AUDIO_POLL_INTERVAL_MS);
  return destination.stream.getAudioTracks()[0];
}

export function addTimeMarks(camera: MediaStream): MediaStream {
  return new MediaStream([createBeepTrack(), createBarcodeTrack(camera)]);
}

export function watchVideoDelay(video: HTMLVideoElement, onDelay: (delayMs: number) => void): void {
  const context = new OffscreenCanvas(BIT_COUNT, 1).getContext('2d', { willReadFrequently: true });
  watchFrames(video, () => {
    const nowMs = Date.now();
    context.drawImage(
      video,
      0,
      0,
      video.videoWidth,
      video.videoHeight * BARCODE_HEIGHT_RATIO,
      0,
      0,
      BIT_COUNT,
      1,
    );
    const { data } = context.getImageData(0, 0, BIT_COUNT, 1);
    let markMs = 0;
    for (let bit = 0; bit < BIT_COUNT; bit++) markMs |= Number(data[bit * 4] > 127) << bit;
    onDelay((nowMs - markMs) % 2 ** BIT_COUNT);
  });
}

export function watchAudioDelay(stream: MediaStream, onDelay: (delayMs: number) => void): void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 256 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  let loudAtMs = Date.now();
  setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    if (Math.max(...samples) < BEEP_GAIN / 2) return;
    if (Date.now() - loudAtMs > BEEP_PERIOD_MS / 2) onDelay(Date.now() % BEEP_PERIOD_MS);
    loudAtMs = Date.now();
  }, AUDIO_POLL_INTERVAL_MS);
}
