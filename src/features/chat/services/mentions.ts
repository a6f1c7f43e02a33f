import { extractMentionCandidates } from '@afterglow/contract/text';

const PARTIAL_MENTION_PATTERN = /(?:^|[\s([{"“«])[@＠]([\w.]{0,24})$/;

/** Returns the text between `@` and the cursor, or null when no mention is being typed. */
export function findMentionPrefix(text: string, cursorIndex: number): string | null {
  return PARTIAL_MENTION_PATTERN.exec(text.slice(0, cursorIndex))?.[1] ?? null;
}

/** Replaces the mention at the cursor, including any part of it after the cursor. */
export function completeMention(text: string, cursorIndex: number, handle: string): string {
  const prefix = findMentionPrefix(text, cursorIndex) ?? '';
  const remainder = text.slice(cursorIndex).replace(/^[\w.]* ?/, '');
  return `${text.slice(0, cursorIndex - prefix.length)}${handle} ${remainder}`;
}

export function mentionsHandle(text: string, handle: string): boolean {
  return extractMentionCandidates(text).some(candidates => candidates.includes(handle));
}
