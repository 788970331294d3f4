import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

export type RecordTable = PgTable & { userId: PgColumn; id: PgColumn };

export const ofUser = (table: { userId: PgColumn }) =>
  eq(table.userId, sql.placeholder('userId'));

export const amongIds = (column: PgColumn) =>
  sql`${column} = any(${sql.placeholder('ids')})`;

/** Rows travel as one JSON parameter, so one prepared statement fits any number. */
export function insertRows(db: NodePgDatabase, table: PgTable) {
  const columns = Object.entries(getTableColumns(table)).map(
    ([field, column]) =>
      sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return db
    .insert(table)
    .select(
      sql`select * from jsonb_to_recordset(${sql.placeholder('rows')}) as sent(${sql.join(columns, sql`, `)})`,
    );
}

export function upsertRows(
  db: NodePgDatabase,
  table: PgTable,
  key: PgColumn[],
) {
  const replaced = Object.entries(getTableColumns(table))
    .filter(([, column]) => !key.includes(column))
    .map(
      ([field]) =>
        [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`] as const,
    );
  return insertRows(db, table).onConflictDoUpdate({
    target: key,
    set: Object.fromEntries(replaced),
  });
}

export function prepareRowStatements(db: NodePgDatabase, table: RecordTable) {
  const name = getTableName(table);
  const isRequested = and(ofUser(table), amongIds(table.id));
  const data = omit(getTableColumns(table), ['userId', 'id']);
  return {
    get: db
      .select({ id: table.id, data })
      .from(table)
      .where(isRequested)
      .prepare(`get_${name}`),
    put: upsertRows(db, table, [table.userId, table.id]).prepare(`put_${name}`),
    remove: db.delete(table).where(isRequested).prepare(`remove_${name}`),
  };
}
