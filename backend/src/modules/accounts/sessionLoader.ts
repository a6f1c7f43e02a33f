import DataLoader from 'dataloader';
import type { Database } from '../../db';
import { findSessions, type SessionRow } from './sessions.queries';

type SessionLoader = DataLoader<Buffer, SessionRow | null>;

const loadersByDatabase = new WeakMap<Database, SessionLoader>();

function createSessionLoader(db: Database): SessionLoader {
  return new DataLoader(tokenHashes => findSessions(db, tokenHashes), {
    cache: false,
    batchScheduleFn: dispatchBatch => setImmediate(dispatchBatch),
  });
}

/**
 * The calls of one event loop iteration share one query. It starts after all of them, so a session
 * that was revoked before a call is never returned.
 */
export function findSession(db: Database, tokenHash: Buffer): Promise<SessionRow | null> {
  const loader = loadersByDatabase.get(db) ?? createSessionLoader(db);
  loadersByDatabase.set(db, loader);
  return loader.load(tokenHash);
}
