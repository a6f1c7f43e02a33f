import type { MediaCounters } from './connectionStats';

// About -34 dBFS, which is above the noise that remains after WebRTC's noise suppression.
const SPEECH_LEVEL = 0.02;
// Bridges the pauses between words.
const HANGOVER_SAMPLE_COUNT = 2;

export class SpeechDetector {
  private previous = { audioEnergy: 0, audioSeconds: 0 };
  private silentSampleCount = HANGOVER_SAMPLE_COUNT;

  get isSpeaking(): boolean {
    return this.silentSampleCount < HANGOVER_SAMPLE_COUNT;
  }

  /** Returns whether `isSpeaking` changed. */
  recordSample(counters: MediaCounters | undefined): boolean {
    const wasSpeaking = this.isSpeaking;
    const current = counters ?? this.previous;
    const energy = current.audioEnergy - this.previous.audioEnergy;
    const seconds = current.audioSeconds - this.previous.audioSeconds;
    const isLoud = seconds > 0 && Math.sqrt(energy / seconds) >= SPEECH_LEVEL;
    this.silentSampleCount = isLoud ? 0 : this.silentSampleCount + 1;
    this.previous = current;
    return this.isSpeaking !== wasSpeaking;
  }
}
