import { minBy } from 'es-toolkit';
import { wordsOf } from '@domain/text';
import type { Sheet } from './sheets';

/** The cells of one row by field name. A missing optional column is undefined. */
export type TableRow = Partial<Record<string, string>>;

/** A table that is recognised by its header row. */
interface HeaderLayout {
  columns: Record<string, string>;
  optionalColumns?: Record<string, string>;
  hasMultiRowHeader?: boolean;
}

/** A table with no header row, recognised by its file name. */
interface PositionalLayout {
  fileStem: string;
  columnIndexes: Record<string, number>;
}

export type TableLayout = HeaderLayout | PositionalLayout;

export interface Table {
  sheet: Sheet;
  columnIndexes: [field: string, index: number][];
  firstDataRowIndex: number;
}

interface Mismatch {
  missingCount: number;
  message: string;
}

/** AFCD repeats its headers on a sheet of liquids, with this unit below them. */
const PER_VOLUME_UNIT = /^per 100 ?ml$/i;

/** Ignores case, accents, punctuation and line breaks. */
const normaliseHeader = (header: string) => wordsOf(header).join('');

function matchHeaderLayout(
  sheet: Sheet,
  { columns, optionalColumns, hasMultiRowHeader }: HeaderLayout,
): Table | Mismatch {
  const indexByHeader = new Map<string, number>();
  const findColumn = (header: string) =>
    indexByHeader.get(normaliseHeader(header)) ?? -1;

  let missingHeaders = Object.values(columns);
  for (const [rowIndex, row] of sheet.firstRows.entries()) {
    if (!hasMultiRowHeader) indexByHeader.clear();
    row.map(normaliseHeader).forEach((header, index) => {
      if (!indexByHeader.has(header)) indexByHeader.set(header, index);
    });
    const missing = Object.values(columns).filter(
      header => findColumn(header) === -1,
    );
    if (missing.length < missingHeaders.length) missingHeaders = missing;
    if (missing.length > 0) continue;

    if (sheet.firstRows.flat().some(cell => PER_VOLUME_UNIT.test(cell)))
      return {
        missingCount: 0,
        message: `${sheet.fileName} has values per 100 mL, not per 100 g`,
      };
    return {
      sheet,
      firstDataRowIndex: rowIndex + 1,
      columnIndexes: Object.entries({ ...columns, ...optionalColumns })
        .filter(([, header]) => findColumn(header) !== -1)
        .map(([field, header]) => [field, findColumn(header)]),
    };
  }
  return {
    missingCount: missingHeaders.length,
    message: `${sheet.fileName} has no column ${missingHeaders.map(header => `“${header}”`).join(', ')}`,
  };
}

function matchPositionalLayout(
  sheet: Sheet,
  layout: PositionalLayout,
): Table | Mismatch {
  const columnIndexes = Object.entries(layout.columnIndexes);
  if (!sheet.fileName.toUpperCase().startsWith(layout.fileStem))
    return {
      missingCount: columnIndexes.length + 1,
      message: `The input has no ${layout.fileStem}.txt`,
    };
  const columnCount = Math.max(0, ...sheet.firstRows.map(row => row.length));
  const missing = columnIndexes.filter(([, index]) => index >= columnCount);
  if (missing.length === 0)
    return { sheet, columnIndexes, firstDataRowIndex: 0 };
  return {
    missingCount: missing.length,
    message: `${sheet.fileName} has no column ${missing.map(([field, index]) => `${index + 1} (${field})`).join(', ')}`,
  };
}

/**
 * Finds the first sheet with `layout` in each file. `mismatch` describes the
 * sheet that is closest to the layout without having it.
 */
export function findTables(files: Sheet[][], layout: TableLayout) {
  const tables: Table[] = [];
  const mismatches: Mismatch[] = [];
  for (const sheets of files) {
    for (const sheet of sheets) {
      const result =
        'columns' in layout
          ? matchHeaderLayout(sheet, layout)
          : matchPositionalLayout(sheet, layout);
      if ('sheet' in result) {
        tables.push(result);
        break;
      }
      mismatches.push(result);
    }
  }
  return {
    tables,
    mismatch: minBy(mismatches, ({ missingCount }) => missingCount),
  };
}

/** The header's cell count, or more when every row ends in a delimiter. */
function getMaxCellCount({ sheet, firstDataRowIndex }: Table): number {
  const header = sheet.firstRows[firstDataRowIndex - 1];
  if (!header) return Infinity;
  const dataRows = sheet.firstRows
    .slice(firstDataRowIndex)
    .filter(row => row.length >= header.length);
  return (minBy(dataRows, row => row.length) ?? header).length;
}

/**
 * Streams the data rows of `tables` in chunks, without empty rows. A row is
 * null when an unescaped delimiter has shifted its cells.
 */
export async function* readTableRows(tables: Table[]) {
  for (const table of tables) {
    const maxCellCount = getMaxCellCount(table);
    let rowIndex = 0;
    for await (const chunk of table.sheet.readChunks()) {
      const rows: (TableRow | null)[] = [];
      for (const cells of chunk) {
        // A line with one cell is empty, a footnote or an end-of-file marker.
        if (rowIndex++ < table.firstDataRowIndex || cells.length === 1)
          continue;
        const row: TableRow = {};
        for (const [field, index] of table.columnIndexes)
          row[field] = cells[index]?.trim();
        if (Object.values(row).some(Boolean))
          rows.push(cells.length > maxCellCount ? null : row);
      }
      yield rows;
    }
  }
}
