import { ReadableStream as NodeStream } from 'node:stream/web';
import { Hono } from 'hono';
import type { Logger } from 'pino';
import { EXPORT_FILES, EXPORT_FORMATS } from '@domain/api';
import { choice, shape } from '@domain/schemas/fields';
import type { SignedIn } from '../auth/requireAccount';
import { describeError } from '../db/errors';
import { readQuery } from '../http/input';
import type { ServerServices } from '../services';
import { exportCsv, exportJson } from './export';

const exportQuery = shape({ format: choice(EXPORT_FORMATS).default('json') });
const WRITERS = { json: exportJson, csv: exportCsv };

/** A failure aborts the response, so that a client never takes part of a file for all of it. */
async function* encodeChunks(chunks: AsyncIterable<string>, log: Logger) {
  try {
    for await (const chunk of chunks) yield Buffer.from(chunk);
  } catch (error) {
    log.error(describeError(error), 'export failed');
    // The HTTP adapter prints what is thrown, and a query error quotes its parameters.
    throw new Error('The export was aborted');
  }
}

export const accountRoutes = (services: ServerServices) =>
  new Hono<SignedIn>()
    .get('/export', context => {
      const { format } = readQuery(context, exportQuery);
      const { name, type } = EXPORT_FILES[format];
      const chunks = WRITERS[format](services, context.var.account);
      const body = NodeStream.from(encodeChunks(chunks, services.log));
      return context.body(body as ReadableStream, 200, {
        'Content-Type': `${type}; charset=utf-8`,
        'Content-Disposition': `attachment; filename="${name}"`,
      });
    })
    .delete('/', async context => {
      await services.stores.accounts.remove(context.var.account.id);
      return context.body(null, 204);
    });
