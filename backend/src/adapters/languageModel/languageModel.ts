import type { AiMessage, Mood } from '@afterglow/contract/companion';
import type { Interest, Language } from '@afterglow/contract/core';

export interface ReplyRequest {
  text: string;
  mood: Mood | null;
  interests: Interest[];
  language: Language;
  /** Oldest first, starting with a message of the member. */
  history: Pick<AiMessage, 'role' | 'text'>[];
  /** The phrase rules found a sign of self-harm in `text`. */
  isFlagged: boolean;
}

/** Both methods reject when the model fails, times out or returns nothing. */
export interface LanguageModel {
  generateReply(request: ReplyRequest): Promise<string>;
  detectSelfHarm(request: Pick<ReplyRequest, 'text' | 'history'>): Promise<boolean>;
}
