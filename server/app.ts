import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { accountRoutes } from './account/routes';
import { createAccessTokens } from './auth/accessTokens';
import { requireAccount } from './auth/requireAccount';
import { authRoutes } from './auth/routes';
import { foodRoutes } from './foods/routes';
import { answerFailure, ApiError } from './http/failures';
import { limitBody, logRequests, securityHeaders } from './http/guards';
import type { ServerServices } from './services';
import { subscriptionRoutes } from './subscription/routes';
import { syncRoutes } from './sync/routes';

export function createApp(services: ServerServices) {
  const accessTokens = createAccessTokens(services);
  const signedIn = requireAccount(services, accessTokens);
  const app = new Hono();

  app.use(logRequests(services.log), securityHeaders, compress(), limitBody);
  app.use((context, next) => {
    context.header('Cache-Control', 'no-store');
    return next();
  });
  app.onError(answerFailure(services.log));
  app.notFound(() => {
    throw new ApiError(
      404,
      'no_such_route',
      'There is nothing at this address',
    );
  });

  app.get('/health', async context => {
    await services.stores.ping();
    return context.json({ status: 'ok' });
  });
  app.route('/auth', authRoutes(services, accessTokens));

  const areas = {
    '/sync': syncRoutes,
    '/foods': foodRoutes,
    '/subscription': subscriptionRoutes,
    '/account': accountRoutes,
  };
  for (const [path, routes] of Object.entries(areas)) {
    app.use(`${path}/*`, signedIn).route(path, routes(services));
  }
  return app;
}
