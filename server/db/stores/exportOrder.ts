import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { RecordKey, RecordType, Version } from '@domain/records';
import { logEntries } from '../schema/records';
import { RECORD_TABLES } from './recordTables';

interface PageQuery {
  userId: string;
  type: RecordType;
  /** The last record of the previous page. */
  after?: Version;
  limit: number;
}

/** One page of live record keys. Entries sort by date and creation time, other types by id. */
export async function listKeysAfter(
  db: NodePgDatabase,
  { userId, type, after, limit }: PageQuery,
): Promise<RecordKey[]> {
  const table = RECORD_TABLES[type];
  const sortColumns =
    type === 'logEntry'
      ? [logEntries.date, logEntries.createdAt, table.id]
      : [table.id];
  const afterValues =
    after?.type === 'logEntry'
      ? [after.data.date, after.data.createdAt, after.id]
      : [after?.id];
  const rows = await db
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(
      and(
        eq(table.userId, userId),
        after && sql`${sortColumns} > ${afterValues}`,
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit);
  return rows.map(({ id }) => ({ type, id }));
}
