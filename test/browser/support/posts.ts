import { followUser } from '../../support/people';
import { test as baseTest } from './index';

/** Adds two users: `author`, and `follower`, who follows them. */
export const test = baseTest.extend({
  author: async ({ server }, use) => use(await server.createUser({ displayName: 'Ana' })),
  async follower({ server, author }, use) {
    const follower = await server.createUser({ displayName: 'Ben' });
    await followUser(follower, author);
    await use(follower);
  },
});
