import { range } from 'es-toolkit';
import fc from 'fast-check';
import { generateBarcode } from '../../dev/server/sampleProducts';
import {
  COFID_HEADER,
  createTestCatalogue,
  formatCsv,
  formatProducts,
  type TestCatalogue,
} from './support';

const GENERIC_NAMES = [
  'Banana bread',
  'Bananas, raw',
  'Broccoli, raw',
  'Cheese, mozzarella',
  'Chicken, breast, roasted',
  'Crème fraîche',
  'Egg, whole, raw',
  'Eggplant, raw',
  'Milk, 2% fat',
  'Peanut butter',
  'Rice, white',
  'Soymilk',
  'Strawberries, raw',
  'Thé vert',
  'Œuf dur',
  'だいず　木綿豆腐',
  'りんご　生',
  '傳統豆腐',
];

const repeatProduct = (name: string, count: number) =>
  range(count).map(() => [name, '']);

// More products share a word than one search reads, and they precede the rare ones.
const PRODUCTS = [
  ...repeatProduct('Banana', 1_200),
  ...repeatProduct('Eggs', 1_200),
  ...repeatProduct('Marshmallow', 1_200),
  ...repeatProduct('Mozarella', 40),
  ...repeatProduct('Milko', 40),
  ['Mars', ''],
  ['Hazelnut spread', 'Nocciolo'],
  ['Fudge ice cream', 'Bob & Terry’s'],
];

let catalogue: TestCatalogue;

beforeAll(async () => {
  catalogue = await createTestCatalogue();
  await catalogue.importFiles('cofid', {
    'foods.csv': formatCsv([
      COFID_HEADER,
      ...GENERIC_NAMES.map((name, index) => [index, name, 1, 2, 3]),
    ]),
  });
  await catalogue.importFiles('off', {
    'products.csv': formatProducts([
      ...PRODUCTS.map(([name, brand], index) => [
        generateBarcode(index),
        name,
        index / 100,
        2,
        3,
        brand,
      ]),
      ['2000000000015', 'Cola', 0, 10, 0],
      ['2000000000022', 'COLA', 0, 10, 0],
    ]),
  });
});
afterAll(() => catalogue.close());

it.each([
  ['incomplete words', 'chick brea', 'Chicken, breast, roasted'],
  ['another word order', 'roasted breast chicken', 'Chicken, breast, roasted'],
  ['a stop word', 'breast of chicken', 'Chicken, breast, roasted'],
  ['a singular', 'strawberry', 'Strawberries, raw'],
  ['a missing accent', 'creme', 'Crème fraîche'],
  ['an English article', 'the', 'Thé vert'],
  ['an added accent and capitals', 'BRÓCCOLI', 'Broccoli, raw'],
  ['a ligature', 'oeuf', 'Œuf dur'],
  ['a missing letter', 'chiken', 'Chicken, breast, roasted'],
  ['an extra letter', 'bannana', 'Bananas, raw'],
  ['a wrong letter', 'xhicken', 'Chicken, breast, roasted'],
  ['transposed letters', 'chikcen', 'Chicken, breast, roasted'],
  ['the wrong letter doubled', 'brocolli', 'Broccoli, raw'],
  ['a typo in an incomplete word', 'strwberr', 'Strawberries, raw'],
  ['a split compound', 'soy milk', 'Soymilk'],
  ['a joined compound', 'peanutbutter', 'Peanut butter'],
  ['a regional name', 'aubergine', 'Eggplant, raw'],
  ['descriptive words', 'large fresh banana', 'Bananas, raw'],
  ['an unknown variety', 'basmati rice', 'Rice, white'],
  ['a percentage', '2% milk', 'Milk, 2% fat'],
  ['a brand', 'nocciolo', 'Hazelnut spread'],
  ['a brand and a one-letter prefix', 'nocciolo h', 'Hazelnut spread'],
  ['a typo in a brand', 'nociolo', 'Hazelnut spread'],
  ['a brand without its punctuation', 'bob and terrys', 'Fudge ice cream'],
  ['a product name one letter from a generic food', 'milko', 'Milko'],
  ['a product name that starts a common word', 'mars', 'Mars'],
  ['katakana for hiragana', 'リンゴ', 'りんご 生'],
])(
  'ranks the expected food first for %s',
  async (_description, query, expectedName) => {
    expect((await catalogue.searchNames(query))[0]).toBe(expectedName);
  },
);

it.each([
  ['banana', 'Bananas, raw'],
  ['bana', 'Bananas, raw'],
  ['eggs', 'Egg, whole, raw'],
  ['mozarella', 'Cheese, mozzarella'],
])(
  'ranks the plain food above the products that match %j',
  async (query, expectedName) => {
    expect((await catalogue.searchNames(query))[0]).toBe(expectedName);
  },
);

it('lists plain foods, then dishes, then products', async () => {
  expect((await catalogue.searchNames('banana')).slice(0, 3)).toEqual([
    'Bananas, raw',
    'Banana bread',
    'Banana',
  ]);
});

it('finds a substring of Japanese and Chinese names', async () => {
  expect((await catalogue.searchNames('豆腐')).sort()).toEqual([
    'だいず 木綿豆腐',
    '傳統豆腐',
  ]);
});

it('lists products that differ only by barcode once', async () => {
  expect(await catalogue.searchNames('cola')).toEqual(['Cola']);
});

it.each(['', '%', '_', "'", '"', '\\', ':*', '!(|&', 'x%y', 'qzxwv'])(
  'finds nothing for %j',
  async query => {
    expect(await catalogue.search(query)).toEqual([]);
  },
);

it.each(['"rice"', "'rice", 'rice%', '_rice', '!rice', 'rice:*'])(
  'treats the punctuation in %j as text',
  async query => {
    expect(await catalogue.searchNames(query)).toEqual(['Rice, white']);
  },
);

it('accepts any Unicode text', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', maxLength: 20 }),
      async query => {
        expect((await catalogue.search(query)).length).toBeLessThanOrEqual(30);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
