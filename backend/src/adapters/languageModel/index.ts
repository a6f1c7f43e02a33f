import type { Settings } from '../../config';

export type LanguageModel = object;

export function createLanguageModel(_settings: Settings): LanguageModel | null {
  return null;
}
