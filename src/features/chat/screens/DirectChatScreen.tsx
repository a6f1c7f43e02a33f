import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '#shared/api';
import { Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { ChatPlaceholder, ChatRefusal } from '../components/ChatPlaceholder';
import { ChatView } from '../components/ChatView';
import { DirectChatHeader } from '../components/DirectChatHeader';
import { useDirectConversation } from '../hooks/useDirectConversations';

export function DirectChatScreen({ route, navigation }: ScreenProps<'DirectChat'>): ReactElement {
  const { userId, storyId } = route.params;
  const { t } = useTranslation('chat');
  const { data: conversation, error, refetch } = useDirectConversation(userId);

  if (!conversation?.peer) {
    return (
      <Screen header={<ScreenHeader />}>
        {isRefusal(error) ? (
          <ChatRefusal refusal={error} />
        ) : (
          <ChatPlaceholder error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }
  return (
    <ChatView
      key={conversation.id}
      conversationId={conversation.id}
      header={<DirectChatHeader conversation={conversation} peer={conversation.peer} />}
      emptyMessage={t('empty.direct', { name: conversation.peer.displayName })}
      storyId={storyId}
      onRemoveStory={storyId ? () => navigation.setParams({ storyId: undefined }) : undefined}
    />
  );
}
