import supertest from 'supertest';
import { sql, type Database } from '../../backend/src/db';
import { ApiClient } from '../../dev/server/apiClient';
import type { TestSocket } from './testSocket';
import { createTestUser, TestUser, type TestTarget } from './testUser';
import { waitUntil } from './waitUntil';

/** What a test can do with any running dev server. */
export abstract class ServerHandle implements TestTarget {
  readonly openSockets: TestSocket[] = [];

  abstract get url(): string;
  abstract get db(): Database;

  /** A client without credentials. */
  get anonymous(): ApiClient {
    return new ApiClient(this.url);
  }

  /** supertest without credentials. */
  get http() {
    return supertest(this.url);
  }

  /** `overrides` holds `email` and fields of POST /me/onboarding. */
  createUser(overrides = {}): Promise<TestUser> {
    return createTestUser(this, overrides);
  }

  createUsers(userCount: number): Promise<TestUser[]> {
    return Promise.all(Array.from({ length: userCount }, () => this.createUser()));
  }

  /** Starts a new session through the e-mail code flow. */
  async signIn(email: string): Promise<TestUser> {
    const { token, user } = await this.anonymous.signIn(email);
    return new TestUser(this, { ...user, token });
  }

  /** Moves the clock of every server on this database, and runs this server's sweeps. */
  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.http.post('/dev/clock').send({ advanceSeconds }).expect(200);
  }

  /** Waits until no job is running or due. A failed job that waits for its retry is ignored. */
  async waitForJobs(timeoutMs?: number): Promise<void> {
    const selectActiveJob = sql`
      SELECT FROM graphile_worker.jobs
      WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts) LIMIT 1`;
    await waitUntil(async () => (await this.db.execute(selectActiveJob)) === 0, timeoutMs);
  }

  protected disconnectSockets(): void {
    for (const socket of this.openSockets.splice(0)) socket.disconnect();
  }
}
