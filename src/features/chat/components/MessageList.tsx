import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, showErrorToast } from '#shared/components';
import { useCurrentUser } from '#shared/session';
import { useAdjacentPage } from '../hooks/useAdjacentPage';
import { useMessageScroll } from '../hooks/useMessageScroll';
import { useReadReceipts } from '../hooks/useReadReceipts';
import type { ConversationSession } from '../services/conversationSession';
import type { ConversationState } from '../services/conversationState';
import type { MessageRowData } from '../services/messageRows';
import { AdjacentPageStatus } from './AdjacentPageStatus';
import { MessageRow, type MessageActions } from './MessageRow';

/** A multiple of the list's height. */
const PREFETCH_THRESHOLD = 2;
/** Leaves some earlier messages in view above the one that the list opens on. */
const INITIAL_SCROLL_PARAMS = { viewOffset: -96 };
const VIEWABILITY_CONFIG = { minimumViewTime: 100, itemVisiblePercentThreshold: 1 };

interface MessageListProps {
  conversationId: string;
  session: ConversationSession;
  state: ConversationState;
  rows: MessageRowData[];
  actions: MessageActions;
}

const getRowKey = (row: MessageRowData): string => row.message.id;
const getRowType = (row: MessageRowData): string => `${row.message.kind}:${row.startsGroup}`;

export function MessageList({
  conversationId,
  session,
  state,
  rows,
  actions,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const currentUser = useCurrentUser();
  const { hasOlder = false, hasNewer = false } = state.snapshot?.timeline ?? {};
  const { kind, readSequence = 0, peerReadSequence = 0 } = state.snapshot?.conversation ?? {};
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [displayedSequence, setDisplayedSequence] = useState(0);
  const { initialScrollIndex, highlightedId, autoscroll } = useMessageScroll(listRef, rows, {
    target: state.scrollTarget,
    hasNewer,
  });
  const olderPage = useAdjacentPage(session, 'older');
  const newerPage = useAdjacentPage(session, 'newer');
  useReadReceipts(conversationId, { isLive: state.isLive, displayedSequence, readSequence });

  const renderRow = useCallback<ListRenderItem<MessageRowData>>(
    ({ item }) => (
      <MessageRow
        {...item}
        isInHub={kind === 'hub'}
        isReadByPeer={item.message.sequence <= peerReadSequence}
        isHighlighted={item.message.id === highlightedId}
        actions={actions}
      />
    ),
    [kind, peerReadSequence, highlightedId, actions],
  );

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MessageRowData>[] }) => {
      const message = viewableItems.filter(({ item }) => item && !item.outboxItem).at(-1)
        ?.item.message;
      if (!message) return;
      session.setVisibleMessage(message.id);
      setDisplayedSequence(sequence => Math.max(sequence, message.sequence));
    },
    [session],
  );

  const seenSequence = Math.max(displayedSequence, readSequence);
  const unseenRows = rows.filter(
    ({ message }) => message.sequence > seenSequence && message.authorId !== currentUser.id,
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={initialScrollIndex}
        initialScrollIndexParams={
          initialScrollIndex === undefined ? undefined : INITIAL_SCROLL_PARAMS
        }
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        {...autoscroll.listProps}
        onStartReached={hasOlder ? olderPage.loadPage : undefined}
        onStartReachedThreshold={PREFETCH_THRESHOLD}
        onEndReached={hasNewer ? newerPage.loadPage : undefined}
        onEndReachedThreshold={PREFETCH_THRESHOLD}
        ListHeaderComponent={
          <View className="h-12 items-center justify-center">
            {hasOlder && <AdjacentPageStatus page={olderPage} />}
          </View>
        }
        ListFooterComponent={
          <View className="items-center py-1">
            {hasNewer && <AdjacentPageStatus page={newerPage} />}
          </View>
        }
      />
      {(!autoscroll.isEnabled || hasNewer) && (
        <IconButton
          icon="chevron-down"
          label={t('jumpToLatest')}
          badgeCount={hasNewer ? 0 : unseenRows.length}
          className="absolute bottom-3 right-3 bg-surface-highest"
          onPress={() => session.jumpToLatest().catch(showErrorToast)}
        />
      )}
    </View>
  );
}
