import { PUBLISHERS } from '@domain/publishers';
import { FOOD_SOURCES } from '../../server/foods/sources';
import {
  COFID_HEADER,
  createTestCatalogue,
  formatCsv,
  formatProducts,
  formatWorkbook,
  type TestCatalogue,
} from './support';

let catalogue: TestCatalogue;

beforeAll(async () => {
  catalogue = await createTestCatalogue();
});
beforeEach(() => catalogue.clear());
afterAll(() => catalogue.close());

it('has a publisher’s credit for every source', () => {
  expect([...PUBLISHERS.keys()]).toEqual([...FOOD_SOURCES.keys()]);
});

it('lists only the sources that have foods', async () => {
  await catalogue.importFiles('cofid', {
    'foods.csv': formatCsv([COFID_HEADER, ['11-001', 'Oatcake', 10, 60, 18]]),
  });
  expect(await catalogue.sources()).toEqual(['cofid']);
});

describe('usda-sr', () => {
  const abbreviatedCells = Object.assign(Array(53).fill(''), {
    0: '~01901~',
    4: '12.5',
    5: '9.5',
    7: '0.7',
    48: '30',
    49: '~2 tbsp~',
    50: '25',
    51: '~1 slice, , 5/8"~',
  });
  const files = {
    'ABBREV.txt': `${abbreviatedCells.join('^')}\r\n`,
    'FOOD_DES.txt': Buffer.from(
      '~01901~^~0100~^~Soufflé, 9" dish~^~SOUFFLE~^~puff~^~~^~Y~^~~\r\n',
      'latin1',
    ),
  };

  it('joins Latin-1 names to macros and measures', async () => {
    await catalogue.importFiles('usda-sr', files);
    expect(await catalogue.listRows()).toMatchObject([
      {
        externalId: 'usda-sr:01901',
        name: 'Soufflé, 9" dish',
        brand: null,
        protein: 12.5,
        carb: 0.7,
        fat: 9.5,
        measures: [
          { unit: 'tbsp', grams: 15 },
          { unit: 'slice', grams: 25 },
        ],
      },
    ]);
  });

  it('takes the measures from WEIGHT.txt when it is present', async () => {
    await catalogue.importFiles('usda-sr', {
      ...files,
      'WEIGHT.txt': '~01901~^1^.5^~cup~^60^^\r\n~01901~^2^1^~large~^50^^\r\n',
    });
    expect(await catalogue.listRows()).toMatchObject([
      {
        measures: [
          { unit: 'cup', grams: 120 },
          { unit: 'large', grams: 50 },
        ],
      },
    ]);
  });

  it('reads ABBREV after a spreadsheet has saved it as CSV', async () => {
    await catalogue.importFiles('usda-sr', files);
    const cells = abbreviatedCells
      .map(cell => cell.replaceAll('~', ''))
      .with(0, 1901);
    const summary = await catalogue.importFiles('usda-sr', {
      'ABBREV.csv': formatCsv([['Abbreviated nutrients'], cells]),
      'FOOD_DES.txt': files['FOOD_DES.txt'],
    });
    expect(summary).toEqual({
      added: 0,
      changed: 0,
      unchanged: 1,
      skipped: {},
    });
  });

  it('names the missing file of food names', async () => {
    await expect(
      catalogue.importFiles('usda-sr', { 'ABBREV.txt': files['ABBREV.txt'] }),
    ).rejects.toThrow('no FOOD_DES.txt');
  });
});

describe('usda-fndds', () => {
  const formatNutrients = () =>
    formatWorkbook([
      ['Nutrient Values\nAt A Glance'],
      [
        'Food code',
        'Main food description',
        'Protein (g)',
        'Carbohydrate (g)',
        'Total Fat\n(g)',
      ],
      [58000001, 'Noodle soup', 6, 9, 1.5],
    ]);

  it('joins the three workbooks on the food code', async () => {
    await catalogue.importFiles('usda-fndds', {
      'nutrients.xlsx': await formatNutrients(),
      'foods.xlsx': await formatWorkbook([
        ['Food code', 'Additional food description'],
        [58000001, 'pho; ramen'],
      ]),
      'portions.xlsx': await formatWorkbook([
        ['Food code', 'Portion description', 'Portion weight\n(g)'],
        [58000001, '1 cup', 244],
        [58000001, 'Quantity not specified', 300],
        [58000001, 'Guideline amount per fl oz', 30],
        [58000001, '1 bowl', 0],
      ]),
    });
    expect(await catalogue.search('ramen')).toMatchObject([
      {
        externalId: 'usda-fndds:58000001',
        name: 'Noodle soup',
        protein: 6,
        carb: 9,
        fat: 1.5,
        measures: [{ unit: 'cup', grams: 244 }],
      },
    ]);
  });

  it('reports an optional table that is missing', async () => {
    const onNotice = jest.fn();
    await catalogue.importFiles(
      'usda-fndds',
      { 'nutrients.xlsx': await formatNutrients() },
      { onNotice },
    );
    expect(onNotice).toHaveBeenCalledWith(
      'The input has no table of measures.',
    );
  });
});

describe('ciqual', () => {
  const english = formatCsv(
    [
      [
        'alim_code',
        'alim_nom_eng',
        'Protein\n(g\n100g)',
        'Carbohydrate\n(g\n100g)',
        'Fat (g\n100g)',
      ],
      [18901, 'Tea,\nbrewed', '1,250', 'traces', '< 0,5'],
    ],
    { delimiter: '\t' },
  );
  const french = formatCsv(
    [
      [
        'alim_code',
        'alim_nom_fr',
        'Protéines,\nN x\nfacteur de\nJones (g\n100 g)',
        'Glucides\n(g\n100 g)',
        'Lipides\n(g\n100 g)',
      ],
      [18901, 'Thé infusé', '1,250', 'traces', '< 0,5'],
    ],
    { delimiter: '\t' },
  );

  it('finds the English food by its French name', async () => {
    await catalogue.importFiles('ciqual', {
      'en.csv': english,
      'fr.csv': french,
    });
    expect(await catalogue.search('the')).toMatchObject([
      {
        externalId: 'ciqual:18901',
        name: 'Tea, brewed',
        protein: 1.25,
        carb: 0,
        fat: 0,
      },
    ]);
  });

  it('uses French names when there is no English table', async () => {
    await catalogue.importFiles('ciqual', { 'fr.csv': french });
    expect(await catalogue.listRows()).toMatchObject([
      { name: 'Thé infusé', protein: 1.25 },
    ]);
  });
});

describe('cofid', () => {
  it('finds the sheet with three header rows in a workbook', async () => {
    await catalogue.importFiles('cofid', {
      'cofid.xlsx': await formatWorkbook(
        [['List of tables']],
        [
          COFID_HEADER,
          [null, null, 'PROT', 'CHO', 'FAT'],
          [null, null, 'Protein', 'Carbohydrate', 'Fat'],
          ['17-901', 'Sugar', 'Tr', '105.0', 0],
        ],
      ),
    });
    expect(await catalogue.listRows()).toMatchObject([
      {
        externalId: 'cofid:17-901',
        name: 'Sugar',
        protein: 0,
        carb: 105,
        fat: 0,
      },
    ]);
  });
});

describe('afcd', () => {
  const header = [
    'Public Food Key',
    'Food Name',
    'Protein \n(g)',
    'Fat, total \n(g)',
    'Available carbohydrate, with sugar alcohols \n(g)',
  ];

  it('reads the sheet per 100 g and not the sheet per 100 mL', async () => {
    await catalogue.importFiles('afcd', {
      'nutrients.xlsx': await formatWorkbook(
        [header, [null, null, 'per 100 mL'], ['F900001', 'Oil, nut', 0, 92, 0]],
        [header, ['F900001', 'Oil, nut', 0.1, 99.5, 0.2]],
      ),
    });
    expect(await catalogue.listRows()).toMatchObject([
      { externalId: 'afcd:F900001', protein: 0.1, carb: 0.2, fat: 99.5 },
    ]);
  });
});

describe('mext', () => {
  it('reads headers from several rows, and estimates in brackets', async () => {
    await catalogue.importFiles('mext', {
      'tables.xlsx': await formatWorkbook([
        ['食　品　番　号'],
        [null, '食　品　名'],
        [null, '成分識別子', 'PROTCAA', 'PROT-', 'FAT-', 'CHOAVL', 'CHOCDF-'],
        [4901, 'だいず　木綿豆腐', 6, '(7.5)', '4.5†', 1, '(Tr)'],
      ]),
    });
    expect(await catalogue.listRows()).toMatchObject([
      {
        externalId: 'mext:04901',
        name: 'だいず 木綿豆腐',
        protein: 7.5,
        carb: 0,
        fat: 4.5,
      },
    ]);
  });
});

describe('tfda', () => {
  it('finds a food by its alias', async () => {
    await catalogue.importFiles('tfda', {
      'foods.xlsx': await formatWorkbook([
        ['每100 g'],
        [
          '整合編號',
          '樣品名稱',
          '俗名',
          '粗蛋白(g)',
          '粗脂肪(g)',
          '總碳水化合物(g)',
        ],
        [null],
        ['E9900101', '九層塔', '千層塔,羅勒', 2.9, 0.4, 4.8],
      ]),
    });
    expect(await catalogue.search('羅勒')).toMatchObject([
      {
        externalId: 'tfda:E9900101',
        name: '九層塔',
        protein: 2.9,
        carb: 4.8,
        fat: 0.4,
      },
    ]);
  });
});

describe('off', () => {
  async function importProduct({
    code = '2000000000015',
    name = 'Crisps',
    brands = '',
    servingSize = '',
  }) {
    await catalogue.importFiles('off', {
      'products.csv': formatProducts([
        [code, name, 5, 50, 30, brands, servingSize],
      ]),
    });
    return (await catalogue.listRows())[0];
  }

  it.each([
    ['"Best 12" pizza', '"Best 12" pizza'],
    ['"Unclosed', '"Unclosed'],
    ['"12"" pizza"', '12" pizza'],
    ['Salt &amp; vinegar &quot;thins&quot;', 'Salt & vinegar "thins"'],
    ['Nul\0 and \\N', 'Nul and \\N'],
  ])('reads the name %j as %j', async (name, expected) => {
    expect((await importProduct({ name })).name).toBe(expected);
  });

  it('keeps the first of several brands', async () => {
    expect((await importProduct({ brands: 'Acme,  Acme Inc.' })).brand).toBe(
      'Acme',
    );
  });

  it('restores the leading zeros that a spreadsheet removes', async () => {
    expect((await importProduct({ code: '60383042400' })).externalId).toBe(
      'off:0060383042400',
    );
  });

  it.each([
    ['40g', [{ unit: 'serving', grams: 40 }]],
    ['12,5 g', [{ unit: 'serving', grams: 12.5 }]],
    ['1 ONZ (28 g)', [{ unit: 'serving', grams: 28 }]],
    [
      '2 Tbsp (32 g)',
      [
        { unit: 'serving', grams: 32 },
        { unit: 'tbsp', grams: 16 },
      ],
    ],
    ['1 can (330 ml)', []],
  ])('reads the serving size %j', async (servingSize, expected) => {
    expect((await importProduct({ servingSize })).measures).toEqual(expected);
  });
});
