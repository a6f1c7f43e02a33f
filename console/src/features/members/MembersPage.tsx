import {
  consoleRoutes,
  memberQuerySchema,
  type MemberListing,
} from '@afterglow/contract/moderation';
import { UserSearch } from 'lucide-react';
import type { ReactElement } from 'react';
import { usePagedRouteQuery } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { MemberLink } from '../../components/MemberLink';
import { SearchInput } from '../../components/SearchInput';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Column } from '../../components/Table';
import { TablePage } from '../../components/TablePage';
import { Timestamp } from '../../components/Timestamp';
import { useUrlFilters } from '../../components/useUrlFilters';
import { MemberStatus } from './MemberStatus';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'suspended', label: 'Suspended' },
  { value: 'staff', label: 'Staff' },
];

const COLUMNS: Column<MemberListing>[] = [
  { header: 'Member', renderCell: member => <MemberLink user={member} /> },
  { header: 'E-mail', renderCell: member => member.email ?? 'None' },
  { header: 'Status', renderCell: member => <MemberStatus member={member} /> },
  {
    header: 'Joined',
    renderCell: member => <Timestamp value={member.createdAt} />,
    isRightAligned: true,
  },
];

export function MembersPage(): ReactElement {
  const [{ q, scope }, setFilter] = useUrlFilters(memberQuerySchema);
  const query = usePagedRouteQuery(
    consoleRoutes.searchMembers,
    { query: { q, scope } },
    { shouldKeepPrevious: true },
  );
  return (
    <TablePage
      title="People"
      controls={
        <>
          <SearchInput
            label="Search by handle, name or e-mail"
            value={q}
            onChange={text => setFilter('q', text)}
          />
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
          icon={UserSearch}
          title="Nobody matches"
          message="Try part of a handle, a name or an e-mail address."
        />
      }
    />
  );
}
