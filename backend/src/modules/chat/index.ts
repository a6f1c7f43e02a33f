import type { ServerContext, ServerModule } from '../../context';

export { messageRemovedEvent, messageSentEvent, type SentMessage } from './chat.events';

export function createChatModule(_context: ServerContext): ServerModule {
  return {};
}
