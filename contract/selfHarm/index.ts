import { ENGLISH_RULES } from './englishRules';
import { FRENCH_RULES } from './frenchRules';
import { createPhraseDetector } from './phraseRules';

const CLAUSE_SEPARATOR_PATTERN = /[,:()—–\p{So}]| - /gu;

let detectors: ((text: string) => boolean)[] | undefined;

/** Applies the rules of every language, because members do not always write in the app's. */
export function hasSelfHarmSignal(text: string): boolean {
  // Compiled on first use, to keep the regular expressions out of the app's start.
  detectors ??= [ENGLISH_RULES, FRENCH_RULES].map(createPhraseDetector);
  // A comma or an emoji can interrupt a phrase or end it, so both readings are screened.
  const readings = [...new Set([text, text.replace(CLAUSE_SEPARATOR_PATTERN, '.')])];
  return detectors.some(detectSignal => readings.some(detectSignal));
}
