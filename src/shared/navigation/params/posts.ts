export type PostsParams = {
  PostDetail: { postId: string };
  TagPosts: { tag: string };
};
