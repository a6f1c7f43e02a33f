import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { peopleRoutes } from '@afterglow/contract/people';
import { postRoutes } from '@afterglow/contract/posts';
import fc from 'fast-check';
import type { TestServer } from '../../../test/support';
import {
  acceptFollowRequest,
  blockUser,
  followUser,
  setSuspended,
  updateAccount,
} from '../../../test/support/people';
import { createPost } from '../../../test/support/posts';
import { hidePost, restorePost } from '../../src/modules/posts';
import {
  canSeePost,
  canSeeUser,
  isFollowing,
  TAGS,
  type Model,
  type ModelPost,
  type ModelUser,
} from './model';

const CLOCK_STEP_HOURS = 13;

interface CommandInput extends Pick<ModelPost, 'kind' | 'tag' | 'visibility'> {
  server: TestServer;
  model: Model;
  /** An active user. */
  actor: ModelUser;
  /** Any other user. */
  target: ModelUser;
  post: ModelPost | undefined;
}

/** Asserts that `request` succeeds when `isAllowed`, and replies 404 otherwise. */
async function expectOutcome(request: Promise<unknown>, isAllowed: boolean): Promise<boolean> {
  if (isAllowed) await request;
  else await expect(request).rejects.toMatchObject({ status: 404 });
  return isAllowed;
}

/** Each command changes the server and the model alike. */
const COMMANDS: Record<string, (input: CommandInput) => Promise<void>> = {
  async followUser({ actor, target }) {
    const isAllowed = await expectOutcome(
      followUser(actor.client, target),
      canSeeUser(actor, target),
    );
    if (isAllowed && !actor.follows.has(target))
      actor.follows.set(target, target.isPrivate ? 'requested' : 'active');
  },
  async unfollowUser({ actor, target }) {
    await actor.client.call(peopleRoutes.unfollowUser, { params: { id: target.id } });
    actor.follows.delete(target);
  },
  async acceptRequests({ model, actor }) {
    for (const requester of model.users) {
      if (requester.follows.get(actor) !== 'requested' || !canSeeUser(actor, requester)) continue;
      await acceptFollowRequest(actor.client, requester);
      requester.follows.set(actor, 'active');
    }
  },
  async removeFollower({ actor, target }) {
    const route = isFollowing(target, actor)
      ? peopleRoutes.removeFollower
      : peopleRoutes.declineFollowRequest;
    await actor.client.call(route, { params: { id: target.id } });
    target.follows.delete(actor);
  },
  async blockUser({ actor, target }) {
    const isAllowed = canSeeUser(actor, target) || actor.blockedUsers.has(target);
    if (!(await expectOutcome(blockUser(actor.client, target), isAllowed))) return;
    actor.blockedUsers.add(target);
    actor.follows.delete(target);
    target.follows.delete(actor);
  },
  async unblockUser({ actor, target }) {
    await actor.client.call(peopleRoutes.unblockUser, { params: { id: target.id } });
    actor.blockedUsers.delete(target);
  },
  async togglePrivacy({ model, actor }) {
    actor.isPrivate = !actor.isPrivate;
    await updateAccount(actor.client, { isPrivate: actor.isPrivate });
    for (const post of model.posts) if (post.author === actor) post.isSetWhilePrivate = false;
    if (actor.isPrivate) return;
    for (const user of model.users) if (user.follows.has(actor)) user.follows.set(actor, 'active');
  },
  async suspendUser({ server, target }) {
    await setSuspended(server, target, true);
    if (target.status === 'active') target.status = 'suspended';
  },
  async reinstateUser({ server, target }) {
    await setSuspended(server, target, false);
    if (target.status === 'suspended') target.status = 'active';
  },
  async deleteAccount({ target }) {
    if (target.status === 'deleted' || target.isHubMember) return;
    await target.client.call(accountRoutes.deleteMe);
    target.status = 'deleted';
  },
  async createPost({ server, model, actor, kind, tag, visibility }) {
    const { id } = await createPost(server, actor.client, { kind, visibility, caption: `#${tag}` });
    model.posts.push({
      id,
      author: actor,
      kind,
      tag,
      visibility,
      isSetWhilePrivate: actor.isPrivate,
      status: 'ready',
      ageHours: 0,
      engagedUsers: new Set(),
      comments: [],
    });
  },
  async toggleVisibility({ post }) {
    if (!post || !canSeePost(post.author, post)) return;
    post.visibility = post.visibility === 'public' ? 'followers' : 'public';
    post.isSetWhilePrivate = post.author.isPrivate;
    await post.author.client.call(postRoutes.updatePost, {
      params: { id: post.id },
      body: { visibility: post.visibility },
    });
  },
  async toggleHidden({ server, post }) {
    if (!post || post.status === 'deleted') return;
    post.status = post.status === 'ready' ? 'hidden' : 'ready';
    await server.db.runTransaction(transaction =>
      post.status === 'hidden'
        ? hidePost(server.context, transaction, post.id, 'spam')
        : restorePost(server.context, transaction, post.id),
    );
  },
  async deletePost({ post }) {
    if (!post || post.status === 'deleted' || post.author.status !== 'active') return;
    await post.author.client.call(postRoutes.deletePost, { params: { id: post.id } });
    post.status = 'deleted';
  },
  async engageWithPost({ actor, post }) {
    if (!post || post.author === actor) return;
    const route = post.kind === 'story' ? postRoutes.viewStory : postRoutes.likePost;
    const request = actor.client.call(route, { params: { id: post.id } });
    if (await expectOutcome(request, canSeePost(actor, post))) post.engagedUsers.add(actor);
  },
  async createComment({ actor, post }) {
    if (!post || post.kind === 'story') return;
    const id = randomUUID();
    const request = actor.client.call(postRoutes.createComment, {
      params: { id: post.id },
      body: { id, text: 'A comment' },
    });
    if (await expectOutcome(request, canSeePost(actor, post)))
      post.comments.push({ id, author: actor });
  },
  async advanceClock({ server, model }) {
    await server.advanceClock(CLOCK_STEP_HOURS * 3600);
    for (const post of model.posts) post.ageHours += CLOCK_STEP_HOURS;
  },
};

// Other commands have a weight of 1, so that a run accumulates content and relationships.
const COMMAND_WEIGHTS = {
  createPost: 12,
  followUser: 14,
  engageWithPost: 14,
  createComment: 7,
  togglePrivacy: 5,
  reinstateUser: 3,
  acceptRequests: 2,
  blockUser: 2,
  toggleVisibility: 2,
  unblockUser: 2,
};

const indexArbitrary = fc.nat(999);

export const commandArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.keys(COMMANDS).map(name => ({
        arbitrary: fc.constant(name),
        weight: COMMAND_WEIGHTS[name] ?? 1,
      })),
    ),
    actorIndex: indexArbitrary,
    targetIndex: indexArbitrary,
    postIndex: indexArbitrary,
    kind: fc.constantFrom('post', 'reel', 'voice', 'story', 'story'),
    tag: fc.constantFrom(...TAGS),
    visibility: fc.constantFrom('public', 'followers'),
  }),
);

function pickItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

export function runCommand(server: TestServer, model: Model, command): Promise<void> {
  const actor = pickItem(
    model.users.filter(user => user.status === 'active'),
    command.actorIndex,
  );
  const target = pickItem(
    model.users.filter(user => user !== actor),
    command.targetIndex,
  );
  const post = pickItem(model.posts, command.postIndex);
  return COMMANDS[command.name]({ ...command, server, model, actor, target, post });
}
