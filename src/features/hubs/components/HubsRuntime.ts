import type { ChatUserEvents } from '@afterglow/contract/chat';
import { getJoinedHubsTopic, type Hub, type JoinedHubsEvents } from '@afterglow/contract/hubs';
import { queryClient } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { useChannel, useUserChannel } from '#shared/socket';
import { hubKeys, refreshHub, refreshJoinedHubs, updateJoinedHub } from '../services/hubCache';
import { applyActivity, applyReadState, applyVisibilityChange } from '../services/joinedHubs';

/** Keeps the list of joined hubs and the tab's unread count current. */
export function HubsRuntime(): null {
  useChannel<JoinedHubsEvents>(getJoinedHubsTopic(useCurrentUser().id), {
    events: {
      'hub:activity': activity =>
        updateJoinedHub(activity.hubId, hub => applyActivity(hub, activity)),
      'hub:messageVisibility': ({ hubId, sequence }) =>
        updateJoinedHub(hubId, hub => applyVisibilityChange(hub, sequence)),
      'hub:changed': ({ hubId }) => Promise.all([refreshJoinedHubs(), refreshHub(hubId)]),
    },
    // The server also forces a rejoin after each change of membership, role or blocks.
    onJoin: () =>
      Promise.all([
        refreshJoinedHubs(),
        queryClient.invalidateQueries({ queryKey: hubKeys.details }),
      ]),
  });

  useUserChannel<ChatUserEvents>({
    events: {
      'conversation:read': readState =>
        updateJoinedHub(readState.conversationId, hub => applyReadState(hub, readState)),
      'conversation:muted': ({ conversationId, muted }) => {
        queryClient.setQueryData<Hub>(hubKeys.hub(conversationId), hub => hub && { ...hub, muted });
        void updateJoinedHub(conversationId, hub => ({ ...hub, muted }));
      },
    },
  });
  return null;
}
