import { ENGLISH_RULES } from './englishRules';
import { FRENCH_RULES } from './frenchRules';
import { createPhraseDetector } from './phraseRules';

let detectors: ((text: string) => boolean)[] | undefined;

/** Applies the rules of every language, because members do not always write in the app's. */
export function hasSelfHarmSignal(text: string): boolean {
  // Compiled on first use, to keep the regular expressions out of the app's start.
  detectors ??= [ENGLISH_RULES, FRENCH_RULES].map(createPhraseDetector);
  return detectors.some(detectSignal => detectSignal(text));
}
