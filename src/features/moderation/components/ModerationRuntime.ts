import { getModerationTopic, type ModerationEvents } from '@afterglow/contract/moderation';
import type { Comment } from '@afterglow/contract/posts';
import { matchQuery } from '@tanstack/react-query';
import { postKeys, removeCachedPost } from '#features/posts';
import { storyKeys } from '#features/stories';
import { queryClient, removePagedItems } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { useChannel } from '#shared/socket';

function removeHiddenContent({ postId, commentId }: ModerationEvents['content:hidden']): void {
  if (commentId) {
    removePagedItems<Comment>(postKeys.comments(postId), comment => comment.id === commentId);
    return;
  }
  removeCachedPost(postId);
  // The rail shows no story content, and every connected member would refetch it at once.
  void queryClient.invalidateQueries({
    queryKey: storyKeys.all,
    predicate: query => !matchQuery({ queryKey: storyKeys.rail }, query),
  });
}

export function ModerationRuntime(): null {
  useChannel<ModerationEvents>(getModerationTopic(useCurrentUser().id), {
    events: { 'content:hidden': removeHiddenContent },
  });
  return null;
}
