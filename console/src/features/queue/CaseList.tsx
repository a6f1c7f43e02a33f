import type { CaseSummary } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { Badge } from '../../components/Badge';
import { Timestamp } from '../../components/Timestamp';
import { formatQuantity } from '../../format';
import { REASON_LABELS, STATE_LABELS } from '../../labels';
import { formatCaseTitle } from './caseText';
import { PriorityIcon } from './PriorityIcon';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

function CaseRow({
  summary,
  isSelected,
}: {
  summary: CaseSummary;
  isSelected: boolean;
}): ReactElement {
  const { id, priority, excerpt, reasons, reportCount, state, createdAt, decidedAt } = summary;
  const { search } = useLocation();
  const [mainReason] = reasons;
  return (
    <li ref={isSelected ? scrollIntoView : undefined} className="scroll-my-2">
      <Link
        to={{ pathname: `/queue/${id}`, search: search || `state=${state}` }}
        aria-current={isSelected}
        className="grid grid-cols-[auto_minmax(0,1fr)] items-center gap-x-2.5 gap-y-1 rounded-lg px-4 py-2.5 transition-colors hover:bg-surface-low aria-[current=true]:bg-surface-high"
      >
        <PriorityIcon priority={priority} />
        <span className="flex items-baseline justify-between gap-2">
          <span className="truncate font-medium">{formatCaseTitle(summary)}</span>
          <span className="text-xs text-muted">
            <Timestamp value={decidedAt ?? createdAt} />
          </span>
        </span>
        {excerpt && (
          <span dir="auto" className="col-start-2 truncate text-left text-muted">
            {excerpt}
          </span>
        )}
        <span className="col-start-2 flex flex-wrap items-center gap-2 text-xs text-muted">
          {mainReason && (
            <Badge tone={priority === 'urgent' ? 'danger' : 'neutral'}>
              {REASON_LABELS[mainReason.reason]}
              {reasons.length > 1 && ` +${reasons.length - 1}`}
            </Badge>
          )}
          {formatQuantity(reportCount, 'report')}
          {state !== 'open' && ` · ${STATE_LABELS[state]}`}
        </span>
      </Link>
    </li>
  );
}

export function CaseList({
  cases,
  selectedId,
}: {
  cases: CaseSummary[];
  selectedId?: string;
}): ReactElement {
  return (
    <ul className="space-y-0.5 p-2">
      {cases.map(summary => (
        <CaseRow key={summary.id} summary={summary} isSelected={summary.id === selectedId} />
      ))}
    </ul>
  );
}
