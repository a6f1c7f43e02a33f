import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import supertest from 'supertest';
import { sql, type Database } from '../../backend/src/db';
import { generateToken, hashToken } from '../../backend/src/modules/accounts';
import { ApiClient } from '../../dev/server/apiClient';
import { TestSocket } from './testSocket';

/** A running server, in this process or in another. */
export interface TestTarget {
  url: string;
  db: Database;
  /** The server's `stop` disconnects these. */
  openSockets: TestSocket[];
}

export interface TestAccount {
  id: string;
  token: string;
  email: string;
  handle: string;
  displayName: string;
}

export class TestUser extends ApiClient implements TestAccount {
  readonly id: string;
  readonly token: string;
  readonly email: string;
  readonly handle: string;
  readonly displayName: string;

  constructor(
    private readonly target: TestTarget,
    account: TestAccount,
  ) {
    super(target.url, { Authorization: `Bearer ${account.token}` });
    this.id = account.id;
    this.token = account.token;
    this.email = account.email;
    this.handle = account.handle;
    this.displayName = account.displayName;
  }

  /** supertest with this user's token, for requests that the contract cannot express. */
  get http() {
    return supertest.agent(this.serverUrl).set(this.headers);
  }

  connectSocket(): TestSocket {
    const socket = new TestSocket(this.serverUrl, this.token);
    this.target.openSockets.push(socket);
    return socket;
  }

  /** Joins `topic` on a new socket. */
  join(topic: string, payload?: object) {
    return this.connectSocket().join(topic, payload);
  }

  /** The same session on another server of the same database. */
  switchServer(target: TestTarget): TestUser {
    return new TestUser(target, this);
  }
}

/** Skips the e-mail code, which costs an SMTP round trip, and onboards through the API. */
export async function createTestUser(target: TestTarget, overrides = {}): Promise<TestUser> {
  const id = randomUUID();
  const token = generateToken();
  const { email = `${id}@example.com`, ...onboarding } = {
    handle: `user_${id.slice(0, 8)}`,
    displayName: `User ${id.slice(0, 8)}`,
    interests: ['music', 'art', 'gaming'],
    ...overrides,
  };
  await target.db.execute(sql`
    WITH account AS (
      INSERT INTO users (id, email, created_at)
      SELECT ${id}, ${email}, now() + clock_offset_ms * interval '1 ms' FROM dev_state
      RETURNING id, created_at)
    INSERT INTO sessions (user_id, token_hash, created_at, last_used_at)
    SELECT id, ${hashToken(token)}, created_at, created_at FROM account`);

  const user = new TestUser(target, { id, token, email, ...onboarding });
  await user.call(accountRoutes.completeOnboarding, { body: onboarding });
  return user;
}
