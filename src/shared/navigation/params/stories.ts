export type StoriesParams = {
  StoryViewer: { authorId: string; storyId?: string };
  StoryArchive: undefined;
};
