import type { CallSession } from '#shared/device';

/** A browser routes and keeps sound by itself, so only its media notification is left to fill. */
export const callSession: CallSession = {
  async start({ notification }) {
    navigator.mediaSession.metadata = new MediaMetadata({
      title: notification.title,
      artist: notification.body,
    });
  },
  async stop() {
    navigator.mediaSession.metadata = null;
  },
};
