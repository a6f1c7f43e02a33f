import { createMentionPattern, createTagPattern } from '@afterglow/contract/text';

export const URL_PATTERN = /https?:\/\/[^\s<>]*[^\s<>.,;:!?'")\]]/gi;
export const TAG_PATTERN = createTagPattern();
export const MENTION_PATTERN = createMentionPattern();

/**
 * Matches each # or @ that starts no tag or mention. ParsedText slices the text after every match,
 * so a lookbehind loses its context and `#one#two` would yield two tags. Applying this pattern
 * first leaves only the prefixes that the server also accepts.
 */
export const LITERAL_PREFIX_PATTERN = new RegExp(
  `(?=[#＃@＠])(?!${TAG_PATTERN.source}|${MENTION_PATTERN.source}).`,
  'gu',
);
