export type StoriesParams = {
  /** Plays only `storyId` when given. Otherwise it continues through `authorIds`. */
  StoryViewer: { authorId: string; storyId?: string; authorIds?: string[] };
  StoryArchive: undefined;
  ArchivedStory: { storyId: string };
};
