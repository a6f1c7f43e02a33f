import { expect, test } from '@jest/globals';
import { extractCodeDigits } from '../../src/features/accounts/services/codeDigits';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['a code pasted with spaces', ' 123\u00a0456\n', '', '123456'],
  ['full-width digits', '１２３４５６', '', '123456'],
  ['a code inside a sentence', 'Valid for 10 minutes: 123456.', '', '123456'],
  ['a code pasted after typed digits', '99123456', '99', '123456'],
  ['an autofilled code that replaces its own prefix', '123456', '12', '123456'],
])('extracts %s', (_description, inputText, previousDigits, expectedDigits) => {
  expect(extractCodeDigits(inputText, previousDigits)).toBe(expectedDigits);
});
