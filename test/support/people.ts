import { accountRoutes, type UserUpdate } from '@afterglow/contract/accounts';
import { peopleRoutes } from '@afterglow/contract/people';
import { setAccountSuspension } from '../../backend/src/modules/accounts';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

export function followUser(follower: TestUser, { id }: { id: string }) {
  return follower.call(peopleRoutes.followUser, { params: { id } });
}

export function acceptFollowRequest(followee: TestUser, { id }: { id: string }) {
  return followee.call(peopleRoutes.acceptFollowRequest, { params: { id } });
}

export function blockUser(blocker: TestUser, { id }: { id: string }) {
  return blocker.call(peopleRoutes.blockUser, { params: { id } });
}

export function getProfile(viewer: TestUser, { id }: { id: string }) {
  return viewer.call(peopleRoutes.getProfile, { params: { id } });
}

export function updateAccount(user: TestUser, body: UserUpdate) {
  return user.call(accountRoutes.updateMe, { body });
}

export function setSuspended(server: TestServer, { id }: { id: string }, isSuspended: boolean) {
  return server.db.runTransaction(transaction =>
    setAccountSuspension(server.context, transaction, id, isSuspended ? 'Spam' : null),
  );
}
