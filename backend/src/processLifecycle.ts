import { config as loadEnvironmentFile } from 'dotenv';
import { ConfigurationError } from './config/settingTypes';

const SHUTDOWN_TIMEOUT_MS = 20_000;

type StopFunction = () => Promise<void>;

/** Loads .env, runs `start`, and calls the function that it returns on SIGINT or SIGTERM. */
export async function runProcess(start: () => Promise<StopFunction>): Promise<void> {
  loadEnvironmentFile({ quiet: true });
  const stop = await start().catch((error: unknown) => {
    if (!(error instanceof ConfigurationError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  });

  // npm forwards a terminal's Ctrl-C, so the same signal can arrive twice.
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await stop();
  process.exit(0);
}
