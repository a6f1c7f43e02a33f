import { raw } from 'sql-template-tag';
import { sql, type Transaction } from '../../db';
import type { RecordFile } from './userColumns';

/** Must be the transaction's first statement. All record files then describe the same moment. */
export async function startSnapshot(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
}

/** Replaces the open cursor. `userColumn` is a key of USER_COLUMNS, never client input. */
export async function openRecordCursor(
  transaction: Transaction,
  ownerId: string,
  userColumn: string,
  { fields, condition = sql`true`, sortKey = sql`created_at` }: RecordFile,
): Promise<void> {
  const tableName = userColumn.slice(0, userColumn.indexOf('.'));
  await transaction.execute(sql`CLOSE ALL`);
  await transaction.execute(sql`
    DECLARE export_records NO SCROLL CURSOR FOR
    WITH users_visible_to_owner AS NOT MATERIALIZED (SELECT * FROM visible_users(${ownerId}))
    SELECT row_to_json(record)::text AS json FROM (
      SELECT ${fields} FROM ${raw(tableName)}
      WHERE ${raw(userColumn)} = ${ownerId} AND ${condition}
      ORDER BY ${sortKey}) AS record`);
}

/** Returns the cursor's next records as JSON texts, or an empty array at its end. */
export async function fetchRecords(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.queryRows<{ json: string }>(sql`FETCH 1000 FROM export_records`);
  return rows.map(row => row.json);
}
