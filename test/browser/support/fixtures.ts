import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { Change } from '@domain/records';
import {
  connectToServer,
  generateClientHeaders,
  signInOverApi,
  type ApiClient,
  type TestServer,
} from '../../support/apiClient';
import { buildGoalRecord } from '../../support/records';
import { createAppDriver, type AppDriver } from './appDriver';

export { expect };

/** The addresses and settings of the server that globalSetup started. */
export const getServerConfig = () => JSON.parse(process.env.TEST_SERVER);

// Chromium logs every failed request as a console error, and many tests cause one deliberately.
const EXPECTED_NETWORK_ERROR =
  /^Failed to load resource: (?:net::ERR_|the server responded with a status of (?:4|503))/;

interface Fixtures {
  server: TestServer;
  /** Fails the test if a page of `context` throws or logs a console error. */
  watchConsole(context: BrowserContext): void;
  app: AppDriver;
  /** Signs `app` in to a new account that has a 150/200/60 daily goal and `records`. */
  signInWithRecords(records?: Change[]): Promise<ApiClient>;
  /** Signs `account` in inside a separate browser context. */
  openSecondDevice(
    account: ApiClient,
    options?: BrowserContextOptions,
  ): Promise<AppDriver>;
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getServerConfig().url),
  extraHTTPHeaders: ({}, provide) => provide(generateClientHeaders()),
  server: ({}, provide) => provide(connectToServer(getServerConfig())),

  async watchConsole({}, provide) {
    const errors = [];
    await provide(context => {
      context.on('weberror', event => errors.push(event.error().stack));
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !EXPECTED_NETWORK_ERROR.test(message.text())
        )
          errors.push(message.text());
      });
    });
    expect(errors).toEqual([]);
  },

  async app({ page, server, watchConsole }, provide) {
    watchConsole(page.context());
    await provide(createAppDriver(page, server));
  },

  signInWithRecords: ({ app, server }, provide) =>
    provide(async (records = []) => {
      const account = await signInOverApi(server);
      await account.pushChanges([buildGoalRecord(), ...records]);
      await app.signIn(account.email);
      await expect(app.dayTotals).toBeVisible();
      return account;
    }),

  async openSecondDevice({ browser, server, watchConsole }, provide) {
    const contexts = [];
    await provide(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context);
      const app = createAppDriver(await context.newPage(), server);
      await app.signIn(account.email);
      await expect(app.dayTotals).toBeVisible();
      return app;
    });
    for (const context of contexts) await context.close();
  },
});
