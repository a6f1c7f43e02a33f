import type { ErrorDefinitions } from '../core';
import { engagementRoutes } from './engagement';
import { feedRoutes } from './feeds';
import { publishingRoutes, type PostKind, type PostStatus } from './post';
import { storyRoutes } from './stories';

export * from './engagement';
export * from './feeds';
export * from './post';
export * from './stories';

export const postRoutes = {
  ...publishingRoutes,
  ...engagementRoutes,
  ...feedRoutes,
  ...storyRoutes,
};

export const postErrors = {
  post_id_taken: { status: 409, message: 'Another author already used this post id.' },
  comment_id_taken: { status: 409, message: 'Another comment already has this id.' },
  post_hidden: { status: 409, message: 'A post that moderation has hidden cannot be edited.' },
} as const satisfies ErrorDefinitions;

/** Events on the `user:<id>` channel. */
export interface PostUserEvents {
  /** One of the recipient's own posts was edited or changed its status. */
  'post:changed': { postId: string; kind: PostKind; status: PostStatus };
}
