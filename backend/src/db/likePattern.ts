import sql, { type Sql } from 'sql-template-tag';

/** Makes `%`, `_` and `\` in user text match literally in a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Escapes `term` after folding it, because folding turns a full-width ％ into a LIKE wildcard. */
export function buildContainsCondition(foldedText: Sql, term: string): Sql {
  return sql`${foldedText} LIKE
    '%' || regexp_replace(fold_search_text(${term}), '[\\\\%_]', '\\\\\\&', 'g') || '%'`;
}
