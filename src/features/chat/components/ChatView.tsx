import { canModerate, type MemberRole, type Message } from '@afterglow/contract/chat';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, Screen, showErrorToast, Text, type SheetAction } from '#shared/components';
import { useConversationSession } from '../hooks/useConversationSession';
import { useMessageRows } from '../hooks/useMessageRows';
import { showMessageMenu } from '../services/messageMenu';
import { toPreview } from '../services/timeline';
import { updateDraft } from '../store/draftStore';
import { ChatPlaceholder, ChatRefusal } from './ChatPlaceholder';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import type { MessageActions } from './MessageRow';
import { PinnedBanner } from './PinnedBanner';

interface ChatViewProps {
  conversationId: string;
  header: ReactNode;
  /** The next step to suggest while there are no messages. */
  emptyMessage: string;
  initialMessageId?: string;
  /** The story that the next message answers. */
  storyId?: string;
  onRemoveStory?: () => void;
  /** Adds an entry to a message's menu. It must have a stable identity. */
  createExtraAction?: (message: Message, viewerRole: MemberRole) => SheetAction | null;
}

/** The screen of a hub's chat or of a direct conversation. Give it `conversationId` as its key. */
export function ChatView(props: ChatViewProps): ReactElement {
  const {
    conversationId,
    header,
    emptyMessage,
    initialMessageId,
    storyId,
    onRemoveStory,
    createExtraAction,
  } = props;
  const { t } = useTranslation('chat');
  const inputRef = useRef<TextInput>(null);
  const session = useConversationSession(conversationId, initialMessageId);
  const state = useStore(session.store);
  const { snapshot, refusal } = state;
  const rows = useMessageRows(conversationId, snapshot?.timeline ?? null, state.firstUnreadId);
  const canSend = snapshot?.conversation.canSend ?? true;

  const actions = useMemo<MessageActions>(() => {
    function startReply(message: Message): void {
      updateDraft(conversationId, { replyTo: toPreview(message) });
      inputRef.current?.focus();
    }
    return {
      startReply: canSend ? startReply : undefined,
      jumpToMessage: messageId => session.jumpToMessage(messageId).catch(showErrorToast),
      openMenu(message) {
        const conversation = session.store.getState().snapshot?.conversation;
        if (!conversation) return;
        const extraAction = createExtraAction?.(message, conversation.role);
        showMessageMenu(message, { conversation, extraAction, onReply: () => startReply(message) });
      },
    };
  }, [conversationId, session, canSend, createExtraAction]);

  function handleQueued(): void {
    onRemoveStory?.();
    session.jumpToLatest().catch(showErrorToast);
  }

  const footer = canSend ? (
    <MessageComposer
      conversationId={conversationId}
      inputRef={inputRef}
      storyId={storyId}
      onRemoveStory={onRemoveStory}
      onQueued={handleQueued}
    />
  ) : (
    <Text variant="caption" color="muted" className="px-gutter py-2 text-center">
      {t('errors.dm_not_allowed')}
    </Text>
  );

  const placeholder = snapshot ? (
    <EmptyState illustration="chat" title={t('empty.title')} message={emptyMessage} />
  ) : (
    <ChatPlaceholder error={state.error} onRetry={() => session.synchronize()} />
  );

  return (
    // An empty footer still keeps the list clear of the home bar.
    <Screen header={header} footer={refusal ? <View /> : footer}>
      {snapshot && (
        <PinnedBanner
          pins={snapshot.conversation.pins}
          canUnpin={canModerate(snapshot.conversation.role)}
          onOpen={actions.jumpToMessage}
        />
      )}
      {refusal ? <ChatRefusal refusal={refusal} isCompact={rows.length > 0} /> : null}
      {rows.length > 0 && (
        <MessageList
          key={state.windowId}
          conversationId={conversationId}
          session={session}
          state={state}
          rows={rows}
          actions={actions}
        />
      )}
      {rows.length === 0 && !refusal && (
        <ScrollView contentContainerClassName="grow">{placeholder}</ScrollView>
      )}
    </Screen>
  );
}
