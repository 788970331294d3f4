const FIRST_DELAY_MS = 500;

export interface LoopOptions {
  /** Resolves with whether to go round again without being woken. */
  step(): Promise<boolean>;
  longestDelay(): number;
}

/** Repeats a step, backing off with jitter after a failure. It never gives up. */
export function startRetryLoop({ step, longestDelay }: LoopOptions) {
  let stopped = false;
  let wake = () => {};

  async function run() {
    let failures = 0;
    while (!stopped) {
      // Armed before the step, so a call during it is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      try {
        const again = await step();
        failures = 0;
        if (!again) await woken;
      } catch {
        const delay = Math.min(
          FIRST_DELAY_MS * 2 ** failures++,
          longestDelay(),
        );
        const timer = setTimeout(wake, delay * (0.5 + Math.random() / 2));
        await woken;
        clearTimeout(timer);
      }
    }
  }

  return {
    ended: run(),
    wake: () => wake(),
    stop() {
      stopped = true;
      wake();
    },
  };
}

export type RetryLoop = ReturnType<typeof startRetryLoop>;
