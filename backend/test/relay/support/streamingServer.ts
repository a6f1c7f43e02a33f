import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { StreamMode } from '@afterglow/contract/streaming';
import express from 'express';
import { parseSettings } from '../../../src/config';
import { listenHttp } from '../../../src/http';
import { createLogger } from '../../../src/logger';
import { createErrorHandler } from '../../../src/middlewares/errorHandler';
import { createStreaming, type Streaming, type StreamRole } from '../../../src/streaming';
import { MemoryRoomStore } from './memoryRoomStore';
import { getRelayLoad, RELAY_SECRET } from './relayProcesses';
import { TestPeer } from './testPeer';
import { TestPublisher } from './testPublisher';
import { TestViewer } from './testViewer';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://unused',
  SERVER_SECRET: 'server-secret-for-tests-0123456789abcdef',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'unused@example.com',
  OPERATOR_NAME: 'Unused',
  OPERATOR_EMAIL: 'unused@example.com',
};

export class TestRoom {
  constructor(
    private readonly server: StreamingServer,
    readonly mode: StreamMode,
    readonly id: string = randomUUID(),
  ) {}

  /** Also allows the user in the room store. */
  issueGrant(
    role: StreamRole,
    { userId = randomUUID() as string, seat = 0, isMuted = false, blockedUserIds = [] } = {},
  ) {
    const identity = { roomId: this.id, userId, role };
    this.server.rooms.setAccess(identity, { mode: this.mode, seat, isMuted, blockedUserIds });
    return this.server.streaming.issueGrant(identity);
  }

  async publish(options = {}) {
    return TestPublisher.connect(await this.issueGrant('publisher', options), {
      mode: this.mode,
      ...options,
    });
  }

  async play(options = {}) {
    return TestViewer.connect(await this.issueGrant('viewer', options), {
      mode: this.mode,
      ...options,
    });
  }

  findRelayUrl() {
    return this.server.rooms.findRelayUrl(this.id);
  }

  async getRelayLoad() {
    return getRelayLoad(await this.findRelayUrl());
  }

  /** The same room through another server. */
  switchServer(server: StreamingServer) {
    return new TestRoom(server, this.mode, this.id);
  }
}

/** The streaming router and its real relay processes, with rooms kept in memory. */
export class StreamingServer {
  url: string;
  streaming: Streaming;
  clockOffsetMs = 0;
  private httpServer: Server;
  private readonly openRooms: TestRoom[] = [];

  constructor(readonly rooms = new MemoryRoomStore()) {}

  async start(environment: Record<string, string> = {}) {
    this.httpServer = await listenHttp('127.0.0.1', 0);
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
    const logger = createLogger('error');
    this.streaming = createStreaming({
      settings: parseSettings({
        ...REQUIRED_SETTINGS,
        PUBLIC_URL: this.url,
        RELAY_SECRET,
        RELAY_PROCESS_COUNT: '1',
        ...environment,
      }),
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      logger,
      rooms: this.rooms,
    });
    this.httpServer.on('request', express().use(this.streaming.router, createErrorHandler(logger)));
    return this;
  }

  createRoom(mode: StreamMode) {
    const room = new TestRoom(this, mode);
    this.openRooms.push(room);
    return room;
  }

  async closeRooms() {
    await Promise.all(this.openRooms.splice(0).map(room => this.streaming.closeRoom(room.id)));
  }

  async stop() {
    await this.streaming?.close();
    this.httpServer.close().closeAllConnections();
  }
}

/** Starts a server for the enclosing Jest scope. Every test begins with an empty relay. */
export function setUpStreamingServer(getEnvironment = () => ({}), rooms?: MemoryRoomStore) {
  const server = new StreamingServer(rooms);
  beforeAll(() => server.start(getEnvironment()));
  afterEach(() => {
    TestPeer.closeAll();
    return server.closeRooms();
  });
  afterAll(() => server.stop());
  return server;
}
