import { ReadableStream as NodeStream } from 'node:stream/web';
import { Hono } from 'hono';
import { EXPORT_FILES, EXPORT_FORMATS } from '@domain/api';
import { choice, shape } from '@domain/schemas/fields';
import type { SignedIn } from '../auth/requireAccount';
import { readQuery } from '../http/input';
import type { ServerServices } from '../services';
import { exportCsv, exportJson } from './export';

const exportQuery = shape({ format: choice(EXPORT_FORMATS).default('json') });
const WRITERS = { json: exportJson, csv: exportCsv };

export const accountRoutes = (services: ServerServices) =>
  new Hono<SignedIn>()
    .get('/export', context => {
      const { format } = readQuery(context, exportQuery);
      const { name, type } = EXPORT_FILES[format];
      const text = NodeStream.from(
        WRITERS[format](services, context.var.account),
      ) as ReadableStream<string>;
      return context.body(text.pipeThrough(new TextEncoderStream()), 200, {
        'Content-Type': `${type}; charset=utf-8`,
        'Content-Disposition': `attachment; filename="${name}"`,
      });
    })
    .delete('/', async context => {
      await services.stores.accounts.remove(context.var.account.id);
      return context.body(null, 204);
    });
