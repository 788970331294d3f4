import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { API_PATHS } from '@domain/api';

const HASHED_ASSETS = '/assets/';

/** The built web app. Every screen's address answers with its one page. */
export function webAppRoutes(root: string) {
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono().get(
    '*',
    async (context, next) => {
      await next();
      const lasts =
        context.res.ok && context.req.path.startsWith(HASHED_ASSETS);
      context.header(
        'Cache-Control',
        lasts ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
    serveStatic({ root, precompressed: true }),
    (context, next) => {
      const { path } = context.req;
      const isScreen = !API_PATHS.test(path) && !path.startsWith(HASHED_ASSETS);
      return isScreen ? page(context, next) : next();
    },
  );
}
