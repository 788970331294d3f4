import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 30_000;

/** Retries `assertion` until it stops throwing, and rethrows its last error on timeout. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
