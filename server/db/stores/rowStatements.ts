import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import { users } from '../schema/accounts';
import { versions } from '../schema/records';

export type RecordTable = PgTable & { userId: PgColumn; id: PgColumn };

export const ofUser = (table: { userId: PgColumn }) =>
  eq(table.userId, sql.placeholder('userId'));

export const amongIds = (column: PgColumn) =>
  sql`${column} = any(${sql.placeholder('ids')})`;

type Inserter = Pick<NodePgDatabase, 'insert'>;

/** The rows are one JSON parameter, so one prepared statement fits any row count. */
export function insertRows(
  db: Inserter,
  table: PgTable,
  parameterName = 'rows',
) {
  const columns = Object.entries(getTableColumns(table)).map(
    ([field, column]) =>
      sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return db
    .insert(table)
    .select(
      sql`select * from jsonb_to_recordset(${sql.placeholder(parameterName)}) as input(${sql.join(columns, sql`, `)})`,
    );
}

function upsertRows(
  db: Inserter,
  table: PgTable,
  keyColumns: PgColumn[],
  parameterName?: string,
) {
  const assignments = Object.entries(getTableColumns(table))
    .filter(([, column]) => !keyColumns.includes(column))
    .map(
      ([field]) =>
        [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`] as const,
    );
  return insertRows(db, table, parameterName).onConflictDoUpdate({
    target: keyColumns,
    set: Object.fromEntries(assignments),
  });
}

/** Starts a statement that also stores `versionRows` and `counter`, which saves a round trip. */
function includeVersionUpdate(db: NodePgDatabase) {
  const keyColumns = [versions.userId, versions.id, versions.type];
  const upsertVersions = upsertRows(db, versions, keyColumns, 'versionRows');
  const updateCounter = db
    .update(users)
    .set({ counter: sql`${sql.placeholder('counter')}` })
    .where(eq(users.id, sql.placeholder('userId')));
  return db.with(
    db.$with('upserted_versions').as(upsertVersions),
    db.$with('updated_counter').as(updateCounter),
  );
}

export function prepareRowStatements(db: NodePgDatabase, table: RecordTable) {
  const name = getTableName(table);
  const isRequested = and(ofUser(table), amongIds(table.id));
  const data = omit(getTableColumns(table), ['userId', 'id']);
  const writer = includeVersionUpdate(db);
  return {
    get: db
      .select({ id: table.id, data })
      .from(table)
      .where(isRequested)
      .prepare(`get_${name}`),
    put: upsertRows(writer, table, [table.userId, table.id]).prepare(
      `put_${name}`,
    ),
    remove: writer.delete(table).where(isRequested).prepare(`remove_${name}`),
  };
}
