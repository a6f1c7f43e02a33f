export { default as sql, empty as emptySql, type Sql } from 'sql-template-tag';
export { Database, type Queryable, type Transaction } from './database';
export { isConnectionError, isUniqueViolation } from './databaseErrors';
export { buildContainsCondition, escapeLikePattern } from './likePattern';
export { migrateDatabase } from './migrate';
export {
  buildAfterCursorCondition,
  buildBeforeCursorCondition,
  buildPage,
  decodeCursor,
  decodeTimeCursor,
  encodeCursor,
  mapPage,
} from './pagination';
export { createPool } from './pool';
