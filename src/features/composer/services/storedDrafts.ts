import { discardUploads } from '#features/media';
import { getDevice } from '#shared/device';
import { outbox } from '#shared/outbox';
import { getCurrentUser } from '#shared/session';
import type { DraftItem } from './draft';
import {
  postUploadHandler,
  type PostFields,
  type PostUploadItem,
  type StoredItem,
} from './postUpload';

/** Copies the temporary files, so that the upload survives a restart, and queues the post. */
export async function enqueuePost(fields: PostFields, draftItems: DraftItem[]): Promise<void> {
  const wasAccountPrivate = getCurrentUser().isPrivate;
  const items: StoredItem[] = [];
  try {
    for (const { uri, mimeType, kind, durationSec, trim, isMuted, waveform } of draftItems) {
      items.push({
        kind,
        durationSec,
        trim,
        isMuted,
        waveform,
        file: await getDevice().files.storeFile({ uri, mimeType }),
      });
    }
  } catch (error) {
    await discardUploads(items.map(item => item.file));
    throw error;
  }
  await outbox.enqueue(postUploadHandler, { ...fields, wasAccountPrivate, items });
}

/** Returns the items of a failed upload, without the one that failed or whose file is gone. */
export async function restoreDraftItems({
  payload,
  checkpoint,
}: PostUploadItem): Promise<DraftItem[]> {
  const draftItems: DraftItem[] = [];
  for (const [index, { file, ...details }] of payload.items.entries()) {
    const uri = await getDevice().files.getFileUri(file);
    if (uri && index !== checkpoint?.failedIndex) {
      draftItems.push({ ...details, id: file.name, uri, mimeType: file.mimeType });
    }
  }
  return draftItems;
}
