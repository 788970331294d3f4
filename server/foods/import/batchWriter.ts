import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { partition, snakeCase } from 'es-toolkit';
import { from as copyFrom } from 'pg-copy-streams';
import { instantOf } from '@domain/records';
import type { Session } from '../../db/database';
import { listAlphabeticTerms } from '../search/document';
import type { FoodRow } from './foodRow';

type BatchCounts = Record<'added' | 'changed' | 'unchanged', number>;

const FIELDS: (keyof FoodRow)[] = [
  'externalId',
  'name',
  'brand',
  'gtin',
  'protein',
  'carb',
  'fat',
  'measures',
  'aliases',
  'terms',
  'baseCost',
];

const listColumns = (prefix = '') =>
  FIELDS.map(field => prefix + snakeCase(field)).join(', ');

/** COPY's text format, with an empty string as null. A row has no control characters. */
const formatCopyLine = (row: FoodRow) =>
  FIELDS.map(field =>
    field === 'measures' ? JSON.stringify(row.measures) : row[field],
  )
    .join('\t')
    .replaceAll('\\', '\\\\');

/**
 * Returns a function that writes a batch in one transaction. It ignores ids
 * from earlier batches without holding them in memory: a row that this import
 * added has its start time, and any other is in `compared_ids`.
 */
export async function createBatchWriter(session: Session) {
  const startTime = instantOf(Date.now());
  const writtenTerms = new Set<string>();
  await session.execute(`
    discard temporary;
    create temporary table compared_ids (id text collate "C" primary key);
    create temporary table staged_foods (like catalogue_foods) on commit delete rows`);

  async function copyRows(tableName: string, rows: FoodRow[]) {
    const statement = `copy ${tableName} (${listColumns()}, updated_at) from stdin (null '')`;
    const text = rows
      .map(row => `${formatCopyLine(row)}\t${startTime}\n`)
      .join('');
    await pipeline([text], session.$client.query(copyFrom(statement)));
  }

  async function findStoredIds(batch: FoodRow[]) {
    // The limit keeps this an index lookup for each id, whatever the table's statistics.
    const { rows } = await session.execute<{ id: string }>(sql`
      select id
      from unnest(string_to_array(${batch.map(row => row.externalId).join(' ')}, ' ')) as id,
        lateral (select from catalogue_foods where external_id = id limit 1) as food`);
    return new Set(rows.map(row => row.id));
  }

  async function updateRows(storedRows: FoodRow[]) {
    if (storedRows.length === 0) return { changed: 0, unchanged: 0 };
    await copyRows('staged_foods', storedRows);
    const { rows } = await session.execute(`
      with compared as (
        insert into compared_ids
        select external_id from staged_foods as staged
        where updated_at <> (select updated_at from catalogue_foods
          where external_id = staged.external_id)
        on conflict do nothing returning id
      ), changed as (
        -- Unlike a joined update, an upsert never scans the table.
        insert into catalogue_foods as food
        select * from staged_foods where external_id in (select id from compared)
        on conflict (external_id) do update
        set (${listColumns()}, updated_at) = (${listColumns('excluded.')}, excluded.updated_at)
        where (${listColumns('food.')}) is distinct from (${listColumns('excluded.')})
        returning 1
      )
      select count(*)::int as changed,
        ((select count(*) from compared) - count(*))::int as unchanged
      from changed`);
    return rows[0] as Omit<BatchCounts, 'added'>;
  }

  async function insertTerms(batch: FoodRow[]) {
    const newTerms: string[] = [];
    for (const row of batch) {
      for (const term of listAlphabeticTerms(row.terms)) {
        if (writtenTerms.has(term)) continue;
        writtenTerms.add(term);
        newTerms.push(term);
      }
    }
    await session.execute(sql`
      insert into catalogue_terms select unnest(${sql.param(newTerms)}::text[])
      on conflict do nothing`);
  }

  return (batch: FoodRow[]): Promise<BatchCounts> =>
    // A session is one connection, so its statements join the transaction.
    session.transaction(async () => {
      await session.execute(
        "select pg_advisory_xact_lock(hashtext('gramsmith.import'))",
      );
      const storedIds = await findStoredIds(batch);
      const [storedRows, newRows] = partition(batch, row =>
        storedIds.has(row.externalId),
      );
      if (newRows.length > 0) await copyRows('catalogue_foods', newRows);
      await insertTerms(batch);
      return { added: newRows.length, ...(await updateRows(storedRows)) };
    });
}
