import type { MemberRecord } from '@afterglow/contract/moderation';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Timestamp } from '../../components/Timestamp';
import { formatNumber } from '../../format';
import { MemberStatus } from './MemberStatus';

function renderViolationCount(count: number): ReactNode {
  return count > 0 ? <Badge tone="danger">{formatNumber(count)}</Badge> : 0;
}

export function MemberDetails({ record }: { record: MemberRecord }): ReactElement {
  const valuesByLabel: Record<string, ReactNode> = {
    Status: <MemberStatus member={record} />,
    Joined: <Timestamp value={record.createdAt} />,
    Followers: formatNumber(record.followerCount),
    'Open cases': formatNumber(record.caseCounts.open),
    'Actioned cases': renderViolationCount(record.caseCounts.actioned),
    'Dismissed cases': formatNumber(record.caseCounts.dismissed),
    Suspensions: renderViolationCount(record.suspensionCount),
    'Reports sent': formatNumber(record.submittedReportCount),
  };
  return (
    <dl className="grid gap-2.5 pt-1">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <div key={label} className="flex justify-between gap-3">
          <dt className="text-muted">{label}</dt>
          <dd className="tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
