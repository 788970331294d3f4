import { existingAccount } from '../auth/requireAccount';
import type { ServerServices } from '../services';
import type { Cursor } from './cursor';
import { isCaughtUp } from './exchange';

const WAIT_TIMEOUT_MS = 25_000;

/**
 * Resolves true once there is a change after `cursor`, and false on timeout,
 * disconnect or shutdown. Holds no database connection while it waits.
 */
export async function waitForChanges(
  { stores, now, closing }: ServerServices,
  userId: string,
  cursor: Cursor | null,
  requestSignal: AbortSignal,
): Promise<boolean> {
  let hasEnded = closing.aborted || requestSignal.aborted;
  let wake = () => {};
  const endWait = () => {
    hasEnded = true;
    wake();
  };
  const unsubscribe = stores.feed.subscribe(userId, () => wake());
  const timer = setTimeout(endWait, WAIT_TIMEOUT_MS);
  closing.addEventListener('abort', endWait);
  requestSignal.addEventListener('abort', endWait);
  try {
    while (!hasEnded) {
      // Created before the read, so that a notification during it is not missed.
      const notified = new Promise<void>(resolve => (wake = resolve));
      const account = await existingAccount(stores.accounts, userId);
      if (!isCaughtUp(cursor, account, now())) return true;
      await notified;
    }
    return false;
  } finally {
    unsubscribe();
    clearTimeout(timer);
    closing.removeEventListener('abort', endWait);
    requestSignal.removeEventListener('abort', endWait);
  }
}
