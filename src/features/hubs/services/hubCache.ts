import { sortByActivity, type Hub, type HubQuery, type JoinedHub } from '@afterglow/contract/hubs';
import { peopleKeys } from '#features/people';
import { queryClient, updatePagedItems } from '#shared/query';

export type HubFilter = Pick<HubQuery, 'q' | 'topic'>;

export const hubKeys = {
  all: ['hubs'],
  joined: ['hubs', 'joined'],
  suggested: ['hubs', 'suggested'],
  searches: ['hubs', 'search'],
  search: (filter: HubFilter) => ['hubs', 'search', filter] as const,
  details: ['hubs', 'hub'],
  hub: (hubId: string) => ['hubs', 'hub', hubId] as const,
  // Under this prefix, following someone updates their row.
  members: (hubId: string) => [...peopleKeys.lists, 'hub', hubId] as const,
  bans: (hubId: string) => ['hubs', 'hub', hubId, 'bans'] as const,
};

/** A running fetch is cancelled first, since its response can predate the change. */
export async function refreshJoinedHubs(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: hubKeys.joined });
  await queryClient.invalidateQueries({ queryKey: hubKeys.joined });
}

/** Also refreshes the hub's members and bans. */
export async function refreshHub(hubId: string): Promise<void> {
  const queryKeys = [hubKeys.hub(hubId), hubKeys.members(hubId)];
  await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}

export function storeHub(hub: Hub): Promise<void> {
  queryClient.setQueryData(hubKeys.hub(hub.id), hub);
  updatePagedItems<Hub>(
    hubKeys.searches,
    ({ id }) => id === hub.id,
    () => hub,
  );
  void queryClient.invalidateQueries({ queryKey: hubKeys.members(hub.id) });
  return refreshJoinedHubs();
}

/** `update` must be idempotent. The list is fetched again when it returns null. */
export async function updateJoinedHub(
  hubId: string,
  update: (hub: JoinedHub) => JoinedHub | null,
): Promise<void> {
  // A response that is in transit would overwrite the update.
  const query = queryClient.getQueryCache().find({ queryKey: hubKeys.joined });
  if (query?.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);

  const hubs = queryClient.getQueryData<JoinedHub[]>(hubKeys.joined) ?? [];
  const hub = hubs.find(({ id }) => id === hubId);
  if (!hub) return;
  const updatedHub = update(hub);
  if (!updatedHub) return refreshJoinedHubs();
  queryClient.setQueryData(
    hubKeys.joined,
    sortByActivity(hubs.map(other => (other === hub ? updatedHub : other))),
  );
}
