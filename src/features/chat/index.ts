import type { AppFeature } from '#shared/feature';
import { ChatRuntime } from './components/ChatRuntime';
import { ChatPhotoScreen } from './screens/ChatPhotoScreen';
import { ConversationsScreen } from './screens/ConversationsScreen';
import { DirectChatScreen } from './screens/DirectChatScreen';
import { NewMessageScreen } from './screens/NewMessageScreen';
import { messageHandler, muteHandler, reactionHandler } from './services/outboxHandlers';

export { ChatHeader } from './components/ChatHeader';
export { ChatView } from './components/ChatView';
export { ConversationCard, ConversationListSkeleton } from './components/ConversationCard';
export { useUnreadConversationCount } from './hooks/useDirectConversations';
export { useMute } from './hooks/useMute';
export { listCachedMessages, removeCachedMessages } from './services/chatCache';

export const chatFeature: AppFeature = {
  screens: {
    Conversations: { getComponent: () => ConversationsScreen },
    NewMessage: { getComponent: () => NewMessageScreen },
    DirectChat: { getComponent: () => DirectChatScreen },
    ChatPhoto: { getComponent: () => ChatPhotoScreen, presentation: 'fullScreen' },
  },
  Runtime: ChatRuntime,
  outboxHandlers: [messageHandler, reactionHandler, muteHandler],
};
