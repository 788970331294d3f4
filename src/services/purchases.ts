import { isEqual } from 'es-toolkit';
import type { Purchase } from '@domain/api';
import { BackendError, type AccountBackend } from './backend/backend';
import type { Billing } from './billing';
import type { DeviceStore } from './device/deviceStore';
import { WHOLE } from './device/layout';
import { startRetryLoop } from './sync/retryLoop';

const LONGEST_DELAY_MS = 30_000;

export const isRefusedPurchase = (error: unknown) =>
  error instanceof BackendError &&
  ['not_verified', 'other_account'].includes(error.code);

/** Gets each of the store's purchases recorded by the backend, however long that takes. */
export function startPurchaseRecorder(
  billing: Billing | null,
  store: DeviceStore,
  backend: AccountBackend,
) {
  const known = () => Object.values(store.state.get().purchase?.[WHOLE] ?? {});
  const keep = (purchase: Purchase, answered: boolean) =>
    store.keep('purchase', purchase.originalTransactionId, {
      purchase,
      answered,
    });

  async function send(purchase: Purchase): Promise<void> {
    try {
      await store.keepUser(await backend.putSubscription(purchase));
      await keep(purchase, true);
    } catch (error) {
      if (isRefusedPurchase(error)) await keep(purchase, true);
      throw error;
    }
  }

  const loop = startRetryLoop({
    async step() {
      for (const { purchase, answered } of known()) {
        if (!answered) await send(purchase);
      }
      // A renewal, a lapse, or a purchase that finished while the app was closed.
      const status = await billing?.getStatus();
      if (status && !known().some(({ purchase }) => isEqual(purchase, status)))
        await send(status);
      return false;
    },
    longestDelay: () => LONGEST_DELAY_MS,
  });

  return {
    /** Rejects if the first try fails. Unless it was refused, later tries follow. */
    async record(purchase: Purchase): Promise<void> {
      await keep(purchase, false);
      await send(purchase).finally(loop.wake);
    },
    resume: loop.wake,
    stop: loop.stop,
  };
}
