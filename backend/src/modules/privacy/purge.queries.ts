import { sql, type Queryable, type Transaction } from '../../db';

export async function listDueUserIds(db: Queryable, cutoff: Date): Promise<string[]> {
  const rows = await db.queryRows<{ id: string }>(
    sql`SELECT id FROM users WHERE deleted_at <= ${cutoff} ORDER BY deleted_at`,
  );
  return rows.map(row => row.id);
}

/** Returns false if the account was restored or purged meanwhile, or another server has it locked. */
export async function lockDueUser(
  transaction: Transaction,
  userId: string,
  cutoff: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    SELECT FROM users WHERE id = ${userId} AND deleted_at <= ${cutoff} FOR UPDATE SKIP LOCKED`);
  return rowCount === 1;
}

/** Foreign keys delete or anonymise the rows that refer to the user, as USER_COLUMNS lists. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}
