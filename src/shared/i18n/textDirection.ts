// The Unicode blocks of Hebrew, Arabic and their neighbouring right-to-left scripts.
const RIGHT_TO_LEFT_PATTERN = /[\u05d0-\u08c9\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Stops right-to-left `text`, such as a name, from reordering the sentence that contains it. */
export function isolateTextDirection(text: string): string {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
