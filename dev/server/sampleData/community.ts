import { accountRoutes } from '@afterglow/contract/accounts';
import { v5 as createNameBasedUuid } from 'uuid';
import { addMilliseconds, DAY_MS } from '../../../backend/src/clock';
import { createSession, upsertUserByEmail } from '../../../backend/src/modules/accounts';
import { ApiClient } from '../apiClient';
import type { DevServer } from '../devServer';
import { getSampleEmail } from './accounts';
import { BACKDATE_HEADER } from './backdating';
import { PERSON_KEYS, type PersonKey } from './content/people';

export const COMMUNITY_AGE_MS = 21 * DAY_MS;
const ID_NAMESPACE = '7c1f4b0e-52a6-4d39-9b57-3e8a6f0d21c4';

export type SampleServer = Pick<DevServer, 'url' | 'context'>;

/** The same key always gives the same id, so the API ignores a repeated write. */
export function getSampleId(key: string): string {
  return createNameBasedUuid(key, ID_NAMESPACE);
}

/** Holds a session for each sample person. */
export class Community {
  private readonly sessions = new Map<PersonKey, { userId: string; token: string }>();

  constructor(
    readonly server: SampleServer,
    readonly signal: AbortSignal,
  ) {}

  /** Skips the e-mail code: requesting one would invalidate the code of someone who is signing in. */
  async signIn(): Promise<void> {
    const { context } = this.server;
    const createdAt = addMilliseconds(context.clock.now(), -COMMUNITY_AGE_MS);
    await context.db.runTransaction(async transaction => {
      for (const personKey of PERSON_KEYS) {
        const userId = await upsertUserByEmail(transaction, getSampleEmail(personKey), createdAt);
        const token = await createSession(context, transaction, userId, 'Sample data');
        this.sessions.set(personKey, { userId, token });
      }
    });
  }

  /** Ignores sessions that have already ended. */
  async signOut(): Promise<void> {
    await Promise.allSettled(
      PERSON_KEYS.map(personKey => this.getClient(personKey).call(accountRoutes.signOut)),
    );
  }

  getUserId(personKey: PersonKey): string {
    return this.getSession(personKey).userId;
  }

  /** The server dates this client's writes `ageMs` in the past. */
  getClient(personKey: PersonKey, ageMs = 0): ApiClient {
    return new ApiClient(this.server.url, {
      Authorization: `Bearer ${this.getSession(personKey).token}`,
      [BACKDATE_HEADER]: String(Math.round(ageMs)),
    });
  }

  private getSession(personKey: PersonKey) {
    const session = this.sessions.get(personKey);
    if (!session) throw new Error(`No session for personKey "${personKey}". Call signIn first.`);
    return session;
  }
}
