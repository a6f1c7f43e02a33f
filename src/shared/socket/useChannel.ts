import { getUserTopic } from '@afterglow/contract/accounts';
import { useEffect, useRef } from 'react';
import { useSession } from '#shared/session';
import { socket } from './socketClient';
import type { ChannelOptions, EventListeners } from './types';

/**
 * Subscribes to `topic` while mounted, or to nothing while it is null. The listeners may change on
 * every render; the set of event names is read once per topic.
 */
export function useChannel<Events, JoinReply = unknown>(
  topic: string | null,
  options: ChannelOptions<Events, JoinReply>,
): void {
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  useEffect(() => {
    if (topic === null) return undefined;
    const events: EventListeners<Events> = {};
    for (const name of Object.keys(optionsRef.current.events ?? {}) as (keyof Events)[]) {
      events[name] = payload => optionsRef.current.events?.[name]?.(payload);
    }
    const subscription = socket.join<Events, JoinReply>(topic, {
      params: optionsRef.current.params,
      events,
      onJoin: reply => optionsRef.current.onJoin?.(reply),
      onDrop: () => optionsRef.current.onDrop?.(),
      onRefused: error => optionsRef.current.onRefused?.(error),
    });
    return () => subscription.leave();
  }, [topic]);
}

/** Subscribes to the signed-in user's own channel, `user:<id>`. */
export function useUserChannel<Events>(options: ChannelOptions<Events>): void {
  const userId = useSession(state => state.user?.id);
  useChannel(userId ? getUserTopic(userId) : null, options);
}
