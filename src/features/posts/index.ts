import type { AppFeature } from '#shared/feature';
import { PostsRuntime } from './components/PostsRuntime';
import { EditPostScreen } from './screens/EditPostScreen';
import { PostDetailScreen } from './screens/PostDetailScreen';
import { PostVideoScreen } from './screens/PostVideoScreen';
import { ReelsScreen } from './screens/ReelsScreen';
import { TagPostsScreen } from './screens/TagPostsScreen';
import { commentHandler } from './services/comments';
import { likeHandler } from './services/likeHandler';

export { AuthorLink } from './components/AuthorLink';
export { EdgeOverlay } from './components/EdgeOverlay';
export { FullScreenFallback } from './components/FullScreenFallback';
export { PostGrid } from './components/grid/PostGrid';
export { ProfilePostGrid } from './components/grid/ProfilePostGrid';
export { MediaBackdrop } from './components/MediaBackdrop';
export { MuteButton } from './components/MuteButton';
export { OverlayCaption } from './components/PostCaption';
export { PostFeed, type PostFeedHandle } from './components/PostFeed';
export { refreshFeed, useFeed } from './hooks/useFeed';
export { chooseMediaFit } from './services/mediaLayout';
export { confirmDeletePost, reportPost, sharePost } from './services/postActions';
export {
  listCachedPosts,
  postKeys,
  removeCachedPost,
  type FeedName,
  type FeedPost,
} from './services/postCache';
export { useIsMuted } from './store/soundStore';

export const postsFeature: AppFeature = {
  screens: {
    PostDetail: { getComponent: () => PostDetailScreen },
    EditPost: { getComponent: () => EditPostScreen, presentation: 'modal' },
    TagPosts: { getComponent: () => TagPostsScreen },
    Reels: { getComponent: () => ReelsScreen, presentation: 'fullScreen' },
    PostVideo: { getComponent: () => PostVideoScreen, presentation: 'fullScreen' },
  },
  Runtime: PostsRuntime,
  outboxHandlers: [likeHandler, commentHandler],
};
