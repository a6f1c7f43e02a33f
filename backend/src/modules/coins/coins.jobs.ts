import { STORE_NAMES, type StoreName } from '@afterglow/contract/coins';
import { MINUTE_MS } from '../../clock';
import type { ServerContext } from '../../context';
import { defineJob, enqueueJob, handleJob, type JobHandler, type Sweep } from '../../jobs';
import { pollStoreRefunds } from './refunds.service';

const REFUND_POLL_INTERVAL_MS = 15 * MINUTE_MS;

// Google refunds a purchase left unacknowledged for three days. 25 attempts span about four.
export const consumePurchaseJob = defineJob<{
  store: StoreName;
  productId: string;
  transactionId: string;
}>('coins.consumePurchase', { maxAttempts: 25 });

const pollRefundsJob = defineJob<{ store: StoreName }>('coins.pollRefunds');

export function createCoinJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(consumePurchaseJob, async ({ store, ...purchase }) => {
      const verifier = context.adapters.storeReceipts?.[store];
      if (!verifier) throw new Error(`The store "${store}" is not configured in this process.`);
      await verifier.consumePurchase?.(purchase);
    }),
    handleJob(pollRefundsJob, ({ store }) => pollStoreRefunds(context, store)),
  ];
}

export function createCoinSweeps({ db, adapters }: ServerContext): Sweep[] {
  const polledStores = STORE_NAMES.filter(store => adapters.storeReceipts?.[store]?.listRefunds);
  return polledStores.map(store => {
    const name = `${pollRefundsJob.name}.${store}`;
    return {
      name,
      intervalMs: REFUND_POLL_INTERVAL_MS,
      run: () => enqueueJob(db, pollRefundsJob, { store }, { jobKey: name }),
    };
  });
}
