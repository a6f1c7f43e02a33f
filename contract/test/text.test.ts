import fc from 'fast-check';
import {
  countCharacters,
  createTextSchema,
  extractMentionCandidates,
  extractTags,
  truncateText,
} from '../text';

describe('createTextSchema', () => {
  const schema = createTextSchema({ maxCharacters: 160 });

  test('accepts 160 flag emoji', () => {
    expect(schema.safeParse('🇫🇷'.repeat(160)).success).toBe(true);
  });

  test('rejects 161 flag emoji and names the limit', () => {
    expect(schema.safeParse('🇫🇷'.repeat(161)).error.issues[0].message).toContain('160');
  });

  test('rejects one grapheme that exceeds the byte limit', () => {
    expect(schema.safeParse(`a${'\u0301'.repeat(30_000)}`).error.issues[0].maximum).toBe(49_152);
  });

  test('rejects text with no visible character', () => {
    expect(schema.safeParse(' \u200b\u3164\n').success).toBe(false);
  });

  test('normalizes line breaks, NUL and lone surrogates', () => {
    expect(schema.parse(' a\r\nb\0\ud83d ')).toBe('a\nb\uFFFD');
  });

  test('joins lines when singleLine is set', () => {
    expect(createTextSchema({ maxCharacters: 10, singleLine: true }).parse('a \r\n b')).toBe('a b');
  });
});

test('truncateText never exceeds maxCharacters', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme' }),
    fc.integer({ min: 1, max: 8 }),
    (text, maxCharacters) => countCharacters(truncateText(text, maxCharacters)) <= maxCharacters,
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ['#Sunset and #sunset!', ['sunset']],
  ['☀️#été', ['été']],
  ['＃ｆｉｌｍ３５', ['film35']],
  ['#می\u200cروم', ['می\u200cروم']],
  ['夜景。#東京タワー', ['東京タワー']],
  ['#2027 #_ #️⃣', []],
  ['example.com/#section a#b &#x27;', []],
  [`#${'a'.repeat(101)}`, []],
])('extractTags(%j)', (text, expectedTags) => {
  expect(extractTags(text)).toEqual(expectedTags);
});

test.each([
  ['thanks @Ana.', [['ana.', 'ana']]],
  ['(@first_user, @second.user)', [['first_user'], ['second.user']]],
  [`@${'a'.repeat(24)}.`, [['a'.repeat(24)]]],
  ['merci @josé, @jose\u0301 et @françois', []],
  ['@anaさん、ありがとう@ben', [['ana'], ['ben']]],
  [`user@example.com @ab @${'a'.repeat(25)}`, []],
])('extractMentionCandidates(%j)', (text, expectedCandidates) => {
  expect(extractMentionCandidates(text)).toEqual(expectedCandidates);
});
