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
import { compileTrustedProxies, type Settings } from './settings';

const SWEEP_INTERVAL_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 10_000;
/** Longer than a proxy's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface ServerOptions {
  purchaseVerifier: PurchaseVerifier | null;
  /** The directory of the built web app, when this process serves it. */
  webRoot: string | null;
}

export async function startServer(settings: Settings, options: ServerOptions) {
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await openDatabase(settings.DATABASE_URL, loadStarterFoods);
  const feed = await listenForChanges(settings.DATABASE_URL);
  const closing = new AbortController();
  // Each waiting device listens for it.
  setMaxListeners(0, closing.signal);
  const isProxy = compileTrustedProxies(settings.TRUSTED_PROXIES);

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

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(settings.PORT, settings.HOST), 'listening').catch(
    () => {
      throw new SetupError(
        `Can’t listen on ${settings.HOST}:${settings.PORT}: set HOST and PORT to a free address.`,
      );
    },
  );
  const url = `http://${settings.HOST}:${(server.address() as AddressInfo).port}`;
  log.info(`Gramsmith is listening at ${url}`);

  const runSweep = () =>
    sweepExpired(database.db, Date.now()).catch((error: unknown) =>
      log.warn(describeError(error), 'sweep failed'),
    );
  let latestSweep = runSweep();
  const sweepTimer = setInterval(() => {
    latestSweep = runSweep();
  }, SWEEP_INTERVAL_MS);

  async function close() {
    clearInterval(sweepTimer);
    closing.abort();
    // A keep-alive connection would otherwise stay open after its last response.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const graceTimer = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    );
    await Promise.all([once(server.close(), 'close'), latestSweep]);
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
    await Promise.all([feed.close(), database.close()]);
  }

  return { url, db: database.db, close };
}
