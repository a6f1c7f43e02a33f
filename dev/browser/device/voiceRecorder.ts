import {
  convertDecibelsToLevel,
  RECORDING_SAMPLE_INTERVAL_MS,
  type VoiceRecorder,
} from '#shared/device';
import { recordStream } from './streamRecording';

function readDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return 10 * Math.log10(meanSquare);
}

export const voiceRecorder: VoiceRecorder = {
  async startRecording(onSample) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
    audioContext.createMediaStreamSource(stream).connect(analyser);

    const stopRecording = recordStream(stream, 'audio/webm');
    const startTimeMs = performance.now();
    const getElapsedSec = () => (performance.now() - startTimeMs) / 1000;
    const sampleTimer = setInterval(() => {
      const level = convertDecibelsToLevel(readDecibels(analyser));
      onSample({ elapsedSec: getElapsedSec(), level });
    }, RECORDING_SAMPLE_INTERVAL_MS);

    async function finishRecording(): Promise<Blob> {
      clearInterval(sampleTimer);
      const blob = await stopRecording();
      stream.getTracks().forEach(track => track.stop());
      await audioContext.close();
      return blob;
    }

    return {
      async stop() {
        const durationSec = getElapsedSec();
        const blob = await finishRecording();
        return { uri: URL.createObjectURL(blob), mimeType: blob.type, durationSec };
      },
      async cancel() {
        await finishRecording();
      },
    };
  },
};
