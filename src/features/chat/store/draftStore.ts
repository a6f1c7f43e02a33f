import type { MessagePreview } from '@afterglow/contract/chat';
import { create } from 'zustand';
import { getAccountStorage, registerSessionReset } from '#shared/session';

const STORAGE_KEY = 'chatDrafts';

export interface Draft {
  text: string;
  replyTo?: MessagePreview;
}

const EMPTY_DRAFT: Draft = { text: '' };

const useDraftStore = create<Record<string, Draft>>(() => ({}));
registerSessionReset(() => useDraftStore.setState({}, true));

export async function restoreDrafts(): Promise<void> {
  const storedDrafts = JSON.parse(
    (await getAccountStorage().getItem(STORAGE_KEY)) ?? '{}',
  ) as Record<string, Draft>;
  useDraftStore.setState(drafts => ({ ...storedDrafts, ...drafts }));
}

export function useDraft(conversationId: string): Draft {
  return useDraftStore(drafts => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const { [conversationId]: currentDraft = EMPTY_DRAFT, ...otherDrafts } = useDraftStore.getState();
  const draft = { ...currentDraft, ...changes };
  const drafts =
    draft.text || draft.replyTo ? { ...otherDrafts, [conversationId]: draft } : otherDrafts;
  useDraftStore.setState(drafts, true);
  // On full storage the draft stays in memory, and the next keystroke writes it again.
  void Promise.allSettled([getAccountStorage().setItem(STORAGE_KEY, JSON.stringify(drafts))]);
}
