import { addMonths } from 'date-fns';
import { delay } from 'es-toolkit';
import { v4 as newId } from 'uuid';
import type { Purchase } from '@domain/api';
import { instantOf } from '@domain/records';
import type { AppServices } from '@/services/appServices';
import type { Billing } from '@/services/billing';
import { withReceipt } from '../receipts';

const STORE_DELAY_MS = 400;
const MONTHS = { monthly: 1, yearly: 12 };

export const OUTCOMES = ['succeed', 'cancel', 'fail'] as const;

/** A store that takes no money. `outcome` is asked at each purchase. */
export function createStandInBilling(
  { openStorage, now }: Pick<AppServices, 'openStorage' | 'now'>,
  outcome: () => string | null,
): Billing {
  const storeAccount = openStorage('stand-in-store');
  let onDevice: Purchase | null = null;

  async function visitStore() {
    await delay(STORE_DELAY_MS);
    if (outcome() === 'fail')
      throw new Error('The stand-in store was set to fail');
  }

  return {
    getPlans: async () => [
      { productId: 'monthly', price: '$3.99' },
      { productId: 'yearly', price: '$29.99' },
    ],
    async purchase(productId) {
      await visitStore();
      if (outcome() === 'cancel') return 'cancelled';
      onDevice = withReceipt({
        productId,
        originalTransactionId: newId(),
        status: 'active',
        expiresAt: instantOf(addMonths(now(), MONTHS[productId])),
      });
      await storeAccount.setMany({ purchase: JSON.stringify(onDevice) });
      return onDevice;
    },
    async restore() {
      await visitStore();
      const { purchase } = await storeAccount.getMany(['purchase']);
      onDevice = JSON.parse(purchase ?? 'null') as Purchase | null;
      return onDevice;
    },
    getStatus: async () => onDevice,
  };
}
