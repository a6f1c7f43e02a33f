import { createCity, createDunes, createMountains, createSea, PALETTES } from '../artwork';
import type { SamplePost } from './postTypes';

export const VOICE_NOTES: SamplePost[] = [
  {
    key: 'piano',
    kind: 'voice',
    author: 'teo',
    ageHours: 1.4,
    caption: 'Four chords I found on the piano at 2 a.m. Verse or chorus? #lofi #newmusic',
    media: [
      { tune: { instrument: 'piano', progression: 'warm', beatsPerMinute: 66 }, durationSec: 29 },
    ],
    comments: [
      ['noor', 'Verse. It sounds like it’s about to tell me something.'],
      ['wren', 'neither. pause menu. call me'],
    ],
  },
  {
    key: 'kalimba',
    kind: 'voice',
    author: 'noor',
    ageHours: 22,
    caption: 'Kalimba outside the tent, once the wind had dropped. Headphones on. #newmusic',
    media: [
      {
        tune: { instrument: 'kalimba', progression: 'bright', beatsPerMinute: 104 },
        durationSec: 18,
      },
    ],
    comments: [['teo', 'May I sample this? I’ll be gentle.']],
  },
  {
    key: 'guitar',
    kind: 'voice',
    author: 'rafa',
    ageHours: 62,
    caption: 'No wind, no lessons, so you get fingerpicking practice from the harbour 🎸',
    media: [
      {
        tune: { instrument: 'guitar', progression: 'wistful', beatsPerMinute: 84 },
        durationSec: 23,
      },
    ],
  },
];

export const REELS: SamplePost[] = [
  {
    key: 'last-train',
    kind: 'reel',
    author: 'kenji',
    ageHours: 3,
    caption: 'Window seat on the last train home. Piano by @teo.tapeloops #lofi #nightsky',
    media: [
      {
        clip: createCity(PALETTES.neon),
        tune: { instrument: 'piano', progression: 'wistful', beatsPerMinute: 72 },
      },
    ],
    comments: [
      ['imani', 'I have watched this nine times.'],
      ['wren', 'can i live in it'],
      ['teo', 'You made my song look expensive.'],
    ],
  },
  {
    key: 'pines',
    kind: 'reel',
    author: 'imani',
    ageHours: 25,
    caption:
      'My first animation! Five layers of mountains and pines, from a walk that @solveig.uphill called “flat”. #illustration #outdoors',
    media: [
      {
        clip: createMountains(PALETTES.mist),
        tune: { instrument: 'piano', progression: 'bright', beatsPerMinute: 80 },
      },
    ],
    comments: [['solveig', 'It was flat on average.']],
  },
  {
    key: 'waves',
    kind: 'reel',
    author: 'rafa',
    ageHours: 17,
    caption: 'Last boat home. Breathe in with one wave, out with the next 🌊 #sailing #goldenhour',
    media: [
      {
        clip: createSea(PALETTES.sunset),
        tune: { instrument: 'guitar', progression: 'warm', beatsPerMinute: 76 },
      },
    ],
    comments: [['margaux', 'Exactement ce qu’il me fallait.']],
  },
  {
    key: 'commute',
    kind: 'reel',
    author: 'noor',
    ageHours: 50,
    caption: 'My commute this month. Traffic is light. #outdoors',
    media: [
      {
        clip: createDunes(PALETTES.desert),
        tune: { instrument: 'kalimba', progression: 'warm', beatsPerMinute: 100 },
      },
    ],
  },
];
