import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { ConfigurationError } from '../config';

// Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_MS = 50;

export async function listenHttp(
  host: string,
  port: number,
  portSettingName = 'PORT',
): Promise<Server> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen(port, host);
  await once(httpServer, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot listen on ${host}:${port} (${error.code}): free that port or set ${portSettingName} to another.`,
    );
  });
  return httpServer;
}

/** Stops accepting connections, and aborts the requests that are still open after `timeoutMs`. */
export async function drainHttpServer(httpServer: Server, timeoutMs: number): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const abortTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(abortTimer);
}
