import {
  getConversationTopic,
  type Conversation,
  type ConversationEvents,
  type Message,
  type MessagePage,
} from '@afterglow/contract/chat';
import { createStore, type StoreApi } from 'zustand';
import { createApiError, getBackoffDelayMs, isApiError, type CallApi } from '#shared/api';
import type { ChannelClient } from '#shared/socket';
import { ConversationApi } from './conversationApi';
import {
  applyLiveChange,
  applyMissedUpdates,
  createInitialState,
  type ConversationSnapshot,
  type ConversationState,
  type ScrollTarget,
} from './conversationState';
import {
  appendLiveMessage,
  appendPage,
  applyAcknowledgement,
  createTimeline,
  findLastSyncedMessage,
  isDisplayed,
  prependPage,
  trimTimeline,
  type MessageChange,
  type Timeline,
} from './timeline';

interface ConversationSessionOptions {
  conversationId: string;
  callApi: CallApi;
  channels: ChannelClient;
  /** Shown until the first load. */
  cachedSnapshot?: ConversationSnapshot;
  /** The message to open on, instead of the first unread or the latest one. */
  initialMessageId?: string;
  getRetryDelayMs?: (failureCount: number) => number;
}

/**
 * Synchronizes one open conversation with the server. Loads and channel events run through one
 * queue, so an event that arrives during a catch-up is applied after it.
 */
export class ConversationSession {
  readonly store: StoreApi<ConversationState>;
  private readonly api: ConversationApi;
  private lastTask: Promise<unknown> = Promise.resolve();
  private isJoined = false;
  /** Events apply only while this is true. Otherwise the next catch-up fetches their effect. */
  private isSynced = false;
  private hasLoaded = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private visibleMessageId: string | null = null;

  constructor(private readonly options: ConversationSessionOptions) {
    this.store = createStore(() => createInitialState(options.cachedSnapshot ?? null));
    this.api = new ConversationApi(options.callApi, options.conversationId);
  }

  /** Joins the channel, and returns the function that leaves it. */
  connect(): () => void {
    const handleChange = (change: MessageChange): void =>
      this.enqueueEvent(snapshot =>
        this.store.setState({ snapshot: applyLiveChange(snapshot, change) }),
      );
    const topic = getConversationTopic(this.options.conversationId);
    const subscription = this.options.channels.join<ConversationEvents>(topic, {
      events: {
        'message:new': message => this.receiveSequence(message.sequence, message),
        'message:skip': ({ sequence }) => this.receiveSequence(sequence, null),
        'message:pin': handleChange,
        'message:update': handleChange,
        'message:remove': handleChange,
        'message:read': ({ readSequence }) => this.receivePeerRead(readSequence),
        'access:changed': () => this.synchronize(),
      },
      onJoin: () => {
        this.isJoined = true;
        this.synchronize();
      },
      onDrop: () => this.handleDrop(),
      onRefused: refusal => this.handleRefusal(refusal),
    });
    return () => {
      subscription.leave();
      this.handleDrop();
    };
  }

  synchronize(): void {
    void this.enqueueTask(() => this.runSynchronization());
  }

  loadAdjacentPage(direction: 'older' | 'newer'): Promise<void> {
    return this.enqueueTask(async () => {
      const timeline = this.snapshot?.timeline;
      const isOlder = direction === 'older';
      if (!timeline || !(isOlder ? timeline.hasOlder : timeline.hasNewer)) return;

      const anchor = isOlder ? timeline.messages[0] : findLastSyncedMessage(timeline);
      const page =
        anchor && (await this.api.fetchAdjacentPage(isOlder ? 'before' : 'after', anchor.id));
      if (page) this.updateTimeline(current => (isOlder ? prependPage : appendPage)(current, page));
      else this.replaceWindow(await this.api.fetchLatestPage(), { type: 'latest' });
    });
  }

  async jumpToMessage(messageId: string): Promise<void> {
    const scrollTarget: ScrollTarget = { type: 'highlight', messageId };
    if (this.snapshot && isDisplayed(this.snapshot.timeline, messageId))
      return this.store.setState({ scrollTarget });
    await this.enqueueTask(async () => {
      const page = await this.api.fetchPage({ around: messageId });
      if (!page?.items.some(({ id }) => id === messageId))
        throw createApiError('message_not_found');
      this.replaceWindow(page, scrollTarget);
    });
  }

  async jumpToLatest(): Promise<void> {
    const scrollTarget: ScrollTarget = { type: 'latest' };
    if (!this.snapshot?.timeline.hasNewer) return this.store.setState({ scrollTarget });
    await this.enqueueTask(async () =>
      this.replaceWindow(await this.api.fetchLatestPage(), scrollTarget),
    );
  }

  /** A reload keeps the reader's position, and messages far from it are unloaded. */
  setVisibleMessage(messageId: string): void {
    this.visibleMessageId = messageId;
    void this.enqueueTask(() =>
      this.updateTimeline(timeline => trimTimeline(timeline, this.visibleMessageId)),
    );
  }

  /** Applies the reply to an own send or reaction synchronously, before the outbox drops its item. */
  applyReply(message: Message): void {
    this.updateTimeline(timeline => applyAcknowledgement(timeline, message));
  }

  private get snapshot(): ConversationSnapshot | null {
    return this.store.getState().snapshot;
  }

  private enqueueTask(task: () => Promise<void> | void): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  private enqueueEvent(applyEvent: (snapshot: ConversationSnapshot) => Promise<void> | void): void {
    void this.enqueueTask(() =>
      this.isSynced && this.snapshot ? applyEvent(this.snapshot) : undefined,
    );
  }

  private updateTimeline(update: (timeline: Timeline) => Timeline): void {
    if (!this.snapshot) return;
    const timeline = update(this.snapshot.timeline);
    if (timeline !== this.snapshot.timeline)
      this.store.setState({ snapshot: { ...this.snapshot, timeline } });
  }

  private receiveSequence(sequence: number, message: Message | null): void {
    this.enqueueEvent(async ({ timeline }) => {
      if (timeline.hasNewer || sequence <= timeline.syncedSequence) return;
      const hasGap = sequence > timeline.syncedSequence + 1;
      if (hasGap) await this.runSynchronization();
      else this.updateTimeline(current => appendLiveMessage(current, message));
    });
  }

  private receivePeerRead(readSequence: number): void {
    this.enqueueEvent(({ conversation, timeline }) => {
      const peerReadSequence = Math.max(conversation.peerReadSequence, readSequence);
      this.store.setState({
        snapshot: { timeline, conversation: { ...conversation, peerReadSequence } },
      });
    });
  }

  private handleDrop(): void {
    this.isJoined = false;
    this.isSynced = false;
    clearTimeout(this.retryTimer);
    this.api.abortRequests();
    this.store.setState({ isLive: false });
  }

  private handleRefusal(refusal: unknown): void {
    this.handleDrop();
    this.hasLoaded = false;
    this.store.setState({ refusal, snapshot: null });
  }

  private async runSynchronization(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.isSynced = false;
    if (!this.isJoined) return;
    try {
      await (this.hasLoaded && this.snapshot
        ? this.catchUp(this.snapshot.timeline)
        : this.loadInitialWindow());
      this.hasLoaded = true;
      this.isSynced = this.isJoined;
      this.failureCount = 0;
      this.store.setState({ isLive: this.isJoined, error: null, refusal: null });
    } catch (error) {
      if (!this.isJoined) return;
      if (isApiError(error, 'not_found', 'not_a_member')) return this.handleRefusal(error);
      const { getRetryDelayMs = getBackoffDelayMs } = this.options;
      this.retryTimer = setTimeout(() => this.synchronize(), getRetryDelayMs(++this.failureCount));
      this.store.setState({ isLive: false, error });
    }
  }

  private async loadInitialWindow(): Promise<void> {
    const [conversation, latestPage] = await Promise.all([
      this.api.fetchConversation(),
      this.api.fetchLatestPage(),
    ]);
    const { initialMessageId } = this.options;
    const messageId = initialMessageId ?? conversation.firstUnreadId;
    if (!messageId) return this.replaceWindow(latestPage, null, conversation);

    const isInLatestPage = isDisplayed(createTimeline(latestPage, null), messageId);
    const page = isInLatestPage ? latestPage : await this.api.fetchPageAround(messageId);
    this.store.setState({ firstUnreadId: conversation.firstUnreadId });
    this.replaceWindow(
      page,
      { type: initialMessageId ? 'highlight' : 'unread', messageId },
      conversation,
    );
  }

  private async catchUp(timeline: Timeline): Promise<void> {
    const [conversation, updates] = await Promise.all([
      this.api.fetchConversation(),
      this.api.fetchMissedUpdates(timeline),
    ]);
    if (updates && this.snapshot) {
      this.store.setState({
        snapshot: { conversation, timeline: applyMissedUpdates(this.snapshot.timeline, updates) },
      });
    } else {
      this.replaceWindow(await this.api.fetchPageAround(this.visibleMessageId), null, conversation);
    }
  }

  /** Without a `scrollTarget`, the list keeps its position if the new window contains it. */
  private replaceWindow(
    page: MessagePage,
    scrollTarget: ScrollTarget | null,
    conversation: Conversation | undefined = this.snapshot?.conversation,
  ): void {
    if (!conversation) return;
    const previousTimeline = this.snapshot?.timeline ?? null;
    const snapshot = { conversation, timeline: createTimeline(page, previousTimeline) };
    const positionId = this.visibleMessageId ?? previousTimeline?.messages.at(-1)?.id;
    if (!scrollTarget && positionId && isDisplayed(snapshot.timeline, positionId))
      return this.store.setState({ snapshot });

    this.visibleMessageId = null;
    this.store.setState(({ windowId }) => ({
      snapshot,
      scrollTarget: scrollTarget ?? { type: 'latest' },
      windowId: windowId + 1,
    }));
  }
}
