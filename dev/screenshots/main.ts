import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resolveRepositoryPath } from '../../backend/src/entryPoints';
import { createFakeDevices } from './fakeDevices';
import { captureAudioRoom, captureVideoLive } from './liveScreens';
import { runWithSampleApp, type SampleApp } from './sampleApp';
import { captureCompanion, captureHome, captureHubChat, captureReel } from './screens';
import { composeStrip } from './strip';

const OUTPUT_PATH = 'docs/images/screens.jpg';
const CAPTURES = [
  captureHome,
  captureReel,
  captureVideoLive,
  captureAudioRoom,
  captureHubChat,
  captureCompanion,
];

async function captureAllScreens(app: SampleApp): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  for (const capture of CAPTURES) {
    screenshots.push(await capture(app));
    await app.closePhones();
  }
  return screenshots;
}

const deviceDirectory = await mkdtemp(join(tmpdir(), 'afterglow-screenshots-'));
try {
  const chromiumArguments = [
    '--disable-lcd-text',
    '--font-render-hinting=none',
    ...(await createFakeDevices(deviceDirectory)),
  ];
  const screenshots = await runWithSampleApp(captureAllScreens, { chromiumArguments });
  await writeFile(resolveRepositoryPath(OUTPUT_PATH), await composeStrip(screenshots));
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await rm(deviceDirectory, { recursive: true });
}
