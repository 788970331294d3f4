import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SetupError } from '../../command';
import type { Session } from '../../db/database';
import { FOOD_SOURCES } from '../sources';
import { downloadFile, isUrl, listInputFiles } from './inputFiles';
import { readSource } from './readSource';
import {
  writeFoods,
  type ImportSummary,
  type WriteOptions,
} from './writeFoods';

interface ImportOptions extends WriteOptions {
  onNotice?: (message: string) => void;
}

/** Adds or refreshes a source from `locations`: files, directories or URLs. */
export async function importFoods(
  session: Session,
  sourceName: string,
  locations: string[],
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const source = FOOD_SOURCES.get(sourceName);
  if (!source) throw new SetupError(`Unknown food source “${sourceName}”.`);

  const downloadDirectories: string[] = [];
  try {
    const paths: string[] = [];
    for (const location of locations) {
      if (isUrl(location)) {
        options.onNotice?.(`Downloading ${location}`);
        const directory = await mkdtemp(join(tmpdir(), 'gramsmith-download-'));
        downloadDirectories.push(directory);
        paths.push(await downloadFile(location, directory, options.signal));
      } else {
        paths.push(...(await listInputFiles(location)));
      }
    }
    const foods = readSource(source, paths, options.onNotice);
    return await writeFoods(session, sourceName, foods, options);
  } finally {
    for (const directory of downloadDirectories)
      await rm(directory, { recursive: true });
  }
}
