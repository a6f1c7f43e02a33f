import fc from 'fast-check';
import {
  completeToken,
  findTokenAtCursor,
  startToken,
} from '../../src/features/composer/services/captionTokens';
import { isTooLong, moveItem, toTrimMetadata } from '../../src/features/composer/services/draft';
import { MIN_CLIP_SEC, moveTrimTarget } from '../../src/features/composer/services/trimRange';

describe('trimming', () => {
  test('any sequence of drags keeps a valid range', () => {
    const drags = fc.array(
      fc.tuple(fc.constantFrom('start', 'end', 'window'), fc.integer({ min: -700, max: 700 })),
    );
    const property = fc.property(fc.integer({ min: 1, max: 700 }), drags, (durationSec, moves) => {
      const { startSec, endSec } = moves.reduce(
        (range, [target, deltaSec]) => moveTrimTarget(range, target, deltaSec, durationSec),
        { startSec: 0, endSec: durationSec },
      );
      expect(startSec).toBeGreaterThanOrEqual(0);
      expect(endSec).toBeLessThanOrEqual(durationSec);
      expect(endSec - startSec).toBeGreaterThanOrEqual(MIN_CLIP_SEC);
    });
    fc.assert(property, { seed: 1 });
  });

  test('the window keeps its length when it reaches the end', () => {
    expect(moveTrimTarget({ startSec: 10, endSec: 40 }, 'window', 500, 100)).toEqual({
      startSec: 70,
      endSec: 100,
    });
  });

  test.each([
    ['reel', 180],
    ['story', 180],
    ['post', 600],
    ['voice', 300],
  ])('a %s is too long above %i s', (kind, limitSec) => {
    expect([limitSec, limitSec + 1].map(durationSec => isTooLong({ durationSec }, kind))).toEqual([
      false,
      true,
    ]);
  });

  test('handles at both ends send no trim', () => {
    expect(toTrimMetadata({ durationSec: 9.7, trim: { startSec: 0, endSec: 9.7 } })).toEqual({});
  });
});

test.each([
  [-3, 'bac'],
  [2, 'acb'],
  [9, 'acb'],
])('moveItem to index %i gives %s', (targetIndex, expected) => {
  expect(moveItem([...'abc'], 'b', targetIndex).join('')).toBe(expected);
});

describe('caption tokens', () => {
  // `|` marks the cursor.
  const findToken = text => findTokenAtCursor(text.replace('|', ''), text.indexOf('|'));

  test.each([
    ['#|', '#'],
    ['at #sun|', '#sun'],
    ['🌅＃夕焼|', '#夕焼'],
    ['with @a|', '@a'],
    ['(@ana.b|)', '@ana.b'],
    ['#sun |', undefined],
    ['|#sun', undefined],
    ['mail ana@exa|', undefined],
  ])('the query at "%s" is %s', (text, expected) => {
    expect(findToken(text)?.query).toBe(expected);
  });

  test('a completion replaces the whole token', () => {
    expect(completeToken('a #sunny day', findToken('a #su|nny day'), '#sunset')).toEqual({
      text: 'a #sunset day',
      cursorIndex: 10,
    });
  });

  test('a new token is separated from the word before it', () => {
    expect(startToken('hi 🌅', 5, '#')).toEqual({ text: 'hi 🌅 #', cursorIndex: 7 });
  });
});
