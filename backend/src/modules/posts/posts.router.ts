import { postRoutes } from '@afterglow/contract/posts';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { createComment, deleteComment, listComments } from './comments.service';
import { getFollowingFeed, listTagPosts, listUserPosts } from './feeds.service';
import { getRankedFeed } from './forYou.service';
import { likePost, listLikers, unlikePost } from './likes.service';
import { PostJsonCache } from './postJsonCache';
import { deletePost, getPost, updatePost } from './posts.service';
import { createPost } from './publishing.service';
import {
  getStory,
  getStoryRail,
  listArchivedStories,
  listStoryViewers,
  listUserStories,
  viewStory,
} from './stories.service';
import { countTagPosts } from './tags.queries';

export function createPostRoutes(context: ServerContext): RouteHandler[] {
  const cache = new PostJsonCache(context);
  return [
    handleRoute(postRoutes.getFollowingFeed, ({ userId, query }) =>
      getFollowingFeed(context, cache, userId, query),
    ),
    handleRoute(postRoutes.getForYouFeed, ({ userId, query }) =>
      getRankedFeed(context, cache, userId, { ...query, isReelsOnly: false }),
    ),
    handleRoute(postRoutes.getReelsFeed, ({ userId, query }) =>
      getRankedFeed(context, cache, userId, { ...query, isReelsOnly: true }),
    ),
    handleRoute(postRoutes.listUserPosts, ({ userId, params, query }) =>
      listUserPosts(context, cache, userId, params.id, query),
    ),
    handleRoute(postRoutes.getTag, async ({ userId, params }) => ({
      name: params.tag,
      postCount: await countTagPosts(context.db, userId, params.tag),
    })),
    handleRoute(postRoutes.listTagPosts, ({ userId, params, query }) =>
      listTagPosts(context, cache, userId, params.tag, query),
    ),

    handleRoute(postRoutes.createPost, ({ userId, body }) => createPost(context, userId, body)),
    handleRoute(postRoutes.getPost, ({ userId, params }) => getPost(context, userId, params.id)),
    handleRoute(postRoutes.updatePost, ({ userId, params, body }) =>
      updatePost(context, userId, params.id, body),
    ),
    handleRoute(postRoutes.deletePost, ({ userId, params }) =>
      deletePost(context, userId, params.id),
    ),

    handleRoute(postRoutes.likePost, ({ userId, params }) => likePost(context, userId, params.id)),
    handleRoute(postRoutes.unlikePost, ({ userId, params }) =>
      unlikePost(context, userId, params.id),
    ),
    handleRoute(postRoutes.listLikers, ({ userId, params, query }) =>
      listLikers(context, userId, params.id, query),
    ),
    handleRoute(postRoutes.createComment, ({ userId, params, body }) =>
      createComment(context, userId, params.id, body),
    ),
    handleRoute(postRoutes.listComments, ({ userId, params, query }) =>
      listComments(context, userId, params.id, query),
    ),
    handleRoute(postRoutes.deleteComment, ({ userId, params }) =>
      deleteComment(context, userId, params.id),
    ),

    handleRoute(postRoutes.getStoryRail, ({ userId, query }) =>
      getStoryRail(context, userId, query),
    ),
    handleRoute(postRoutes.listUserStories, ({ userId, params, query }) =>
      listUserStories(context, userId, params.id, query),
    ),
    handleRoute(postRoutes.listArchivedStories, ({ userId, query }) =>
      listArchivedStories(context, userId, query),
    ),
    handleRoute(postRoutes.getStory, ({ userId, params }) => getStory(context, userId, params.id)),
    handleRoute(postRoutes.viewStory, ({ userId, params }) =>
      viewStory(context, userId, params.id),
    ),
    handleRoute(postRoutes.listStoryViewers, ({ userId, params, query }) =>
      listStoryViewers(context, userId, params.id, query),
    ),
  ];
}
