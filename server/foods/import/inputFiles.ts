import { createWriteStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import { SetupError } from '../../command';

const TABLE_FILE_NAME = /^[^.~].*\.(?:csv|tsv|txt|gz|xlsx)$/i;

export const isUrl = (location: string) => /^https?:\/\//i.test(location);

/** Returns the path of the downloaded file. */
export async function downloadFile(
  url: string,
  outputDirectory: string,
  signal?: AbortSignal,
): Promise<string> {
  try {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body)
      throw new Error(`HTTP status ${response.status}`);
    const path = join(
      outputDirectory,
      basename(new URL(url).pathname) || 'download',
    );
    await pipeline(response.body as ReadableStream, createWriteStream(path));
    return path;
  } catch (error) {
    signal?.throwIfAborted();
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new SetupError(`Can’t download ${url}: ${message}.`);
  }
}

/** The file at `location`, or the table files in that directory. */
export async function listInputFiles(location: string): Promise<string[]> {
  const stats = await stat(location).catch(() => {
    throw new SetupError(`Can’t find the file or directory ${location}.`);
  });
  if (!stats.isDirectory()) return [location];

  const fileNames = (await readdir(location)).filter(fileName =>
    TABLE_FILE_NAME.test(fileName),
  );
  if (fileNames.length === 0)
    throw new SetupError(
      `${location} has no .csv, .tsv, .txt, .gz or .xlsx file.`,
    );
  // The first row with an id wins, so the latest of several dated files is read first.
  return fileNames
    .sort()
    .reverse()
    .map(fileName => join(location, fileName));
}
