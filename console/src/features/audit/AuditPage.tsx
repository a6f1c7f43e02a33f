import {
  AUDIT_ACTIONS,
  auditQuerySchema,
  consoleRoutes,
  type AuditEntry,
} from '@afterglow/contract/moderation';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { usePagedRouteQuery, useRouteQuery } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import type { Column } from '../../components/Table';
import { TablePage } from '../../components/TablePage';
import { Timestamp } from '../../components/Timestamp';
import { useUrlFilters } from '../../components/useUrlFilters';
import { buildOptions, REASON_LABELS } from '../../labels';
import { ACTION_LABELS, formatAction, formatActor } from './auditText';

function renderSubject({ subject }: AuditEntry): ReactNode {
  if (!subject?.handle) return subject?.name;
  return (
    <Link to={`/people/${subject.id}`} className="link">
      @{subject.handle}
    </Link>
  );
}

const COLUMNS: Column<AuditEntry>[] = [
  { header: 'Time', renderCell: entry => <Timestamp value={entry.createdAt} isExact /> },
  { header: 'By', renderCell: entry => <p className="max-w-56 truncate">{formatActor(entry)}</p> },
  {
    header: 'Action',
    renderCell: entry => (
      <span className="whitespace-nowrap font-medium text-foreground">{formatAction(entry)}</span>
    ),
  },
  { header: 'Member', renderCell: renderSubject },
  {
    header: 'Case',
    renderCell: entry =>
      entry.caseId && (
        <Link to={`/queue/${entry.caseId}`} className="link">
          #{entry.caseNumber}
        </Link>
      ),
  },
  {
    header: 'Reason',
    renderCell: entry => entry.reason && <Badge>{REASON_LABELS[entry.reason]}</Badge>,
  },
  {
    header: 'Note',
    renderCell: entry => <p className="user-text min-w-40 max-w-sm">{entry.note}</p>,
  },
];

export function AuditPage(): ReactElement {
  const [{ action, staffId }, setFilter] = useUrlFilters(auditQuerySchema);
  const query = usePagedRouteQuery(consoleRoutes.listAuditEntries, { query: { action, staffId } });
  const staff = useRouteQuery(consoleRoutes.listStaff, {}).data?.items ?? [];
  return (
    <TablePage
      title="Audit log"
      controls={
        <>
          <FilterSelect
            label="Filter by moderator"
            allLabel="All moderators"
            options={staff.map(({ id, name }) => ({ value: id, label: name }))}
            value={staffId}
            onChange={value => setFilter('staffId', value)}
          />
          <FilterSelect
            label="Filter by action"
            allLabel="All actions"
            options={buildOptions(AUDIT_ACTIONS, ACTION_LABELS)}
            value={action}
            onChange={value => setFilter('action', value)}
          />
        </>
      }
      query={query}
      columns={COLUMNS}
      empty={
        <EmptyState
          icon={SearchX}
          title="No actions match"
          message="Try another moderator or action."
        />
      }
    />
  );
}
