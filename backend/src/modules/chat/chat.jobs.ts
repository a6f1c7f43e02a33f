import type { ServerContext } from '../../context';
import { defineJob, enqueueJob, handleJob, type JobHandler } from '../../jobs';
import { deleteMedia } from '../media';
import { deleteConversationRow, deleteLatestMessages } from './conversations.queries';

const PURGE_BATCH_SIZE = 5000;

export const purgeConversationJob = defineJob<{ conversationId: string }>('purge_conversation');

export function createChatJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(purgeConversationJob, ({ conversationId }) =>
      context.db.runTransaction(async transaction => {
        const messages = await deleteLatestMessages(transaction, conversationId, PURGE_BATCH_SIZE);
        const mediaIds = messages.flatMap(({ mediaId }) => mediaId ?? []);
        await deleteMedia(context, transaction, mediaIds);
        if (messages.length < PURGE_BATCH_SIZE)
          await deleteConversationRow(transaction, conversationId);
        else await enqueueJob(transaction, purgeConversationJob, { conversationId });
      }),
    ),
  ];
}
