import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify, type Options } from 'csv-stringify/sync';
import writeWorkbook from 'write-excel-file/universal';
import { checkChange } from '@domain/schemas/changes';
import { createScratchDatabase } from '../../dev/server/localDatabase';
import { openDatabase, withSession } from '../../server/db/database';
import {
  catalogueFoods,
  type CatalogueRow,
} from '../../server/db/schema/catalogue';
import { catalogueStore } from '../../server/db/stores/catalogueStore';
import { importFoods } from '../../server/foods/import/importFoods';

export type Rows = (string | number | null)[][];
type Files = Record<string, string | Buffer>;
type ImportOptions = Parameters<typeof importFoods>[3];

export const COFID_HEADER = [
  'Food Code',
  'Food Name',
  'Protein (g)',
  'Carbohydrate (g)',
  'Fat (g)',
];

export const OFF_HEADER = [
  'code',
  'product_name',
  'proteins_100g',
  'carbohydrates_100g',
  'fat_100g',
  'brands',
  'serving_size',
];

export const formatCsv = (rows: Rows, options: Options = {}) =>
  stringify(rows, options);

/** Open Food Facts' export: tabs, and no quoting. */
export const formatProducts = (rows: Rows) =>
  [OFF_HEADER, ...rows].map(row => `${row.join('\t')}\n`).join('');

export async function formatWorkbook(...sheets: Rows[]) {
  const blob = await writeWorkbook(sheets.map(data => ({ data }))).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

/** Why the server would reject a log entry of `row`, or undefined when it would not. */
export function getLoggingProblem(row: CatalogueRow) {
  const { updatedAt, protein, carb, fat } = row;
  const food = { ...row, refAmount: 100, unit: 'g' };
  const data = {
    food,
    foodId: randomUUID(),
    date: '2027-01-07',
    createdAt: updatedAt,
    amount: 100,
    unit: 'g',
    protein,
    carb,
    fat,
  };
  const checked = checkChange(
    { type: 'logEntry', id: randomUUID(), updatedAt, data },
    'owner',
  );
  return 'problem' in checked
    ? `${row.externalId}: ${checked.problem}`
    : undefined;
}

/** An empty catalogue in a scratch database, with a scratch directory for input files. */
export async function createTestCatalogue() {
  const scratchDatabase = await createScratchDatabase();
  const { url } = scratchDatabase;
  const { db, close } = await openDatabase(url);
  const rootDirectory = await mkdtemp(join(tmpdir(), 'gramsmith-test-'));

  async function writeFiles(files: Files) {
    const directory = await mkdtemp(join(rootDirectory, 'input-'));
    for (const [fileName, content] of Object.entries(files))
      await writeFile(join(directory, fileName), content);
    return directory;
  }

  const importLocation = (
    source: string,
    location: string,
    options?: ImportOptions,
  ) =>
    withSession(url, session =>
      importFoods(session, source, [location], options),
    );

  const store = catalogueStore(db);
  return {
    ...store,
    url,
    writeFiles,
    importLocation,
    importFiles: async (
      source: string,
      files: Files,
      options?: ImportOptions,
    ) => importLocation(source, await writeFiles(files), options),
    searchNames: async (query: string) =>
      (await store.search(query)).map(food => food.name),
    listRows: () =>
      db.select().from(catalogueFoods).orderBy(catalogueFoods.externalId),
    async clear() {
      await db.execute('truncate catalogue_foods, catalogue_terms');
    },
    async close() {
      await close();
      await scratchDatabase.drop();
      await rm(rootDirectory, { recursive: true });
    },
  };
}

export type TestCatalogue = Awaited<ReturnType<typeof createTestCatalogue>>;
