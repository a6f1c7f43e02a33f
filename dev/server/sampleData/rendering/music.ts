// In Jest, each read of a global is slow, and these run for every sample.
const { exp, min, PI, round, sin } = Math;

export const SAMPLE_RATE = 32_000;

const NOTE_DURATION_SEC = 2.5;
const ATTACK_SEC = 0.006;
const FADE_OUT_SEC = 1.2;
const ECHO_GAIN = 0.28;
const ARPEGGIO_PATTERN = [0, 1, 2, 3, 4, 2, 3, 1];

/** Each partial is [frequency ratio, gain]. */
const INSTRUMENTS = {
  piano: {
    decayRate: 1.7,
    partials: [
      [1, 1],
      [2, 0.35],
      [3, 0.1],
      [4, 0.05],
    ],
  },
  kalimba: {
    decayRate: 3,
    partials: [
      [1, 1],
      [5.4, 0.14],
    ],
  },
  guitar: {
    decayRate: 2.2,
    partials: [
      [1, 0.8],
      [2, 0.5],
      [3, 0.3],
      [4, 0.14],
      [5, 0.08],
    ],
  },
} as const;

/** Chords as MIDI note numbers, lowest first. */
const PROGRESSIONS = {
  warm: [
    [53, 60, 64, 67, 69],
    [52, 59, 62, 67, 71],
    [50, 57, 60, 65, 69],
    [48, 55, 62, 64, 72],
  ],
  wistful: [
    [45, 57, 60, 64, 71],
    [41, 57, 60, 64, 69],
    [48, 55, 60, 64, 67],
    [43, 55, 59, 62, 69],
  ],
  bright: [
    [62, 69, 74, 76, 78],
    [59, 66, 71, 74, 78],
    [55, 67, 71, 74, 81],
    [57, 69, 73, 76, 81],
  ],
};

export interface Tune {
  instrument: keyof typeof INSTRUMENTS;
  progression: keyof typeof PROGRESSIONS;
  beatsPerMinute: number;
}

function synthesizeNote(instrument: Tune['instrument'], midiNote: number): Float32Array {
  const { decayRate, partials } = INSTRUMENTS[instrument];
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  const samples = new Float32Array(NOTE_DURATION_SEC * SAMPLE_RATE);
  for (const [ratio, gain] of partials) {
    const partialDecayRate = decayRate * Math.sqrt(ratio);
    samples.forEach((sample, index) => {
      const timeSec = index / SAMPLE_RATE;
      const envelope =
        min(1, timeSec / ATTACK_SEC, NOTE_DURATION_SEC - timeSec) *
        exp(-timeSec * partialDecayRate);
      samples[index] = sample + gain * envelope * sin(2 * PI * frequency * ratio * timeSec);
    });
  }
  return samples;
}

/** Adds `source` to `target`. If they overlap in memory, the result feeds back as an echo. */
function mixSamples(target: Float32Array, source: Float32Array, gain: number): void {
  const sampleCount = min(target.length, source.length);
  for (let index = 0; index < sampleCount; index++) {
    target[index] = (target[index] ?? 0) + (source[index] ?? 0) * gain;
  }
}

/** Returns mono samples at SAMPLE_RATE: arpeggios in eighth notes, with an echo. */
export function synthesizeTune(tune: Tune, durationSec: number): Float32Array {
  const samples = new Float32Array(durationSec * SAMPLE_RATE);
  const samplesPerStep = round((SAMPLE_RATE * 30) / tune.beatsPerMinute);
  const melody = PROGRESSIONS[tune.progression].flatMap(chord =>
    ARPEGGIO_PATTERN.flatMap(noteIndex => chord[noteIndex] ?? []),
  );

  for (const midiNote of new Set(melody)) {
    const note = synthesizeNote(tune.instrument, midiNote);
    for (let step = 0; step * samplesPerStep < samples.length; step++) {
      if (melody[step % melody.length] !== midiNote) continue;
      const gain = step % 4 === 0 ? 0.22 : 0.11 + 0.05 * sin(step * 0.45);
      mixSamples(samples.subarray(step * samplesPerStep), note, gain);
    }
  }
  mixSamples(samples.subarray(round(samplesPerStep * 1.5)), samples, ECHO_GAIN);
  return samples.map(
    (sample, index) => sample * min(1, (durationSec - index / SAMPLE_RATE) / FADE_OUT_SEC),
  );
}
