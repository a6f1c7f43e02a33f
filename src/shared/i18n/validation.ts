import type { z } from 'zod';
import { getLanguage, i18n } from './instance';

function translateMinimum(origin: string, minimum: number): string {
  const limit = minimum.toLocaleString(getLanguage());
  if (origin === 'array') return i18n.t('validation.minItems', { limit });
  if (origin !== 'string') return i18n.t('validation.minNumber', { limit });
  if (minimum === 1) return i18n.t('validation.required');
  return i18n.t('validation.minCharacters', { limit });
}

function translateMaximum(origin: string, maximum: number): string {
  const limit = maximum.toLocaleString(getLanguage());
  if (origin === 'array') return i18n.t('validation.maxItems', { limit });
  if (origin === 'string') return i18n.t('validation.maxCharacters', { limit });
  if (origin === 'byte length') return i18n.t('validation.tooLarge');
  return i18n.t('validation.maxNumber', { limit });
}

/** A zod error map with user-facing text in the current language. */
export function translateValidationIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') return i18n.t('validation.required');
  switch (issue.code) {
    case 'too_small':
      return translateMinimum(issue.origin, Number(issue.minimum));
    case 'too_big':
      return translateMaximum(issue.origin, Number(issue.maximum));
    case 'invalid_value':
      return i18n.t('validation.choose');
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return i18n.t(issue.input === undefined ? 'validation.required' : 'validation.invalid');
  }
}
