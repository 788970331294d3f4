import { eq, sql } from 'drizzle-orm';
import type { RecordType } from '@domain/records';
import type { Database } from '../database';
import { logEntries } from '../schema/records';
import { RECORD_TABLES } from './recordTables';

/**
 * The ids of all live records of `type`: entries by date and creation time,
 * others by id. One query fixes the order, so a concurrent edit can't move a
 * record between export pages.
 */
export async function listExportIds(
  db: Database,
  userId: string,
  type: RecordType,
): Promise<string[]> {
  const table = RECORD_TABLES[type];
  const sortColumns =
    type === 'logEntry'
      ? [logEntries.date, logEntries.createdAt, table.id]
      : [table.id];
  const [row] = await db
    .select({
      ids: sql<
        string[] | null
      >`json_agg(${table.id} order by ${sql.join(sortColumns, sql`, `)})`,
    })
    .from(table)
    .where(eq(table.userId, userId));
  return row?.ids ?? [];
}
