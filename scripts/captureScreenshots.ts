import type { Browser } from '@playwright/test';
import { startReleasePreview, type Site } from '../dev/server/releasePreview';
import { runCommand } from '../server/command';
import {
  createAppDriver,
  type AppDriver,
} from '../test/browser/support/appDriver';
import { connectToServer, signInOverApi } from '../test/support/apiClient';
import {
  CHICKEN,
  EGG,
  OATS,
  RICE,
  serveByAmount,
  serveByDriver,
  YOGURT,
} from '../test/support/foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  buildGoalRecord,
  buildThreeSlots,
} from '../test/support/records';

const OUTPUT_DIRECTORY = 'docs/images';
const SALMON_NAME = 'Fish, salmon, Atlantic, farmed, cooked, dry heat';
/** Long enough for a press ripple to fade. */
const ANIMATION_DELAY_MS = 800;

function buildSampleRecords() {
  const { records, breakfastId, lunchId } = buildThreeSlots();
  const breakfast = [
    serveByAmount(OATS, 60),
    serveByAmount(YOGURT, 170),
    serveByAmount(EGG, 2, 'egg'),
  ];
  const lunch = [
    serveByDriver(CHICKEN, 'protein', 40),
    serveByDriver(RICE, 'carb', 60),
  ];
  return [
    buildGoalRecord(),
    buildDriverMealRecord(),
    ...records,
    ...breakfast.map(portion =>
      buildEntryRecord(portion, { slotId: breakfastId }),
    ),
    ...lunch.map(portion => buildEntryRecord(portion, { slotId: lunchId })),
  ];
}

async function openSampleAccount(
  browser: Browser,
  site: Site,
  viewport: { width: number; height: number },
) {
  const server = connectToServer(site);
  const account = await signInOverApi(server);
  await account.pushChanges(buildSampleRecords());
  const app = createAppDriver(
    await browser.newPage({
      baseURL: site.url,
      viewport,
      deviceScaleFactor: 1.5,
    }),
    server,
  );
  await app.signIn(account.email);
  await app.dayTotals.waitFor();
  return app;
}

async function saveScreenshot({ page }: AppDriver, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function capturePhoneScreens(app: AppDriver) {
  await saveScreenshot(app, 'today');

  await app.clickButton('Add food to Dinner');
  await app.fillFields({ 'Search foods': 'atlantic salmon 40p' });
  await app.getRow(SALMON_NAME).waitFor();
  await saveScreenshot(app, 'food-search');

  await app.getRow(SALMON_NAME).click();
  await saveScreenshot(app, 'food-detail');

  await app.page.goto('/meals');
  await app.getRow('Prep A').click();
  await app.clickButton('Fit to goal');
  await saveScreenshot(app, 'meal-builder');
}

runCommand(async () => {
  const { site, browser, closePreview } = await startReleasePreview();
  try {
    await capturePhoneScreens(
      await openSampleAccount(browser, site, { width: 390, height: 844 }),
    );
    await saveScreenshot(
      await openSampleAccount(browser, site, { width: 1280, height: 800 }),
      'today-desktop',
    );
  } finally {
    await closePreview();
  }
});
