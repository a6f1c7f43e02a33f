import { MAX_FILTER_WORD_COUNT, MAX_NOTE_CHARACTERS } from '@afterglow/contract/moderation';
import { truncateText } from '@afterglow/contract/text';
import { AppError } from '../../errors';
import { defineBusEvent } from '../../events';
import {
  deleteFilterWord,
  insertFilterWords,
  listFilterWords,
  lockFilterWords,
} from './filterWords.queries';
import { recordAuditEntry, type StaffAction } from './staffAction';
import { getWordKey } from './wordMatcher';

export const filterWordsChangedEvent = defineBusEvent<null>('moderation.filterWordsChanged');

export function formatWordNote(words: string[]): string {
  return truncateText(words.join(', '), MAX_NOTE_CHARACTERS);
}

/** Skips the words that the list already covers, and returns the number added. */
export async function addFilterWords(staffAction: StaffAction, words: string[]): Promise<number> {
  const { context, transaction } = staffAction;
  await lockFilterWords(transaction);
  const wordKeys = new Set((await listFilterWords(transaction)).map(word => getWordKey(word.text)));
  const newWords: string[] = [];
  for (const word of words) {
    const wordKey = getWordKey(word);
    if (!wordKey) {
      throw new AppError('invalid_request', {
        message: `“${word}” contains no letter, digit or emoji.`,
      });
    }
    if (!wordKeys.has(wordKey)) newWords.push(word);
    wordKeys.add(wordKey);
  }
  if (wordKeys.size > MAX_FILTER_WORD_COUNT) throw new AppError('too_many_filter_words');
  if (newWords.length === 0) return 0;

  await insertFilterWords(transaction, newWords, context.clock.now());
  await recordAuditEntry(staffAction, { action: 'addWords', note: formatWordNote(newWords) });
  await context.bus.publish(transaction, filterWordsChangedEvent, null);
  return newWords.length;
}

export async function removeFilterWord(staffAction: StaffAction, wordId: string): Promise<void> {
  const { context, transaction } = staffAction;
  const word = await deleteFilterWord(transaction, wordId);
  if (!word) return;
  await recordAuditEntry(staffAction, { action: 'removeWord', note: word.text });
  await context.bus.publish(transaction, filterWordsChangedEvent, null);
}
