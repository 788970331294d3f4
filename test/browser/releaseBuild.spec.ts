import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildWebApp } from '../../dev/server/buildWebApp';
import { startDevServer } from '../../dev/server/devServer';
import { CHICKEN } from '../support/foods';
import { buildFoodRecord } from '../support/records';
import { test as base, expect, getServerConfig } from './support/fixtures';

const BUILD_TIMEOUT_MS = 300_000;

/** Serves the web/ entry, which has the service worker and no stand-ins. */
const test = base.extend({
  releaseBuild: [
    async ({}, provide) => {
      const webApp = await buildWebApp('web');
      const server = await startDevServer(
        getServerConfig().settings,
        webApp.root,
      );
      await provide({ url: server.url, directory: webApp.root });
      await server.close();
      await webApp.remove();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  baseURL: ({ releaseBuild }, provide) => provide(releaseBuild.url),
});

// One worker runs the whole file, so the app is built once.
test.describe.configure({ mode: 'default' });

const waitForServiceWorker = page =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );

async function replaceInFile(filePath, pattern, replacement) {
  await writeFile(
    filePath,
    (await readFile(filePath, 'utf8')).replace(pattern, replacement),
  );
}

test('the app opens and logs without a network', async ({
  app,
  context,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await waitForServiceWorker(app.page);
  await context.setOffline(true);
  await app.page.reload();
  await app.logFood(CHICKEN.name);
  await app.page.reload();

  await expect(app.getRow(CHICKEN.name)).toBeVisible();
});

test('the web app manifest is valid and its icons load', async ({
  app,
  context,
  request,
}) => {
  await app.page.goto('/');
  const devTools = await context.newCDPSession(app.page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Gramsmith', display: 'standalone' });
  for (const { src } of manifest.icons)
    expect((await request.get(src)).headers()['content-type']).toBe(
      'image/png',
    );
});

test('a new version loads on return to the foreground', async ({
  app,
  releaseBuild,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await waitForServiceWorker(app.page);
  await app.page.reload();
  await app.dayTotals.waitFor();
  await replaceInFile(
    join(releaseBuild.directory, 'index.html'),
    '<html',
    '<html data-version="2"',
  );
  await replaceInFile(
    join(releaseBuild.directory, 'sw.js'),
    /(url:"index.html",revision:")\w+/,
    '$1v2',
  );

  await expect(async () => {
    await app.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await expect(app.page.locator('html')).toHaveAttribute(
      'data-version',
      '2',
      { timeout: 2_000 },
    );
  }).toPass();
});

test('the Paywall lists both plans and says that purchases are unavailable', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.page.goto('/premium');

  await expect(app.page.getByRole('radio')).toHaveText([/Monthly/, /Yearly/]);
  await expect(app.getText('can’t take purchases')).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeHidden();
});
