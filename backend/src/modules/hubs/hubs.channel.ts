import { setTimeout as sleep } from 'node:timers/promises';
import {
  canModerate,
  MAX_UNREAD_COUNT,
  type MemberRole,
  type MessagePreview,
} from '@afterglow/contract/chat';
import type { HubActivity } from '@afterglow/contract/hubs';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import type { Subscription } from '../../socket';
import { accessChangedEvent } from '../accounts';
import {
  conversationChangedEvent,
  conversationsInvalidatedEvent,
  listMessagePreviews,
  SubscriptionIndex,
} from '../chat';
import { listBlockedUserIds } from '../people';
import { hubEditedEvent } from './hubs.events';
import { listMemberships } from './members.queries';

/** A busy hub costs each connected member at most one `hub:activity` frame per interval. */
const ACTIVITY_INTERVAL_MS = 1000;

interface JoinedHubsAccess {
  rolesByHubId: Map<string, MemberRole>;
  blockedUserIds: Set<string>;
}

type SequenceRange = Pick<HubActivity, 'afterSequence' | 'lastSequence'>;

function summarizeMessages(
  { userId, state }: Subscription<JoinedHubsAccess>,
  role: MemberRole,
  messages: MessagePreview[],
): Pick<HubActivity, 'receivedSequences' | 'lastMessage'> {
  const visibleMessages = canModerate(role)
    ? messages
    : messages.filter(({ author }) => !state.blockedUserIds.has(author.id));
  return {
    receivedSequences: visibleMessages
      .filter(({ author }) => author.id !== userId)
      .slice(-MAX_UNREAD_COUNT)
      .map(({ sequence }) => sequence),
    lastMessage: visibleMessages.at(-1) ?? null,
  };
}

/** `hubs:<userId>` keeps the list of joined hubs current without a query per member. */
export function registerJoinedHubsChannel(context: ServerContext): void {
  const { bus, db, sockets } = context;
  const subscriptionsByHubId = new SubscriptionIndex<JoinedHubsAccess>();
  const indexedHubIds = new WeakMap<Subscription<JoinedHubsAccess>, string[]>();
  /** Has an entry for each hub whose interval is running. */
  const unsentSequencesByHubId = new Map<string, number[]>();

  const channel = sockets.registerChannel<JoinedHubsAccess>({
    prefix: 'hubs',
    async authorize({ resourceId, userId }) {
      if (resourceId !== userId) throw new AppError('forbidden');
      const memberships = await listMemberships(db, userId);
      return {
        rolesByHubId: new Map(memberships.map(({ hubId, role }) => [hubId, role])),
        blockedUserIds: new Set(await listBlockedUserIds(db, userId)),
      };
    },
    onJoin(subscription) {
      const hubIds = [...subscription.state.rolesByHubId.keys()];
      indexedHubIds.set(subscription, hubIds);
      for (const hubId of hubIds) subscriptionsByHubId.add(hubId, subscription);
    },
    onLeave(subscription) {
      for (const hubId of indexedHubIds.get(subscription) ?? [])
        subscriptionsByHubId.remove(hubId, subscription);
    },
  });

  async function sendActivity(hubId: string, range: SequenceRange): Promise<void> {
    const messages = await listMessagePreviews(context, hubId, range);
    for (const subscription of subscriptionsByHubId.list(hubId)) {
      const role = subscription.state.rolesByHubId.get(hubId);
      if (!role) continue;
      const activity: HubActivity = {
        hubId,
        ...range,
        ...summarizeMessages(subscription, role, messages),
      };
      subscription.push('hub:activity', activity);
    }
  }

  // A client that receives ranges with a gap between them, after a failure or a reordered bus
  // event, fetches its list again.
  async function throttleActivity(hubId: string, sequence: number): Promise<void> {
    const waitingSequences = unsentSequencesByHubId.get(hubId);
    if (waitingSequences) {
      waitingSequences.push(sequence);
      return;
    }

    const unsentSequences = [sequence];
    unsentSequencesByHubId.set(hubId, unsentSequences);
    try {
      while (unsentSequences.length > 0 && subscriptionsByHubId.has(hubId)) {
        const sequences = unsentSequences.splice(0);
        await sendActivity(hubId, {
          afterSequence: Math.min(...sequences) - 1,
          lastSequence: Math.max(...sequences),
        });
        await sleep(ACTIVITY_INTERVAL_MS, undefined, { ref: false });
      }
    } finally {
      unsentSequencesByHubId.delete(hubId);
    }
  }

  function sendHubChanged(hubId: string): void {
    for (const subscription of subscriptionsByHubId.list(hubId))
      subscription.push('hub:changed', { hubId });
  }

  bus.subscribe(conversationChangedEvent, async ({ conversationId, sequence, type }) => {
    if (type === 'new') await throttleActivity(conversationId, sequence);
    if (type !== 'visibility') return;
    for (const subscription of subscriptionsByHubId.list(conversationId)) {
      subscription.push('hub:messageVisibility', { hubId: conversationId, sequence });
    }
  });
  bus.subscribe(conversationsInvalidatedEvent, ({ conversationIds }) =>
    conversationIds.forEach(sendHubChanged),
  );
  bus.subscribe(hubEditedEvent, ({ hubId }) => sendHubChanged(hubId));
  bus.subscribe(accessChangedEvent, ({ userIds }) => {
    for (const userId of userIds) channel.forceRejoin(userId);
  });
}
