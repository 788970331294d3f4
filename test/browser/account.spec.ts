import { readFile } from 'node:fs/promises';
import { CHICKEN, serveByAmount } from '../support/foods';
import { buildEntryRecord, getRelativeDay } from '../support/records';
import { expect, test } from './support/fixtures';

let account;

test.beforeEach(async ({ app, signInWithRecords }) => {
  account = await signInWithRecords([
    buildEntryRecord(serveByAmount(CHICKEN, 100)),
  ]);
  await app.openTab('Profile');
});

async function downloadExport(app, rowTitle) {
  const download = app.page.waitForEvent('download');
  await app.getRow(rowTitle).click();
  return readFile(await (await download).path(), 'utf8');
}

test('the log downloads as CSV with a row per food', async ({ app }) => {
  expect(await downloadExport(app, 'Export my log')).toContain(
    `${getRelativeDay(0)},Other,"${CHICKEN.name}",,100,g,31,0,3.6,156`,
  );
});

test('the CSV starts with a byte order mark, so Excel reads it as UTF-8', async ({
  app,
}) => {
  expect(await downloadExport(app, 'Export my log')).toMatch(/^\ufeffDate,/);
});

test('the account downloads as JSON', async ({ app }) => {
  const { records } = JSON.parse(
    await downloadExport(app, 'Export everything'),
  );

  expect(records.map(record => record.type)).toEqual(['dailyGoal', 'logEntry']);
});

test('deleting the account returns every device to Sign in', async ({
  app,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice(account);
  await app.clickButton('Delete account');
  await app.clickButton('Delete everything');

  for (const device of [app, secondDevice])
    await expect(
      device.getText('Your account has been deleted.'),
    ).toBeVisible();
});

test('signing out with unsynced changes warns first', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.getRadio('ounces').click();
  await app.clickButton('Sign out');

  await expect(app.getDialog('Not everything has synced')).toContainText(
    '1 change on this device',
  );
});

test('a sign-out made offline still applies after reconnecting', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.clickButton('Sign out');
  await app.getHeading('Sign in').waitFor();
  await context.setOffline(false);
  await app.page.reload();

  await expect(app.getHeading('Sign in')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
});
