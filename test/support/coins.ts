import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@afterglow/contract/accounts';
import { coinRoutes, type ReceiptSubmission } from '@afterglow/contract/coins';
import type { TestUser } from './testUser';

/** Pays in the local store, without verifying the receipt. */
export async function createReceipt(
  user: TestUser,
  productId = 'coins_100',
): Promise<ReceiptSubmission> {
  const response = await user.http
    .post('/dev/store/purchases')
    .send({ userId: user.id, productId })
    .expect(200);
  return response.body;
}

export function verifyReceipt(user: TestUser, submission: ReceiptSubmission) {
  return user.call(coinRoutes.verifyPurchase, { body: submission });
}

export async function buyCoins(user: TestUser, productId?: string): Promise<ReceiptSubmission> {
  const submission = await createReceipt(user, productId);
  await verifyReceipt(user, submission);
  return submission;
}

/** `percent` is the total refunded so far, so 0 reverses a refund. */
export async function refundReceipt(user: TestUser, submission: ReceiptSubmission, percent = 100) {
  await user.http
    .post('/dev/store/refunds')
    .send({ ...submission, percent })
    .expect(204);
}

export function sendGift(
  sender: TestUser,
  live: { id: string },
  giftId: string,
  id: string = randomUUID(),
) {
  return sender.call(coinRoutes.sendGift, { params: { id: live.id }, body: { id, giftId } });
}

export async function getCoinBalance(user: TestUser): Promise<number> {
  return (await user.call(accountRoutes.getMe)).coinBalance;
}

export async function listLedgerEntries(user: TestUser) {
  return (await user.call(coinRoutes.listLedgerEntries, { query: {} })).items;
}
