import { getModerationTopic, type ModerationEvents } from '@afterglow/contract/moderation';
import { removeCachedMessages } from '#features/chat';
import { useCurrentUser } from '#shared/session';
import { useChannel } from '#shared/socket';
import { requestContentCheck } from '../services/contentCheck';
import { removeHiddenContent, removeHiddenUser } from '../services/hiddenContent';

export function ModerationRuntime(): null {
  useChannel<ModerationEvents>(getModerationTopic(useCurrentUser().id), {
    events: {
      'content:hidden': removeHiddenContent,
      'message:hidden': ({ messageId }) => removeCachedMessages(({ id }) => id === messageId),
      'user:hidden': ({ userId }) => removeHiddenUser(userId),
      'access:changed': requestContentCheck,
    },
    // A phone in the background has no socket, so it misses the events.
    onJoin: requestContentCheck,
  });
  return null;
}
