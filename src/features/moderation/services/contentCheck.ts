import {
  contentCheckRoutes,
  MAX_CHECKED_ID_COUNT,
  type ContentIds,
} from '@afterglow/contract/moderation';
import { listCachedMessages, removeCachedMessages } from '#features/chat';
import { listRoomCommenterIds } from '#features/live';
import { listCachedPosts, removeCachedPost } from '#features/posts';
import { callApi } from '#shared/api';
import { waitForDelay } from '#shared/timers';
import { removeHiddenUser } from './hiddenContent';

// Each lost follower requests a check, which for a popular account can be several a second.
const MIN_CHECK_INTERVAL_MS = 2000;

let isCheckRunning = false;
let isCheckRequested = false;

function listDistinctIds(records: { id: string }[]): string[] {
  return [...new Set(records.map(record => record.id))];
}

function listCachedIdBatches(): ContentIds[] {
  const userIds = listRoomCommenterIds();
  const postIds = listDistinctIds(listCachedPosts());
  const messageIds = listDistinctIds(listCachedMessages());
  const batches: ContentIds[] = [];
  while (userIds.length + postIds.length + messageIds.length > 0) {
    batches.push({
      userIds: userIds.splice(0, MAX_CHECKED_ID_COUNT),
      postIds: postIds.splice(0, MAX_CHECKED_ID_COUNT),
      messageIds: messageIds.splice(0, MAX_CHECKED_ID_COUNT),
    });
  }
  return batches;
}

async function checkCachedContent(): Promise<void> {
  for (const body of listCachedIdBatches()) {
    const hidden = await callApi(contentCheckRoutes.checkContent, { body });
    hidden.userIds.forEach(removeHiddenUser);
    hidden.postIds.forEach(removeCachedPost);
    removeCachedMessages(message => hidden.messageIds.includes(message.id));
  }
}

/** Removes the cached content that the member may no longer see. */
export async function requestContentCheck(): Promise<void> {
  isCheckRequested = true;
  if (isCheckRunning) return;
  isCheckRunning = true;
  while (isCheckRequested) {
    isCheckRequested = false;
    // A failure has no message for the member. The next join of the channel checks again.
    await checkCachedContent().catch(() => undefined);
    await waitForDelay(MIN_CHECK_INTERVAL_MS);
  }
  isCheckRunning = false;
}
