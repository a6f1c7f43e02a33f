import { ERRORS } from '@afterglow/contract';
import {
  bioSchema,
  displayNameSchema,
  emailSchema,
  handleSchema,
  interestsSchema,
} from '@afterglow/contract/accounts';
import { translateError, translateErrorCode } from '../../src/shared/i18n/errors';
import { i18n } from '../../src/shared/i18n/instance';
import { en } from '../../src/shared/i18n/locales/en';
import { fr } from '../../src/shared/i18n/locales/fr';
import { translateValidationIssue } from '../../src/shared/i18n/validation';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function mapPlaceholdersByKey(catalog: object) {
  return Object.fromEntries(
    flattenMessages(catalog).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{[^}]+}}|<\w+>/g))].sort(),
    ]),
  );
}

beforeEach(() => i18n.changeLanguage('en'));

test('English and French have the same keys and placeholders', () => {
  expect(mapPlaceholdersByKey(fr)).toEqual(mapPlaceholdersByKey(en));
});

describe.each(Object.entries({ en, fr }))('the %s catalog', (_language, catalog) => {
  const errorCodes = Object.values(catalog).flatMap(({ errors }) => Object.keys(errors));

  test('has a message for each error code in the contract', () => {
    expect(Object.keys(ERRORS).filter(code => !errorCodes.includes(code))).toEqual([]);
  });

  test('defines each error code in one namespace only', () => {
    expect(errorCodes.filter((code, index) => errorCodes.indexOf(code) !== index)).toEqual([]);
  });

  test('has no empty message', () => {
    expect(flattenMessages(catalog).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each([
  [0, 'Messages, 0 nouveauté'],
  [2, 'Messages, 2 nouveautés'],
  [1_000_000, 'Messages, 1000000 nouveautés'],
])('French selects the plural form for %i', async (count, expected) => {
  await i18n.changeLanguage('fr');
  expect(i18n.t('badgeLabel', { label: 'Messages', count })).toBe(expected);
});

test('an interpolated right-to-left name is isolated from its sentence', () => {
  expect(i18n.t('profile:viewStory', { name: 'نور' })).toBe('View \u200e\u2068نور\u2069’s story');
});

test('an interpolated name is not HTML-escaped', () => {
  expect(i18n.t('profile:viewStory', { name: '<A & B>' })).toBe('View <A & B>’s story');
});

test('an error code is translated into the current language', async () => {
  await i18n.changeLanguage('fr');
  expect(translateErrorCode('rate_limited')).toBe(fr.common.errors.rate_limited);
});

test.each([new TypeError('x is undefined'), { code: 'code_from_a_newer_server' }, null])(
  'the unrecognized error %p gets the generic message',
  error => {
    expect(translateError(error)).toBe(en.common.errors.unknown_error);
  },
);

test.each([
  ['Fill this in to continue.', displayNameSchema, '  '],
  ['Use at least 3 characters.', handleSchema, 'ab'],
  ['Use 160 characters or fewer.', bioSchema, '🇫🇷'.repeat(161)],
  ['Choose at least 3.', interestsSchema, ['art']],
  ['Enter an e-mail address like name@example.com.', emailSchema, 'ana@'],
])('validation reports "%s"', (expected, schema, input) => {
  const result = schema.safeParse(input, { error: translateValidationIssue });
  expect(result.error?.issues[0]?.message).toBe(expected);
});
