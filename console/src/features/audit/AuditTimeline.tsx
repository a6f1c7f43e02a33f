import type { AuditEntry } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Timestamp } from '../../components/Timestamp';
import { REASON_LABELS } from '../../labels';
import { formatAction, formatActor } from './auditText';

export function AuditTimeline({ entries }: { entries: AuditEntry[] }): ReactElement {
  return (
    <ol className="ml-1 space-y-4 border-l border-glass-strong">
      {entries.map(entry => (
        <li key={entry.id} className="relative pl-5">
          <span className="absolute -left-1 top-1.5 size-[7px] rounded-full bg-accent" />
          <p className="flex flex-wrap items-center gap-2 font-medium">
            {formatAction(entry)}
            {entry.reason && <Badge>{REASON_LABELS[entry.reason]}</Badge>}
          </p>
          <p className="text-xs text-muted">
            <bdi>{formatActor(entry)}</bdi> · <Timestamp value={entry.createdAt} />
          </p>
          {entry.note && <p className="user-text mt-1 text-secondary">{entry.note}</p>}
        </li>
      ))}
    </ol>
  );
}
