import type { AppFeature } from '#shared/feature';
import { StoriesRuntime } from './components/StoriesRuntime';
import { ArchivedStoryScreen } from './screens/ArchivedStoryScreen';
import { StoryArchiveScreen } from './screens/StoryArchiveScreen';
import { StoryViewerScreen } from './screens/StoryViewerScreen';
import { storyViewHandler } from './services/storyViews';

export { StoryRail } from './components/StoryRail';
export { useStoryRing } from './hooks/useStories';
export { invalidateStories, storyKeys } from './services/storyCache';

export const storiesFeature: AppFeature = {
  screens: {
    StoryViewer: { getComponent: () => StoryViewerScreen, presentation: 'fullScreen' },
    StoryArchive: { getComponent: () => StoryArchiveScreen },
    ArchivedStory: { getComponent: () => ArchivedStoryScreen, presentation: 'fullScreen' },
  },
  Runtime: StoriesRuntime,
  outboxHandlers: [storyViewHandler],
};
