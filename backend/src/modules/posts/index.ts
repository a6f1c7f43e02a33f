import { MINUTE_MS } from '../../clock';
import type { ServerContext, ServerModule } from '../../context';
import type { Transaction } from '../../db';
import { accountDeactivatedEvent, accountReactivatedEvent, privacyChangedEvent } from '../accounts';
import { mediaFailedEvent, mediaReadyEvent } from '../media';
import { setEngagementActive } from './engagement.queries';
import { syncListings } from './listings.queries';
import { createPostRoutes } from './posts.router';
import { handleMediaProcessed } from './publishing.service';
import { clearExpiredRecentFlags } from './recentEntries.queries';

export { hideComment, restoreComment } from './comments.queries';
export * from './posts.events';
export { findPosts, hidePost, restorePost } from './posts.service';
export { findVisibleStories } from './stories.service';
export { selectVisibleTagPostCount } from './tags.queries';

export function createPostsModule(context: ServerContext): ServerModule {
  const { events, clock } = context;

  async function handleAccountStatusChange(
    transaction: Transaction,
    userId: string,
    isActive: boolean,
  ): Promise<void> {
    await setEngagementActive(transaction, userId, isActive);
    await syncListings(transaction, { authorId: userId }, clock.now());
  }

  const onMediaProcessed = (transaction: Transaction, media: { mediaId: string }): Promise<void> =>
    handleMediaProcessed(context, transaction, media.mediaId);

  events.subscribe(mediaReadyEvent, onMediaProcessed);
  events.subscribe(mediaFailedEvent, onMediaProcessed);
  events.subscribe(privacyChangedEvent, (transaction, { userId }) =>
    syncListings(transaction, { authorId: userId }, clock.now()),
  );
  events.subscribe(accountDeactivatedEvent, (transaction, { userId }) =>
    handleAccountStatusChange(transaction, userId, false),
  );
  events.subscribe(accountReactivatedEvent, (transaction, { userId }) =>
    handleAccountStatusChange(transaction, userId, true),
  );
  return {
    routes: createPostRoutes(context),
    sweeps: [
      {
        name: 'posts.clearExpiredRecentFlags',
        intervalMs: 10 * MINUTE_MS,
        run: () => clearExpiredRecentFlags(context.db, clock.now()),
      },
    ],
  };
}
