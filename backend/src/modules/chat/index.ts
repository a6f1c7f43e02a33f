import type { ServerContext, ServerModule } from '../../context';
import { registerConversationChannel } from './chat.channel';
import { createChatJobs } from './chat.jobs';
import { createChatRoutes } from './chat.router';
import { subscribeToAccountEvents } from './lifecycle.service';

export { setMessageHidden } from './changes.service';
export {
  conversationChangedEvent,
  conversationsInvalidatedEvent,
  messageRemovedEvent,
  messageSentEvent,
} from './chat.events';
export { insertHubConversation } from './conversations.queries';
export { deleteConversation, setConversationClosed } from './lifecycle.service';
export { deleteMember, findMemberRole, insertMember, updateMemberRole } from './members.queries';
export { listMessagePreviews } from './messagePreview';
export { canReportMessage, listMessageWithContext } from './moderation.queries';
export { SubscriptionIndex } from './subscriptionIndex';
export {
  selectSummaryColumns,
  selectVisibleMessageIds,
  toConversationSummary,
  type ConversationSummaryRow,
} from './summaries.queries';

export function createChatModule(context: ServerContext): ServerModule {
  registerConversationChannel(context);
  subscribeToAccountEvents(context);
  return { routes: createChatRoutes(context), jobs: createChatJobs(context) };
}
