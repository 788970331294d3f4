import { closeOnSignal, runCommand, SetupError } from '../command';
import { migrateDatabase, withSession } from '../db/database';
import { isOutage } from '../db/errors';
import { readDatabaseUrl } from '../settings';
import { importWithProgress } from './import/consoleImport';
import { FOOD_SOURCES } from './sources';

const USAGE = `Usage: npm run foods:import -- <source> <file, directory or URL>...
Sources: ${[...FOOD_SOURCES.keys()].join(', ')}`;
const RESUME_ADVICE =
  'The foods imported so far are kept: run the command again to finish.';

runCommand(async () => {
  const [sourceName = '', ...locations] = process.argv.slice(2);
  if (!FOOD_SOURCES.has(sourceName) || locations.length === 0)
    throw new SetupError(USAGE);
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);

  const interruption = new AbortController();
  closeOnSignal(async () =>
    interruption.abort(new SetupError(`Interrupted. ${RESUME_ADVICE}`)),
  );
  await withSession(databaseUrl, session =>
    importWithProgress(session, sourceName, locations, interruption.signal),
  ).catch((error: unknown) => {
    throw isOutage(error)
      ? new SetupError(`PostgreSQL became unavailable. ${RESUME_ADVICE}`)
      : error;
  });
});
