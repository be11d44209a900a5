import { directTransferProvider } from './directTransferProvider.js';

/**
 * Resolves to `{ providerRef, paymentAction }`: the payment's id at the provider, and what the
 * guest needs to pay. A provider must be idempotent per `tipId`, because a retried call and a
 * reloaded page ask again.
 */
export function createPayment({ tipId, amountMinor, currency, tipSettings }) {
  return directTransferProvider.createPayment({ tipId, amountMinor, currency, tipSettings });
}

/** Stores the payment's `status`, "paid" or "failed", in the `transaction` that authorized it. */
export function recordPaymentResult(transaction, { tipReference, status }) {
  transaction.update(tipReference, { status });
}
