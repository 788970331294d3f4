import { closeOnSignal, runCommand, SetupError } from '../command';
import { migrateDatabase, withSession } from '../db/database';
import { readDatabaseUrl } from '../settings';
import { importWithProgress } from './import/consoleImport';
import { FOOD_SOURCES } from './sources';

const USAGE = `Usage: npm run foods:import -- <source> <file, directory or URL>...
Sources: ${[...FOOD_SOURCES.keys()].join(', ')}`;

runCommand(async () => {
  const [sourceName = '', ...locations] = process.argv.slice(2);
  if (!FOOD_SOURCES.has(sourceName) || locations.length === 0)
    throw new SetupError(USAGE);
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);

  const interruption = new AbortController();
  closeOnSignal(async () =>
    interruption.abort(
      new SetupError(
        'Interrupted. The foods imported so far are kept: run the command again to finish.',
      ),
    ),
  );
  await withSession(databaseUrl, session =>
    importWithProgress(session, sourceName, locations, interruption.signal),
  );
});
