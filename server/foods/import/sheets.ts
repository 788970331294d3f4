import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { SetupError } from '../../command';

export interface TextFormat {
  /** Defaults to UTF-8. */
  encoding?: string;
  /** With this delimiter, the publisher leaves quote characters unescaped. */
  unquotedDelimiter?: string;
}

/** A worksheet, or a text file split on one candidate delimiter. */
export interface Sheet {
  fileName: string;
  firstRows: string[][];
  readChunks(): AsyncIterable<string[][]> | Iterable<string[][]>;
}

const DELIMITERS = ['^', '\t', ';', '|', ','];
const PREVIEW_ROW_COUNT = 50;
const CHUNK_SIZE = 64 * 1024;
const SIGNATURES = { gzip: '1f8b', zip: '504b' };
const QUOTED_CELL = /^"((?:[^"]|"")*)"$/;

function createReadError(path: string, error: unknown): SetupError {
  const { code, message } = error as NodeJS.ErrnoException;
  const reason =
    code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? 'it is not UTF-8 text. Save it as “CSV UTF-8” or .xlsx'
      : message;
  return new SetupError(`Can’t read ${basename(path)}: ${reason}.`);
}

async function* readText(path: string, isGzip: boolean, encoding = 'utf-8') {
  const file = createReadStream(path);
  // A pipeline error destroys the last stream, so the loop below throws it.
  const bytes = isGzip
    ? pipeline(file, createGunzip({ chunkSize: CHUNK_SIZE }), () => {})
    : file;
  const decoder = new TextDecoder(encoding, { fatal: true });
  // CRLF becomes an empty row, which is ignored, so line ends can be mixed.
  for await (const chunk of bytes)
    yield decoder.decode(chunk, { stream: true }).replaceAll('\r', '\n');
}

const unquoteCell = (cell: string) =>
  cell.startsWith('"')
    ? (QUOTED_CELL.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell)
    : cell;

/** Streams rows in chunks, and pauses `text` while the consumer is busy. */
function parseDelimitedText(
  path: string,
  text: Readable,
  delimiter: string,
  isUnquoted: boolean,
): AsyncIterable<string[][]> {
  const chunks = new Readable({ objectMode: true, read: () => text.resume() });
  chunks.on('close', () => text.destroy());
  const reportError = (error: unknown) =>
    chunks.destroy(createReadError(path, error));
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: isUnquoted,
    chunk({ data, errors }) {
      // An error past the last row is in a partial row that the next chunk completes.
      const malformedRow = errors.map(({ row = 0 }) => data[row]).find(Boolean);
      if (malformedRow) {
        const start = malformedRow.join(delimiter).slice(0, 40);
        reportError(new Error(`unbalanced quotes in the row “${start}…”`));
        return;
      }
      const rows = isUnquoted ? data.map(row => row.map(unquoteCell)) : data;
      if (!chunks.push(rows)) text.pause();
    },
    complete: () => chunks.push(null),
    error: reportError,
  });
  return chunks;
}

async function openTextFile(
  path: string,
  isGzip: boolean,
  { encoding, unquotedDelimiter }: TextFormat,
): Promise<Sheet[]> {
  let preview = '';
  for await (const text of readText(path, isGzip, encoding)) {
    preview += text;
    if (preview.length >= CHUNK_SIZE) break;
  }
  return DELIMITERS.map(delimiter => ({
    fileName: basename(path),
    firstRows: Papa.parse<string[]>(preview, {
      delimiter,
      newline: '\n',
      preview: PREVIEW_ROW_COUNT,
    }).data,
    readChunks: () =>
      parseDelimitedText(
        path,
        Readable.from(readText(path, isGzip, encoding)),
        delimiter,
        delimiter === unquotedDelimiter,
      ),
  }));
}

async function openWorkbook(path: string): Promise<Sheet[]> {
  return (await readWorkbook(path)).map(({ data }) => {
    const rows = data.map(row => row.map(cell => String(cell ?? '')));
    return {
      fileName: basename(path),
      firstRows: rows.slice(0, PREVIEW_ROW_COUNT),
      readChunks: () => [rows],
    };
  });
}

/** Opens an .xlsx workbook, or delimited text that may be gzipped. */
export async function openSheets(
  path: string,
  format: TextFormat,
): Promise<Sheet[]> {
  try {
    const firstBytes = await buffer(createReadStream(path, { end: 1 }));
    const signature = firstBytes.toString('hex');
    return signature === SIGNATURES.zip
      ? await openWorkbook(path)
      : await openTextFile(path, signature === SIGNATURES.gzip, format);
  } catch (error) {
    throw createReadError(path, error);
  }
}
