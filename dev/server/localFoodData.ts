import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { SetupError } from '../../server/command';
import type { Session } from '../../server/db/database';
import { importWithProgress } from '../../server/foods/import/consoleImport';
import { FOOD_SOURCES } from '../../server/foods/sources';

/** The sources that have a subdirectory of their name in `dataDirectory`. */
export const findLocalSources = (dataDirectory: string) =>
  [...FOOD_SOURCES.keys()]
    .map(name => ({ name, directory: join(dataDirectory, name) }))
    .filter(({ directory }) => existsSync(directory));

/** Imports each local source once. An interrupted or failed import runs again on the next call. */
export async function loadLocalSources(
  session: Session,
  dataDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  const sources = findLocalSources(dataDirectory);
  if (sources.length === 0)
    console.error(
      `FOOD_DATA_DIR (${dataDirectory}) has none of these directories: ${[...FOOD_SOURCES.keys()].join(', ')}.`,
    );
  await session.execute(
    'create table if not exists dev_completed_imports (source text primary key)',
  );
  for (const { name, directory } of sources) {
    const { rowCount } = await session.execute(
      sql`select from dev_completed_imports where source = ${name}`,
    );
    if (rowCount) continue;
    try {
      await importWithProgress(session, name, [directory], signal);
      await session.execute(
        sql`insert into dev_completed_imports values (${name}) on conflict do nothing`,
      );
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof SetupError)) throw error;
      console.error(`${name}: ${error.message}`);
    }
  }
}
