import { Hono } from 'hono';
import { LIMITS } from '@domain/limits';
import { anyText, list, shape } from '@domain/schemas/fields';
import type { SignedIn } from '../auth/requireAccount';
import { readBody } from '../http/input';
import type { ServerServices } from '../services';
import { readCursor } from './cursor';
import { exchangeChanges } from './exchange';
import { waitForChanges } from './waitForChanges';

const syncRequest = shape({
  cursor: anyText().nullable(),
  writes: list(LIMITS.writesPerCall).required(),
});

export const syncRoutes = (services: ServerServices) =>
  new Hono<SignedIn>()
    .post('/', async context => {
      const { cursor, writes } = await readBody(context, syncRequest);
      const reply = await exchangeChanges(services, context.var.account, {
        cursor: readCursor(cursor),
        writes,
      });
      const json = JSON.stringify(reply);
      return context.body(json, 200, {
        'Content-Type': 'application/json',
        // Without it, the compress middleware would gzip the smallest reply too.
        'Content-Length': String(Buffer.byteLength(json)),
      });
    })
    .get('/wait', async context => {
      const hasChanges = await waitForChanges(
        services,
        context.var.account.id,
        readCursor(context.req.query('cursor')),
        context.req.raw.signal,
      );
      return hasChanges ? context.json({}) : context.body(null, 204);
    });
