import { coinRoutes, type LedgerEntry } from '@afterglow/contract/coins';
import { useEffect } from 'react';
import { callApi } from '#shared/api';
import { queryClient, usePagedQuery, type PagedQueryResult } from '#shared/query';
import { useCurrentUser } from '#shared/session';
import { coinKeys } from '../services/coinKeys';

export function useLedger(): PagedQueryResult<LedgerEntry> {
  const { coinBalance } = useCurrentUser();
  // Every change of the balance is a new entry.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: coinKeys.ledger });
  }, [coinBalance]);

  return usePagedQuery({
    queryKey: coinKeys.ledger,
    isPersisted: true,
    fetchPage: (cursor, signal) =>
      callApi(coinRoutes.listLedgerEntries, { query: { cursor } }, { signal }),
  });
}
