import type { Message } from '@afterglow/contract/chat';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Text, Touchable, triggerHaptic } from '#shared/components';
import { formatDay } from '#shared/format';
import { translateError } from '#shared/i18n';
import { useAppNavigation } from '#shared/navigation';
import { outbox, type OutboxItem } from '#shared/outbox';
import { useCurrentUser } from '#shared/session';
import { mentionsHandle } from '../services/mentions';
import { deleteUnsentMessage, showUnsentMessageMenu } from '../services/messageMenu';
import type { MessageRowData } from '../services/messageRows';
import { MessageBubble, type DeliveryStatus } from './MessageBubble';
import { ReactionList } from './ReactionList';
import { SwipeToReply } from './SwipeToReply';

export interface MessageActions {
  openMenu: (message: Message) => void;
  /** Absent when the viewer may not send. */
  startReply?: (message: Message) => void;
  jumpToMessage: (messageId: string) => void;
}

interface MessageRowProps extends MessageRowData {
  isInHub: boolean;
  isReadByPeer: boolean;
  isHighlighted: boolean;
  actions: MessageActions;
}

function getDeliveryStatus({ outboxItem, isReadByPeer }: MessageRowProps): DeliveryStatus {
  if (outboxItem) return outboxItem.status === 'failed' ? 'failed' : 'queued';
  return isReadByPeer ? 'read' : 'sent';
}

function SendFailure({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  return (
    <View className="items-end pt-1">
      <Text role="alert" variant="caption" color="danger" className="text-right">
        {translateError(item.failure)}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Button
          label={t('common:actions.delete')}
          variant="danger"
          size="small"
          onPress={() => deleteUnsentMessage(item.id)}
        />
        <Button
          label={t('actions.retry')}
          variant="glass"
          size="small"
          onPress={() => outbox.retry(item.id)}
        />
      </View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const {
    message,
    outboxItem,
    startsDay,
    startsUnread,
    startsGroup,
    isInHub,
    isHighlighted,
    actions,
  } = props;
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const isOwn = message.authorId === currentUser.id;
  const hasAvatarColumn = isInHub && !isOwn;
  const showsAuthor = hasAvatarColumn && startsGroup;
  const { startReply } = actions;

  function openMenu(): void {
    triggerHaptic('impact');
    if (outboxItem) showUnsentMessageMenu(message, outboxItem.id);
    else actions.openMenu(message);
  }

  return (
    <View testID="message" className={startsGroup ? 'pt-2' : 'pt-0'}>
      {startsDay && (
        <View className="mb-3 mt-2 self-center rounded-full bg-glass px-3 py-1">
          <Text role="heading" aria-level={2} variant="overline" color="secondary">
            {formatDay(message.createdAt)}
          </Text>
        </View>
      )}
      {startsUnread && (
        <View className="mb-3 mt-1 items-center bg-surface-low py-1.5">
          <Text variant="overline" color="accent">
            {t('unreadMarker')}
          </Text>
        </View>
      )}
      <SwipeToReply onReply={startReply && !outboxItem ? () => startReply(message) : undefined}>
        <View
          className={clsx(
            'py-px',
            isOwn ? 'items-end pl-14 pr-3' : 'items-start pr-10',
            !isOwn && (hasAvatarColumn ? 'pl-[52px]' : 'pl-3'),
            isHighlighted ? 'bg-glass-strong' : 'bg-transparent',
          )}
        >
          {showsAuthor && (
            <Touchable
              aria-label={t('openProfile', { name: message.author.displayName })}
              className="absolute left-1.5 top-0 items-center"
              onPress={() => navigation.push('UserProfile', { userId: message.authorId })}
            >
              <Avatar user={message.author} size={32} />
            </Touchable>
          )}
          <MessageBubble
            message={message}
            outboxItem={outboxItem}
            startsGroup={startsGroup}
            deliveryStatus={isOwn ? getDeliveryStatus(props) : null}
            showsAuthor={showsAuthor}
            mentionsViewer={hasAvatarColumn && mentionsHandle(message.body, currentUser.handle)}
            onOpenMenu={openMenu}
            onOpenQuote={actions.jumpToMessage}
          />
          {message.reactions.length > 0 && <ReactionList message={message} isOwn={isOwn} />}
          {outboxItem?.status === 'failed' && <SendFailure item={outboxItem} />}
        </View>
      </SwipeToReply>
    </View>
  );
});
