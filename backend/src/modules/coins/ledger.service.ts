import type { LedgerEntry } from '@afterglow/contract/coins';
import type { Page, PageQuery } from '@afterglow/contract/core';
import type { ServerContext } from '../../context';
import { mapPage, type Transaction } from '../../db';
import { publishMeChanged, toUserSummary } from '../accounts';
import { findGift } from './catalog';
import { insertBalanceChange, listLedgerRows, type BalanceChange } from './ledger.queries';

export async function changeBalance(
  context: ServerContext,
  transaction: Transaction,
  change: BalanceChange,
): Promise<void> {
  if (change.amount === 0) return;
  await insertBalanceChange(transaction, change, context.clock.now());
  await publishMeChanged(context, transaction, change.userId);
}

export async function listLedgerEntries(
  context: ServerContext,
  userId: string,
  query: PageQuery,
): Promise<Page<LedgerEntry>> {
  const page = await listLedgerRows(context.db, userId, query);
  return mapPage(page, ({ giftId, host, ...entry }) => ({
    ...entry,
    gift: findGift(giftId),
    host: host && toUserSummary(context, host),
  }));
}
