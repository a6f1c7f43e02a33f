import {
  getConversationTopic,
  messageCaptionSchema,
  messageTextSchema,
  type ConversationEvents,
} from '@afterglow/contract/chat';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useVoiceRecorder, type VoiceRecorderController } from '#features/media';
import { showErrorToast } from '#shared/components';
import { getDevice, type PickedMedia } from '#shared/device';
import { outbox } from '#shared/outbox';
import { useChannel } from '#shared/socket';
import { readCachedSnapshot } from '../services/chatCache';
import type { Attachment } from '../services/messageHandler';
import { messageHandler } from '../services/outboxHandlers';
import { updateDraft, useDraft, type Draft } from '../store/draftStore';

export interface ComposerOptions {
  conversationId: string;
  /** The story that the next message answers. */
  storyId?: string;
  onQueued: () => void;
}

interface Composer {
  draft: Draft;
  photo: PickedMedia | null;
  setPhoto: (photo: PickedMedia | null) => void;
  recorder: VoiceRecorderController;
  canSubmit: boolean;
  /** Set when the text is past a limit. */
  errorMessage?: string;
  submitDraft: () => void;
}

export function useComposer({ conversationId, storyId, onQueued }: ComposerOptions): Composer {
  const draft = useDraft(conversationId);
  const [photo, setPhoto] = useState<PickedMedia | null>(null);
  const [isStoringPhoto, setIsStoringPhoto] = useState(false);
  const parsedText = (photo ? messageCaptionSchema : messageTextSchema).safeParse(draft.text);

  useChannel<ConversationEvents>(getConversationTopic(conversationId), {
    events: {
      'message:remove': ({ id }) => {
        if (id === draft.replyTo?.id) updateDraft(conversationId, { replyTo: undefined });
      },
    },
  });

  function queueMessage(body: string, attachment?: Attachment): void {
    const { replyTo } = draft;
    void outbox.enqueue(messageHandler, {
      id: createUuid(),
      conversationId,
      body,
      replyTo,
      storyId,
      readSequence: readCachedSnapshot(conversationId)?.timeline.syncedSequence ?? 0,
      attachment,
    });
    updateDraft(conversationId, { text: '', replyTo: undefined });
    onQueued();
  }

  async function queuePhoto(pickedPhoto: PickedMedia, caption: string): Promise<void> {
    setIsStoringPhoto(true);
    try {
      const file = await getDevice().files.storeFile(pickedPhoto);
      queueMessage(caption, {
        kind: 'image',
        file,
        width: pickedPhoto.width,
        height: pickedPhoto.height,
      });
      setPhoto(null);
    } finally {
      setIsStoringPhoto(false);
    }
  }

  const recorder = useVoiceRecorder(recording => {
    const { durationSec, waveform } = recording;
    getDevice()
      .files.storeFile(recording)
      .then(
        file => queueMessage('', { kind: 'voice', file, durationSec, waveform }),
        showErrorToast,
      );
  });

  return {
    draft,
    photo,
    setPhoto,
    recorder,
    canSubmit: parsedText.success && !isStoringPhoto,
    errorMessage: parsedText.error?.issues.find(issue => issue.code === 'too_big')?.message,
    submitDraft() {
      if (!parsedText.success) return;
      if (photo) queuePhoto(photo, parsedText.data).catch(showErrorToast);
      else queueMessage(parsedText.data);
    },
  };
}
