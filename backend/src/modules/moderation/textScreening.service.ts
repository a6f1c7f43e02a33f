import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../db';
import { busGapEvent } from '../../events';
import { textPostedEvent, type PostedText } from '../accounts';
import { getLive } from '../live';
import { lockOpenCase } from './cases.queries';
import { listFilterWords } from './filterWords.queries';
import { filterWordsChangedEvent, formatWordNote } from './filterWords.service';
import { hasWordFilterReport } from './reports.queries';
import { fileReport } from './reports.service';
import { findTarget, type TargetReference } from './targets.service';
import { WordMatcher } from './wordMatcher';

/** A viewer's live comment gets a case of its own, so that it never counts against the host. */
async function resolveReference(
  context: ServerContext,
  db: Queryable,
  { targetType, targetId, authorId }: PostedText,
): Promise<TargetReference> {
  const isViewerComment =
    targetType === 'session' && (await getLive(context, db, targetId)).hostId !== authorId;
  return { targetType: isViewerComment ? 'liveComment' : targetType, targetId, userId: authorId };
}

async function flagText(
  context: ServerContext,
  transaction: Transaction,
  postedText: PostedText,
  matchedWords: string[],
): Promise<void> {
  const reference = await resolveReference(context, transaction, postedText);
  const note = formatWordNote(matchedWords);
  const openCase = await lockOpenCase(transaction, reference);
  if (openCase && (await hasWordFilterReport(transaction, openCase.id, note))) return;

  const target = await findTarget(context, transaction, reference);
  if (!target) return;
  await fileReport(context, transaction, {
    reference,
    target,
    openCase,
    report: { reporterId: null, reason: 'wordFilter', note },
  });
}

/** Each process caches the word list, so that a text without a match costs no query. */
export function subscribeToPostedText(context: ServerContext): void {
  let cache: { matcher?: WordMatcher } = {};
  const clearCache = (): void => {
    cache = {};
  };

  async function getMatcher(db: Queryable): Promise<WordMatcher> {
    // A list that changes during the query is written to the discarded cache object.
    const currentCache = cache;
    currentCache.matcher ??= new WordMatcher((await listFilterWords(db)).map(word => word.text));
    return currentCache.matcher;
  }

  context.bus.subscribe(filterWordsChangedEvent, clearCache);
  context.bus.subscribe(busGapEvent, clearCache);
  context.events.subscribe(textPostedEvent, async (transaction, postedText) => {
    const matchedWords = (await getMatcher(transaction)).findMatches(postedText.text);
    if (matchedWords.length > 0) await flagText(context, transaction, postedText, matchedWords);
  });
}
