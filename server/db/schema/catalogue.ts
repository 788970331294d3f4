import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  jsonb,
  pgTable,
  real,
  text,
} from 'drizzle-orm/pg-core';
import { byMacro } from '@domain/macros';
import type { Measure } from '@domain/records';
import { instant, quantity } from './columns';

/** Sorts by byte in every database locale, so a prefix is one index range. */
const byteOrderedText = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * The shared food database. Macros are per 100 g. A row with a `gtin` is a
 * product, and a row without one is a generic food.
 */
export const catalogueFoods = pgTable(
  'catalogue_foods',
  {
    externalId: byteOrderedText().primaryKey(),
    name: text().notNull(),
    brand: text(),
    gtin: byteOrderedText(),
    ...byMacro(() => quantity().notNull()),
    measures: jsonb().$type<Measure[]>().notNull(),
    /** Other names, separated by semicolons. Searched but not displayed. */
    aliases: text(),
    terms: tsvector().notNull(),
    /** The query-independent part of the search cost. Lower ranks first. */
    baseCost: real().notNull(),
    updatedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    index('catalogue_foods_by_gtin')
      .on(table.gtin)
      .where(sql`${table.gtin} is not null`),
    // Separate indexes keep the generic search independent of the product count.
    index('catalogue_generic_foods_by_term')
      .using('gin', table.terms)
      .where(sql`${table.gtin} is null`),
    index('catalogue_products_by_term')
      .using('gin', table.terms)
      .where(sql`${table.gtin} is not null`),
  ],
);

/** The alphabetic terms of all foods, for spelling correction. */
export const catalogueTerms = pgTable('catalogue_terms', {
  term: byteOrderedText().primaryKey(),
});

export type CatalogueRow = typeof catalogueFoods.$inferSelect;
