import type { ChannelClient } from '../../../src/shared/socket';

/** An in-memory stand-in for the socket, which echoes each push to the subscribers of its topic. */
export class EchoChannels implements ChannelClient {
  private readonly subscribers = new Set();

  join(topic, options = {}) {
    const subscriber = { topic, ...options };
    this.subscribers.add(subscriber);
    queueMicrotask(() => subscriber.onJoin?.({}));
    return {
      push: (event, payload) => this.push(topic, event, payload),
      leave: () => this.subscribers.delete(subscriber),
    };
  }

  async push(topic, event, payload) {
    for (const subscriber of this.subscribers) {
      if (subscriber.topic === topic) subscriber.events?.[event]?.(payload);
    }
    return payload;
  }

  rejoinAll() {
    for (const subscriber of this.subscribers) {
      subscriber.onDrop?.();
      subscriber.onJoin?.({});
    }
  }
}
