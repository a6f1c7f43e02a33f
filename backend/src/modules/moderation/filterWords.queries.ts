import type { FilterWord } from '@afterglow/contract/moderation';
import { sql, type Queryable, type Transaction } from '../../db';

export function listFilterWords(db: Queryable): Promise<FilterWord[]> {
  return db.queryRows(
    sql`SELECT id, text, created_at FROM filter_words ORDER BY fold_search_text(text)`,
  );
}

/** Blocks other writers until commit. Readers are not blocked. */
export async function lockFilterWords(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`LOCK TABLE filter_words IN EXCLUSIVE MODE`);
}

export async function insertFilterWords(db: Queryable, words: string[], now: Date): Promise<void> {
  await db.execute(sql`
    INSERT INTO filter_words (text, created_at) SELECT unnest(${words}::text[]), ${now}`);
}

export function deleteFilterWord(db: Queryable, wordId: string): Promise<{ text: string } | null> {
  return db.queryOptional(sql`DELETE FROM filter_words WHERE id = ${wordId} RETURNING text`);
}
