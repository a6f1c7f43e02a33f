import { Socket, type Channel, type Push } from 'phoenix';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil';

const REPLY_TIMEOUT_MS = 40_000;

function waitForReply(push: Push) {
  return new Promise((resolve, reject) => {
    push
      .receive('ok', resolve)
      .receive('error', error => reject(Object.assign(new Error(error.message), error)))
      .receive('timeout', () => reject(new Error(`No reply within ${REPLY_TIMEOUT_MS} ms.`)));
  });
}

/** A joined channel of the real phoenix client that records every event. */
export class TestChannel {
  readonly events = [];
  joinReply;

  constructor(readonly channel: Channel) {
    channel.onMessage = (event, payload) => {
      this.events.push({ event, payload });
      return payload;
    };
  }

  /** Resolves with the reply, or rejects with an Error that carries `code`. */
  push(event: string, payload: object = {}) {
    return waitForReply(this.channel.push(event, payload));
  }

  listPayloads(event: string) {
    return this.events.filter(entry => entry.event === event).map(entry => entry.payload ?? {});
  }

  /** Also matches an event that arrived before the call. */
  waitForEvent(event: string, isMatch = _payload => true) {
    return waitUntil(() => this.listPayloads(event).find(isMatch));
  }

  leave() {
    return waitForReply(this.channel.leave());
  }
}

export class TestSocket {
  readonly socket: Socket;

  constructor(serverUrl: string, authToken: string) {
    const endpoint = `${serverUrl.replace('http', 'ws')}/socket`;
    this.socket = new Socket(endpoint, {
      transport: WebSocket,
      authToken,
      timeout: REPLY_TIMEOUT_MS,
    });
    this.socket.connect();
  }

  /** Rejects with an Error that carries `code` when the join is refused. */
  async join(topic: string, payload: object = {}): Promise<TestChannel> {
    const testChannel = new TestChannel(this.socket.channel(topic, payload));
    try {
      testChannel.joinReply = await waitForReply(testChannel.channel.join());
    } catch (error) {
      testChannel.channel.leave();
      throw error;
    }
    return testChannel;
  }

  disconnect(): void {
    this.socket.disconnect();
    // Cancels the timeout of a pending rejoin, which would keep the test process alive.
    for (const channel of [...this.socket.channels]) channel.leave();
  }
}
