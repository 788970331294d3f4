import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { byMacro } from '@domain/macros';
import type { Measure } from '@domain/records';
import { instant, quantity } from './columns';

/** The shared food database. Macros are per 100 g. */
export const catalogueFoods = pgTable(
  'catalogue_foods',
  {
    externalId: text().primaryKey(),
    name: text().notNull(),
    brand: text(),
    gtin: text(),
    ...byMacro(() => quantity().notNull()),
    measures: jsonb().$type<Measure[]>().notNull(),
    words: text().notNull(),
    updatedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    index('catalogue_foods_by_gtin').on(table.gtin),
    index('catalogue_foods_by_word').using(
      'gin',
      sql`to_tsvector('simple', ${table.words})`,
    ),
  ],
);
