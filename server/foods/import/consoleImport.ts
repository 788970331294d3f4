import { sum } from 'es-toolkit';
import { SetupError } from '../../command';
import type { Session } from '../../db/database';
import { importFoods } from './importFoods';
import type { ImportSummary } from './writeFoods';

const PROGRESS_INTERVAL_MS = 2_000;

const formatCount = (count: number) => count.toLocaleString('en-US');

const formatTotals = ({ added, changed, unchanged, skipped }: ImportSummary) =>
  Object.entries({
    added,
    changed,
    unchanged,
    skipped: sum(Object.values(skipped)),
  })
    .map(([label, count]) => `${formatCount(count)} ${label}`)
    .join(', ');

/** Runs an import, and prints its progress and summary. */
export async function importWithProgress(
  session: Session,
  sourceName: string,
  locations: string[],
  signal: AbortSignal,
): Promise<void> {
  let lastPrintTime = Date.now();
  const summary = await importFoods(session, sourceName, locations, {
    signal,
    onNotice: message => console.log(`${sourceName}: ${message}`),
    onProgress(progress) {
      if (Date.now() - lastPrintTime < PROGRESS_INTERVAL_MS) return;
      lastPrintTime = Date.now();
      console.log(`${sourceName}: ${formatTotals(progress)} so far`);
    },
  });

  console.log(`${sourceName}: ${formatTotals(summary)}`);
  for (const [reason, count] of Object.entries(summary.skipped).sort())
    console.log(`  ${formatCount(count)} skipped: ${reason}`);
  if (summary.added + summary.changed + summary.unchanged === 0)
    throw new SetupError(`${locations.join(', ')} has no valid food.`);
}
