import { createHash, timingSafeEqual } from 'node:crypto';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json, text } from 'node:stream/consumers';
import {
  type CommandHandlers,
  type CommandInput,
  type CommandName,
  commandSchemas,
  createEdgeToken,
} from './protocol';
import type { Relay } from './relay';

const COMMAND_PATH = /^\/commands\/(\w+)$/;
const EDGE_PATH = /^\/rooms\/([\w-]+)\/whep(?:\/([\w-]+))?$/;
// Longer than the servers' idle timeout, so that they never reuse a socket that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

function hasBearerToken(request: IncomingMessage, expectedToken: string): boolean {
  const computeDigest = (value: string) => createHash('sha256').update(value).digest();
  return timingSafeEqual(
    computeDigest(request.headers.authorization ?? ''),
    computeDigest(`Bearer ${expectedToken}`),
  );
}

function isCommandName(name: string | undefined): name is CommandName {
  return name !== undefined && Object.hasOwn(commandSchemas, name);
}

function runCommand<Name extends CommandName>(
  handlers: CommandHandlers,
  name: Name,
  body: unknown,
): Reply {
  const result = handlers[name](commandSchemas[name].parse(body) as CommandInput<Name>);
  return {
    status: 200,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(result ?? null),
  };
}

/** The WHEP endpoint from which edges pull a room. */
async function handleEdgeRequest(
  relay: Relay,
  request: IncomingMessage,
  roomId: string,
  sessionId: string | undefined,
): Promise<Reply> {
  if (request.method === 'OPTIONS') return { status: 204 };
  if (request.method === 'DELETE' && sessionId) {
    relay.closeSession({ roomId, sessionId });
    return { status: 200 };
  }
  if (request.method !== 'POST') return { status: 405 };

  const result = relay.openEdgeSession(roomId, await text(request));
  if (!result) return { status: 404 };
  if (result.outcome !== 'opened') return { status: 400 };
  const headers = {
    'Content-Type': 'application/sdp',
    Location: `/rooms/${roomId}/whep/${result.sessionId}`,
    ETag: `"${result.sessionId}"`,
  };
  return { status: 201, headers, body: result.answer };
}

async function handleRequest(
  relay: Relay,
  secret: string,
  request: IncomingMessage,
): Promise<Reply> {
  const [, roomId, sessionId] = EDGE_PATH.exec(request.url ?? '') ?? [];
  if (!hasBearerToken(request, roomId ? createEdgeToken(secret, roomId) : secret))
    return { status: 401 };
  if (roomId) return handleEdgeRequest(relay, request, roomId, sessionId);

  const [, commandName] = COMMAND_PATH.exec(request.url ?? '') ?? [];
  if (request.method !== 'POST' || !isCommandName(commandName)) return { status: 404 };
  return runCommand(relay, commandName, await json(request));
}

export function createControlServer(relay: Relay, secret: string): Server {
  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    void handleRequest(relay, secret, request)
      // The server that sent the command logs the body.
      .catch((error: Error): Reply => ({ status: 500, body: error.stack }))
      .then(({ status, headers, body }) => response.writeHead(status, headers).end(body));
  });
}
