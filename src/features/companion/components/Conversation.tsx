import type { AiMessage } from '@afterglow/contract/companion';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { Pulse, QueryFallback, Skeleton, SkeletonGroup, Text } from '#shared/components';
import { formatDateTime } from '#shared/format';
import { layout } from '#shared/theme';
import { useCompanionMessages, useCompanionStatus } from '../hooks/useCompanion';
import type { OutgoingMessage } from '../hooks/useSendCompanionMessage';
import { useDraftStore } from '../store/draftStore';
import { AiNotice } from './AiNotice';
import { CrisisCard } from './CrisisCard';
import { Greeting } from './Greeting';
import { MessageBubble } from './MessageBubble';
import { WispAvatar } from './WispAvatar';

function renderMessage({ item: message }: { item: AiMessage }): ReactElement {
  return (
    <View className="gap-3 pt-3">
      {message.followsNotice && (
        <>
          <Text variant="overline" color="muted" className="text-center">
            {formatDateTime(message.at)}
          </Text>
          <AiNotice />
        </>
      )}
      <MessageBubble message={message} />
      {message.flagged && message.role === 'assistant' && <CrisisCard />}
    </View>
  );
}

function ConversationSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 p-gutter">
      <Skeleton shape="block" className="h-12 w-1/2 self-end" />
      <Skeleton shape="block" className="h-24 w-3/4" />
      <Skeleton shape="block" className="h-12 w-2/3 self-end" />
    </SkeletonGroup>
  );
}

export function Conversation({
  pendingMessage,
}: {
  pendingMessage?: OutgoingMessage;
}): ReactElement {
  const { t } = useTranslation('companion');
  const messagesQuery = useCompanionMessages();
  const status = useCompanionStatus();
  const failedRequest = useDraftStore(state => state.failedRequest);
  const needsCrisisCard = (pendingMessage ?? failedRequest)?.needsCrisisCard;
  const listRef = useRef<FlatList<AiMessage>>(null);

  useEffect(() => {
    if (pendingMessage) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingMessage]);

  // On a small phone the keyboard would cover most of the card.
  useEffect(() => {
    if (needsCrisisCard) Keyboard.dismiss();
  }, [needsCrisisCard]);

  if (messagesQuery.items.length === 0 && !pendingMessage && !needsCrisisCard) {
    return messagesQuery.data ? (
      <Greeting />
    ) : (
      <QueryFallback query={messagesQuery} skeleton={<ConversationSkeleton />} />
    );
  }

  // The list is inverted, so its header is below the newest message.
  const unsentContent = (
    <View className="gap-3 pt-3">
      {status?.isNoticeDue && <AiNotice />}
      {pendingMessage && <MessageBubble message={{ ...pendingMessage, role: 'user' }} />}
      {needsCrisisCard && <CrisisCard />}
      {pendingMessage && (
        <View aria-live="polite" className="flex-row items-center gap-2">
          <Pulse>
            <WispAvatar size={36} />
          </Pulse>
          <Text variant="caption" color="muted">
            {t('typing')}
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messagesQuery.items}
      renderItem={renderMessage}
      ListHeaderComponent={unsentContent}
      onEndReached={() =>
        messagesQuery.hasNextPage && messagesQuery.fetchNextPage({ cancelRefetch: false })
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: layout.gutter }}
    />
  );
}
