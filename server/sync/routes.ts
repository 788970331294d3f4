import { Hono } from 'hono';
import { LIMITS } from '@domain/limits';
import { anyText, list, shape } from '@domain/schemas/fields';
import type { SignedIn } from '../auth/requireAccount';
import { readBody } from '../http/input';
import type { ServerServices } from '../services';
import { readCursor } from './cursor';
import { exchange } from './exchange';
import { waitForNews } from './waitForNews';

const syncRequest = shape({
  cursor: anyText().nullable(),
  writes: list(LIMITS.writesPerCall).required(),
});

export const syncRoutes = (services: ServerServices) =>
  new Hono<SignedIn>()
    .post('/', async context => {
      const { cursor, writes } = await readBody(context, syncRequest);
      return context.json(
        await exchange(services, context.var.account, {
          cursor: readCursor(cursor),
          writes,
        }),
      );
    })
    .get('/wait', async context => {
      const hasNews = await waitForNews(
        services,
        context.var.account.id,
        readCursor(context.req.query('cursor')),
        context.req.raw.signal,
      );
      return hasNews ? context.json({}) : context.body(null, 204);
    });
