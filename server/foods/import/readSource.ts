import { compact, minBy } from 'es-toolkit';
import { SetupError } from '../../command';
import type { FoodSource } from '../sources/foodSource';
import type { FoodChunk } from './foodRow';
import { openSheets, type Sheet } from './sheets';
import { findTables, readTableRows, type Table, type TableRow } from './tables';

const createLayoutError = (message = 'The input has no table') =>
  new SetupError(`${message}. docs/food-data.md lists each source’s files.`);

function findFoodTables(source: FoodSource, files: Sheet[][]): Table[] {
  const results = source.foodTables.map(layout => findTables(files, layout));
  const found = results.find(({ tables }) => tables.length > 0);
  if (found) return found.tables;
  const mismatches = results.flatMap(({ mismatch }) => mismatch ?? []);
  throw createLayoutError(
    minBy(mismatches, ({ missingCount }) => missingCount)?.message,
  );
}

function getRowId(source: FoodSource, row: TableRow): string {
  // A spreadsheet may format the id 123 as "123.0".
  const id = row.id?.replace(/[.,]0+$/, '') ?? '';
  return source.normaliseId?.(id) ?? id;
}

async function groupRowsById(source: FoodSource, tables: Table[]) {
  const rowsById = new Map<string, TableRow[]>();
  for await (const rows of readTableRows(tables)) {
    for (const row of compact(rows)) {
      const id = getRowId(source, row);
      const group = rowsById.get(id) ?? [];
      group.push(row);
      rowsById.set(id, group);
    }
  }
  return rowsById;
}

/** Streams the foods in the files at `paths`, in chunks. Only joined tables are held in memory. */
export async function* readSource(
  source: FoodSource,
  paths: string[],
  onNotice?: (message: string) => void,
): AsyncIterable<FoodChunk> {
  const files: Sheet[][] = [];
  for (const path of paths) files.push(await openSheets(path, source));
  const foodTables = findFoodTables(source, files);

  const joinedRows = new Map<string, Map<string, TableRow[]>>();
  for (const [tableName, layout] of Object.entries(source.joinedTables ?? {})) {
    const { tables, mismatch } = findTables(files, layout);
    if (tables.length > 0)
      joinedRows.set(tableName, await groupRowsById(source, tables));
    else if (layout.isRequired) throw createLayoutError(mismatch?.message);
    else onNotice?.(`The input has no table of ${tableName}.`);
  }

  for await (const rows of readTableRows(foodTables)) {
    yield rows.map(row => {
      if (!row) return 'more cells than the header';
      const id = getRowId(source, row);
      return source.mapRow(
        { ...row, id },
        tableName => joinedRows.get(tableName)?.get(id) ?? [],
      );
    });
  }
}
