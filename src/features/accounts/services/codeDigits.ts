import { EMAIL_CODE_LENGTH, normalizeIdentifier } from '@afterglow/contract/accounts';

const WHOLE_CODE_PATTERN = new RegExp(`\\d(?:[\\s-]?\\d){${EMAIL_CODE_LENGTH - 1}}`);

/** A pasted code replaces the digits typed before it, also when it arrives inside a sentence. */
export function extractCodeDigits(inputText: string, previousDigits: string): string {
  const text = normalizeIdentifier(inputText);
  const insertedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  const codeText = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
