import { existingAccount } from '../auth/requireAccount';
import type { ServerServices } from '../services';
import type { Cursor } from './cursor';
import { isCaughtUp } from './exchange';

const WAIT_MS = 25_000;

/** True once there is something after the cursor. Holds no connection meanwhile. */
export async function waitForNews(
  { stores, now, closing }: ServerServices,
  userId: string,
  cursor: Cursor | null,
  hungUp: AbortSignal,
): Promise<boolean> {
  let over = closing.aborted || hungUp.aborted;
  let wake = () => {};
  const end = () => {
    over = true;
    wake();
  };
  const unsubscribe = stores.feed.subscribe(userId, () => wake());
  const timer = setTimeout(end, WAIT_MS);
  closing.addEventListener('abort', end);
  hungUp.addEventListener('abort', end);
  try {
    while (!over) {
      // Armed before the read, so a write in between is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const account = await existingAccount(stores.accounts, userId);
      if (!isCaughtUp(cursor, account, now())) return true;
      await woken;
    }
    return false;
  } finally {
    unsubscribe();
    clearTimeout(timer);
    closing.removeEventListener('abort', end);
  }
}
