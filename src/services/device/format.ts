import type { KeyValueStorage } from '../appServices';
import { PlainError } from '../errors';
import { keyFor } from './layout';
import { writeEntries } from './transaction';

/** Reads one format and returns the values that make it the next. */
export type Migration = (
  storage: KeyValueStorage,
) => Promise<Record<string, string>>;

/** The first takes format 1 to 2, and so on. */
const MIGRATIONS: Migration[] = [];

export const FORMAT = MIGRATIONS.length + 1;
const FORMAT_KEY = keyFor('format');

/**
 * Fills a new storage with `initial`, or brings an older one up to date. A step
 * and its number are one write, so an interrupted upgrade carries on.
 */
export async function prepareStorage(
  storage: KeyValueStorage,
  initial: Record<string, string>,
  migrations = MIGRATIONS,
): Promise<void> {
  const newest = migrations.length + 1;
  const stored = (await storage.getMany([FORMAT_KEY]))[FORMAT_KEY];
  if (!stored)
    return writeEntries(storage, { ...initial, [FORMAT_KEY]: String(newest) });

  let format = Number(stored);
  if (!(format <= newest)) {
    throw new PlainError(
      'Your data was saved by a newer Gramsmith. Update the app to open it.',
    );
  }
  for (const migration of migrations.slice(format - 1)) {
    await writeEntries(storage, {
      ...(await migration(storage)),
      [FORMAT_KEY]: String(++format),
    });
  }
}
