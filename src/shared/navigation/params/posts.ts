export type PostsParams = {
  PostDetail: { postId: string; showComments?: boolean };
  EditPost: { postId: string };
  TagPosts: { tag: string };
  /** Continues with the author's older reels when `isAuthorOnly`, and otherwise with For you. */
  Reels: { postId: string; isAuthorOnly?: boolean };
  PostVideo: { postId: string; mediaId: string };
};
