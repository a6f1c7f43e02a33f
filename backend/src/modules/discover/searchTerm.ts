import type { SearchType } from '@afterglow/contract/discover';
import { escapeLikePattern, sql, type Queryable, type Sql } from '../../db';

// Direction marks and zero-width spaces come along with copied names. Joiners belong to the word.
const INVISIBLE_PATTERN = /(?![\u200c\u200d])\p{Cf}/gu;
const TYPES_BY_PREFIX: Record<string, SearchType> = { '@': 'people', '#': 'tags' };
// Three letters make a trigram. Chinese, Japanese and Korean words can be as short as two.
const SUBSTRING_TERM_PATTERN =
  /[\p{L}\p{M}\p{N}]{3}|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]{2}/u;
const ALPHANUMERIC_START_PATTERN = /^[\p{L}\p{N}]/u;
const LAST_CODE_POINT = '\u{10FFFF}';

/** Splits off a leading `@` or `#`, which implies a type. */
export function parseSearchText(rawText: string): {
  text: string;
  impliedType: SearchType | undefined;
} {
  const text = rawText.normalize('NFKC').replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();
  const impliedType = TYPES_BY_PREFIX[text.charAt(0)];
  return { text: impliedType ? text.slice(1).trim() : text, impliedType };
}

/** Returns the term that the conditions below take: `text` folded like the indexed columns. */
export async function foldSearchText(db: Queryable, text: string): Promise<string> {
  const { term } = await db.queryOne<{ term: string }>(
    sql`SELECT fold_search_text(${text}) AS term`,
  );
  return term;
}

/** A range rather than LIKE, because the generic plan of a prepared LIKE cannot use a B-tree. */
export function buildPrefixCondition(column: Sql, term: string): Sql {
  return sql`(${column} >= ${term} AND ${column} < ${term + LAST_CODE_POINT})`;
}

/** Matches `term` anywhere, or only at the start of a word when it is too short for a trigram. */
export function buildTrigramCondition(column: Sql, term: string): Sql {
  const escapedTerm = escapeLikePattern(term);
  if (SUBSTRING_TERM_PATTERN.test(term)) return sql`${column} LIKE ${`%${escapedTerm}%`}`;
  if (ALPHANUMERIC_START_PATTERN.test(term)) return sql`${column} LIKE ${`% ${escapedTerm}%`}`;
  return sql`FALSE`;
}
