import type { Purchase, Subscription } from '@domain/api';

const PREFIX = 'stand-in:';

export const withReceipt = (subscription: Subscription): Purchase => ({
  ...subscription,
  receipt: PREFIX + JSON.stringify(subscription),
});

/** Believes any receipt that the stand-in store could have written. */
export const standInVerifier = {
  verify: async ({ receipt }: Purchase) =>
    receipt.startsWith(PREFIX)
      ? (JSON.parse(receipt.slice(PREFIX.length)) as Subscription)
      : null,
};
