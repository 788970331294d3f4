import { padFiveDigitId, type FoodSource } from './foodSource';
import { openFoodFacts } from './openFoodFacts';
import { usdaSr } from './usdaSr';

/** Of two equal matches, the starter catalogue's ranks first. */
const SUPPLEMENT_PENALTY = 1;

const usdaFndds: FoodSource = {
  foodTables: [
    {
      columns: {
        id: 'Food code',
        name: 'Main food description',
        protein: 'Protein (g)',
        carb: 'Carbohydrate (g)',
        fat: 'Total Fat (g)',
      },
    },
  ],
  joinedTables: {
    synonyms: {
      columns: { id: 'Food code', aliases: 'Additional food description' },
    },
    measures: {
      columns: {
        id: 'Food code',
        description: 'Portion description',
        grams: 'Portion weight (g)',
      },
    },
  },
  mapRow: (row, getJoinedRows) => ({
    ...row,
    aliases: getJoinedRows('synonyms')[0]?.aliases,
    portions: getJoinedRows('measures'),
    rankPenalty: SUPPLEMENT_PENALTY,
  }),
};

const ciqual: FoodSource = {
  foodTables: [
    {
      columns: {
        id: 'alim_code',
        name: 'alim_nom_eng',
        protein: 'Protein (g/100g)',
        carb: 'Carbohydrate (g/100g)',
        fat: 'Fat (g/100g)',
      },
    },
    {
      columns: {
        id: 'alim_code',
        name: 'alim_nom_fr',
        protein: 'Protéines, N x facteur de Jones (g/100 g)',
        carb: 'Glucides (g/100 g)',
        fat: 'Lipides (g/100 g)',
      },
    },
  ],
  joinedTables: {
    'French names': { columns: { id: 'alim_code', name: 'alim_nom_fr' } },
  },
  mapRow: (row, getJoinedRows) => ({
    ...row,
    aliases: getJoinedRows('French names')[0]?.name,
    rankPenalty: SUPPLEMENT_PENALTY,
  }),
};

const cofid: FoodSource = {
  foodTables: [
    {
      columns: {
        id: 'Food Code',
        name: 'Food Name',
        protein: 'Protein (g)',
        carb: 'Carbohydrate (g)',
        fat: 'Fat (g)',
      },
    },
  ],
  mapRow: row => ({ ...row, rankPenalty: SUPPLEMENT_PENALTY }),
};

const afcd: FoodSource = {
  foodTables: [
    {
      columns: {
        id: 'Public Food Key',
        name: 'Food Name',
        protein: 'Protein (g)',
        carb: 'Available carbohydrate, with sugar alcohols (g)',
        fat: 'Fat, total (g)',
      },
    },
  ],
  mapRow: row => ({ ...row, rankPenalty: SUPPLEMENT_PENALTY }),
};

const mext: FoodSource = {
  normaliseId: padFiveDigitId,
  foodTables: [
    {
      hasMultiRowHeader: true,
      columns: {
        id: '食品番号',
        name: '食品名',
        protein: 'PROT-',
        carb: 'CHOCDF-',
        fat: 'FAT-',
      },
    },
  ],
  mapRow: row => row,
};

const tfda: FoodSource = {
  foodTables: [
    {
      columns: {
        id: '整合編號',
        name: '樣品名稱',
        protein: '粗蛋白(g)',
        carb: '總碳水化合物(g)',
        fat: '粗脂肪(g)',
      },
      optionalColumns: { aliases: '俗名' },
    },
  ],
  mapRow: row => ({ ...row, aliases: row.aliases?.replace(/[,，、]/g, ';') }),
};

/** By the name that `npm run foods:import` takes, which prefixes each external id. */
export const FOOD_SOURCES = new Map<string, FoodSource>([
  ['usda-sr', usdaSr],
  ['usda-fndds', usdaFndds],
  ['ciqual', ciqual],
  ['cofid', cofid],
  ['afcd', afcd],
  ['mext', mext],
  ['tfda', tfda],
  ['off', openFoodFacts],
]);
