import type { Route } from '@afterglow/contract/core';
import { discoverRoutes } from '@afterglow/contract/discover';
import { liveRoutes } from '@afterglow/contract/live';
import { peopleRoutes } from '@afterglow/contract/people';
import { postRoutes } from '@afterglow/contract/posts';
import {
  canOpenPost,
  canSeeFollowLists,
  canSeeLive,
  canSeePost,
  canSeeUser,
  isFollowing,
  isSelfOrFollower,
  TAGS,
  type Model,
  type ModelPost,
  type ModelUser,
} from './model';

/** A request, and the fields that the model predicts for its reply. Lists compare as `keys`. */
export interface ExpectedRead {
  route: Route;
  params?: object;
  query?: object;
  expected: object;
}

const NOT_FOUND = { errorStatus: 404 };
const FORBIDDEN = { errorStatus: 403 };

function buildList(records: { id: string }[]): object {
  return { keys: records.map(record => record.id).sort() };
}

function isListedKind(post: ModelPost): boolean {
  return post.kind !== 'story';
}

function listUserReads(model: Model, viewer: ModelUser, owner: ModelUser): ExpectedRead[] {
  const visibleUsers = model.users.filter(user => canSeeUser(viewer, user));
  const followers = visibleUsers.filter(user => isFollowing(user, owner));
  const followees = visibleUsers.filter(user => isFollowing(owner, user));
  const ownerPosts = model.posts.filter(post => post.author === owner);
  const visiblePosts = ownerPosts.filter(post => canSeePost(viewer, post));
  const gridPosts = ownerPosts.filter(post => isListedKind(post) && canOpenPost(viewer, post));
  const isOpen = canSeeFollowLists(viewer, owner);
  const profile = {
    followerCount: followers.length,
    followingCount: followees.length,
    postCount: visiblePosts.filter(isListedKind).length,
    followState: viewer.follows.get(owner) ?? 'none',
    followsViewer: isFollowing(owner, viewer),
    canViewContent: isOpen,
  };
  return [
    { route: peopleRoutes.getProfile, expected: profile },
    { route: peopleRoutes.listFollowers, expected: isOpen ? buildList(followers) : FORBIDDEN },
    { route: peopleRoutes.listFollowing, expected: isOpen ? buildList(followees) : FORBIDDEN },
    { route: postRoutes.listUserPosts, expected: buildList(gridPosts) },
    {
      route: postRoutes.listUserStories,
      expected: buildList(visiblePosts.filter(post => post.kind === 'story')),
    },
  ].map(({ route, expected }) => ({
    route,
    params: { id: owner.id },
    expected: canSeeUser(viewer, owner) ? expected : NOT_FOUND,
  }));
}

function listPostReads(viewer: ModelUser, post: ModelPost): ExpectedRead[] {
  const engagedUsers = [...post.engagedUsers].filter(user => canSeeUser(viewer, user));
  const comments = post.comments.filter(comment => canSeeUser(viewer, comment.author));
  const isVisible = canSeePost(viewer, post);
  const reads = isListedKind(post)
    ? [
        {
          route: postRoutes.getPost,
          expected: { likeCount: engagedUsers.length, commentCount: comments.length },
        },
        { route: postRoutes.listLikers, expected: isVisible ? buildList(engagedUsers) : NOT_FOUND },
        { route: postRoutes.listComments, expected: isVisible ? buildList(comments) : NOT_FOUND },
      ]
    : [
        { route: postRoutes.getPost, expected: { id: post.id } },
        {
          route: postRoutes.listStoryViewers,
          expected: viewer === post.author ? buildList(engagedUsers) : NOT_FOUND,
        },
      ];
  return reads.map(({ route, expected }) => ({
    route,
    params: { id: post.id },
    expected: canOpenPost(viewer, post) ? expected : NOT_FOUND,
  }));
}

function listFeedReads(model: Model, viewer: ModelUser): ExpectedRead[] {
  const visiblePosts = model.posts.filter(post => canSeePost(viewer, post));
  const followedPosts = visiblePosts.filter(post => isSelfOrFollower(viewer, post.author));
  const rankedPosts = visiblePosts.filter(post => isListedKind(post) && post.author !== viewer);
  const storyAuthors = followedPosts.filter(post => post.kind === 'story').map(post => post.author);
  return [
    { route: postRoutes.getFollowingFeed, expected: buildList(followedPosts.filter(isListedKind)) },
    { route: postRoutes.getForYouFeed, expected: buildList(rankedPosts) },
    {
      route: postRoutes.getReelsFeed,
      expected: buildList(rankedPosts.filter(post => post.kind === 'reel')),
    },
    { route: postRoutes.getStoryRail, expected: buildList([...new Set(storyAuthors)]) },
  ];
}

function listTagReads(model: Model, viewer: ModelUser, tag: string): ExpectedRead[] {
  const posts = model.posts.filter(
    post => post.tag === tag && isListedKind(post) && canSeePost(viewer, post),
  );
  const tagResult = { name: tag, postCount: posts.length };
  return [
    { route: postRoutes.getTag, params: { tag }, expected: tagResult },
    { route: postRoutes.listTagPosts, params: { tag }, expected: buildList(posts) },
    {
      route: discoverRoutes.search,
      query: { q: tag },
      expected: { tags: posts.length > 0 ? [tagResult] : [] },
    },
  ];
}

function listPeopleReads(model: Model, viewer: ModelUser): ExpectedRead[] {
  const users = model.users.filter(user => canSeeUser(viewer, user));
  return [
    { route: discoverRoutes.search, query: { q: '@user' }, expected: buildList(users) },
    {
      route: discoverRoutes.listSuggestedPeople,
      expected: buildList(users.filter(user => user !== viewer && !viewer.follows.has(user))),
    },
    {
      route: peopleRoutes.listFollowRequests,
      expected: buildList(users.filter(user => user.follows.get(viewer) === 'requested')),
    },
  ];
}

function listLiveReads({ lives }: Model, viewer: ModelUser): ExpectedRead[] {
  return [
    {
      route: liveRoutes.listLives,
      expected: buildList(lives.filter(live => canSeeLive(viewer, live))),
    },
    ...lives.map(live => ({
      route: liveRoutes.getLive,
      params: { id: live.id },
      expected: canSeeLive(viewer, live) ? { id: live.id } : NOT_FOUND,
    })),
  ];
}

export function listExpectedReads(model: Model, viewer: ModelUser): ExpectedRead[] {
  return [
    ...model.users.flatMap(owner => listUserReads(model, viewer, owner)),
    ...model.posts.flatMap(post => listPostReads(viewer, post)),
    ...TAGS.flatMap(tag => listTagReads(model, viewer, tag)),
    ...listFeedReads(model, viewer),
    ...listPeopleReads(model, viewer),
    ...listLiveReads(model, viewer),
  ];
}
