import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { ConversationSession } from '../../../src/features/chat/services/conversationSession';
import { createMessageHandler } from '../../../src/features/chat/services/messageHandler';
import { createApiClient, UnreachableError } from '../../../src/shared/api';
import { Outbox } from '../../../src/shared/outbox';
import { SocketClient } from '../../../src/shared/socket';
import type { TestUser } from '../../support';
import { createMemoryStorage } from './memoryStorage';

const getRetryDelayMs = () => 20;

/** The app's socket, outbox and conversation session, on a network that fails on request. */
export class ChatClient {
  /** Each enabled fault applies to the next matching frame or response. */
  readonly armedFaults = new Set<'lostPush' | 'lostAcknowledgement' | 'lostResponse'>();
  lostAcknowledgementCount = 0;
  /** The sequences of every timeline that the session has displayed. */
  readonly displayedSequenceLists: number[][] = [];
  session: ConversationSession;
  outbox: Outbox;
  private readonly storage = createMemoryStorage();
  private webSocket: WebSocket;
  private socket: SocketClient;
  private messageHandler;
  private disconnectSession;

  constructor(
    private readonly serverUrl: string,
    readonly user: TestUser,
    private readonly conversationId: string,
  ) {}

  async startApp(): Promise<void> {
    const { serverUrl, conversationId } = this;
    const { token } = this.user;
    const { callApi } = createApiClient({ serverUrl, getToken: () => token });
    this.socket = new SocketClient();
    this.socket.open({ serverUrl, token, getRetryDelayMs, transport: createFaultyTransport(this) });

    const session = new ConversationSession({
      conversationId,
      channels: this.socket,
      cachedSnapshot: this.session?.store.getState().snapshot,
      getRetryDelayMs,
      callApi: async (...callArguments) => {
        const response = await callApi(...callArguments);
        if (this.armedFaults.delete('lostResponse')) throw new UnreachableError();
        return response;
      },
    });
    session.store.subscribe(({ snapshot }) => {
      this.displayedSequenceLists.push(
        snapshot?.timeline.messages.map(({ sequence }) => sequence) ?? [],
      );
    });
    this.session = session;
    this.disconnectSession = session.connect();

    this.messageHandler = createMessageHandler({
      channels: this.socket,
      onSent: message => session.applyReply(message),
    });
    this.outbox = new Outbox();
    await this.outbox.open({
      storage: this.storage,
      handlers: [this.messageHandler],
      getRetryDelayMs,
    });
    this.outbox.resume();
  }

  async stopApp(): Promise<void> {
    await this.outbox.close();
    this.disconnectSession();
    this.socket.close();
  }

  queueMessage(body: string): Promise<void> {
    return this.outbox.enqueue(this.messageHandler, {
      id: randomUUID(),
      conversationId: this.conversationId,
      body,
    });
  }

  attachWebSocket(webSocket: WebSocket): void {
    this.webSocket = webSocket;
  }

  dropConnection(): void {
    this.webSocket.terminate();
  }
}

function createFaultyTransport(client: ChatClient) {
  return class FaultyWebSocket extends WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      client.attachWebSocket(this);
    }

    send(frame) {
      const isLost = frame.includes('"message:new"') && client.armedFaults.delete('lostPush');
      if (isLost) this.terminate();
      else super.send(frame);
    }

    emit(eventName, ...eventArguments) {
      if (eventName !== 'message') return super.emit(eventName, ...eventArguments);
      const [, , , event, payload] = JSON.parse(eventArguments[0]);
      const isAcknowledgement = event === 'phx_reply' && payload.response?.sequence !== undefined;
      if (isAcknowledgement && client.armedFaults.delete('lostAcknowledgement')) {
        client.lostAcknowledgementCount++;
        this.terminate();
      }
      return this.readyState === WebSocket.OPEN && super.emit(eventName, ...eventArguments);
    }
  };
}
