import { randomUUID } from 'node:crypto';
import { postRoutes, type NewPost } from '@afterglow/contract/posts';
import { insertReadyMedia } from './media';
import type { ServerHandle } from './serverHandle';
import type { TestUser } from './testUser';

/** Without `mediaIds`, the post gets a media row that has no files. */
export async function createPost(
  server: ServerHandle,
  author: TestUser,
  fields: Partial<NewPost> = {},
) {
  const { kind = 'post' } = fields;
  const mediaIds = fields.mediaIds ?? [await insertReadyMedia(server.db, author.id, kind)];
  return author.call(postRoutes.createPost, {
    body: { id: randomUUID(), ...fields, kind, mediaIds },
  });
}

/** Creates the posts one after another, and returns them newest first. */
export async function createPosts(
  server: ServerHandle,
  author: TestUser,
  postCount: number,
  fields: Partial<NewPost> = {},
) {
  const posts = [];
  while (posts.length < postCount) posts.unshift(await createPost(server, author, fields));
  return posts;
}

export function getPost(user: TestUser, { id }) {
  return user.call(postRoutes.getPost, { params: { id } });
}

export function likePost(user: TestUser, { id }) {
  return user.call(postRoutes.likePost, { params: { id } });
}

export function createComment(user: TestUser, { id }, text = 'Lovely') {
  return user.call(postRoutes.createComment, { params: { id }, body: { id: randomUUID(), text } });
}

/** Follows `nextCursor` to the end. `onPage` runs after each page, with its items and index. */
export async function listAllItems(user: TestUser, route, { params, query, onPage } = {}) {
  const items = [];
  let cursor;
  for (let pageIndex = 0; cursor !== null; pageIndex++) {
    const page = await user.call(route, { params, query: { ...query, ...(cursor && { cursor }) } });
    items.push(...page.items);
    cursor = page.nextCursor;
    await onPage?.(page.items, pageIndex);
  }
  return items;
}

export function getIds(records: { id: string }[]): string[] {
  return records.map(record => record.id);
}
