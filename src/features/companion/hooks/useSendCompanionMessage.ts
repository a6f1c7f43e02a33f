import {
  AI_REPLY_TIMEOUT_SECONDS,
  companionRoutes,
  type AiReply,
  type Mood,
} from '@afterglow/contract/companion';
import { hasSelfHarmSignal } from '@afterglow/contract/selfHarm';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import { ApiError, callApi } from '#shared/api';
import { prependPagedItem, queryClient } from '#shared/query';
import { getCurrentUser, sessionStore } from '#shared/session';
import { useDraftStore } from '../store/draftStore';
import { companionKeys } from './useCompanion';

const REQUEST_TIMEOUT_MS = (AI_REPLY_TIMEOUT_SECONDS + 10) * 1000;

export interface OutgoingMessage {
  id: string;
  text: string;
  mood: Mood | null;
  /** From the phrase rules on the phone, so that the card needs no reply from the server. */
  needsCrisisCard: boolean;
}

function storeReply({ messages, status }: AiReply): void {
  for (const message of messages) prependPagedItem(companionKeys.messages, message);
  queryClient.setQueryData(companionKeys.status, status);
}

function restoreDraft(error: Error, { id, text, needsCrisisCard }: OutgoingMessage): void {
  const isFlaggedByServer = error instanceof ApiError && error.details.crisisCard === true;
  useDraftStore.setState(draft => ({
    text: [text, draft.text].filter(Boolean).join('\n'),
    failedRequest: { id, text, error, needsCrisisCard: needsCrisisCard || isFlaggedByServer },
  }));
  void queryClient.invalidateQueries({ queryKey: companionKeys.status });
}

export function useSendCompanionMessage(): {
  sendMessage: (text: string) => void;
  pendingMessage: OutgoingMessage | undefined;
} {
  const { mutate } = useMutation({
    mutationKey: companionKeys.send,
    mutationFn: ({ id, text, mood }: OutgoingMessage) =>
      callApi(
        companionRoutes.sendMessage,
        { body: { id, text, mood } },
        { timeoutMs: REQUEST_TIMEOUT_MS },
      ),
    onSuccess: storeReply,
    onMutate: () => getCurrentUser().id,
    onError(error, message, authorId) {
      // A request can fail after sign-out, when the draft belongs to another account.
      if (sessionStore.getState().user?.id === authorId) restoreDraft(error, message);
    },
  });
  // Read from the mutation cache, so that it is still shown after leaving and reopening the screen.
  const [pendingMessage] = useMutationState({
    filters: { mutationKey: companionKeys.send, status: 'pending' },
    select: mutation => mutation.state.variables as OutgoingMessage,
  });

  function sendMessage(text: string): void {
    const { mood, failedRequest } = useDraftStore.getState();
    const id = failedRequest?.text === text ? failedRequest.id : generateUuid();
    useDraftStore.setState({ text: '', failedRequest: null });
    mutate({ id, text, mood, needsCrisisCard: hasSelfHarmSignal(text) });
  }

  return { sendMessage, pendingMessage };
}
