/**
 * A phrase is a regular expression over normalized text that matches whole words. In it, ` ~ `
 * stands for up to three other words and ` ~~ ` for up to ten, within one sentence, and END
 * for the end of a sentence.
 */
export type Phrase = string;

export interface PhraseRules {
  /** Rewrites misspellings, slang and contractions to one form, in order. */
  spellings: [variants: Phrase, replacement: string][];
  /** Figures of speech and accidents. They are removed before anything is matched. */
  harmlessPhrases: Phrase[];
  /** One match flags the message. */
  signalsByKind: Record<string, Phrase[]>;
  /** A match of both phrases, in either order and up to ten words apart, flags the message. */
  topicPairs: [topic: Phrase, attitude: Phrase][];
  /** A match of both phrases, anywhere in the message, flags it. */
  signalPairs: [Phrase, Phrase][];
  /** Common in ordinary distress, so only matches of several kinds flag the message. */
  weakSignalsByKind: Record<string, Phrase>;
}

const MIN_WEAK_SIGNAL_COUNT = 2;

function compilePhrase(phrase: Phrase, flags = ''): RegExp {
  const source = phrase
    .replaceAll(' ~~ ', ' (?:[a-z0-9_]+ ){0,10}')
    .replaceAll(' ~ ', ' (?:[a-z0-9_]+ ){0,3}');
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

const LETTERS_BY_SUBSTITUTE: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '!': 'i',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  '5': 's',
  $: 's',
};

/** Returns lowercase words without accents, separated by one space, with END after each sentence. */
function normalizeMessage(text: string): string {
  return `${text}.`
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}*]/gu, '')
    .toLowerCase()
    .replace(
      /(?<=[a-z])[01!34@5$](?=[a-z])|\$(?=[a-z])/g,
      substitute => LETTERS_BY_SUBSTITUTE[substitute] ?? substitute,
    )
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/[.!?;\n][\s.!?;]*/g, ' END ')
    .replace(/[^a-z0-9]+/gi, ' ')
    .trim();
}

export function createPhraseDetector(rules: PhraseRules): (text: string) => boolean {
  const rewrites = [
    ...rules.spellings,
    ...rules.harmlessPhrases.map(phrase => [phrase, '_'] as const),
  ].map(([phrase, replacement]) => ({ pattern: compilePhrase(phrase, 'g'), replacement }));
  const signals = [
    ...Object.values(rules.signalsByKind).flat(),
    ...rules.topicPairs.flatMap(([topic, attitude]) => [
      `(${topic}) ~~ (${attitude})`,
      `(${attitude}) ~~ (${topic})`,
    ]),
  ].map(phrase => compilePhrase(phrase));
  const signalPairs = rules.signalPairs.map(pair => pair.map(phrase => compilePhrase(phrase)));
  const weakSignals = Object.values(rules.weakSignalsByKind).map(phrase => compilePhrase(phrase));

  return text => {
    let message = normalizeMessage(text);
    for (const { pattern, replacement } of rewrites)
      message = message.replace(pattern, replacement);

    const isPresent = (pattern: RegExp): boolean => pattern.test(message);
    return (
      signals.some(isPresent) ||
      signalPairs.some(pair => pair.every(isPresent)) ||
      weakSignals.filter(isPresent).length >= MIN_WEAK_SIGNAL_COUNT
    );
  };
}
