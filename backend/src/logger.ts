import { types } from 'node:util';
import winston from 'winston';

export type Logger = winston.Logger;

// Only the stack is logged: driver errors also carry query parameters, headers and addresses.
const serializeErrors = winston.format(entry => {
  for (const [key, value] of Object.entries(entry)) {
    if (types.isNativeError(value)) entry[key] = value.stack;
  }
  return entry;
});

export function createLogger(level: string): Logger {
  return winston.createLogger({
    level,
    silent: level === 'silent',
    format: winston.format.combine(
      serializeErrors(),
      winston.format.timestamp(),
      winston.format.json(),
    ),
    transports: [new winston.transports.Console()],
  });
}
