import type { Overview, OverviewDay } from '@afterglow/contract/moderation';
import { format, parseISO } from 'date-fns';
import { colors } from '../../../../src/shared/theme';
import { formatDuration, formatNumber } from '../../format';

export interface Metric {
  key: Exclude<keyof OverviewDay, 'date'>;
  label: string;
  caption: string;
  color: string;
  isDuration?: boolean;
}

export const METRICS: Metric[] = [
  { key: 'reportCount', label: 'Reports', caption: 'received', color: colors.accentStrong },
  { key: 'decisionCount', label: 'Decisions', caption: 'made', color: colors.accentStrong },
  {
    key: 'medianDecisionSeconds',
    label: 'Time to decision',
    caption: 'median, from the first report',
    color: colors.accent,
    isDuration: true,
  },
  { key: 'newMemberCount', label: 'New members', caption: 'joined', color: colors.accent },
  { key: 'liveCount', label: 'Lives', caption: 'started', color: colors.live },
  {
    key: 'crisisReferralCount',
    label: 'Crisis referrals',
    caption: 'by Wisp, counted without names',
    color: colors.like,
  },
];

export function formatMetric({ isDuration }: Metric, value: number | null): string {
  if (value === null) return '–';
  return isDuration ? formatDuration(value) : formatNumber(value);
}

export function getPeriodValue({ key }: Metric, overview: Overview): number | null {
  if (key === 'medianDecisionSeconds') return overview.medianDecisionSeconds;
  return overview.days.reduce((sum, day) => sum + day[key], 0);
}

export function formatDay(date: string): string {
  return format(parseISO(date), 'MMM d');
}
