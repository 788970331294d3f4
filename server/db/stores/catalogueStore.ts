import { inArray, sql } from 'drizzle-orm';
import { catalogueFoodId, foodFromSnapshot } from '@domain/foods';
import type { Food } from '@domain/records';
import { wordsOf } from '@domain/text';
import type { Catalogue } from '../../stores';
import type { Database } from '../database';
import { catalogueFoods as foods } from '../schema/catalogue';

const MOST_RESULTS = 40;

const foodOf = (row: typeof foods.$inferSelect): Food => ({
  ...foodFromSnapshot(
    catalogueFoodId(row.externalId),
    { ...row, refAmount: 100, unit: 'g', gramsPerUnit: null },
    'database',
  ),
  externalId: row.externalId,
  barcode: row.gtin,
  updatedAt: row.updatedAt,
});

export const catalogueStore = (db: Database): Catalogue => ({
  async search(query) {
    const prefixes = wordsOf(query).map(word => `${word}:*`);
    if (prefixes.length === 0) return [];
    const rows = await db
      .select()
      .from(foods)
      .where(
        sql`to_tsvector('simple', ${foods.words}) @@ to_tsquery('simple', ${prefixes.join(' & ')})`,
      )
      .orderBy(sql`length(${foods.name})`, foods.externalId)
      .limit(MOST_RESULTS);
    return rows.map(foodOf);
  },
  async findByBarcode(gtins) {
    const [row] = await db
      .select()
      .from(foods)
      .where(inArray(foods.gtin, gtins))
      .orderBy(foods.gtin);
    return row ? foodOf(row) : null;
  },
  async sources() {
    const rows = await db
      .selectDistinct({
        source: sql<string>`split_part(${foods.externalId}, ':', 1)`,
      })
      .from(foods);
    return rows.map(row => row.source);
  },
});
