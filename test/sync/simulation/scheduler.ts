import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import seedrandom from 'seedrandom';

/** The simulation's only source of randomness and of ordering, so that a seed replays exactly. */
export function createScheduler(seed: number) {
  const getRandom = seedrandom(String(seed));
  const getIndex = (length: number) => Math.floor(getRandom() * length);
  const blockedTasks: (() => void)[] = [];

  async function resumeRandomTask(): Promise<void> {
    const [resume] = blockedTasks.splice(getIndex(blockedTasks.length), 1);
    resume?.();
    await flushMicrotasks();
  }

  return {
    getRandom,
    isChosen: (probability: number) => getRandom() < probability,
    pickItem: <T>(items: readonly T[]) => items[getIndex(items.length)] as T,
    /** Blocks the calling task until the scheduler resumes it. */
    waitForTurn: () => new Promise<void>(resolve => blockedTasks.push(resolve)),
    flushMicrotasks,
    async resumeTasks(maxCount = 10_000): Promise<void> {
      await flushMicrotasks();
      for (let count = 0; count < maxCount && blockedTasks.length > 0; count++)
        await resumeRandomTask();
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
