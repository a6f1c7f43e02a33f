import { postRoutes, type Story, type StoryRailEntry } from '@afterglow/contract/posts';
import { callApi } from '#shared/api';
import { defineOutboxHandler, outbox } from '#shared/outbox';
import { queryClient, updatePagedItems } from '#shared/query';
import { storyKeys } from './storyCache';

export const storyViewHandler = defineOutboxHandler<{ storyId: string }>({
  kind: 'stories.view',
  getLane: () => 'storyViews',
  discardOnFailure: true,
  send: ({ storyId }, { signal }) =>
    callApi(postRoutes.viewStory, { params: { id: storyId } }, { signal }),
  onSent: () => void queryClient.invalidateQueries({ queryKey: storyKeys.rail }),
});

export function markStorySeen({ id, authorId, isSeen, isExpired }: Story): void {
  if (isSeen || isExpired) return;
  void outbox.enqueue(storyViewHandler, { storyId: id });
  const authorStories = queryClient.setQueryData<Story[]>(storyKeys.byAuthor(authorId), stories =>
    stories?.map(story => (story.id === id ? { ...story, isSeen: true } : story)),
  );
  if (!authorStories?.every(story => story.isSeen)) return;
  updatePagedItems<StoryRailEntry>(
    storyKeys.rail,
    entry => entry.author.id === authorId,
    entry => ({ ...entry, hasUnseen: false }),
  );
}
