import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Session } from '../../db/database';
import { createBatchWriter } from './batchWriter';
import {
  buildFoodRow,
  type FoodChunk,
  type FoodRow,
  type SkipReason,
} from './foodRow';

export interface ImportSummary {
  added: number;
  changed: number;
  unchanged: number;
  skipped: Partial<Record<SkipReason, number>>;
}

export interface WriteOptions {
  /** Rows per transaction. */
  batchSize?: number;
  /** Stops the import after the current batch. */
  signal?: AbortSignal;
  /** Called after each committed batch. */
  onProgress?: (summary: ImportSummary) => void;
}

const DEFAULT_BATCH_SIZE = 5_000;
const ROWS_PER_EVENT_LOOP_TURN = 50;

/** Adds or updates foods. Of several valid foods with one id, the first is kept. */
export async function writeFoods(
  session: Session,
  sourceName: string,
  chunks: AsyncIterable<FoodChunk> | Iterable<FoodChunk>,
  { batchSize = DEFAULT_BATCH_SIZE, signal, onProgress }: WriteOptions = {},
): Promise<ImportSummary> {
  const summary: ImportSummary = {
    added: 0,
    changed: 0,
    unchanged: 0,
    skipped: {},
  };
  function countSkipped(reason: SkipReason, count = 1) {
    if (count > 0)
      summary.skipped[reason] = (summary.skipped[reason] ?? 0) + count;
  }

  async function* buildBatches() {
    const batch = new Map<string, FoodRow>();
    for await (const foods of chunks) {
      signal?.throwIfAborted();
      for (const [index, food] of foods.entries()) {
        // Lets the event loop advance the statements of the previous batch.
        if (index % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
        const row =
          typeof food === 'string' ? food : buildFoodRow(sourceName, food);
        if (typeof row === 'string') countSkipped(row);
        else if (batch.has(row.externalId)) countSkipped('duplicate id');
        else batch.set(row.externalId, row);
        if (batch.size < batchSize) continue;
        yield [...batch.values()];
        batch.clear();
      }
    }
    if (batch.size > 0) yield [...batch.values()];
  }

  const writeBatch = await createBatchWriter(session);
  // The stream builds the next batch while PostgreSQL writes the current one.
  const batches: AsyncIterable<FoodRow[]> = Readable.from(buildBatches(), {
    highWaterMark: 1,
  });
  for await (const batch of batches) {
    signal?.throwIfAborted();
    const { added, changed, unchanged } = await writeBatch(batch);
    summary.added += added;
    summary.changed += changed;
    summary.unchanged += unchanged;
    countSkipped('duplicate id', batch.length - added - changed - unchanged);
    onProgress?.(summary);
  }

  // Merges the GIN pending lists and refreshes the planner's statistics.
  if (summary.added + summary.changed > 0)
    await session.execute('vacuum (analyze) catalogue_foods, catalogue_terms');
  return summary;
}
