import type { FlaggedRefund } from '@afterglow/contract/coins';
import { consoleRoutes } from '@afterglow/contract/moderation';
import { Check, ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { callApi } from '../../api/client';
import { usePagedRouteQuery } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { MemberLink } from '../../components/MemberLink';
import type { Column } from '../../components/Table';
import { TablePage } from '../../components/TablePage';
import { Timestamp } from '../../components/Timestamp';
import { formatQuantity } from '../../format';
import { ActionDialog } from '../actions/ActionDialog';
import { DialogButton } from '../actions/DialogButton';

const STORE_LABELS: Record<FlaggedRefund['store'], string> = {
  apple: 'App Store',
  google: 'Google Play',
};

function renderPurchase({ store, storeTransactionId }: FlaggedRefund): ReactElement {
  return (
    <>
      {STORE_LABELS[store]}
      <p title={storeTransactionId} className="max-w-48 select-all truncate text-xs text-muted">
        {storeTransactionId}
      </p>
    </>
  );
}

function renderAction({ id }: FlaggedRefund): ReactElement {
  return (
    <DialogButton
      icon={Check}
      renderDialog={onClose => (
        <ActionDialog
          label="Mark as reviewed"
          description="The refund leaves this list and stays on the member’s record. Their balance doesn’t change."
          successMessage="Refund reviewed"
          run={() => callApi(consoleRoutes.reviewRefund, { params: { id } })}
          onClose={onClose}
        />
      )}
    >
      Mark as reviewed
    </DialogButton>
  );
}

const COLUMNS: Column<FlaggedRefund>[] = [
  {
    header: 'Member',
    renderCell: ({ user }) => (user ? <MemberLink user={user} /> : 'Deleted account'),
  },
  { header: 'Purchase', renderCell: renderPurchase },
  { header: 'Refunded', renderCell: refund => formatQuantity(refund.refundedCoins, 'coin') },
  {
    header: 'Already spent',
    renderCell: refund => <Badge tone="coin">{formatQuantity(refund.excessCoins, 'coin')}</Badge>,
  },
  { header: 'Flagged', renderCell: refund => <Timestamp value={refund.flaggedAt} /> },
  { header: 'Action', renderCell: renderAction, isRightAligned: true },
];

export function RefundsPage(): ReactElement {
  const query = usePagedRouteQuery(consoleRoutes.listFlaggedRefunds, { query: {} });
  return (
    <TablePage
      title="Flagged refunds"
      query={query}
      columns={COLUMNS}
      empty={
        <EmptyState
          icon={ReceiptText}
          title="No flagged refunds"
          message="A refund appears here when the member had already spent its coins."
        />
      }
    />
  );
}
