import { chatRoutes, type NewMessage } from '@afterglow/contract/chat';
import { hubRoutes } from '@afterglow/contract/hubs';
import { liveRoutes } from '@afterglow/contract/live';
import { addDays, setHours, startOfDay } from 'date-fns';
import { DAY_MS, MINUTE_MS } from '../../../../backend/src/clock';
import { getSampleId, type Community } from '../community';
import type { SampleConversation, SampleHub, SampleMessage } from '../content/conversations';
import { uploadSampleMedia } from './media';
import { submitReport } from './reports';

const CONVERSATION_AGE_MS = 10 * DAY_MS;
const LIVE_START_HOUR = 20;

async function buildNewMessage(
  community: Community,
  id: string,
  [author, , body, { media } = {}]: SampleMessage,
): Promise<NewMessage> {
  if (!media) return { id, kind: 'text', body };
  const mediaId = await uploadSampleMedia(community, {
    key: id,
    owner: author,
    purpose: 'chat',
    media,
  });
  return { id, kind: 'photo' in media ? 'image' : 'voice', body, mediaId };
}

async function sendMessages(
  community: Community,
  conversationId: string,
  { key, members: [owner], messages }: SampleConversation,
): Promise<void> {
  const getMessageId = (index: number) => getSampleId(`${key}/message/${index}`);
  for (const [index, message] of messages.entries()) {
    const [author, ageMinutes, , { isPinned, quotesPrevious, reactions = [], report } = {}] =
      message;
    const id = getMessageId(index);
    const ageMs = ageMinutes * MINUTE_MS;
    const newMessage = await buildNewMessage(community, id, message);
    const authorClient = community.getClient(author, ageMs);
    const params = { id: conversationId };
    const { sequence } = await authorClient.call(chatRoutes.sendMessage, {
      params,
      body: { ...newMessage, replyToId: quotesPrevious ? getMessageId(index - 1) : null },
    });
    await authorClient.call(chatRoutes.markConversationRead, { params, body: { sequence } });

    if (isPinned)
      await community.getClient(owner, ageMs).call(chatRoutes.pinMessage, { params: { id } });
    for (const [emoji, ...people] of reactions) {
      for (const personKey of people) {
        await community
          .getClient(personKey, ageMs)
          .call(chatRoutes.addReaction, { params: { id, emoji } });
      }
    }
    if (report) await submitReport(community, 'message', id, report);
  }
}

async function scheduleLive(
  community: Community,
  hubId: string,
  { members: [owner], scheduledLive }: SampleHub,
): Promise<void> {
  if (!scheduledLive) return;
  const client = community.getClient(owner);
  const scheduled = await client.call(liveRoutes.listLives, {
    query: { state: 'scheduled', hubId },
  });
  if (scheduled.items.length > 0) return;

  const { startsInDays, ...setup } = scheduledLive;
  const startDay = addDays(startOfDay(community.server.context.clock.now()), startsInDays);
  const scheduledAt = setHours(startDay, LIVE_START_HOUR).toISOString();
  await client.call(liveRoutes.scheduleLive, { body: { ...setup, hubId, scheduledAt } });
}

export async function createHub(community: Community, hub: SampleHub): Promise<void> {
  const [owner, ...otherMembers] = hub.members;
  const ownerClient = community.getClient(owner, CONVERSATION_AGE_MS);
  const joinedHubs = await ownerClient.call(hubRoutes.listJoinedHubs);
  const { id } =
    joinedHubs.items.find(({ name }) => name === hub.fields.name) ??
    (await ownerClient.call(hubRoutes.createHub, { body: hub.fields }));

  for (const personKey of otherMembers) {
    await community
      .getClient(personKey, CONVERSATION_AGE_MS)
      .call(hubRoutes.joinHub, { params: { id } });
  }
  await ownerClient.call(hubRoutes.setHubMemberRole, {
    params: { id, userId: community.getUserId(otherMembers[0]) },
    body: { role: 'moderator' },
  });
  await sendMessages(community, id, hub);
  await scheduleLive(community, id, hub);
}

export async function createDirectConversation(
  community: Community,
  conversation: SampleConversation,
): Promise<void> {
  const [sender, recipient] = conversation.members;
  const { id } = await community
    .getClient(sender, CONVERSATION_AGE_MS)
    .call(chatRoutes.openDirectConversation, { body: { userId: community.getUserId(recipient) } });
  await sendMessages(community, id, conversation);
}
