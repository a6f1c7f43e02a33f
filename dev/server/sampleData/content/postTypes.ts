import type { PostKind } from '@afterglow/contract/posts';
import type { ReportReason } from '@afterglow/contract/moderation';
import type { Artwork } from '../artwork';
import type { Tune } from '../rendering';
import type { PersonKey } from './people';

export interface SampleReport {
  reporter: PersonKey;
  reason: ReportReason;
  note: string;
}

export type SampleMedia =
  { photo: Artwork } | { clip: Artwork; tune: Tune } | { tune: Tune; durationSec: number };

export interface SamplePost {
  /** Determines the post's id and the seed of its artwork. */
  key: string;
  kind: PostKind;
  author: PersonKey;
  ageHours: number;
  caption: string;
  media: SampleMedia[];
  comments?: [author: PersonKey, text: string, report?: SampleReport][];
  report?: SampleReport;
}
