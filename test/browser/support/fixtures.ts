import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { dayOf, formatDay, shiftDay } from '@domain/days';
import type { Change } from '@domain/records';
import {
  asNewClient,
  signUp,
  siteAt,
  type ApiClient,
} from '../../support/apiClient';
import { goalRecord } from '../../support/records';
import { appOn, type App } from './app';

export { expect };

export const testSite = () => JSON.parse(process.env.TEST_SITE);

export const daysFromToday = (days: number) =>
  shiftDay(dayOf(Date.now()), days);
export const dayLabel = (days: number) =>
  formatDay(daysFromToday(days), 'EEEE d MMMM');

// Chromium itself logs each refused or unanswered request, and many tests cause one.
const NETWORK_LOG =
  /^Failed to load resource: (?:net::ERR_|the server responded with a status of (?:4|503))/;

interface Fixtures {
  watchConsole(context: BrowserContext): void;
  app: App;
  /** Signs `app` in to a new account with a 150/200/60 goal and these records. */
  start(records?: Change[]): Promise<ApiClient>;
  /** Signs the account in on a device of its own. */
  otherDevice(
    account: ApiClient,
    options?: BrowserContextOptions,
  ): Promise<App>;
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(testSite().url),
  extraHTTPHeaders: ({}, use) => use(asNewClient()),

  async watchConsole({}, use) {
    const errors = [];
    await use(context => {
      context.on('weberror', thrown => errors.push(thrown.error().stack));
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
          errors.push(message.text());
      });
    });
    expect(errors).toEqual([]);
  },

  async app({ page, watchConsole }, use) {
    watchConsole(page.context());
    await use(appOn(page, siteAt(testSite())));
  },

  start: ({ app }, use) =>
    use(async (records = []) => {
      const account = await signUp(siteAt(testSite()));
      await account.put([goalRecord(), ...records]);
      await app.signIn(account.email);
      await expect(app.day).toBeVisible();
      return account;
    }),

  async otherDevice({ browser, watchConsole }, use) {
    const contexts = [];
    await use(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context);
      const app = appOn(await context.newPage(), siteAt(testSite()));
      await app.signIn(account.email);
      await expect(app.day).toBeVisible();
      return app;
    });
    for (const context of contexts) await context.close();
  },
});
