import { useState, type ReactElement } from 'react';
import { FullScreenFallback } from '#features/posts';
import { isApiError } from '#shared/api';
import type { ScreenProps } from '#shared/navigation';
import { StoryPlayer } from '../components/StoryPlayer';
import { useAuthorStories, useStory } from '../hooks/useStories';

function SingleStory({ storyId }: { storyId: string }): ReactElement {
  const query = useStory(storyId);
  if (!query.data || isApiError(query.error, 'not_found'))
    return <FullScreenFallback query={query} />;
  return <StoryPlayer stories={[query.data]} />;
}

function AuthorSequence({
  firstAuthorId,
  authorIds,
}: {
  firstAuthorId: string;
  authorIds: string[];
}): ReactElement {
  const [authorId, setAuthorId] = useState(firstAuthorId);
  const authorIndex = authorIds.indexOf(authorId);
  const previousAuthorId = authorIds[authorIndex - 1];
  const nextAuthorId = authorIds[authorIndex + 1];
  const query = useAuthorStories(authorId);
  // Loads ahead, so that the next author starts without a spinner.
  useAuthorStories(nextAuthorId);

  // The player skips an author without stories, which includes one who is no longer visible.
  const stories = isApiError(query.error, 'not_found') ? [] : query.data;
  if (!stories) return <FullScreenFallback query={query} />;
  const firstUnseenIndex = stories.findIndex(story => !story.isSeen);
  return (
    <StoryPlayer
      key={authorId}
      stories={stories}
      initialIndex={Math.max(0, firstUnseenIndex)}
      onNextAuthor={nextAuthorId ? () => setAuthorId(nextAuthorId) : undefined}
      onPreviousAuthor={previousAuthorId ? () => setAuthorId(previousAuthorId) : undefined}
    />
  );
}

export function StoryViewerScreen({ route }: ScreenProps<'StoryViewer'>): ReactElement {
  const { authorId, storyId, authorIds = [authorId] } = route.params;
  if (storyId) return <SingleStory storyId={storyId} />;
  return <AuthorSequence firstAuthorId={authorId} authorIds={authorIds} />;
}
