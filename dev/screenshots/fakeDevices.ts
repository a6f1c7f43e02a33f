import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createSea, PALETTES } from '../server/sampleData/artwork';
import { renderAudio, renderClip, type Tune } from '../server/sampleData/rendering';

const TUNE: Tune = { instrument: 'guitar', progression: 'warm', beatsPerMinute: 110 };
const AUDIO_DURATION_SEC = 30;
const CLIP_SEED = 3;
// A desktop camera is landscape, and a phone screen shows only the middle of its picture.
const CAMERA_FILTER = 'fps=10,scale=-2:720,pad=1280:720:-1:0';

/** Writes a camera and a microphone feed, and returns the Chromium arguments that select them. */
export async function createFakeDevices(outputDirectory: string): Promise<string[]> {
  const clipPath = join(outputDirectory, 'clip.mp4');
  const cameraPath = join(outputDirectory, 'camera.mjpeg');
  const microphonePath = join(outputDirectory, 'microphone.wav');
  await writeFile(clipPath, await renderClip(createSea(PALETTES.sunset), TUNE, CLIP_SEED));
  await promisify(execFile)('ffmpeg', [
    '-nostdin',
    '-i',
    clipPath,
    '-vf',
    CAMERA_FILTER,
    '-q:v',
    '3',
    cameraPath,
  ]);
  await writeFile(microphonePath, await renderAudio(TUNE, AUDIO_DURATION_SEC));
  return [
    `--use-file-for-fake-video-capture=${cameraPath}`,
    `--use-file-for-fake-audio-capture=${microphonePath}`,
  ];
}
