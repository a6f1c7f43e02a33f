import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import type { Logger } from '../logger';
import { isDeadlock } from './databaseErrors';
import { createPool } from './pool';

const MAX_TRANSACTION_ATTEMPTS = 3;

// Each distinct SQL text becomes a prepared statement, so pass lists as arrays (ANY, unnest).
const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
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
    const { fields, rows } = await this.runStatement(statement);
    const keys = fields.map(field => toCamelCase(field.name));
    return rows.map(values => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = values[index]));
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

  private runStatement({ text, values }: Sql): Promise<pg.QueryArrayResult> {
    return this.connection.query({ name: getStatementName(text), text, values, rowMode: 'array' });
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
    return new Database(createPool(databaseUrl, poolSize, logger));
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
