import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { AppError, toAppError } from '../errors';
import { readBearerToken, type Identity } from '../http';
import type { Logger } from '../logger';
import { Channel, type ChannelDefinition } from './channel';
import { Connection, type ConnectionOptions } from './connection';
import { MAX_FRAME_BYTES } from './frames';
import { UserRateLimiter } from './userRateLimiter';

export const SOCKET_PATH = '/socket/websocket';
const TOKEN_PROTOCOL_PATTERN = /base64url\.bearer\.phx\.([^\s,]+)/;
const BURST_SECONDS = 10;
const LIVENESS_CHECK_INTERVAL_MS = 20_000;

interface SocketServerOptions {
  /** Throws an AppError to refuse the handshake. */
  authenticate(token: string | undefined): Promise<Identity>;
  framesPerSecondPerUser: number;
  socketsPerUser: number;
  logger: Logger;
}

/** A browser cannot set headers on a WebSocket, so the phoenix client uses a subprotocol. */
function readAuthToken(request: IncomingMessage): string | undefined {
  const encodedToken = TOKEN_PROTOCOL_PATTERN.exec(
    request.headers['sec-websocket-protocol'] ?? '',
  )?.[1];
  return encodedToken ? Buffer.from(encodedToken, 'base64').toString() : readBearerToken(request);
}

// ws and Node close the socket after an error; a listener only keeps it from being uncaught.
function ignoreSocketError(): void {}

/** The server side of Phoenix Channels, for the connections of this process. */
export class SocketServer {
  private readonly webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: protocols => (protocols.has('phoenix') ? 'phoenix' : false),
  });
  private readonly connectionsByUserId = new Map<string, Connection[]>();
  /** For each handshake in progress, the users disconnected since it began. */
  private readonly pendingHandshakes = new Set<Set<string>>();
  private readonly connectionOptions: ConnectionOptions;
  private readonly livenessTimer = setInterval(
    () => this.checkLiveness(),
    LIVENESS_CHECK_INTERVAL_MS,
  ).unref();

  constructor(private readonly options: SocketServerOptions) {
    const { framesPerSecondPerUser, logger } = options;
    const frameLimiter = new UserRateLimiter(
      framesPerSecondPerUser * BURST_SECONDS,
      framesPerSecondPerUser,
    );
    this.connectionOptions = { channelsByPrefix: new Map(), frameLimiter, logger };
  }

  registerChannel<State>(definition: ChannelDefinition<State>): Channel<State> {
    const channel = new Channel(definition);
    this.connectionOptions.channelsByPrefix.set(definition.prefix, channel);
    return channel;
  }

  async handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    socket.on('error', ignoreSocketError);
    try {
      const identity = await this.authenticateHandshake(readAuthToken(request));
      this.enforceSocketLimit(identity.userId);
      socket.off('error', ignoreSocketError);
      this.webSocketServer.handleUpgrade(request, socket, head, webSocket =>
        this.addConnection(webSocket, socket, identity),
      );
    } catch (error) {
      const { status } = toAppError(error, this.options.logger);
      socket.end(`HTTP/1.1 ${status} Refused\r\nConnection: close\r\n\r\n`, () => socket.destroy());
    }
  }

  /** Runs `authorize` again for every subscription of a user. */
  reauthorizeUser(userId: string): void {
    for (const connection of this.connectionsByUserId.get(userId) ?? []) {
      for (const subscription of connection.subscriptions.values()) subscription.reauthorize();
    }
  }

  /** Closes the sockets of one session, or of all the user's sessions. */
  disconnectUser(userId: string, sessionId?: string): void {
    for (const disconnectedUserIds of this.pendingHandshakes) disconnectedUserIds.add(userId);
    for (const { identity, socket } of this.connectionsByUserId.get(userId) ?? []) {
      if (!sessionId || identity.sessionId === sessionId) socket.terminate();
    }
  }

  /** Clients reconnect, which checks their tokens and access again and makes them catch up. */
  disconnectAll(): void {
    for (const { socket } of this.listConnections()) socket.terminate();
  }

  countConnections(): number {
    return this.listConnections().length;
  }

  async close(): Promise<void> {
    clearInterval(this.livenessTimer);
    this.webSocketServer.close();
    this.disconnectAll();
    await Promise.all(this.listConnections().map(connection => connection.endSubscriptions()));
  }

  // A session can be revoked after `authenticate` has read it and before the socket is registered.
  private async authenticateHandshake(token: string | undefined): Promise<Identity> {
    const disconnectedUserIds = new Set<string>();
    this.pendingHandshakes.add(disconnectedUserIds);
    const identity = await this.options
      .authenticate(token)
      .finally(() => this.pendingHandshakes.delete(disconnectedUserIds));
    return disconnectedUserIds.has(identity.userId) ? this.authenticateHandshake(token) : identity;
  }

  private enforceSocketLimit(userId: string): void {
    const socketCount = this.connectionsByUserId.get(userId)?.length ?? 0;
    if (socketCount >= this.options.socketsPerUser) throw new AppError('rate_limited');
  }

  private addConnection(socket: WebSocket, stream: Duplex, identity: Identity): void {
    const connection = new Connection(socket, stream, identity, this.connectionOptions);
    const userConnections = this.connectionsByUserId.get(identity.userId) ?? [];
    this.connectionsByUserId.set(identity.userId, userConnections.concat(connection));

    socket.on('message', data => connection.receiveText(data.toString()));
    socket.on('pong', () => connection.receivePong());
    socket.on('error', ignoreSocketError);
    socket.on('close', () => void this.removeConnection(connection));
  }

  private async removeConnection(connection: Connection): Promise<void> {
    await connection.endSubscriptions();
    const { userId } = connection.identity;
    const remainingConnections = this.connectionsByUserId
      .get(userId)
      ?.filter(other => other !== connection);
    if (remainingConnections?.length) this.connectionsByUserId.set(userId, remainingConnections);
    else this.connectionsByUserId.delete(userId);
  }

  private listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }

  // A phone answers pings natively, also while its JavaScript timers are suspended.
  private checkLiveness(): void {
    for (const connection of this.listConnections()) {
      if (connection.isAlive) connection.socket.ping();
      else connection.socket.terminate();
      connection.isAlive = false;
    }
  }
}
