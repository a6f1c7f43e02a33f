import { config as loadEnvironmentFile } from 'dotenv';
import { systemClock } from './clock';
import { Database } from './db';
import { createLogger } from './logger';
import { runStaffCommand } from './modules/moderation';

loadEnvironmentFile({ quiet: true });
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  process.stderr.write('DATABASE_URL is not set. See docs/operations.md.\n');
  process.exit(1);
}

const db = Database.connect(databaseUrl, 1, createLogger('error'));
try {
  const { exitCode, output } = await runStaffCommand(
    { db, clock: systemClock },
    process.argv.slice(2),
  );
  (exitCode === 0 ? process.stdout : process.stderr).write(`${output}\n`);
  process.exitCode = exitCode;
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  process.stderr.write(`Cannot use the database at DATABASE_URL: ${message || code}\n`);
  process.exitCode = 1;
} finally {
  await db.close();
}
