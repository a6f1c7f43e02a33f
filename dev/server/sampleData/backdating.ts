import { AsyncLocalStorage } from 'node:async_hooks';
import type { IncomingMessage } from 'node:http';

/** Sets the dev clock back by this many milliseconds for one request, and for no other. */
export const BACKDATE_HEADER = 'x-dev-backdate-ms';

const backdateStorage = new AsyncLocalStorage<number>();

export function getBackdateMs(): number {
  return backdateStorage.getStore() ?? 0;
}

export function runBackdated(request: IncomingMessage, handleRequest: () => void): void {
  const backdateMs = Number(request.headers[BACKDATE_HEADER]);
  if (backdateMs > 0) backdateStorage.run(backdateMs, handleRequest);
  else handleRequest();
}

/** While enabled, AsyncLocalStorage slows every promise, and timers keep their request's offset. */
export function stopBackdating(): void {
  backdateStorage.disable();
}
