import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { AppError } from '../../errors';
import type { StoreRefund, StoreVerifier } from './storeVerifier';

const FULL_REVOCATION_MILLIPERCENT = 100_000;

// A sandbox notification has no appAppleId, which the production verifier checks first.
const SANDBOX_MISMATCH_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const transactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  quantity: z.int().positive(),
  environment: z.enum(Environment),
  signedDate: z.number(),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
  revocationPercentage: z.number().min(0).max(FULL_REVOCATION_MILLIPERCENT).optional(),
});
type AppStoreTransaction = z.output<typeof transactionSchema>;

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Asks the OCSP responders named in the certificates whether they were revoked. */
  enableOnlineChecks: boolean;
}

// The environments number their transactions independently.
function getTransactionId({ environment, transactionId }: AppStoreTransaction): string {
  return environment === Environment.SANDBOX ? `sandbox:${transactionId}` : transactionId;
}

function toRefund(transaction: AppStoreTransaction, revision: number): StoreRefund {
  const { revocationPercentage = FULL_REVOCATION_MILLIPERCENT } = transaction;
  return {
    transactionId: getTransactionId(transaction),
    refundedFraction: revocationPercentage / FULL_REVOCATION_MILLIPERCENT,
    revision,
  };
}

function hasStatus(error: unknown, statuses: VerificationStatus[]): boolean {
  return error instanceof VerificationException && statuses.includes(error.status);
}

function throwVerificationError(error: unknown): never {
  const isRetryable = hasStatus(error, [VerificationStatus.RETRYABLE_VERIFICATION_FAILURE]);
  throw new AppError(isRetryable ? 'store_unavailable' : 'invalid_receipt');
}

export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const { bundleId, appAppleId, rootCertificates, enableOnlineChecks } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  // The payload never selects the environment: Xcode and LocalTesting skip the signature check.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  function verifySignedData<Payload>(
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    return decode(productionVerifier)
      .catch((error: unknown) => {
        if (hasStatus(error, SANDBOX_MISMATCH_STATUSES)) return decode(sandboxVerifier);
        throw error;
      })
      .catch(throwVerificationError);
  }

  async function verifyTransaction(signedTransaction: string): Promise<AppStoreTransaction> {
    const result = transactionSchema.safeParse(
      await verifySignedData(verifier => verifier.verifyAndDecodeTransaction(signedTransaction)),
    );
    if (!result.success) throw new AppError('invalid_receipt');
    return result.data;
  }

  return {
    async verifyReceipt({ receipt }) {
      const transaction = await verifyTransaction(receipt);
      const isRevoked = transaction.revocationDate !== undefined;
      return {
        transactionId: getTransactionId(transaction),
        productId: transaction.productId,
        quantity: transaction.quantity,
        accountId: transaction.appAccountToken ?? null,
        isSandbox: transaction.environment === Environment.SANDBOX,
        isPending: false,
        refund: isRevoked ? toRefund(transaction, transaction.signedDate) : null,
      };
    },

    async verifyNotification(signedPayload) {
      const { notificationType, signedDate, data } = await verifySignedData(verifier =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const isReversal = notificationType === NotificationTypeV2.REFUND_REVERSED;
      if (!isReversal && notificationType !== NotificationTypeV2.REFUND) return null;
      if (!signedDate || !data?.signedTransactionInfo) throw new AppError('invalid_receipt');

      const refund = toRefund(await verifyTransaction(data.signedTransactionInfo), signedDate);
      return isReversal ? { ...refund, refundedFraction: 0 } : refund;
    },
  };
}
