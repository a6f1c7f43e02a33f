import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ConfigurationError } from './settingTypes';

const REQUIRED_LIBRARIES = ['libx264', 'libzimg'];

export async function checkFfmpeg(): Promise<void> {
  const installHint = `install an ffmpeg build with ${REQUIRED_LIBRARIES.join(' and ')}.`;
  for (const program of ['ffmpeg', 'ffprobe']) {
    const { stdout } = await promisify(execFile)(program, ['-version']).catch(() => {
      throw new ConfigurationError(`${program} is not on PATH: ${installHint}`);
    });
    const missingLibrary = REQUIRED_LIBRARIES.find(name => !stdout.includes(`--enable-${name}`));
    if (missingLibrary)
      throw new ConfigurationError(`${program} lacks ${missingLibrary}: ${installHint}`);
  }
}
