import { once, setMaxListeners } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { pino } from 'pino';
import proxyAddress from 'proxy-addr';
import { createApp } from './app';
import { SetupError } from './command';
import { openDatabase } from './db/database';
import { describeError } from './db/errors';
import { createPostgresStores } from './db/stores';
import { listenForChanges } from './db/stores/changeFeed';
import { sweepExpired } from './db/sweep';
import { loadStarterFoods } from './foods/starter';
import { webAppRoutes } from './http/webApp';
import { createSmtpMailer } from './mailer';
import type { PurchaseVerifier } from './services';
import type { Settings } from './settings';

const SWEEP_EVERY_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

export interface ServerOptions {
  purchaseVerifier: PurchaseVerifier | null;
  /** The folder of the built web app, when this process serves it. */
  webRoot: string | null;
}

export async function startServer(settings: Settings, options: ServerOptions) {
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await openDatabase(settings.DATABASE_URL, loadStarterFoods);
  const feed = await listenForChanges(settings.DATABASE_URL);
  const closing = new AbortController();
  // Each waiting device listens for it.
  setMaxListeners(0, closing.signal);
  const isProxy = proxyAddress.compile(
    settings.TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean),
  );

  const app = createApp({
    stores: createPostgresStores(database.db, feed),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    purchaseVerifier: options.purchaseVerifier,
    authSecret: settings.AUTH_SECRET,
    now: Date.now,
    clientAddress: (context: Context<{ Bindings: HttpBindings }>) =>
      proxyAddress(context.env.incoming, isProxy),
    log,
    closing: closing.signal,
  });
  if (options.webRoot) app.route('/', webAppRoutes(options.webRoot));

  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(settings.PORT, settings.HOST), 'listening').catch(
    () => {
      throw new SetupError(
        `Can’t listen on ${settings.HOST}:${settings.PORT}: set HOST and PORT to a free address.`,
      );
    },
  );
  const url = `http://${settings.HOST}:${(server.address() as AddressInfo).port}`;
  log.info(`Gramsmith is listening at ${url}`);

  const sweeper = setInterval(() => {
    sweepExpired(database.db, Date.now()).catch((error: unknown) =>
      log.warn(describeError(error), 'sweep failed'),
    );
  }, SWEEP_EVERY_MS);

  async function close() {
    clearInterval(sweeper);
    closing.abort();
    // A connection kept alive would otherwise outstay its last reply.
    const drain = setInterval(() => server.closeIdleConnections(), 50);
    const cutOff = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    );
    await once(server.close(), 'close');
    clearInterval(drain);
    clearTimeout(cutOff);
    await Promise.all([feed.close(), database.close()]);
  }

  return { url, db: database.db, close };
}
