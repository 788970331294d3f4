import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Session } from '../../db/database';
import {
  buildFoodRow,
  type FoodRow,
  type PublishedFood,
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
const UPDATED_COLUMNS = [
  'name',
  'brand',
  'gtin',
  'protein',
  'carb',
  'fat',
  'measures',
  'aliases',
  'terms',
  'base_cost',
];

const listColumns = (prefix = '') =>
  sql.raw(UPDATED_COLUMNS.map(column => prefix + column).join(', '));

/**
 * Upserts a batch and its terms in one atomic statement. `imported_ids` holds
 * the ids of earlier batches, so the process's memory does not grow with the file.
 */
async function upsertBatch(session: Session, batch: FoodRow[]) {
  const { rows } = await session.execute<
    Record<'distinct' | 'added' | 'changed', number>
  >(sql`
    with batch as (
      select * from json_to_recordset(${JSON.stringify(batch)}) as food(
        "externalId" text, name text, brand text, gtin text,
        protein numeric, carb numeric, fat numeric, measures jsonb,
        aliases text, terms tsvector, "baseCost" real)
    ), new_ids as (
      insert into imported_ids select "externalId" from batch
      on conflict do nothing returning id
    ), written as (
      insert into catalogue_foods as food (external_id, ${listColumns()})
      select * from batch where "externalId" in (select id from new_ids)
      on conflict (external_id) do update
      set (${listColumns()}, updated_at) = (${listColumns('excluded.')}, now())
      where (${listColumns('food.')}) is distinct from (${listColumns('excluded.')})
      -- xmax is 0 in an inserted row and nonzero in an updated one.
      returning terms, xmax = 0 as is_added
    ), new_terms as (
      insert into catalogue_terms
      select term from (
        select distinct unnest(tsvector_to_array(terms)) collate "C" as term from written
      ) as batch_terms
      where term ~ '^[a-z]{3,}$' order by term
      on conflict do nothing
    )
    select (select count(*) from new_ids)::int as distinct,
      count(*) filter (where is_added)::int as added,
      count(*) filter (where not is_added)::int as changed
    from written`);
  return rows[0] ?? { distinct: 0, added: 0, changed: 0 };
}

/** Adds or updates foods. Of several valid foods with one id, the first is kept. */
export async function writeFoods(
  session: Session,
  sourceName: string,
  chunks: AsyncIterable<PublishedFood[]> | Iterable<PublishedFood[]>,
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
      for (const food of foods) {
        const row = buildFoodRow(sourceName, food);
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

  await session.execute(`
    drop table if exists pg_temp.imported_ids;
    create temporary table imported_ids (id text collate "C" primary key)`);
  // The stream builds the next batch while PostgreSQL writes the current one.
  const batches: AsyncIterable<FoodRow[]> = Readable.from(buildBatches(), {
    highWaterMark: 1,
  });
  for await (const batch of batches) {
    signal?.throwIfAborted();
    const { distinct, added, changed } = await upsertBatch(session, batch);
    summary.added += added;
    summary.changed += changed;
    summary.unchanged += distinct - added - changed;
    countSkipped('duplicate id', batch.length - distinct);
    onProgress?.(summary);
  }

  // Merges the GIN pending lists and refreshes the planner's statistics.
  if (summary.added + summary.changed > 0)
    await session.execute('vacuum (analyze) catalogue_foods, catalogue_terms');
  return summary;
}
