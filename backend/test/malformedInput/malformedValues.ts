import { timestampSchema } from '@afterglow/contract/core';
import { encodeCursor } from '../../src/db';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const TIMESTAMP = '2020-01-01T00:00:00.000Z';

const NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const TIMESTAMPS = [
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '2021-02-30T00:00:00Z',
  '2020-01-01T00:00:00+23:59',
  `2020-01-01T00:00:00.${'9'.repeat(200)}Z`,
];
const TEXTS = [
  '',
  ' ',
  '\0',
  'before\0after',
  'lone \ud800 surrogate',
  `%_\\'"{$1`,
  '\\',
  '@',
  '#',
  '__proto__',
  'constructor',
  '\u202e\u200b',
  // Each expands to 18 characters under NFKC.
  '\ufdfa'.repeat(30),
  // One grapheme cluster that is too large for a B-tree index entry, even when compressed.
  `a${Array.from({ length: 3000 }, (_, index) => String.fromCodePoint(0x300 + (Math.floor(index ** 2.5) % 110))).join('')}`,
  'x'.repeat(5000),
  'x'.repeat(50_000),
];
const OTHER_TYPES = [undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }];

export const MALFORMED_VALUES = [...NUMBERS, ...TIMESTAMPS, ...TEXTS, ...OTHER_TYPES, NIL_UUID];

/** For uuid, enum and boolean fields, which reject every malformed value in the same way. */
export const BASIC_MALFORMED_VALUES = [undefined, null, '\0', 1e308, ['a', 'b'], NIL_UUID];

export const MALFORMED_NUMBERS = [...NUMBERS, '\0', null, ['a', 'b']];

/** The key shapes of lists whose fixture has no second page. */
const COMMON_CURSOR_KEYS = [1, [TIMESTAMP, NIL_UUID]];

/** Returns each copy of `key` in which one part, at any depth, is malformed. */
function mutateCursorKey(key: unknown): unknown[] {
  if (typeof key === 'number') return MALFORMED_NUMBERS;
  if (timestampSchema.safeParse(key).success) return [...TIMESTAMPS, '\0'];
  if (typeof key !== 'object' || key === null) return ['\0', 'text', 1e308];
  const mutatedKeys = Object.entries(key).flatMap(([name, part]) =>
    mutateCursorKey(part).map(value => Object.assign(structuredClone(key), { [name]: value })),
  );
  return [[], ...mutatedKeys];
}

export function listMalformedCursors(validCursor?: string): string[] {
  const keys = validCursor
    ? [JSON.parse(Buffer.from(validCursor, 'base64url').toString())]
    : COMMON_CURSOR_KEYS;
  return keys.flatMap(mutateCursorKey).map(encodeCursor);
}
