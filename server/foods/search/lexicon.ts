import { extractTerms } from './terms';

const createTermSet = (words: string) => new Set(extractTerms(words));

/** Headings that tables put before a food's own name, as in "Fish, cod". */
export const CATEGORY_TERMS = createTermSet(`
  alcoholic beverages candies carbonated cereals cheese crustaceans fast foods
  fish grain herbs leavening agents melons mollusks nuts seeds snacks spices
  squash
`);

/** Headings that are followed by cuts, as in "Pork, cured, bacon". */
export const MEAT_TERMS = createTermSet('beef chicken pork');

/** Words that describe a food in its usual form. */
export const PLAIN_TERMS = createTermSet(`
  raw fresh whole plain regular natural original standard generic common
  average all purpose varieties types style classes grades commercial
  commercially year round species composite domestic domesticated nfs ns
  unsweetened unflavored unprepared enriched unenriched unfortified fluid table
  mature ripe drained solids flesh only broilers fryers boneless skinless
  separable lean trimmed retail ready to serve includes added vitamin d salt
  calcium sulfate propionate milkfat 生 平均值
`);

/** Basic cooking, which leaves a food plain. */
export const COOKING_TERMS = createTermSet(`
  cooked boiled steamed roasted baked grilled broiled braised brewed prepared
  heat moist ゆで
`);

/** Words that choose among the ordinary kinds of a food. */
export const VARIETY_TERMS = createTermSet(`
  white red green black brown yellow long medium short grain large small
  sweet summer winter firm smooth cured cultured salted sliced meat skin fat
  seeds
`);

/** Words that mark a substitute, a preserved form or a rarely eaten part. */
export const SPECIALTY_TERMS = createTermSet(`
  imitation substitute meatless vegetarian dietetic diet sodium calorie gluten
  babyfood infant human game alcoholic candies
  dehydrated dried powder powdered concentrate condensed evaporated mix
  candied pickled breaded batter sprouted dough
  leaves peel tops flowers bran giblets liver heart gizzard brain
  tongue feet tail neck back mechanically
`);

/** Rarely eaten parts whose words are plain one by one. */
export const SPECIALTY_PHRASE =
  /separable fat|(?:fat|skin) only|backfat|salt pork/i;

/** Words that start a list of additions, as in "canned in oil". */
export const PREPOSITIONS = createTermSet('with w in from');

/** Words that start a list of what a food lacks, as in "without peel". */
export const NEGATIONS = createTermSet('without no not');

/** Words that a name need not contain to match. */
export const STOP_TERMS = createTermSet('and or of with in a an');

/** Words that people add to a food and tables omit. */
export const OPTIONAL_TERMS = new Set([
  ...PLAIN_TERMS,
  ...COOKING_TERMS,
  ...createTermSet(`
    small medium large organic homemade sliced chopped diced grated shredded
    fillet extra virgin uncooked
  `),
]);

/** Regional and colloquial names. Each phrase of a group also searches for the others. */
export const SYNONYM_GROUPS = [
  ['aubergine', 'eggplant'],
  ['bbq', 'barbecue'],
  ['beetroot', 'beet'],
  ['burger', 'hamburger'],
  ['capsicum', 'bell pepper', 'sweet pepper'],
  ['chilli', 'chili'],
  ['coke', 'cola'],
  ['courgette', 'zucchini'],
  ['donut', 'doughnut'],
  ['fries', 'french fried potato'],
  ['full fat', 'whole milk'],
  ['hot dog', 'frankfurter'],
  ['ketchup', 'catsup'],
  ['mince', 'minced', 'ground'],
  ['oatmeal', 'porridge', 'rolled oats', 'oats'],
  ['omelette', 'omelet'],
  ['prawn', 'shrimp'],
  ['rocket', 'arugula'],
  ['semi skimmed', 'reduced fat'],
  ['skimmed', 'skim', 'nonfat', 'fat free'],
  ['skinless', 'meat only'],
  ['soya', 'soy'],
  ['swede', 'rutabaga'],
  ['tinned', 'canned'],
  ['toast', 'toasted bread'],
  ['wholemeal', 'whole wheat'],
  ['yoghurt', 'yogurt'],
  ['ご飯', 'ごはん', 'めし'],
  ['卵', 'たまご', '鶏卵'],
  ['牛肉', 'うし'],
  ['豚', '豚肉', 'ぶた'],
  ['鶏', '鶏肉', 'にわとり'],
].map(group => group.map(extractTerms));
