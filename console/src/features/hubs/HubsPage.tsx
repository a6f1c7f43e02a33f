import {
  consoleRoutes,
  hubListingQuerySchema,
  type HubListing,
} from '@afterglow/contract/moderation';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { usePagedRouteQuery } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { MemberLink } from '../../components/MemberLink';
import { SearchInput } from '../../components/SearchInput';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Column } from '../../components/Table';
import { TablePage } from '../../components/TablePage';
import { useUrlFilters } from '../../components/useUrlFilters';
import { formatNumber } from '../../format';
import { RemoveButton } from '../actions/RemoveButton';
import { RestoreButton } from '../actions/RestoreButton';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'closed', label: 'Closed' },
];

function renderName({ name, description }: HubListing): ReactElement {
  return (
    <div className="min-w-40 max-w-sm">
      <p className="user-text font-medium text-foreground">{name}</p>
      <p title={description} className="user-text line-clamp-1 text-xs text-muted">
        {description}
      </p>
    </div>
  );
}

function renderAction({ id, closedAt }: HubListing): ReactElement {
  const target = { targetType: 'hub', targetId: id } as const;
  return closedAt ? <RestoreButton target={target} /> : <RemoveButton target={target} />;
}

const COLUMNS: Column<HubListing>[] = [
  { header: 'Hub', renderCell: renderName },
  { header: 'Owner', renderCell: hub => <MemberLink user={hub.owner} /> },
  { header: 'Topic', renderCell: hub => <span className="capitalize">{hub.topic}</span> },
  {
    header: 'Status',
    renderCell: hub => (hub.closedAt ? <Badge tone="danger">Closed</Badge> : <Badge>Open</Badge>),
  },
  { header: 'Members', renderCell: hub => formatNumber(hub.memberCount), isRightAligned: true },
  { header: 'Action', renderCell: renderAction, isRightAligned: true },
];

export function HubsPage(): ReactElement {
  const [{ q, scope }, setFilter] = useUrlFilters(hubListingQuerySchema);
  const query = usePagedRouteQuery(
    consoleRoutes.searchHubs,
    { query: { q, scope } },
    { shouldKeepPrevious: true },
  );
  return (
    <TablePage
      title="Hubs"
      controls={
        <>
          <SearchInput label="Search hubs" value={q} onChange={text => setFilter('q', text)} />
          <SegmentedControl
            label="Status"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={value => setFilter('scope', value)}
          />
        </>
      }
      query={query}
      columns={COLUMNS}
      empty={
        <EmptyState
          icon={SearchX}
          title="No hub matches"
          message="Try part of its name or description."
        />
      }
    />
  );
}
