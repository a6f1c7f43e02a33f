import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '../../clock';

const NAME_PATTERN = /^afterglow-media-(?<createdAtMs>\d+)-/;
// Longer than the sum of the time limits of a job's ffmpeg runs.
const MAX_AGE_MS = 6 * HOUR_MS;

export async function runInWorkDirectory(
  operation: (workDirectory: string) => Promise<void>,
): Promise<void> {
  const workDirectory = await mkdtemp(join(tmpdir(), `afterglow-media-${Date.now()}-`));
  try {
    await operation(workDirectory);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}

/** A killed worker leaves its directory behind, which can hold a copy of an original. */
export async function deleteStaleWorkDirectories(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    const createdAtMs = NAME_PATTERN.exec(name)?.groups?.createdAtMs;
    if (createdAtMs && Date.now() - Number(createdAtMs) > MAX_AGE_MS) {
      await rm(join(tmpdir(), name), { recursive: true, force: true });
    }
  }
}
