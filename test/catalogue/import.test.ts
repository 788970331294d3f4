import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { generateBarcode } from '../../dev/server/sampleProducts';
import {
  COFID_HEADER,
  createTestCatalogue,
  formatCsv,
  formatProducts,
  formatWorkbook,
  getLoggingProblem,
  type Rows,
  type TestCatalogue,
} from './support';

const OATCAKE = ['11-001', 'Oatcake, "rough"', 10.5, 60, 18];
const CREAM = ['12-001', 'Crème fraîche; full fat', 2.2, 2.4, 40];
const TABLE = [COFID_HEADER, OATCAKE, CREAM];
const EXPECTED_ROWS = [OATCAKE, CREAM].map(
  ([id, name, protein, carb, fat]) => ({
    externalId: `cofid:${id}`,
    name,
    protein,
    carb,
    fat,
  }),
);

let catalogue: TestCatalogue;

beforeAll(async () => {
  catalogue = await createTestCatalogue();
});
beforeEach(() => catalogue.clear());
afterAll(() => catalogue.close());

const importFile = (content: string | Buffer, options = {}) =>
  catalogue.importFiles('cofid', { 'foods.csv': content }, options);

const importRows = (rows: Rows, options = {}) =>
  importFile(formatCsv([COFID_HEADER, ...rows]), options);

describe('a repeated import', () => {
  it('changes no row when the file is the same', async () => {
    await importRows([OATCAKE, CREAM]);
    const rowsBefore = await catalogue.listRows();

    await importRows([OATCAKE, CREAM]);

    expect(await catalogue.listRows()).toEqual(rowsBefore);
  });

  it('counts added, changed and unchanged foods', async () => {
    await importRows([OATCAKE, CREAM]);
    const summary = await importRows([
      OATCAKE,
      CREAM.with(4, 31),
      ['13-001', 'Leek', 1.6, 2.9, 0.5],
    ]);
    expect(summary).toEqual({
      added: 1,
      changed: 1,
      unchanged: 1,
      skipped: {},
    });
  });

  it('keeps the id of a renamed food', async () => {
    await importRows([OATCAKE]);
    const [original] = await catalogue.search('oatcake');

    await importRows([OATCAKE.with(1, 'Bannock')]);

    expect(await catalogue.search('bannock')).toMatchObject([
      { id: original.id },
    ]);
  });

  it('recognises an id that a spreadsheet formatted as a decimal', async () => {
    await importRows([OATCAKE.with(0, '123')]);
    expect(await importRows([OATCAKE.with(0, '123.0')])).toMatchObject({
      added: 0,
      unchanged: 1,
    });
  });

  it('adds each food once when two imports run together', async () => {
    const [first, second] = await Promise.all([
      importRows([OATCAKE, CREAM]),
      importRows([OATCAKE, CREAM]),
    ]);
    expect(first.added + second.added).toBe(2);
  });
});

describe.each([
  ['one batch', 10],
  ['two batches', 1],
])('an id that repeats in %s', (_description, batchSize) => {
  const rows = [OATCAKE, OATCAKE.with(1, 'Duplicate')];

  it('keeps its first row', async () => {
    await importRows(rows, { batchSize });
    expect(await catalogue.listRows()).toMatchObject([EXPECTED_ROWS[0]]);
  });

  it('is unchanged by a second import', async () => {
    await importRows(rows, { batchSize });
    expect(await importRows(rows, { batchSize })).toEqual({
      added: 0,
      changed: 0,
      unchanged: 1,
      skipped: { 'duplicate id': 1 },
    });
  });
});

describe('validation', () => {
  const CODE = generateBarcode(1);

  it.each([
    ['invalid barcode', ['2000000000016', 'Wrong check digit', 1, 1, 1]],
    ['invalid barcode', ['2.1E+12', 'Rounded by a spreadsheet', 1, 1, 1]],
    ['missing name', [CODE, '', 1, 1, 1]],
    ['missing name', [CODE, '???', 1, 1, 1]],
    ['unknown protein, carbohydrate or fat', [CODE, 'Empty', '', 1, 1]],
    ['unknown protein, carbohydrate or fat', [CODE, 'Letter', 1, 'N', 1]],
    ['unknown protein, carbohydrate or fat', [CODE, 'Dash', 1, 1, '-']],
    ['negative macro value', [CODE, 'Negative', -1, 1, 1]],
    ['macros exceed the food’s weight', [CODE, 'Heavy', 40, 40, 30.1]],
  ])('counts a skip as "%s" for %j', async (reason, row) => {
    const summary = await catalogue.importFiles('off', {
      'products.csv': formatProducts([row]),
    });
    expect(summary).toMatchObject({ added: 0, skipped: { [reason]: 1 } });
  });

  it('skips a row whose cells an unescaped delimiter has shifted', async () => {
    const summary = await importFile(
      `${formatCsv(TABLE)}13-001,Milk 1,5,3.4,4.8,1.5\n`,
    );
    expect(summary.skipped).toEqual({ 'more cells than the header': 1 });
  });

  it('shortens a name and a brand so that the food can be logged', async () => {
    await catalogue.importFiles('off', {
      'products.csv': formatProducts([
        [CODE, '豆'.repeat(5_000), 1, 1, 1, 'b'.repeat(5_000)],
      ]),
    });
    const [row] = await catalogue.listRows();
    expect(getLoggingProblem(row)).toBeUndefined();
  });
});

describe('an interrupted import', () => {
  const rows = range(10).map(index => [
    `11-${index}`,
    `Oatcake ${index}`,
    1,
    2,
    3,
  ]);

  beforeEach(async () => {
    const controller = new AbortController();
    const options = {
      batchSize: 4,
      signal: controller.signal,
      onProgress: () => controller.abort(new Error('interrupted')),
    };
    await expect(importRows(rows, options)).rejects.toThrow('interrupted');
  });

  it('leaves its committed batches searchable', async () => {
    expect(await catalogue.search('oatcke')).toHaveLength(4);
  });

  it('is completed by the next import', async () => {
    expect(await importRows(rows)).toMatchObject({ added: 6, unchanged: 4 });
  });
});

describe('a table saved by a spreadsheet', () => {
  const decimalCommas = {
    number: (value: number) => String(value).replace('.', ','),
  };

  it.each([
    [
      'semicolons and decimal commas',
      formatCsv(TABLE, { delimiter: ';', cast: decimalCommas }),
    ],
    ['tabs', formatCsv(TABLE, { delimiter: '\t' })],
    [
      'every cell quoted, after a BOM',
      formatCsv(TABLE, { quoted: true, bom: true }),
    ],
    ['CRLF line ends', formatCsv(TABLE, { record_delimiter: 'windows' })],
    ['CR line ends', formatCsv(TABLE, { record_delimiter: 'mac' })],
    [
      'a title row and empty rows',
      formatCsv([
        ['Foods, 2021'],
        [],
        COFID_HEADER,
        OATCAKE,
        ['', '', ''],
        CREAM,
      ]),
    ],
    ['reordered columns', formatCsv(TABLE.map(row => row.toReversed()))],
    [
      'upper-case headers',
      formatCsv(
        TABLE.with(
          0,
          COFID_HEADER.map(header => header.toUpperCase()),
        ),
      ),
    ],
    [
      'units in the cells',
      formatCsv(TABLE, { cast: { number: value => `${value} g` } }),
    ],
    [
      'a delimiter after each data row',
      formatCsv([COFID_HEADER, [...OATCAKE, ''], [...CREAM, '']]),
    ],
    ['gzip compression', gzipSync(formatCsv(TABLE))],
  ])('gives the same foods with %s', async (_description, content) => {
    await importFile(content);
    expect(await catalogue.listRows()).toMatchObject(EXPECTED_ROWS);
  });

  it('gives the same foods as a workbook', async () => {
    await catalogue.importFiles('cofid', {
      'foods.xlsx': await formatWorkbook(TABLE),
    });
    expect(await catalogue.listRows()).toMatchObject(EXPECTED_ROWS);
  });

  it('keeps quoted multi-byte cells whole across read chunks', async () => {
    await importRows(
      range(6_000).map(index => [index, '木綿豆腐, "firm"\ncrème', 1, 2, 3]),
    );
    const names = (await catalogue.listRows()).map(row => row.name);
    expect(names).toEqual(Array(6_000).fill('木綿豆腐, "firm" crème'));
  });
});

describe('invalid input', () => {
  it.each([
    [
      'a missing column',
      formatCsv(TABLE.map(row => row.slice(0, -1))),
      'foods.csv has no column “Fat (g)”',
    ],
    ['an empty file', '', 'foods.csv has no column “Food Code”'],
    [
      'another encoding',
      Buffer.from(formatCsv(TABLE), 'latin1'),
      'it is not UTF-8 text',
    ],
    [
      'an unclosed quote',
      `${formatCsv(TABLE)}13-001,"Leek,1,2,3\n`,
      'unbalanced quotes in the row “13-001,Leek',
    ],
    [
      'a truncated gzip file',
      gzipSync(formatCsv(TABLE)).subarray(0, 40),
      'Can’t read foods.csv',
    ],
    ['a corrupt workbook', 'PK not a workbook', 'Can’t read foods.csv'],
  ])('reports %s', async (_description, content, expectedMessage) => {
    await expect(importFile(content)).rejects.toThrow(expectedMessage);
  });

  it('reports a path that does not exist', async () => {
    await expect(
      catalogue.importLocation('cofid', 'no-such-file.csv'),
    ).rejects.toThrow('Can’t find the file or directory no-such-file.csv');
  });
});

describe('a URL', () => {
  const server = createServer((request, response) => {
    if (request.url === '/foods.csv.gz')
      response.end(gzipSync(formatCsv(TABLE)));
    else response.writeHead(404).end();
  });
  const importUrl = (path: string) =>
    catalogue.importLocation(
      'cofid',
      `http://127.0.0.1:${server.address().port}${path}`,
    );

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  it('is downloaded and imported', async () => {
    await importUrl('/foods.csv.gz');
    expect(await catalogue.listRows()).toMatchObject(EXPECTED_ROWS);
  });

  it('reports its HTTP status when it fails', async () => {
    await expect(importUrl('/missing.csv')).rejects.toThrow('HTTP status 404');
  });
});
