import { Hono } from 'hono';
import { FOOD_NOT_FOUND } from '@domain/api';
import { gtinsToTry, isBarcode } from '@domain/barcodes';
import { LIMITS } from '@domain/limits';
import { shape, text } from '@domain/schemas/fields';
import type { SignedIn } from '../auth/requireAccount';
import { ApiError, badRequest } from '../http/failures';
import { readQuery } from '../http/input';
import type { ServerServices } from '../services';

const searchQuery = shape({ q: text(LIMITS.query).defined() });

export const foodRoutes = ({ stores: { catalogue } }: ServerServices) =>
  new Hono<SignedIn>()
    .get('/search', async context => {
      const { q } = readQuery(context, searchQuery);
      return context.json({ foods: await catalogue.search(q) });
    })
    .get('/barcode/:code', async context => {
      const code = context.req.param('code');
      if (!isBarcode(code))
        throw badRequest('code must be 8, 12, 13 or 14 digits');
      const food = await catalogue.findByBarcode(gtinsToTry(code));
      if (!food)
        throw new ApiError(404, FOOD_NOT_FOUND, 'No food has this barcode');
      return context.json({ food });
    })
    .get('/sources', async context =>
      context.json({ sources: await catalogue.sources() }),
    );
