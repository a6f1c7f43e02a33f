import { sql, type Sql } from '../../db';

/** Escapes `term` after folding it, because folding turns a full-width ％ into a LIKE wildcard. */
export function buildContainsCondition(foldedText: Sql, term: string): Sql {
  return sql`${foldedText} LIKE
    '%' || regexp_replace(fold_search_text(${term}), '[\\\\%_]', '\\\\\\&', 'g') || '%'`;
}
