import { INTERESTS, type Interest } from '@afterglow/contract/core';
import type { FeedReason } from '@afterglow/contract/posts';
import { HOUR_MS } from '../../clock';
import { sql, type Sql } from '../../db';

// A score is the time of publication in milliseconds, moved by bonuses and penalties. Age thus
// counts without any score changing over time.
export const FOLLOW_BONUS_MS = 48 * HOUR_MS;
export const SHARED_INTEREST_BONUS_MS = 18 * HOUR_MS;
export const MAX_SCORED_INTEREST_COUNT = 2;
/** For each engagement level, which is a doubling of likes and comments. */
export const ENGAGEMENT_BONUS_MS = 6 * HOUR_MS;
/** For each other post that the author published in the 24 hours before. */
export const REPEAT_AUTHOR_PENALTY_MS = 8 * HOUR_MS;

const POPULAR_ENGAGEMENT_LEVEL = 2;
// pg would escape an array parameter again for every query.
const INTEREST_ARRAY_TEXT = `{${INTERESTS.join(',')}}`;

/** Bit n of the mask stands for INTERESTS[n]. Masks are stored, so INTERESTS may only be appended to. */
export function selectInterestMask(names: Sql): Sql {
  return sql`(
    SELECT coalesce(bit_or(1 << (array_position(${INTEREST_ARRAY_TEXT}::text[], name) - 1)), 0)
    FROM unnest(${names}) AS name)`;
}

export function decodeInterestMask(interestMask: number): Interest[] {
  return INTERESTS.filter((_interest, bitIndex) => (interestMask & (1 << bitIndex)) !== 0);
}

export interface RankingSignals {
  isFollowed: boolean;
  sharedInterestMask: number;
  engagementLevel: number;
}

export function getFeedReason(signals: RankingSignals): FeedReason {
  if (signals.isFollowed) return { type: 'following' };
  if (signals.sharedInterestMask !== 0) {
    return { type: 'interests', interests: decodeInterestMask(signals.sharedInterestMask) };
  }
  return { type: signals.engagementLevel >= POPULAR_ENGAGEMENT_LEVEL ? 'popular' : 'explore' };
}

/** Keeps the order, except that an author follows themselves only when no other author remains. */
export function interleaveAuthors<Item extends { authorId: string }>(items: Item[]): Item[] {
  const remainingItems = [...items];
  const interleavedItems: Item[] = [];
  while (remainingItems.length > 0) {
    const previousAuthorId = interleavedItems.at(-1)?.authorId;
    const nextIndex = remainingItems.findIndex(item => item.authorId !== previousAuthorId);
    interleavedItems.push(...remainingItems.splice(Math.max(nextIndex, 0), 1));
  }
  return interleavedItems;
}
