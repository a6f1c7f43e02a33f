import { AppError } from '../../errors';
import { dismissRefundFlag } from '../coins';
import { findRefundedPurchase } from './refunds.queries';
import { recordAuditEntry, type StaffAction } from './staffAction';

export async function reviewRefund(staffAction: StaffAction, purchaseId: string): Promise<void> {
  const purchase = await findRefundedPurchase(staffAction.transaction, purchaseId);
  if (!purchase) throw new AppError('not_found');
  if (purchase.userId === staffAction.staffId) {
    throw new AppError('forbidden', { message: 'Moderators cannot review their own refund.' });
  }
  if (!(await dismissRefundFlag(staffAction.transaction, purchaseId))) return;

  const { userId, refundedCoins, excessCoins } = purchase;
  await recordAuditEntry(staffAction, {
    action: 'reviewRefund',
    subjectId: userId,
    note: `${excessCoins} of ${refundedCoins} refunded coins had been spent.`,
  });
}
