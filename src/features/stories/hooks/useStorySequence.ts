import type { Story } from '@afterglow/contract/posts';
import { useState } from 'react';

interface StorySequence {
  /** Past the end when the last story was removed while it was shown. */
  index: number;
  setIndex: (index: number) => void;
}

/** Tracks the current story by id, so that it stays current when a refetch adds or removes others. */
export function useStorySequence(stories: Story[], initialIndex: number): StorySequence {
  const [position, setPosition] = useState({
    index: initialIndex,
    storyId: stories[initialIndex]?.id,
  });
  const foundIndex = stories.findIndex(story => story.id === position.storyId);
  return {
    index: foundIndex === -1 ? position.index : foundIndex,
    setIndex: index => setPosition({ index, storyId: stories[index]?.id }),
  };
}
