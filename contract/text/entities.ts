// Joiners, and the punctuation that Catalan, Hebrew, Tibetan and Japanese write inside words.
const IN_WORD_PUNCTUATION =
  '\\u200c\\u00b7\\u05be\\u05f3\\u05f4\\u0f0b\\u0f0c\\u3003\\u301c\\u30fb\\uff5e\\u200d';
const TAG_CHARACTER = `[\\p{L}\\p{M}\\p{Nd}_${IN_WORD_PUNCTUATION}]`;

// Keeps a tag within the row size limit of a PostgreSQL B-tree index.
const MAX_TAG_CODE_POINTS = 100;

// A variation selector is a mark, but it ends an emoji rather than continuing a word.
const ENTITY_START = `(?:(?<![\\p{L}\\p{M}\\p{Nd}_&/])|(?<=\\ufe0e|\\ufe0f))`;
const TAG_SOURCE =
  `${ENTITY_START}[#＃](?!\\ufe0f|\\u20e3)(?=${TAG_CHARACTER}{0,${MAX_TAG_CODE_POINTS}}\\p{L})` +
  `(${TAG_CHARACTER}{1,${MAX_TAG_CODE_POINTS}})(?!${TAG_CHARACTER}|://)`;

// Chinese, Japanese and Thai put no space before a mention.
const MENTION_START = `(?:${ENTITY_START}|(?<=[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u4e00-\\u9fff]))`;
// Includes accented letters and combining accents, so that "@café" does not mention "caf".
const NAME_CONTINUATION = '[A-Za-z0-9_@À-ÖØ-öø-ɏḀ-ỿ]|[\\u0300-\\u036f]';
const MENTION_SOURCE = `${MENTION_START}[@＠]([A-Za-z0-9_.]{3,24})(?!${NAME_CONTINUATION}|\\.+[A-Za-z0-9_])`;

/** Group 1 is the tag without `#`. A new instance each call, since a global RegExp has state. */
export function createTagPattern(): RegExp {
  return new RegExp(TAG_SOURCE, 'gu');
}

/** Group 1 is the handle without `@`, including trailing dots. */
export function createMentionPattern(): RegExp {
  return new RegExp(MENTION_SOURCE, 'gu');
}

/** Returns the stored form of a tag: without `#`, in NFKC and lowercase. */
export function normalizeTag(tag: string): string {
  return tag.normalize('NFKC').trim().replace(/^#/, '').toLowerCase();
}

export function extractTags(text: string): string[] {
  const tags = [...text.matchAll(createTagPattern())].map(([tag]) => normalizeTag(tag));
  return [...new Set(tags)];
}

/** Lists the handles that a mention can refer to, longest first: `name.` and then `name`. */
export function listHandleCandidates(mention: string): string[] {
  let handle = mention.replace(/^[@＠]/, '').toLowerCase();
  const candidates = [handle];
  while (handle.endsWith('.')) {
    handle = handle.slice(0, -1);
    candidates.push(handle);
  }
  return candidates;
}

/** Returns one candidate list for each distinct mention in `text`. */
export function extractMentionCandidates(text: string): string[][] {
  const mentions = [...text.matchAll(createMentionPattern())].map(([mention]) =>
    mention.toLowerCase(),
  );
  return [...new Set(mentions)].map(listHandleCandidates);
}
