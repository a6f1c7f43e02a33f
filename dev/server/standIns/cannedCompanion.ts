import type { LanguageModel } from '../../../backend/src/adapters/languageModel';

export function createCannedCompanion(): LanguageModel | null {
  return null;
}
