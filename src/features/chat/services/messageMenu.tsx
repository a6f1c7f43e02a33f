import {
  canModerate,
  chatRoutes,
  hasHigherRole,
  MAX_PIN_COUNT,
  type Conversation,
  type Message,
  type MessageReaction,
} from '@afterglow/contract/chat';
import { callApi } from '#shared/api';
import {
  confirmAction,
  copyText,
  showActionSheet,
  showErrorToast,
  triggerHaptic,
  type SheetAction,
} from '#shared/components';
import { i18n } from '#shared/i18n';
import { navigate } from '#shared/navigation';
import { outbox } from '#shared/outbox';
import { getCurrentUser } from '#shared/session';
import { ReactionPicker } from '../components/ReactionPicker';
import { reactionHandler } from './outboxHandlers';

export function toggleReaction(message: Message, emoji: MessageReaction): void {
  const isAdded = !message.reactions.some(
    reaction => reaction.emoji === emoji && reaction.includesViewer,
  );
  triggerHaptic('tap');
  void outbox.enqueue(reactionHandler, { messageId: message.id, emoji, isAdded });
}

function confirmDeletion(message: string): Promise<boolean> {
  return confirmAction({
    title: i18n.t('chat:delete.title'),
    message,
    confirmLabel: i18n.t('actions.delete'),
    isDestructive: true,
  });
}

export async function deleteUnsentMessage(outboxItemId: string): Promise<void> {
  if (await confirmDeletion(i18n.t('chat:delete.unsentMessage')))
    await outbox.discard(outboxItemId);
}

async function deleteMessage({ id }: Message): Promise<void> {
  if (!(await confirmDeletion(i18n.t('chat:delete.message')))) return;
  await callApi(chatRoutes.deleteMessage, { params: { id } }).catch(showErrorToast);
}

export function setMessagePinned(id: string, isPinned: boolean): void {
  callApi(isPinned ? chatRoutes.pinMessage : chatRoutes.unpinMessage, { params: { id } }).catch(
    showErrorToast,
  );
}

function createCopyAction({ body }: Message): SheetAction | null {
  if (!body) return null;
  return {
    label: i18n.t('actions.copy'),
    icon: 'copy-outline',
    onPress: () => copyText(body),
  };
}

export function showUnsentMessageMenu(message: Message, outboxItemId: string): void {
  showActionSheet({
    actions: [
      createCopyAction(message),
      {
        label: i18n.t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteUnsentMessage(outboxItemId),
      },
    ],
  });
}

interface MessageMenuOptions {
  conversation: Conversation;
  extraAction?: SheetAction | null;
  onReply: () => void;
}

export function showMessageMenu(
  message: Message,
  { conversation, extraAction, onReply }: MessageMenuOptions,
): void {
  const { role, canSend, pins } = conversation;
  const isOwn = message.authorId === getCurrentUser().id;
  const replacesPin = !message.pinned && pins.length >= MAX_PIN_COUNT;
  showActionSheet({
    renderHeader: sheet =>
      canSend && (
        <ReactionPicker
          message={message}
          onSelect={emoji => {
            toggleReaction(message, emoji);
            sheet.close();
          }}
        />
      ),
    actions: [
      canSend && {
        label: i18n.t('chat:actions.reply'),
        icon: 'arrow-undo-outline',
        onPress: onReply,
      },
      createCopyAction(message),
      canModerate(role) && {
        label: i18n.t(message.pinned ? 'chat:actions.unpin' : 'chat:actions.pin'),
        description: replacesPin ? i18n.t('chat:pins.replacesOldest') : undefined,
        icon: 'pin-outline',
        onPress: () => setMessagePinned(message.id, !message.pinned),
      },
      !isOwn && {
        label: i18n.t('actions.report'),
        icon: 'flag-outline',
        onPress: () =>
          navigate('Report', {
            targetType: 'message',
            targetId: message.id,
            authorId: message.authorId,
          }),
      },
      (isOwn || hasHigherRole(role, message.authorRole)) && {
        label: i18n.t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteMessage(message),
      },
      extraAction,
    ],
  });
}
