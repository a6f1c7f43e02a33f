import type { ModerationEvents } from '@afterglow/contract/moderation';
import type { Person, Profile } from '@afterglow/contract/people';
import type { Comment, StoryRailEntry } from '@afterglow/contract/posts';
import { matchQuery } from '@tanstack/react-query';
import { removeCachedMessages } from '#features/chat';
import { removeRoomCommentsOf } from '#features/live';
import { peopleKeys } from '#features/people';
import { listCachedPosts, postKeys, removeCachedPost } from '#features/posts';
import { storyKeys } from '#features/stories';
import { queryClient, removePagedItems } from '#shared/query';

export function removeHiddenContent({
  postId,
  commentId,
}: ModerationEvents['content:hidden']): void {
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

/** Every connected member runs this at once, so it refetches only queries about `userId`. */
export function removeHiddenUser(userId: string): void {
  for (const post of listCachedPosts()) {
    if (post.authorId === userId) removeCachedPost(post.id);
  }
  removePagedItems<Comment>(postKeys.commentLists, comment => comment.authorId === userId);
  removePagedItems<StoryRailEntry>(storyKeys.rail, entry => entry.author.id === userId);
  removePagedItems<Person>(peopleKeys.lists, person => person.id === userId);
  removeCachedMessages(message => message.author.id === userId);
  removeRoomCommentsOf(userId);
  void queryClient.invalidateQueries({ queryKey: storyKeys.byAuthor(userId) });
  void queryClient.invalidateQueries({
    queryKey: peopleKeys.profiles,
    predicate: query => (query.state.data as Profile | undefined)?.id === userId,
  });
}
