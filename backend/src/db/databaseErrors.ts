import { types } from 'node:util';
import pg from 'pg';

function hasSqlState(error: unknown, sqlState: string): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return hasSqlState(error, '23505') && error.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasSqlState(error, '23503');
}

export function isDeadlock(error: unknown): boolean {
  return hasSqlState(error, '40P01');
}

/** True when a later retry can succeed because a connection was refused, lost or timed out. */
export function isConnectionError(error: unknown): boolean {
  if (!types.isNativeError(error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    // pg gives its own connection errors no code.
    /Connection terminated|connection error|trying to connect/.test(error.message)
  );
}
