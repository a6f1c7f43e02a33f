import type { Story } from '@afterglow/contract/posts';
import { queryClient, removePagedItems } from '#shared/query';

export const storyKeys = {
  all: ['stories'],
  rail: ['stories', 'rail'],
  archive: ['stories', 'archive'],
  byAuthor: (authorId: string): string[] => ['stories', 'author', authorId],
  detail: (storyId: string): string[] => ['stories', 'detail', storyId],
  viewers: (storyId: string): string[] => ['stories', 'viewers', storyId],
};

export function invalidateStories(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: storyKeys.all });
}

export function removeCachedStory({ id, authorId }: Story): void {
  queryClient.setQueryData<Story[]>(storyKeys.byAuthor(authorId), stories =>
    stories?.filter(story => story.id !== id),
  );
  removePagedItems<Story>(storyKeys.archive, story => story.id === id);
  void queryClient.invalidateQueries({ queryKey: storyKeys.rail });
}
