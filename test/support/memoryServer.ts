import { setMaxListeners } from 'node:events';
import { delay } from 'es-toolkit';
import { pino } from 'pino';
import type { Food } from '@domain/records';
import { standInVerifier } from '../../dev/receipts';
import { createApp } from '../../server/app';
import type { Stores } from '../../server/stores';
import { createMemoryStores } from './memoryStores';

/**
 * The production routes over `stores`, without a socket or an SMTP server.
 * Set `delayMs` or `isFailing` to degrade every request.
 */
export function createInProcessServer(stores: Stores, now: () => number) {
  const codesByEmail = new Map<string, string>();
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const app = createApp({
    stores,
    mailer: {
      async send({ to, text }) {
        codesByEmail.set(to, /\d{8}/.exec(text)?.[0] ?? '');
      },
    },
    purchaseVerifier: standInVerifier,
    authSecret: 'a-secret-for-the-in-memory-test-server',
    now,
    clientAddress: context => context.req.header('X-Forwarded-For') ?? 'local',
    log: pino({ level: 'silent' }, { write() {} }),
    closing: shutdown.signal,
  });

  const server = {
    stores,
    delayMs: 0,
    isFailing: false,
    async fetch(path: string, init?: RequestInit) {
      if (server.delayMs > 0) await delay(server.delayMs);
      if (server.isFailing)
        throw new TypeError(
          'fetch failed: the in-memory server has isFailing set',
        );
      return app.request(path, init);
    },
    getSignInCode: async (email: string) => codesByEmail.get(email) ?? '',
    close: () => shutdown.abort(),
  };
  return server;
}

interface MemoryServerOptions {
  catalogueFoods?: Food[];
  now?: () => number;
}

export const createMemoryServer = ({
  catalogueFoods = [],
  now = () => Date.now(),
}: MemoryServerOptions = {}) =>
  createInProcessServer(createMemoryStores(catalogueFoods), now);

export type MemoryServer = ReturnType<typeof createMemoryServer>;
