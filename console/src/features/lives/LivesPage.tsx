import type { LiveSession } from '@afterglow/contract/live';
import { consoleRoutes } from '@afterglow/contract/moderation';
import { Radio } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { usePagedRouteQuery } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { MemberLink } from '../../components/MemberLink';
import type { Column } from '../../components/Table';
import { TablePage } from '../../components/TablePage';
import { Timestamp } from '../../components/Timestamp';
import { formatNumber } from '../../format';

const REFRESH_MS = 5000;

const COLUMNS: Column<LiveSession>[] = [
  {
    header: 'Title',
    renderCell: live => (
      <Link to={`/lives/${live.id}`} className="link user-text block min-w-40 max-w-md py-1">
        {live.title}
      </Link>
    ),
  },
  { header: 'Host', renderCell: live => <MemberLink user={live.host} /> },
  {
    header: 'Mode',
    renderCell: live => <Badge tone="live">{live.mode === 'video' ? 'Video' : 'Audio'}</Badge>,
  },
  { header: 'Viewers', renderCell: live => formatNumber(live.viewerCount), isRightAligned: true },
  {
    header: 'Started',
    renderCell: live => live.startedAt && <Timestamp value={live.startedAt} />,
    isRightAligned: true,
  },
];

export function LivesPage(): ReactElement {
  const query = usePagedRouteQuery(
    consoleRoutes.listRunningLives,
    { query: {} },
    { refetchInterval: REFRESH_MS },
  );
  return (
    <TablePage
      title="Lives"
      query={query}
      columns={COLUMNS}
      empty={
        <EmptyState
          icon={Radio}
          title="Nobody is live"
          message="Running lives appear here, ready to watch or end."
        />
      }
    />
  );
}
