import { create } from 'zustand';
import { registerSessionReset } from '#shared/session';

const useDraftStore = create<{ [postId: string]: string }>(() => ({}));

registerSessionReset(() => useDraftStore.setState({}, true));

export function useCommentDraft(postId: string): string {
  return useDraftStore(drafts => drafts[postId] ?? '');
}

export function setCommentDraft(postId: string, text: string): void {
  useDraftStore.setState({ [postId]: text });
}

export function addMentionToDraft(postId: string, handle: string): void {
  const draft = useDraftStore.getState()[postId] ?? '';
  const mention = `@${handle} `;
  if (!draft.includes(mention)) setCommentDraft(postId, mention + draft);
}
