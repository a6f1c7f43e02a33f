import type { Page } from '@afterglow/contract/core';
import type { Post } from '@afterglow/contract/posts';
import { SerializedJson } from '../../http';
import type { PostJsonCache } from './postJsonCache';
import { toViewerFields, type PostReferenceRow, type Viewer } from './postView';

export type PostPage<Item = Post> = SerializedJson<Page<Item>>;

/** Merges each post's cached JSON object with its viewer's fields and its extra fields. */
export async function serializePostPage<Row extends PostReferenceRow, ExtraFields>(
  cache: PostJsonCache,
  viewer: Viewer,
  { items: rows, nextCursor }: Page<Row>,
  getExtraFields?: (row: Row) => ExtraFields,
): Promise<PostPage<Post & ExtraFields>> {
  const jsonByPostId = await cache.loadJson(viewer, rows);
  const loadedRows = rows.filter(row => jsonByPostId.has(row.id));

  const chunks: Uint8Array[] = [Buffer.from('{"items":[')];
  for (const row of loadedRows) {
    const contentJson = jsonByPostId.get(row.id) as Uint8Array;
    const viewerJson = JSON.stringify(Object.assign(toViewerFields(row), getExtraFields?.(row)));
    const separator = row === loadedRows.at(-1) ? '' : ',';
    // A comma replaces the closing brace of the first object and the opening brace of the second.
    chunks.push(contentJson.subarray(0, -1), Buffer.from(`,${viewerJson.slice(1)}${separator}`));
  }
  chunks.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return new SerializedJson(Buffer.concat(chunks));
}
