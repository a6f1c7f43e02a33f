import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import type { Logger } from '../logger';
import { isDeadlock } from './databaseErrors';
import { createPool, QUERY_POOL_CONFIG } from './pool';

const MAX_TRANSACTION_ATTEMPTS = 3;

interface PreparedStatement {
  name: string;
  /** The camelCase column names, known after the first run. */
  rowKeys?: string[];
}

// Each distinct SQL text becomes a prepared statement, so pass lists as arrays (ANY, unnest).
const statementsByText = new Map<string, PreparedStatement>();

function getPreparedStatement(text: string): PreparedStatement {
  const prepared = statementsByText.get(text) ?? { name: `statement_${statementsByText.size}` };
  statementsByText.set(text, prepared);
  return prepared;
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

/** Runs statements on the pool or in a transaction. Rows have camelCase keys. */
export abstract class Queryable {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  /** Runs `callback` once the statements so far are committed. */
  abstract runAfterCommit(callback: () => Promise<void>): Promise<void>;

  async queryRows<Row>(statement: Sql): Promise<Row[]> {
    const { rowKeys, rows } = await this.runStatement(statement);
    return rows.map(values => {
      const row: Record<string, unknown> = {};
      rowKeys.forEach((key, index) => (row[key] = values[index]));
      return row as Row;
    });
  }

  async queryOptional<Row>(statement: Sql): Promise<Row | null> {
    const [row] = await this.queryRows<Row>(statement);
    return row ?? null;
  }

  /** For a statement that always returns a row. */
  async queryOne<Row>(statement: Sql): Promise<Row> {
    const row = await this.queryOptional<Row>(statement);
    if (row === null) throw new Error(`Expected one row from: ${statement.text}`);
    return row;
  }

  /** Returns the number of affected rows. */
  async execute(statement: Sql): Promise<number> {
    const { rowCount } = await this.runStatement(statement);
    return rowCount ?? 0;
  }

  private async runStatement({
    text,
    values,
  }: Sql): Promise<{ rowKeys: string[]; rows: unknown[][]; rowCount: number | null }> {
    const prepared = getPreparedStatement(text);
    const { fields, rows, rowCount } = await this.connection.query({
      name: prepared.name,
      text,
      values,
      rowMode: 'array',
    });
    prepared.rowKeys ??= fields.map(field => toCamelCase(field.name));
    return { rowKeys: prepared.rowKeys, rows, rowCount };
  }
}

export class Transaction extends Queryable {
  readonly commitCallbacks: (() => Promise<void>)[] = [];

  async runAfterCommit(callback: () => Promise<void>): Promise<void> {
    this.commitCallbacks.push(callback);
  }
}

export class Database extends Queryable {
  private constructor(readonly pool: pg.Pool) {
    super(pool);
  }

  static connect(databaseUrl: string, poolSize: number, logger: Logger): Database {
    const config = { ...QUERY_POOL_CONFIG, connectionString: databaseUrl, max: poolSize };
    return new Database(createPool(config, logger));
  }

  runAfterCommit(callback: () => Promise<void>): Promise<void> {
    return callback();
  }

  /**
   * `operation` runs again after a deadlock. It must query only through `transaction`: waiting for
   * a second pooled connection while holding one can exhaust the pool.
   */
  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.attemptTransaction(operation);
      } catch (error) {
        if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async attemptTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const transaction = new Transaction(client);
    let result: Result;
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN');
      result = await operation(transaction);
      // PostgreSQL answers COMMIT with ROLLBACK when `operation` caught a failed statement.
      const { command } = await client.query('COMMIT');
      if (command !== 'COMMIT')
        throw new Error('The transaction was aborted by a failed statement.');
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
    await Promise.all(transaction.commitCallbacks.map(callback => callback()));
    return result;
  }
}
