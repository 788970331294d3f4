export const LIMITS = {
  amount: 100_000,
  goalGrams: 2_000,
  /** One macro of one food or serving. */
  macroGrams: 1_000_000,
  slotName: 40,
  mealName: 60,
  foodName: 80,
  /** Publishers' names run longer than a user's own. */
  catalogueName: 300,
  brand: 80,
  unit: 40,
  measures: 40,
  mealItems: 100,
  query: 100,
  bodyBytes: 2 * 1024 * 1024,
  writesPerCall: 500,
  changesPerPage: 1_000,
  mealsPerPage: 100,
} as const;

/** 100000 as "100,000", for messages. */
export const spellLimit = (limit: number) => limit.toLocaleString('en-US');
