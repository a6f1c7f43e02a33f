import { chatRoutes, type Message } from '@afterglow/contract/chat';
import { discardUploads, uploadFiles } from '#features/media';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { defineOutboxHandler } from '#shared/outbox';
import { socket } from '#shared/socket';
import { storeAcknowledgedMessage } from './chatCache';
import { createMessageHandler } from './messageHandler';
import type { QueuedReaction } from './messageRows';

export const messageHandler = createMessageHandler({
  channels: socket,
  async uploadFile(file, context) {
    const [media] = await uploadFiles([{ file, purpose: 'chat' }], context);
    return media.id;
  },
  onSent(message, { attachment }) {
    storeAcknowledgedMessage(message);
    if (attachment) void getDevice().files.deleteFile(attachment.file);
  },
  onDiscarded: ({ attachment }, checkpoint) =>
    attachment && discardUploads([attachment.file], checkpoint),
});

export const reactionHandler = defineOutboxHandler<QueuedReaction, Message>({
  kind: 'chat.reaction',
  getLane: ({ messageId, emoji }) => `reaction:${messageId}:${emoji}`,
  coalesce: (_queuedReaction, newReaction) => newReaction,
  send: ({ messageId, emoji, isAdded }, { signal }) =>
    callApi(
      isAdded ? chatRoutes.addReaction : chatRoutes.removeReaction,
      { params: { id: messageId, emoji } },
      { signal },
    ),
  onSent: storeAcknowledgedMessage,
  onFailed: failure => showErrorToast(failure),
  discardOnFailure: true,
});

export const muteHandler = defineOutboxHandler<{ conversationId: string; muted: boolean }>({
  kind: 'chat.mute',
  getLane: ({ conversationId }) => `mute:${conversationId}`,
  coalesce: (_queuedChange, newChange) => newChange,
  send: ({ conversationId, muted }, { signal }) =>
    callApi(
      chatRoutes.setConversationMuted,
      { params: { id: conversationId }, body: { muted } },
      { signal },
    ),
  onFailed: failure => showErrorToast(failure),
  discardOnFailure: true,
});
