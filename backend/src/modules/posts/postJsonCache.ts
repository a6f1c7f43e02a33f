import type { Post } from '@afterglow/contract/posts';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { isAwaitingLowVideo } from '../media';
import { listPostRows } from './posts.queries';
import { toPostContent, type PostReferenceRow, type PostRow, type Viewer } from './postView';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
// Far below the hours for which a new media URL stays valid.
const MAX_AGE_MS = 10 * MINUTE_MS;

interface CacheEntry {
  contentVersion: number;
  expiresAtMs: number;
  json: Uint8Array;
}

// Unlike Buffer.from, it does not return a slice of a shared pool, which the cache would retain.
const textEncoder = new TextEncoder();

/** `contentVersion` does not cover the media, which are final once they have all renditions. */
function isCacheable({ status, media }: Pick<Post, 'status' | 'media'>): boolean {
  return status === 'ready' && !media.some(isAwaitingLowVideo);
}

/**
 * The JSON of recently listed PostContent records. It decides neither access nor freshness: each
 * page's query checks who may see a post and returns its current `contentVersion`.
 */
export class PostJsonCache {
  private readonly entries = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: entry => entry.json.length,
  });

  constructor(private readonly context: ServerContext) {}

  /** Returns JSON by post id. It omits a post that became invisible after `rows` were read. */
  async loadJson(viewer: Viewer, rows: PostReferenceRow[]): Promise<Map<string, Uint8Array>> {
    const { viewerId, now } = viewer;
    const jsonByPostId = new Map<string, Uint8Array>();
    const missingIds: string[] = [];
    for (const { id, contentVersion } of rows) {
      const entry = this.entries.get(id);
      const isFresh = entry?.contentVersion === contentVersion && entry.expiresAtMs > now.getTime();
      if (isFresh) jsonByPostId.set(id, entry.json);
      else missingIds.push(id);
    }
    if (missingIds.length === 0) return jsonByPostId;

    for (const row of await listPostRows(this.context.db, viewerId, missingIds, now)) {
      if (row.status !== 'deleted') jsonByPostId.set(row.id, this.serializeRow(row, now));
    }
    return jsonByPostId;
  }

  private serializeRow(row: PostRow, now: Date): Uint8Array {
    const content = toPostContent(this.context, row);
    const json = textEncoder.encode(JSON.stringify(content));
    if (isCacheable(content)) {
      const { contentVersion } = row;
      this.entries.set(row.id, { contentVersion, expiresAtMs: now.getTime() + MAX_AGE_MS, json });
    }
    return json;
  }
}
