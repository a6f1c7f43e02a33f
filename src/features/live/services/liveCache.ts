import type { LiveListQuery, LiveSession } from '@afterglow/contract/live';
import { queryClient } from '#shared/query';

export type LiveFilter = Pick<LiveListQuery, 'state' | 'hubId' | 'hostId'>;
export type AudienceGroup = 'viewers' | 'raisedHands';

export const liveKeys = {
  all: ['live'] as const,
  lists: ['live', 'list'] as const,
  list: (filter: LiveFilter) => ['live', 'list', filter] as const,
  ownRunning: ['live', 'ownRunning'] as const,
  session: (sessionId: string) => ['live', 'session', sessionId] as const,
  audiences: ['live', 'audience'] as const,
  audience: (sessionId: string, group: AudienceGroup) =>
    ['live', 'audience', sessionId, group] as const,
  hubOptions: ['live', 'hubOptions'] as const,
};

export function cacheSession(session: LiveSession): void {
  queryClient.setQueryData(liveKeys.session(session.id), session);
}

/** For a session that was just scheduled, started or ended. */
export function cacheSessionChange(session: LiveSession): void {
  cacheSession(session);
  void queryClient.invalidateQueries({ queryKey: liveKeys.lists });
  void queryClient.resetQueries({ queryKey: liveKeys.ownRunning });
}
