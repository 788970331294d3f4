import type { Purchase, Subscription } from '@domain/api';

const formatReceipt = (subscription: Subscription) =>
  [
    'stand-in',
    subscription.originalTransactionId,
    subscription.productId,
    subscription.status,
    subscription.expiresAt,
  ].join(':');

export const withReceipt = (subscription: Subscription): Purchase => ({
  ...subscription,
  receipt: formatReceipt(subscription),
});

/** Accepts a claim whose `receipt` is the one that the stand-in store issues for it. */
export const standInVerifier = {
  verify: async ({ receipt, ...subscription }: Purchase) =>
    receipt === formatReceipt(subscription) ? subscription : null,
};
