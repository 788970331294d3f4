import { sql, type SQLWrapper } from 'drizzle-orm';
import { customType, numeric } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Instant } from '@domain/records';

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: stored => (parseTimestamp(stored) as Date).toISOString(),
});

export const quantity = () => numeric({ mode: 'number' });

const each = (columns: SQLWrapper[], test: string) =>
  sql.join(
    columns.map(column => sql`${column} ${sql.raw(test)}`),
    sql` and `,
  );

export const notNegative = (...columns: SQLWrapper[]) => each(columns, '>= 0');

export const aboveZero = (...columns: SQLWrapper[]) => each(columns, '> 0');

export const lengthUpTo = (column: SQLWrapper, most: number) =>
  sql`char_length(${column}) between 1 and ${sql.raw(String(most))}`;
