import { countCharacters } from '@afterglow/contract/text';

const MAX_ENLARGED_EMOJI_COUNT = 3;
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f)+$/u;

/** Whether a message is shown in large type. */
export function isShortEmojiText(text: string): boolean {
  return EMOJI_ONLY_PATTERN.test(text) && countCharacters(text) <= MAX_ENLARGED_EMOJI_COUNT;
}
