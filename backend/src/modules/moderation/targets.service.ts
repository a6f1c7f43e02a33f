import type { CaseTargetType, EvidenceItem, TargetStatus } from '@afterglow/contract/moderation';
import { addMilliseconds, HOUR_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../db';
import { AppError } from '../../errors';
import { listMessageWithContext } from '../chat';
import { findCompanionReply } from '../companion';
import { findHub } from '../hubs';
import { getLive, listRecentLiveComments } from '../live';
import {
  findCommentRow,
  findPostRow,
  findProfileRow,
  listCommentedSessionIds,
  listLiveCommentRows,
  type ContentRow,
} from './targets.queries';

const MESSAGE_STATUSES = { visible: 'visible', hidden: 'removed', deleted: 'deleted' } as const;
const SESSION_STATUSES = { scheduled: 'visible', live: 'running', ended: 'ended' } as const;

export interface TargetReference {
  targetType: CaseTargetType;
  targetId: string;
  /** The reader of an `aiMessage`, or the writer of a `liveComment`. Other types ignore it. */
  userId?: string | null;
}

type SnapshotItem = Omit<EvidenceItem, 'media'> & { mediaIds: string[] };

/** The format of report_evidence.snapshot. */
export interface Snapshot {
  hubName: string | null;
  items: SnapshotItem[];
}

export interface Target {
  authorId: string | null;
  status: TargetStatus;
  snapshot: Snapshot;
}

type TargetLoader = (
  context: ServerContext,
  db: Queryable,
  reference: TargetReference,
) => Promise<Target | null>;

function toContextItem({ kind, author, text, mediaIds = [], createdAt }: ContentRow): SnapshotItem {
  const authorNames = author && {
    id: author.id,
    handle: author.handle,
    displayName: author.displayName,
  };
  return { kind, isTarget: false, author: authorNames, text, mediaIds, createdAt };
}

function toTargetItem(row: ContentRow): SnapshotItem {
  return { ...toContextItem(row), isTarget: true };
}

function buildTarget(
  status: TargetStatus,
  items: SnapshotItem[],
  hubName: string | null = null,
): Target {
  const authorId = items.find(item => item.isTarget)?.author?.id ?? null;
  return { authorId, status, snapshot: { hubName, items } };
}

const TARGET_LOADERS: Record<CaseTargetType, TargetLoader> = {
  async post(_context, db, { targetId }) {
    const post = await findPostRow(db, targetId);
    return post && buildTarget(post.status, [toTargetItem(post)]);
  },

  async comment(_context, db, { targetId }) {
    const comment = await findCommentRow(db, targetId);
    const post = comment && (await findPostRow(db, comment.postId));
    if (!comment || !post) return null;
    return buildTarget(comment.status, [toContextItem(post), toTargetItem(comment)]);
  },

  async message(_context, db, { targetId }) {
    const messages = await listMessageWithContext(db, targetId);
    const message = messages.at(-1);
    if (!message) return null;
    const hub = message.hubId ? await findHub(db, message.hubId) : null;
    const items = messages.map(({ id, author, body, mediaId, createdAt }) => {
      const row: ContentRow = {
        kind: 'message',
        author,
        text: body,
        mediaIds: mediaId ? [mediaId] : [],
        createdAt,
      };
      return id === targetId ? toTargetItem(row) : toContextItem(row);
    });
    return buildTarget(MESSAGE_STATUSES[message.status], items, hub?.name);
  },

  async user({ clock }, db, { targetId }) {
    const profile = await findProfileRow(db, targetId);
    if (!profile) return null;
    // A viewer's comments in a live session are reported through that viewer's account.
    const sessionIds = await listCommentedSessionIds(
      db,
      targetId,
      addMilliseconds(clock.now(), -HOUR_MS),
    );
    const comments = await listLiveCommentRows(db, targetId, sessionIds);
    return buildTarget(profile.status, [toTargetItem(profile), ...comments.map(toContextItem)]);
  },

  async hub(_context, db, { targetId }) {
    const hub = await findHub(db, targetId);
    const owner = hub && (await findProfileRow(db, hub.ownerId));
    if (!hub || !owner) return null;
    const text = [hub.name, hub.description, hub.rules].filter(Boolean).join('\n\n');
    const item = toTargetItem({
      kind: 'hub',
      author: owner.author,
      text,
      createdAt: hub.createdAt,
    });
    return buildTarget(hub.closedAt ? 'removed' : 'visible', [item]);
  },

  async session(context, db, { targetId }) {
    const session = await getLive(context, db, targetId).catch((error: unknown) => {
      if (error instanceof AppError && error.code === 'not_found') return null;
      throw error;
    });
    if (!session) return null;
    const { host, title, startedAt, state, hubName } = session;
    const comments = await listRecentLiveComments(context, db, targetId);
    const items = [
      toTargetItem({ kind: 'session', author: host, text: title, createdAt: startedAt }),
      ...comments.map(({ author, text, at }) =>
        toContextItem({ kind: 'liveComment', author, text, createdAt: at }),
      ),
    ];
    return buildTarget(SESSION_STATUSES[state], items, hubName);
  },

  async liveComment(_context, db, { targetId, userId }) {
    const comments = userId ? await listLiveCommentRows(db, userId, [targetId]) : [];
    const lastComment = comments.at(-1);
    if (!lastComment) return null;
    return buildTarget('visible', [
      ...comments.slice(0, -1).map(toContextItem),
      toTargetItem(lastComment),
    ]);
  },

  async aiMessage(_context, db, { targetId, userId }) {
    const reply = userId ? await findCompanionReply(db, userId, targetId) : null;
    if (!reply) return null;
    return buildTarget('visible', [
      toTargetItem({ kind: 'aiMessage', author: null, text: reply.text, createdAt: reply.at }),
    ]);
  },
};

/** Reads a target and its context as they are now, with no visibility rule. Null if it was deleted. */
export async function findTarget(
  context: ServerContext,
  db: Queryable,
  reference: TargetReference,
): Promise<Target | null> {
  const target = await TARGET_LOADERS[reference.targetType](context, db, reference);
  return target?.status === 'deleted' ? null : target;
}
