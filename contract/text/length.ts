import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const MAX_TEXT_BYTES = 48 * 1024;

/** Counts grapheme clusters, so that a flag or a family emoji is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateText(text: string, maxCharacters: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxCharacters) return `${characters.slice(0, -1).join('')}…`;
    characters.push(character);
  }
  return text;
}

const LONE_SURROGATE_PATTERN = /\p{Surrogate}/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}]/u;

/** Unifies line breaks and removes what PostgreSQL cannot store: NUL and lone surrogates. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(LONE_SURROGATE_PATTERN, '\uFFFD')
    .replace(/\r\n?/g, '\n')
    .trim();
}

function collapseLineBreaks(text: string): string {
  return text.replace(/\s+/g, whitespace =>
    /[\n\t\u2028\u2029]/.test(whitespace) ? ' ' : whitespace,
  );
}

interface TextSchemaOptions {
  maxCharacters: number;
  allowEmpty?: boolean;
  /** Replaces line breaks with a space, for names and titles. */
  singleLine?: boolean;
}

/** The schema for all user-written text. It reports zod's own `too_small` and `too_big` issues. */
export function createTextSchema(options: TextSchemaOptions): z.ZodString {
  const { maxCharacters, allowEmpty = false, singleLine = false } = options;
  return z
    .string()
    .overwrite(text => (singleLine ? collapseLineBreaks(normalizeText(text)) : normalizeText(text)))
    .check(({ value: input, issues }) => {
      if (!allowEmpty && !VISIBLE_CHARACTER_PATTERN.test(input)) {
        issues.push({ code: 'too_small', origin: 'string', minimum: 1, inclusive: true, input });
      } else if (new TextEncoder().encode(input).length > MAX_TEXT_BYTES) {
        const maximum = MAX_TEXT_BYTES;
        issues.push({ code: 'too_big', origin: 'byte length', maximum, inclusive: true, input });
      } else if (input.length > maxCharacters && countCharacters(input) > maxCharacters) {
        const maximum = maxCharacters;
        issues.push({ code: 'too_big', origin: 'string', maximum, inclusive: true, input });
      }
    })
    .describe(`At most ${maxCharacters} grapheme clusters and ${MAX_TEXT_BYTES} bytes.`);
}

export const searchTextSchema = createTextSchema({
  maxCharacters: 100,
  allowEmpty: true,
  singleLine: true,
});
