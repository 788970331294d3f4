import { isEqual } from 'es-toolkit';
import type { Purchase } from '@domain/api';
import { BackendError, type AccountBackend } from './backend/backend';
import type { Billing } from './billing';
import type { DeviceStore } from './device/deviceStore';
import { WHOLE } from './device/layout';
import { startRetryLoop } from './sync/retryLoop';

const MAX_RETRY_DELAY_MS = 30_000;

export const isRefusedPurchase = (error: unknown) =>
  error instanceof BackendError &&
  ['not_verified', 'other_account'].includes(error.code);

/** Sends each purchase to the backend, and retries until the backend accepts or refuses it. */
export function startPurchaseRecorder(
  billing: Billing | null,
  store: DeviceStore,
  backend: AccountBackend,
) {
  const listStored = () =>
    Object.values(store.state.get().purchase?.[WHOLE] ?? {});
  const listUnanswered = () => listStored().filter(({ answered }) => !answered);
  const storePurchase = (purchase: Purchase, answered: boolean) =>
    store.keep('purchase', purchase.originalTransactionId, {
      purchase,
      answered,
    });

  async function sendPurchase(purchase: Purchase): Promise<void> {
    try {
      await store.keepUser(await backend.putSubscription(purchase));
      await storePurchase(purchase, true);
    } catch (error) {
      if (isRefusedPurchase(error)) await storePurchase(purchase, true);
      throw error;
    }
  }

  const loop = startRetryLoop({
    async step() {
      for (const { purchase } of listUnanswered()) await sendPurchase(purchase);
      // A renewal, a lapse, or a purchase that finished while the app was closed.
      const status = await billing?.getStatus();
      if (
        status &&
        !listStored().some(({ purchase }) => isEqual(purchase, status))
      )
        await sendPurchase(status);
      return false;
    },
    longestDelay: () => MAX_RETRY_DELAY_MS,
  });

  // A new cursor means that the backend is reachable, or that a reset has requeued the purchases.
  let lastCursor = store.syncState().cursor;
  const unsubscribe = store.state.subscribe(() => {
    const { cursor } = store.syncState();
    if (cursor !== lastCursor && listUnanswered().length > 0) loop.wake();
    lastCursor = cursor;
  });

  return {
    /** Rejects if the first attempt fails. Unless the backend refused it, retries follow. */
    async record(purchase: Purchase): Promise<void> {
      try {
        await storePurchase(purchase, false);
        await sendPurchase(purchase);
      } finally {
        loop.wake();
      }
    },
    resume: loop.wake,
    stop() {
      unsubscribe();
      loop.stop();
    },
  };
}
