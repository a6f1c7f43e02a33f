import { sql } from '../../../backend/src/db';
import { stopBackdating } from './backdating';
import { Community, type SampleServer } from './community';
import { STEPS, type Step } from './steps';

function isClientError(error: unknown): error is Error {
  const { status = 0 } = error as { status?: number };
  return status >= 400 && status < 500;
}

/** Moving the dev clock can expire the sessions or an upload in the middle of a step. */
async function runStepWithRetry(community: Community, step: Step): Promise<void> {
  try {
    await step.run(community);
  } catch (error) {
    if (!isClientError(error)) throw error;
    await community.signOut();
    await community.signIn();
    await step.run(community);
  }
}

/**
 * Runs the steps that this database has not completed. They run one at a time, which leaves a media
 * worker free for a person's own upload.
 */
export async function loadSampleData(server: SampleServer, signal: AbortSignal): Promise<void> {
  const { db, logger } = server.context;
  await db.execute(sql`CREATE TABLE IF NOT EXISTS dev_sample_steps (name text PRIMARY KEY)`);
  const completedSteps = await db.queryRows<{ name: string }>(
    sql`SELECT name FROM dev_sample_steps`,
  );
  const pendingSteps = STEPS.filter(step => !completedSteps.some(({ name }) => name === step.name));
  if (pendingSteps.length === 0) return;

  const community = new Community(server, signal);
  await community.signIn();
  try {
    for (const step of pendingSteps) {
      signal.throwIfAborted();
      await runStepWithRetry(community, step).catch((error: unknown) => {
        if (!isClientError(error)) throw error;
        // Someone using a sample account has, for example, deleted the post or blocked its author.
        logger.warn(`Skipped sample data step ${step.name}: ${error.message}`);
      });
      await db.execute(
        sql`INSERT INTO dev_sample_steps VALUES (${step.name}) ON CONFLICT DO NOTHING`,
      );
    }
  } finally {
    stopBackdating();
    await community.signOut();
  }
}
