import { HOUR_MS } from '../../clock';
import { emptySql, sql, type Sql } from '../../db';
import { limitRows } from './fragments';

/** How far below a page's start the single index scan reads. It affects speed, never results. */
export const SCAN_WINDOW_MS = 48 * HOUR_MS;

interface TopEntriesOptions {
  /** An expression of type uuid[]. */
  authorIds: Sql;
  /** Columns of `entry` to select beside `post_id` and `sort_key`, after a comma. */
  extraColumns?: Sql;
  condition: Sql;
  sortColumn: Sql;
  /** The value of the sort column that is SCAN_WINDOW_MS below the page's start. */
  windowSortKey: Sql;
  /** Every entry in the window has `is_recent`, so the scan can use a much smaller index. */
  isWindowRecent: boolean;
  /** A value of the sort column's type that is below every stored value. */
  minSortKey: Sql;
  rowCount: number;
}

function selectOrderedEntries(options: TopEntriesOptions, rangeCondition: Sql): Sql {
  const { extraColumns = emptySql, condition, sortColumn } = options;
  return sql`
    SELECT entry.post_id, ${sortColumn} AS sort_key ${extraColumns} FROM feed_entries AS entry
    WHERE ${rangeCondition} AND ${condition}
    ORDER BY sort_key DESC, post_id DESC`;
}

/**
 * Selects the top entries below the window with one index probe for each author. Only the `rowCount`
 * authors with the best first entry can contribute, and only down to the worst of those entries.
 */
function selectEntriesBelowWindow(options: TopEntriesOptions): Sql {
  const { authorIds, sortColumn, windowSortKey, minSortKey, rowCount } = options;
  const authorRange = sql`entry.author_id = author.author_id AND ${sortColumn} < ${windowSortKey}`;
  const topAuthors = sql`
    SELECT author.author_id, first_entry.sort_key FROM unnest(${authorIds}) AS author (author_id)
    CROSS JOIN LATERAL (${selectOrderedEntries(options, authorRange)} LIMIT 1) AS first_entry
    ORDER BY first_entry.sort_key DESC, first_entry.post_id DESC`;
  const boundedEntries = selectOrderedEntries(
    options,
    sql`${authorRange} AND ${sortColumn} >= (
      SELECT CASE WHEN count(*) = ${rowCount} THEN min(sort_key) ELSE ${minSortKey} END
      FROM top_authors)`,
  );
  return sql`
    WITH top_authors AS (${limitRows(topAuthors, rowCount)})
    SELECT entry.* FROM top_authors AS author
    CROSS JOIN LATERAL (${limitRows(boundedEntries, rowCount)}) AS entry`;
}

/**
 * Selects the top feed entries of many authors. One index scan of the window usually fills the
 * page, and PostgreSQL runs the slower probes below the window only when it does not.
 */
export function selectTopEntries(options: TopEntriesOptions): Sql {
  const { authorIds, sortColumn, windowSortKey, isWindowRecent, rowCount } = options;
  const windowEntries = selectOrderedEntries(
    options,
    sql`entry.author_id = ANY (${authorIds}) AND ${sortColumn} >= ${windowSortKey}
      ${isWindowRecent ? sql`AND entry.is_recent` : emptySql}`,
  );
  return limitRows(
    sql`
      WITH window_entries AS (${limitRows(windowEntries, rowCount)})
      SELECT * FROM window_entries
      UNION ALL
      SELECT * FROM (${selectEntriesBelowWindow(options)}) AS entry
      WHERE (SELECT count(*) FROM window_entries) < ${rowCount}
      ORDER BY sort_key DESC, post_id DESC`,
    rowCount,
  );
}
