import type { ReactElement } from 'react';
import { FullScreenFallback } from '#features/posts';
import type { ScreenProps } from '#shared/navigation';
import { StoryPlayer } from '../components/StoryPlayer';
import { useStoryArchive } from '../hooks/useStories';

export function ArchivedStoryScreen({ route }: ScreenProps<'ArchivedStory'>): ReactElement {
  const archiveQuery = useStoryArchive();
  if (!archiveQuery.data) return <FullScreenFallback query={archiveQuery} />;
  const stories = archiveQuery.items.filter(story => story.status === 'ready');
  return (
    <StoryPlayer
      stories={stories}
      initialIndex={stories.findIndex(story => story.id === route.params.storyId)}
    />
  );
}
