import { exceedsDurationLimit, type MediaKind } from '@afterglow/contract/media';
import { MAX_POST_MEDIA_COUNT, type PostKind } from '@afterglow/contract/posts';
import type { TemporaryFile } from '#shared/device';
import { getRangeDuration, type TrimRange } from './trimRange';

export interface ItemDetails {
  kind: MediaKind;
  /** Null for a photo, and for a video whose length the phone cannot read. */
  durationSec: number | null;
  trim?: TrimRange;
  /** The video is shared without its sound. */
  isMuted?: boolean;
  waveform?: number[];
}

export interface DraftItem extends ItemDetails, TemporaryFile {
  id: string;
}

export function getMaxItemCount(kind: PostKind): number {
  return kind === 'post' ? MAX_POST_MEDIA_COUNT : 1;
}

export function getKeptRange({ trim, durationSec }: ItemDetails): TrimRange {
  return trim ?? { startSec: 0, endSec: durationSec ?? 0 };
}

/** In whole seconds, as it is shown. */
export function getKeptDuration(item: ItemDetails): number {
  return Math.round(getRangeDuration(getKeptRange(item)));
}

export function isTooLong(item: ItemDetails, kind: PostKind): boolean {
  return exceedsDurationLimit(getKeptDuration(item), kind);
}

/** Omits an end that was not moved, so that the server can copy an untrimmed video. */
export function toTrimMetadata({ trim, durationSec }: ItemDetails): {
  trimStart?: number;
  trimEnd?: number;
} {
  if (!trim) return {};
  return {
    trimStart: trim.startSec > 0 ? trim.startSec : undefined,
    trimEnd: trim.endSec === durationSec ? undefined : trim.endSec,
  };
}

export function moveItem<Item>(items: Item[], item: Item, targetIndex: number): Item[] {
  const reorderedItems = items.filter(other => other !== item);
  reorderedItems.splice(Math.max(0, targetIndex), 0, item);
  return reorderedItems;
}
