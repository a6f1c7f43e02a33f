import { createMentionPattern, createTagPattern } from '@afterglow/contract/text';

/** A #tag or @mention that is being typed. */
interface CaptionToken {
  /** The text from the `#` or `@` up to the cursor. */
  query: string;
  startIndex: number;
  endIndex: number;
}

export interface CaptionEdit {
  text: string;
  cursorIndex: number;
}

// Inserted at the cursor, it completes a lone `#` or a short `@a` so that the shared patterns match.
const PADDING = 'aaa';

export function findTokenAtCursor(text: string, cursorIndex: number): CaptionToken | null {
  const paddedText = text.slice(0, cursorIndex) + PADDING + text.slice(cursorIndex);
  const match = [createTagPattern(), createMentionPattern()]
    .flatMap(pattern => [...paddedText.matchAll(pattern)])
    .find(({ index, 0: token }) => index < cursorIndex && index + token.length > cursorIndex);
  if (!match) return null;
  return {
    query: text.slice(match.index, cursorIndex).normalize('NFKC'),
    startIndex: match.index,
    endIndex: match.index + match[0].length - PADDING.length,
  };
}

/** Replaces `token`, and leaves the cursor after one following space. */
export function completeToken(text: string, token: CaptionToken, completion: string): CaptionEdit {
  const leadingText = `${text.slice(0, token.startIndex)}${completion} `;
  return {
    text: leadingText + text.slice(token.endIndex).replace(/^ /, ''),
    cursorIndex: leadingText.length,
  };
}

export function startToken(text: string, cursorIndex: number, prefix: '#' | '@'): CaptionEdit {
  const leadingText = text.slice(0, cursorIndex).replace(/\S$/, '$& ') + prefix;
  return {
    text: leadingText + text.slice(cursorIndex).replace(/^\S/, ' $&'),
    cursorIndex: leadingText.length,
  };
}
