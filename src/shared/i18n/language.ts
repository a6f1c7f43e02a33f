import { LANGUAGES, languageSchema, type Language } from '@afterglow/contract/core';
import { findBestLanguageTag } from 'react-native-localize';
import { getDevice } from '#shared/device';
import { DEFAULT_LANGUAGE, i18n } from './instance';

const LANGUAGE_STORAGE_KEY = 'language';

/** Applies the stored choice, or else the best match for the system's languages. */
export async function restoreLanguage(): Promise<void> {
  const storedLanguage = languageSchema.safeParse(
    await getDevice().storage.getItem(LANGUAGE_STORAGE_KEY),
  );
  const systemLanguage = findBestLanguageTag(LANGUAGES)?.languageTag;
  await i18n.changeLanguage(storedLanguage.data ?? systemLanguage ?? DEFAULT_LANGUAGE);
}

export async function changeLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await getDevice().storage.setItem(LANGUAGE_STORAGE_KEY, language);
}
