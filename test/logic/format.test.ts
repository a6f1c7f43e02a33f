import {
  formatCount,
  formatDateTime,
  formatDay,
  formatDuration,
  formatRelativeTime,
  formatShortName,
} from '../../src/shared/format';
import { i18n } from '../../src/shared/i18n/instance';

const NOW = new Date(2026, 2, 20, 12, 0);

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  [new Date(2026, 2, 20, 12, 5), 'now'],
  [new Date(2026, 2, 20, 11, 59, 30), 'now'],
  [new Date(2026, 2, 20, 11, 1), '59m'],
  [new Date(2026, 2, 19, 12, 1), '23h'],
  [new Date(2026, 2, 14, 12, 0), '6d'],
  [new Date(2026, 2, 13, 12, 0), 'Mar 13'],
  [new Date(2025, 11, 31), 'Dec 31, 2025'],
])('the relative time of %p is %s', (date, expected) => {
  expect(formatRelativeTime(date, NOW)).toBe(expected);
});

test('a day label follows the calendar rather than elapsed hours', () => {
  expect(formatDay(new Date(2026, 2, 19, 23, 59), new Date(2026, 2, 20, 0, 1))).toBe('Yesterday');
});

test('French dates use a 24-hour clock', async () => {
  await i18n.changeLanguage('fr');
  expect(formatDateTime(new Date(2026, 2, 21, 15, 5), NOW)).toBe('Demain à 15:05');
});

test.each([
  [999, '999'],
  [1_000, '1K'],
  [12_480, '12.4K'],
  [999_999, '999K'],
  [1_250_000, '1.2M'],
])('the compact form of %i is %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test('French counts use a decimal comma', async () => {
  await i18n.changeLanguage('fr');
  expect(formatCount(12_480)).toBe('12,4\u00a0k');
});

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [600, '10:00'],
  [3723, '1:02:03'],
])('a duration of %d seconds is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['Margaux Lenoir', 'Margaux'],
  ['Jean-Luc', 'Jean-Luc'],
  ['🌙 نور الهدى', 'نور'],
  ['🌙 ✨', '🌙 ✨'],
])('the short name of "%s" is "%s"', (displayName, expected) => {
  expect(formatShortName(displayName)).toBe(expected);
});
