import { getLiveTopic, liveRoutes, type LiveSetup } from '@afterglow/contract/live';
import type { TestChannel } from './testSocket';
import type { TestUser } from './testUser';

export async function startLive(host: TestUser, setup: Partial<LiveSetup> = {}) {
  const { session, stream } = await host.call(liveRoutes.startLive, {
    body: { title: 'Evening session', mode: 'video', ...setup },
  });
  const { id } = session;
  const buildUserRequest = (user: TestUser) => ({ params: { id, userId: user.id } });
  const request = { params: { id } };

  return {
    id,
    session,
    stream,
    topic: getLiveTopic(id),
    /** The input of a route that takes only the session's id. */
    request,
    /** The input of a host's route that acts on `user`. */
    buildUserRequest,
    getSession: () => host.call(liveRoutes.getLive, request),

    async addSpeaker(user: TestUser) {
      await user.call(liveRoutes.joinLive, request);
      await host.call(liveRoutes.inviteSpeaker, buildUserRequest(user));
      return user.call(liveRoutes.takeSeat, request);
    },
  };
}

export function listCommentTexts(channel: TestChannel): string[] {
  return channel.listPayloads('live:comment').flatMap(({ items }) => items.map(item => item.text));
}

export function waitForComment(channel: TestChannel, text: string) {
  return channel.waitForEvent('live:comment', ({ items }) =>
    items.some(item => item.text === text),
  );
}
