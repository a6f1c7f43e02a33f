// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { languageSchema, type Language } from '@afterglow/contract/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { isolateTextDirection } from './textDirection';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & { errors: Record<string, string> };
  }
}

interface Messages {
  [key: string]: string | Messages;
}

export const DEFAULT_LANGUAGE: Language = 'en';

function mergeErrorMessages(catalog: Record<string, { errors: Messages }>): Messages {
  return Object.fromEntries(Object.values(catalog).flatMap(({ errors }) => Object.entries(errors)));
}

/** French selects the plural category `many` for whole millions. It reuses the `other` text. */
function addManyPluralForms(messages: Messages): Messages {
  const result: Messages = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyPluralForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] ??= value;
  }
  return result;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { ...en, errors: mergeErrorMessages(en) },
    fr: addManyPluralForms({ ...fr, errors: mergeErrorMessages(fr) }),
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // Replaces i18next's HTML escaping, which native text does not need.
  interpolation: { escape: isolateTextDirection },
});

export function getLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
