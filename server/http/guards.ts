import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Logger } from 'pino';
import { LIMITS } from '@domain/limits';
import { ApiError } from './failures';

const SELF = "'self'";
const NONE = "'none'";

export const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // The barcode decoder is WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    // react-native-web builds its style sheet in the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
  xFrameOptions: 'DENY',
  permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
});

function refuseBody(): never {
  throw new ApiError(413, 'too_large', 'A body is at most 2 MB');
}

const limitStreamedBody = bodyLimit({
  maxSize: LIMITS.bodyBytes,
  onError: refuseBody,
});

/** `bodyLimit` wraps every request in a web stream, so it runs only for a body of unknown length. */
export const limitBody: MiddlewareHandler = (context, next) => {
  const contentLength = context.req.header('Content-Length');
  if (Number(contentLength) > LIMITS.bodyBytes) refuseBody();
  return contentLength || context.req.method === 'GET'
    ? next()
    : limitStreamedBody(context, next);
};

/** Logs the route's pattern, never its address: that holds search words and barcodes. */
export const logRequests =
  (log: Logger): MiddlewareHandler =>
  async (context, next) => {
    const started = performance.now();
    await next();
    log.info({
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      ms: Math.round(performance.now() - started),
    });
  };
