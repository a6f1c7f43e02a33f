import { createHash } from 'node:crypto';
import { sql, type Queryable } from '../../db';
import type { Snapshot } from './targets.service';

const MAX_RECENT_VERSION_COUNT = 19;

export interface EvidenceRow {
  snapshot: Snapshot;
  capturedAt: string;
}

export async function insertEvidence(
  db: Queryable,
  caseId: string,
  snapshot: Snapshot,
  now: Date,
): Promise<void> {
  const snapshotJson = JSON.stringify(snapshot);
  const snapshotHash = createHash('sha256').update(snapshotJson).digest();
  await db.execute(sql`
    INSERT INTO report_evidence (case_id, snapshot_hash, snapshot, captured_at)
    VALUES (${caseId}, ${snapshotHash}, ${snapshotJson}::jsonb, ${now})
    ON CONFLICT DO NOTHING`);
}

/** The first version and the most recent ones, oldest first. */
export function listEvidence(db: Queryable, caseId: string): Promise<EvidenceRow[]> {
  const selectVersions = sql`SELECT snapshot, captured_at FROM report_evidence WHERE case_id = ${caseId}`;
  return db.queryRows(sql`
    (${selectVersions} ORDER BY captured_at LIMIT 1)
    UNION (${selectVersions} ORDER BY captured_at DESC LIMIT ${MAX_RECENT_VERSION_COUNT})
    ORDER BY captured_at`);
}

export async function deleteEvidence(db: Queryable, caseId: string): Promise<void> {
  await db.execute(sql`DELETE FROM report_evidence WHERE case_id = ${caseId}`);
}
