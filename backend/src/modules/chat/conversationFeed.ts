import type { Message } from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import type { Channel } from '../../socket';
import type { ConversationAccess } from './access';
import { listNewAndChangedMessages, type MessageRow } from './messages.queries';
import { canSeeMessage, toMessage, toMessageRemoval, type Viewer } from './messageViews';

/**
 * Broadcasts one conversation to this process's subscribers in commit order. A bus event only
 * triggers a read from the last broadcast position, so a late or reordered event changes nothing.
 */
export class ConversationFeed {
  private readonly conversationId: string;
  private readonly position: { sequence: number; revision: number };
  private isReading = false;
  private hasPendingChanges = false;

  constructor(
    private readonly context: ServerContext,
    private readonly channel: Channel<ConversationAccess>,
    firstSubscriber: ConversationAccess,
  ) {
    this.conversationId = firstSubscriber.conversationId;
    this.position = { sequence: firstSubscriber.lastSequence, revision: firstSubscriber.revision };
  }

  async broadcastChanges(): Promise<void> {
    this.hasPendingChanges = true;
    if (this.isReading) return;
    this.isReading = true;
    while (this.hasPendingChanges) {
      this.hasPendingChanges = false;
      await this.broadcastBatch().catch((error: unknown) => {
        this.context.logger.warn('Conversation feed read failed', { error });
        this.channel.forceRejoin(this.conversationId);
      });
    }
    this.isReading = false;
  }

  private async broadcastBatch(): Promise<void> {
    const start = { ...this.position };
    const rows = await listNewAndChangedMessages(this.context.db, this.conversationId, start);

    for (const row of rows.filter(({ sequence }) => sequence > start.sequence)) {
      this.broadcastMessage('message:new', row);
      this.broadcastToExcluded('message:skip', row, { sequence: row.sequence });
      this.position.sequence = row.sequence;
    }

    const changedRows = rows
      .filter(({ revision }) => revision > start.revision)
      .sort((first, second) => first.revision - second.revision);
    for (const row of changedRows) {
      const hasPinChanged = (row.pinRevision ?? 0) > start.revision;
      this.broadcastMessage(hasPinChanged ? 'message:pin' : 'message:update', row);
      if (row.isRemoved) this.broadcastToExcluded('message:remove', row, toMessageRemoval(row));
      this.position.revision = row.revision;
    }
  }

  /** Subscribers who see the same message share one payload object, which is encoded once. */
  private broadcastMessage(event: string, row: MessageRow): void {
    const reactorIds = new Set(row.reactions?.flatMap(reaction => reaction.userIds));
    const isReferenced = (userId: string): boolean =>
      reactorIds.has(userId) || row.replyTo?.author.id === userId;
    const hasReferences = reactorIds.size > 0 || row.replyTo !== null;
    const needsOwnPayload = (viewer: Viewer): boolean =>
      reactorIds.has(viewer.userId) ||
      (hasReferences && [...viewer.hiddenUserIds].some(isReferenced));

    let sharedPayload: Message | undefined;
    this.channel.broadcastEach(this.conversationId, event, ({ state: viewer }) => {
      if (!canSeeMessage(viewer, row)) return null;
      if (needsOwnPayload(viewer)) return toMessage(this.context, viewer, row);
      return (sharedPayload ??= toMessage(this.context, viewer, row));
    });
  }

  private broadcastToExcluded(event: string, row: MessageRow, payload: object): void {
    this.channel.broadcastEach(this.conversationId, event, ({ state: viewer }) =>
      canSeeMessage(viewer, row) ? null : payload,
    );
  }
}
