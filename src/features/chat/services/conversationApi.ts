import {
  chatRoutes,
  type Conversation,
  type MessageChanges,
  type MessagePage,
  type MessageQuery,
} from '@afterglow/contract/chat';
import { MAX_PAGE_SIZE } from '@afterglow/contract/core';
import { isApiError, type CallApi } from '#shared/api';
import { findLastSyncedMessage, type Timeline } from './timeline';

/** Later messages load as the reader scrolls to them. */
const MAX_CATCH_UP_PAGE_COUNT = 5;

export interface MissedUpdates {
  changes: MessageChanges;
  pages: MessagePage[];
}

/** The HTTP reads of one conversation. */
export class ConversationApi {
  private abortController = new AbortController();

  constructor(
    private readonly callApi: CallApi,
    private readonly conversationId: string,
  ) {}

  abortRequests(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  fetchConversation(): Promise<Conversation> {
    const { signal } = this.abortController;
    return this.callApi(
      chatRoutes.getConversation,
      { params: { id: this.conversationId } },
      { signal },
    );
  }

  fetchLatestPage(): Promise<MessagePage> {
    return this.requestPage({});
  }

  /** Resolves with null when the message that `query` names was purged. */
  fetchPage(query: Partial<MessageQuery>): Promise<MessagePage | null> {
    return this.requestPage(query).catch((error: unknown) => {
      if (isApiError(error, 'message_not_found')) return null;
      throw error;
    });
  }

  fetchAdjacentPage(side: 'before' | 'after', messageId: string): Promise<MessagePage | null> {
    return this.fetchPage({ [side]: messageId, limit: MAX_PAGE_SIZE });
  }

  /** Falls back to the latest page. */
  async fetchPageAround(messageId: string | null): Promise<MessagePage> {
    const page = messageId ? await this.fetchPage({ around: messageId }) : null;
    return page ?? this.fetchLatestPage();
  }

  /** Resolves with null when `timeline` cannot be brought up to date and has to be replaced. */
  async fetchMissedUpdates(timeline: Timeline): Promise<MissedUpdates | null> {
    // Changes come first. In the other order, a message that was sent and removed between the two
    // requests would arrive as an event whose removal already counts as applied.
    const changes = await this.callApi(
      chatRoutes.listMessageChanges,
      { params: { id: this.conversationId }, query: { afterRevision: timeline.syncedRevision } },
      { signal: this.abortController.signal },
    );
    if (!changes.isComplete || changes.visibilityKey !== timeline.visibilityKey) return null;
    if (timeline.hasNewer || changes.lastSequence <= timeline.syncedSequence)
      return { changes, pages: [] };

    const pages: MessagePage[] = [];
    let cursor = findLastSyncedMessage(timeline)?.id ?? null;
    if (!cursor) return null;
    while (cursor && pages.length < MAX_CATCH_UP_PAGE_COUNT) {
      const page = await this.fetchAdjacentPage('after', cursor);
      if (!page) return null;
      pages.push(page);
      cursor = page.nextCursor;
    }
    return { changes, pages };
  }

  private requestPage(query: Partial<MessageQuery>): Promise<MessagePage> {
    const { signal } = this.abortController;
    return this.callApi(
      chatRoutes.listMessages,
      { params: { id: this.conversationId }, query },
      { signal },
    );
  }
}
