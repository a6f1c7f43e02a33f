import type { CaseSummary } from '@afterglow/contract/moderation';
import { CONTENT_LABELS } from '../../labels';

export function formatCaseTitle({ targetType, author }: CaseSummary): string {
  const noun = CONTENT_LABELS[targetType];
  if (!author) return noun;
  return targetType === 'user' ? `${noun} @${author.handle}` : `${noun} by @${author.handle}`;
}
