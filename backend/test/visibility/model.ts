import type { TestUser } from '../../../test/support';

export interface ModelUser {
  id: string;
  client: TestUser;
  status: 'active' | 'suspended' | 'deleted';
  isPrivate: boolean;
  isHubMember: boolean;
  follows: Map<ModelUser, 'active' | 'requested'>;
  blockedUsers: Set<ModelUser>;
}

export interface ModelPost {
  id: string;
  author: ModelUser;
  kind: 'post' | 'reel' | 'voice' | 'story';
  tag: string;
  visibility: 'public' | 'followers';
  /** The visibility was chosen since the author's account last became private. */
  isSetWhilePrivate: boolean;
  status: 'ready' | 'hidden' | 'deleted';
  ageHours: number;
  /** The likers of a post, or the viewers of a story. */
  engagedUsers: Set<ModelUser>;
  comments: { id: string; author: ModelUser }[];
}

export interface ModelLive {
  id: string;
  host: ModelUser;
  isInHub: boolean;
}

export interface Model {
  users: ModelUser[];
  posts: ModelPost[];
  lives: ModelLive[];
}

export const TAGS = ['topicone', 'topictwo', 'topicthree'];

export function canSeeUser(viewer: ModelUser, user: ModelUser): boolean {
  return (
    user.status === 'active' && !viewer.blockedUsers.has(user) && !user.blockedUsers.has(viewer)
  );
}

export function isFollowing(follower: ModelUser, followee: ModelUser): boolean {
  return follower.follows.get(followee) === 'active';
}

export function isSelfOrFollower(viewer: ModelUser, owner: ModelUser): boolean {
  return viewer === owner || isFollowing(viewer, owner);
}

export function canSeeFollowLists(viewer: ModelUser, owner: ModelUser): boolean {
  return canSeeUser(viewer, owner) && (!owner.isPrivate || isSelfOrFollower(viewer, owner));
}

export function canSeePost(viewer: ModelUser, post: ModelPost): boolean {
  const isExpired = post.kind === 'story' && post.ageHours >= 24;
  if (post.status !== 'ready' || isExpired || !canSeeUser(viewer, post.author)) return false;
  const isPublic =
    post.visibility === 'public' && (!post.author.isPrivate || post.isSetWhilePrivate);
  return isPublic || isSelfOrFollower(viewer, post.author);
}

/** An author can also open their hidden posts and expired stories. */
export function canOpenPost(viewer: ModelUser, post: ModelPost): boolean {
  return canSeePost(viewer, post) || (viewer === post.author && post.status !== 'deleted');
}

export function canSeeLive(viewer: ModelUser, { host, isInHub }: ModelLive): boolean {
  if (!canSeeUser(viewer, host)) return false;
  return !host.isPrivate || isSelfOrFollower(viewer, host) || (isInHub && viewer.isHubMember);
}
