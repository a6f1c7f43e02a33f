import type { ApiError } from '#shared/api';

/** `Events` maps each server event's name to its payload, as the contract declares it. */
export type EventListeners<Events> = { [Name in keyof Events]?: (payload: Events[Name]) => void };

export interface ChannelOptions<Events, JoinReply = unknown> {
  /** The join payload. Subscribers of one topic share a channel, so the first one's is used. */
  params?: object | (() => object);
  events?: EventListeners<Events>;
  /**
   * Runs after every join and rejoin. Events sent in between are lost, so catch up here.
   * A subscriber to an already joined topic receives the reply of that join.
   */
  onJoin?: (reply: JoinReply) => void;
  /** The channel is interrupted and will rejoin by itself. */
  onDrop?: () => void;
  /** The server refused a join or closed the channel. The subscription has ended. */
  onRefused?: (error: ApiError) => void;
}

export interface ChannelSubscription {
  /**
   * Waits for the join, sends once and resolves with the reply. Rejects with ApiError for an error
   * reply, and with UnreachableError when no reply arrives, although the server may have the push.
   */
  push<Reply = void>(event: string, payload: object): Promise<Reply>;
  leave(): void;
}

/** What features depend on. Tests can pass an in-memory implementation. */
export interface ChannelClient {
  join<Events, JoinReply = unknown>(
    topic: string,
    options?: ChannelOptions<Events, JoinReply>,
  ): ChannelSubscription;
  /** Pushes without a subscription, joining `topic` for the duration if necessary. */
  push<Reply = void>(topic: string, event: string, payload: object): Promise<Reply>;
}
