import { range } from 'es-toolkit';
import { signInOverApi } from '../support/apiClient';
import { CHICKEN, RICE, serveByAmount } from '../support/foods';
import {
  buildEntryRecord,
  buildFoodRecord,
  buildGoalRecord,
  getRelativeDay,
} from '../support/records';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const buildFoodRecords = () => [CHICKEN, RICE].map(buildFoodRecord);

test('acceptance 11: an entry logged offline reaches a second device within 10 s of reconnecting', async ({
  app,
  context,
  signInWithRecords,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice(
    await signInWithRecords(buildFoodRecords()),
  );
  await context.setOffline(true);
  await app.logFood(CHICKEN.name);
  await expect(app.getText('Offline · 1 change waiting')).toBeVisible();
  await expect(secondDevice.getHeading('Nothing logged yet')).toBeVisible();
  await context.setOffline(false);

  await expect(secondDevice.getRow(CHICKEN.name)).toBeVisible({
    timeout: 10_000,
  });
});

test('entries added to one day on two devices, one of them offline, both survive', async ({
  app,
  context,
  signInWithRecords,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice(
    await signInWithRecords(buildFoodRecords()),
  );
  await context.setOffline(true);
  await app.logFood(CHICKEN.name);
  await secondDevice.logFood(RICE.name);
  await context.setOffline(false);

  for (const device of [app, secondDevice])
    await expect(device.getRegion('Other')).toHaveText(/Chicken.*Rice/);
});

test('two offline tabs share their writes, and upload each once', async ({
  app,
  context,
  server,
  signInWithRecords,
}) => {
  const account = await signInWithRecords(buildFoodRecords());
  const secondTab = createAppDriver(await context.newPage(), server);
  await secondTab.page.goto('/');
  await secondTab.dayTotals.waitFor();
  await context.setOffline(true);
  await Promise.all([app.logFood(CHICKEN.name), secondTab.logFood(RICE.name)]);
  for (const tab of [app, secondTab])
    await tab.expectMacroLabel(
      tab.getRegion('Other'),
      'Protein: actual 33.7 g',
    );
  await context.setOffline(false);

  await expect.poll(() => account.listRecords('logEntry')).toHaveLength(2);
});

test('queued writes survive an expired sign-in and upload after the next one', async ({
  app,
  context,
  signInWithRecords,
}) => {
  const account = await signInWithRecords(buildFoodRecords());
  await context.route('**/sync', route => route.abort());
  await app.logFood(CHICKEN.name);
  await context.clearCookies();
  await app.page.reload();
  await expect(app.getText('Your sign-in has ended')).toBeVisible();
  await context.unrouteAll();
  await app.submitSignInForm(account.email);

  await expect.poll(() => account.listRecords('logEntry')).toHaveLength(1);
});

test('a first sign-in shows progress, not Goal setup, while the goal is on a later page', async ({
  app,
  server,
}) => {
  const account = await signInOverApi(server);
  const entries = range(1_249).map(index =>
    buildEntryRecord(serveByAmount(RICE, 1), {
      date: getRelativeDay(-10 - (index % 10)),
    }),
  );
  await account.pushChanges([...entries, buildGoalRecord()]);
  const secondPageRoute = new Promise(resolve =>
    app.page.route('**/sync', route =>
      route.request().postDataJSON().cursor ? resolve(route) : route.continue(),
    ),
  );
  await app.signIn(account.email);

  await expect(app.getText('80% done')).toBeVisible();
  await (await secondPageRoute).continue();
  await expect(app.dayTotals).toBeVisible();
});

test('a full device store shows an error and keeps earlier entries', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(buildFoodRecords());
  await app.logFood(CHICKEN.name);
  await app.openFoodDetail(RICE.name);
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException(
        'The quota has been exceeded',
        'QuotaExceededError',
      );
    };
  });
  await app.clickButton('Log 100 g');
  await expect(app.getText('Couldn’t save on this device')).toBeVisible();
  await app.page.goto('/');

  await app.expectMacroLabel(app.getRegion('Other'), 'Protein: actual 31 g');
});

test.describe('a write that the server rejected', () => {
  let account;

  test.beforeEach(async ({ app, signInWithRecords }) => {
    account = await signInWithRecords(buildFoodRecords());
    await app.page.route('**/sync', route =>
      route.continue({
        postData: route
          .request()
          .postData()
          .replace('"amount":100', '"amount":-1'),
      }),
    );
    await app.logFood(CHICKEN.name);
    await app.clickButton('1 change not accepted');
    await app.page.unrouteAll();
  });

  test('can be retried', async ({ app }) => {
    await app.clickButton('Retry');

    await expect.poll(() => account.listRecords('logEntry')).toHaveLength(1);
  });

  test('can be discarded', async ({ app }) => {
    await app.clickButton('Discard');
    await app.getHeading('All changes synced').waitFor();
    await app.clickButton('Back');

    await expect(app.getHeading('Nothing logged yet')).toBeVisible();
  });
});
