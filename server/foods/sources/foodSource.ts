import type { PublishedFood } from '../import/foodRow';
import type { TextFormat } from '../import/sheets';
import type { TableLayout, TableRow } from '../import/tables';

/** How one publisher lays out its files. Every table has an `id` field. */
export interface FoodSource extends TextFormat {
  /** Layouts of the table with one row per food. The first that the input has is used. */
  foodTables: TableLayout[];
  /** Further tables, joined to the foods on `id`. */
  joinedTables?: Record<string, TableLayout & { isRequired?: boolean }>;
  /** Returns the publisher's spelling of an id, such as its leading zeros. */
  normaliseId?: (id: string) => string;
  mapRow: (
    row: TableRow,
    getJoinedRows: (tableName: string) => TableRow[],
  ) => PublishedFood;
}

/** Restores the leading zeros that a spreadsheet removes from a five-digit id. */
export const padFiveDigitId = (id: string) =>
  /^\D{0,4}(\d{4,5})\D?$/.exec(id)?.[1]?.padStart(5, '0') ?? '';
