import {
  getConversationTopic,
  type Message,
  type MessagePreview,
  type NewMessage,
} from '@afterglow/contract/chat';
import type { UploadCheckpoint } from '#features/media';
import type { StoredFile } from '#shared/device';
import type { OutboxHandler, SendContext } from '#shared/outbox';
import type { ChannelClient } from '#shared/socket';

export type Attachment = { file: StoredFile } & (
  | { kind: 'image'; width: number | null; height: number | null }
  | { kind: 'voice'; durationSec: number; waveform: number[] }
);

/** Stored in the outbox, so later releases must be able to read it. */
export interface OutgoingMessage {
  id: string;
  conversationId: string;
  body: string;
  replyTo?: MessagePreview;
  storyId?: string;
  /** The last sequence that the author had received when writing. Later messages stay unread. */
  readSequence: number;
  attachment?: Attachment;
}

type MessageHandler = OutboxHandler<OutgoingMessage, Message, UploadCheckpoint>;

interface MessageHandlerOptions extends Pick<MessageHandler, 'onSent' | 'onDiscarded'> {
  channels: ChannelClient;
  /** Resolves with the media id once the file is processed. */
  uploadFile(file: StoredFile, context: SendContext<UploadCheckpoint>): Promise<string>;
}

export function createMessageHandler({
  channels,
  uploadFile,
  ...callbacks
}: MessageHandlerOptions): MessageHandler {
  return {
    kind: 'chat.message',
    getLane: ({ conversationId }) => getConversationTopic(conversationId),
    async send({ id, conversationId, body, replyTo, storyId, readSequence, attachment }, context) {
      const fields = { id, body, replyToId: replyTo?.id, storyId, readSequence };
      const message: NewMessage = attachment
        ? { ...fields, kind: attachment.kind, mediaId: await uploadFile(attachment.file, context) }
        : { ...fields, kind: 'text' };
      return channels.push<Message>(getConversationTopic(conversationId), 'message:new', message);
    },
    ...callbacks,
  };
}
