import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { createInvalidPurchaseError, isPremiumProduct, type AppStoreGateway, type StorePurchase } from './stores.js';

interface AppStoreOptions {
  rootCertificates: Buffer[];
  /** Enables the OCSP revocation check of the signing certificates. */
  areOnlineChecksEnabled: boolean;
  bundleId: string;
  appAppleId: number;
}

function formatInstant(milliseconds: number | undefined): string | null {
  return milliseconds === undefined ? null : new Date(milliseconds).toISOString();
}

function createStorePurchase(transaction: JWSTransactionDecodedPayload, graceUntilMs?: number): StorePurchase | null {
  const { transactionId, originalTransactionId, productId, signedDate = 0 } = transaction;
  if (!transactionId || !originalTransactionId || !isPremiumProduct(productId)) return null;
  return {
    store: 'apple',
    id: transactionId,
    subscriptionId: originalTransactionId,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    expiresAt: transaction.revocationDate === undefined ? formatInstant(transaction.expiresDate) : null,
    graceUntil: formatInstant(graceUntilMs),
    suspension: null,
    observedAt: new Date(signedDate).toISOString(),
  };
}

export function createAppStoreGateway(options: AppStoreOptions): AppStoreGateway {
  const { rootCertificates, areOnlineChecksEnabled, bundleId, appAppleId } = options;
  // App Review makes its purchases in SANDBOX. The library's other environments skip the signature check.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, areOnlineChecksEnabled, environment, bundleId, appAppleId),
  );

  async function verifyInAnyEnvironment<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const failures: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
        failures.push(VerificationStatus[error.status]);
      }
    }
    throw createInvalidPurchaseError(failures.join(', then '));
  }

  return {
    async verifyTransaction(signedTransaction) {
      const transaction = await verifyInAnyEnvironment((verifier) =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      const purchase = createStorePurchase(transaction);
      if (!purchase) throw createInvalidPurchaseError(`productId is "${transaction.productId}"`);
      return purchase;
    },

    verifyNotification: (signedPayload) =>
      verifyInAnyEnvironment(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        const renewal = data.signedRenewalInfo
          ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
          : undefined;
        return createStorePurchase(transaction, renewal?.gracePeriodExpiresDate);
      }),
  };
}
