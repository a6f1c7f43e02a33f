import type { ChatUserEvents } from '@afterglow/contract/chat';
import type { PeopleUserEvents } from '@afterglow/contract/people';
import { useEffect } from 'react';
import { useUserChannel } from '#shared/socket';
import { useDirectConversations } from '../hooks/useDirectConversations';
import { invalidateInbox } from '../services/chatCache';
import { restoreDrafts } from '../store/draftStore';

export function ChatRuntime(): null {
  useEffect(() => void restoreDrafts(), []);
  // Observed here, so that the list is cached for an offline start even if it was never opened.
  useDirectConversations('');
  useUserChannel<ChatUserEvents & PeopleUserEvents>({
    events: {
      'conversations:changed': invalidateInbox,
      'relationships:changed': invalidateInbox,
    },
    onJoin: invalidateInbox,
  });
  return null;
}
