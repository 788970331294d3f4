import { inArray, sql } from 'drizzle-orm';
import { catalogueFoodId, foodFromSnapshot } from '@domain/foods';
import { PUBLISHERS } from '@domain/publishers';
import type { Food } from '@domain/records';
import { createFoodSearch } from '../../foods/search/searchFoods';
import type { Catalogue } from '../../stores';
import type { Database, Session } from '../database';
import {
  catalogueFoods as foods,
  type CatalogueRow,
} from '../schema/catalogue';

const convertRowToFood = (row: CatalogueRow): Food => ({
  ...foodFromSnapshot(
    catalogueFoodId(row.externalId),
    { ...row, refAmount: 100, unit: 'g', gramsPerUnit: null },
    'database',
  ),
  externalId: row.externalId,
  barcode: row.gtin,
  updatedAt: row.updatedAt,
});

/** Costs one primary key lookup for each publisher, at any row count. */
export async function listLoadedSources(
  db: Database | Session,
): Promise<string[]> {
  const { rows } = await db.execute<{ source: string }>(sql`
    select source
    from unnest(${sql.param([...PUBLISHERS.keys()])}::text[]) as source
    where starts_with(
      (select min(${foods.externalId}) from ${foods}
        where ${foods.externalId} > source || ':'),
      source || ':')`);
  return rows.map(row => row.source);
}

export function catalogueStore(db: Database): Catalogue {
  const searchFoods = createFoodSearch(db);
  return {
    search: async query => (await searchFoods(query)).map(convertRowToFood),
    async findByBarcode(gtins) {
      const [row] = await db
        .select()
        .from(foods)
        .where(inArray(foods.gtin, gtins))
        .orderBy(
          sql`array_position(${sql.param(gtins)}::text[], ${foods.gtin})`,
          foods.externalId,
        )
        .limit(1);
      return row ? convertRowToFood(row) : null;
    },
    sources: () => listLoadedSources(db),
  };
}
