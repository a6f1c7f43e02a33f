import { mediaFailures } from '@afterglow/contract/media';
import {
  postRoutes,
  type NewPost,
  type PostKind,
  type PostVisibility,
} from '@afterglow/contract/posts';
import { v4 as createUuid } from 'uuid';
import {
  discardUploads,
  transferFiles,
  waitForMedia,
  type UploadCheckpoint,
} from '#features/media';
import { callApi, isApiError } from '#shared/api';
import { showToast } from '#shared/components';
import type { StoredFile } from '#shared/device';
import { i18n } from '#shared/i18n';
import { defineOutboxHandler, type OutboxItem, type SendContext } from '#shared/outbox';
import { toTrimMetadata, type ItemDetails } from './draft';

export interface StoredItem extends ItemDetails {
  file: StoredFile;
}

export interface PostFields {
  kind: PostKind;
  caption: string;
  visibility: PostVisibility;
}

interface PostUpload extends PostFields {
  /** As it was when `visibility` was chosen. */
  wasAccountPrivate: boolean;
  items: StoredItem[];
}

interface PostIds {
  id: string;
  mediaIds: string[];
}

interface PostUploadCheckpoint extends UploadCheckpoint {
  /** Set once every byte is sent. From then on the post may exist on the server. */
  post?: PostIds;
  /** The index of the item that the server could not process. */
  failedIndex?: number;
}

export type PostUploadItem = OutboxItem<PostUpload, PostUploadCheckpoint>;
type PostSendContext = SendContext<PostUploadCheckpoint>;

function isMediaFailure(error: unknown): boolean {
  return isApiError(error) && error.code in mediaFailures;
}

async function deletePost({ id }: PostIds): Promise<void> {
  await callApi(postRoutes.deletePost, { params: { id } }).catch((error: unknown) => {
    if (!isApiError(error, 'not_found')) throw error;
  });
}

async function transferItems(
  { kind, items }: PostUpload,
  context: PostSendContext,
): Promise<PostIds> {
  const sources = items.map(item => ({
    file: item.file,
    purpose: kind,
    muted: item.isMuted,
    ...toTrimMetadata(item),
  }));
  const post = { id: createUuid(), mediaIds: await transferFiles(sources, context) };
  await context.saveCheckpoint({ uploads: [], post });
  return post;
}

/** Undefined selects the server's default, which is `followers` if the account has since gone private. */
function getRequestedVisibility({
  visibility,
  wasAccountPrivate,
}: PostUpload): PostVisibility | undefined {
  return visibility === 'public' && !wasAccountPrivate ? undefined : visibility;
}

async function createPost(body: NewPost, context: PostSendContext): Promise<void> {
  try {
    await callApi(postRoutes.createPost, { body }, { signal: context.signal });
  } catch (error) {
    // The uploads were swept while the app was closed, so Retry starts again.
    if (isApiError(error, 'not_found')) await context.saveCheckpoint({ uploads: [] });
    // `waitForProcessing` reports a media failure, together with the item's index.
    if (!isMediaFailure(error)) throw error;
  }
}

async function waitForProcessing(post: PostIds, context: PostSendContext): Promise<void> {
  for (const [index, mediaId] of post.mediaIds.entries()) {
    try {
      await waitForMedia(mediaId, context.signal);
    } catch (error) {
      // The author has deleted the post in the meantime.
      if (isApiError(error, 'not_found')) return;
      if (isMediaFailure(error)) {
        await context.saveCheckpoint({ uploads: [], failedIndex: index });
        await deletePost(post);
      }
      throw error;
    }
  }
}

/** Creates the post right after the last byte, so that it is published even if the app closes. */
export const postUploadHandler = defineOutboxHandler<PostUpload, void, PostUploadCheckpoint>({
  kind: 'composer.postUpload',
  getLane: () => 'postUploads',

  async send(upload, context) {
    const { kind, caption } = upload;
    const visibility = getRequestedVisibility(upload);
    const post = context.checkpoint?.post ?? (await transferItems(upload, context));
    await createPost({ ...post, kind, caption, visibility }, context);
    await waitForProcessing(post, context);
  },

  onSent(_result, { kind, items }) {
    showToast(i18n.t(`composer:kinds.${kind}.shared`), { kind: 'success' });
    void discardUploads(items.map(item => item.file));
  },

  onFailed(_failure, { kind }) {
    showToast(i18n.t(`composer:kinds.${kind}.notShared`), { kind: 'error' });
  },

  async onDiscarded({ items }, checkpoint) {
    await discardUploads(
      items.map(item => item.file),
      checkpoint,
    );
    if (checkpoint?.post) await deletePost(checkpoint.post);
  },
});
