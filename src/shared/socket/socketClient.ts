import { Socket, type SocketConnectOption } from 'phoenix';
import { getBackoffDelayMs, UnreachableError } from '#shared/api';
import { SharedChannel, type Subscriber } from './sharedChannel';
import type { ChannelClient, ChannelOptions, ChannelSubscription } from './types';

const HEARTBEAT_INTERVAL_MS = 15_000;

interface SocketOptions {
  serverUrl: string;
  token: string;
  onOpen?: () => void;
  /** A refused token looks like any failed connection, so check the token over HTTP here. */
  onConnectionError?: () => void;
  /** The WebSocket class, where there is no global one. */
  transport?: SocketConnectOption['transport'];
  getRetryDelayMs?: (failureCount: number) => number;
}

export class SocketClient implements ChannelClient {
  private readonly channelsByTopic = new Map<string, SharedChannel>();
  private socket: Socket | null = null;

  open(options: SocketOptions): void {
    const { serverUrl, token, transport, getRetryDelayMs = getBackoffDelayMs } = options;
    this.close();
    this.socket = new Socket(`${serverUrl.replace(/^http/, 'ws')}/socket`, {
      authToken: token,
      transport,
      heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
      reconnectAfterMs: getRetryDelayMs,
      rejoinAfterMs: getRetryDelayMs,
    });
    this.socket.onOpen(() => options.onOpen?.());
    this.socket.onError(() => options.onConnectionError?.());
    this.socket.connect();
  }

  close(): void {
    for (const channel of [...this.channelsByTopic.values()]) channel.close();
    this.socket?.disconnect();
    this.socket = null;
  }

  /** Skips the remaining backoff delay, for when the network or the app has just come back. */
  reconnectIfClosed(): void {
    if (this.socket?.connectionState() !== 'closed') return;
    this.socket.disconnect();
    this.socket.connect();
  }

  join<Events, JoinReply = unknown>(
    topic: string,
    options: ChannelOptions<Events, JoinReply> = {},
  ): ChannelSubscription {
    if (!this.socket) throw new UnreachableError(`Cannot join "${topic}" on a closed socket.`);
    let channel = this.channelsByTopic.get(topic);
    if (!channel) {
      channel = new SharedChannel(this.socket.channel(topic, options.params), () =>
        this.channelsByTopic.delete(topic),
      );
      this.channelsByTopic.set(topic, channel);
    }
    return channel.subscribe(options as Subscriber);
  }

  async push<Reply = void>(topic: string, event: string, payload: object): Promise<Reply> {
    const subscription = this.join(topic);
    try {
      return await subscription.push<Reply>(event, payload);
    } finally {
      subscription.leave();
    }
  }
}

/** The app's connection. It is open for as long as a member is signed in. */
export const socket = new SocketClient();
