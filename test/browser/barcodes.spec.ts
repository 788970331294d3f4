import { buildFood, buildMacros } from '../support/foods';
import { buildFoodRecord } from '../support/records';
import { test } from './support/cameraFixtures';
import { CAMERA_BARCODE, CAMERA_PRODUCT_NAME } from './support/fakeCamera';
import { expect } from './support/fixtures';

const UNKNOWN_BARCODE = '2999999999991';

async function openScanner(app) {
  await app.clickButton('Add food');
  await app.clickButton('Scan a barcode');
}

async function lookUpTypedBarcode(app, digits) {
  await openScanner(app);
  await app.fillFields({ 'Barcode digits': digits });
  await app.clickButton('Look up');
}

test('scanning and logging one code twice gives one food and two entries', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  for (let scanCount = 1; scanCount <= 2; scanCount++) {
    await openScanner(app);
    await app.clickButton('Log 100 g');
    await expect(app.getRow(CAMERA_PRODUCT_NAME)).toHaveCount(scanCount);
  }
  await app.clickButton('Add food');

  await expect(app.getRow(CAMERA_PRODUCT_NAME)).toHaveCount(1);
});

test('one scan opens one screen', async ({ app, signInWithRecords }) => {
  await signInWithRecords();
  await openScanner(app);
  await app.getHeading(CAMERA_PRODUCT_NAME).waitFor();
  await app.clickButton('Back');

  await expect(app.getField('Search foods')).toBeVisible();
});

test('the camera stops when the scanner closes', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  const tracks = await app.page.evaluateHandle(() => {
    const playedTracks = [];
    document.addEventListener(
      'play',
      event => playedTracks.push(...event.target.srcObject.getTracks()),
      true,
    );
    return playedTracks;
  });
  await openScanner(app);
  await app.getHeading(CAMERA_PRODUCT_NAME).waitFor();

  expect(
    await tracks.evaluate(all => all.map(track => track.readyState)),
  ).toEqual(['ended']);
});

test('the user’s own food takes precedence over the database product', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildFoodRecord(
      buildFood('My bar', buildMacros(30, 30, 10), { barcode: CAMERA_BARCODE }),
    ),
  ]);
  await openScanner(app);

  await expect(app.getHeading('My bar')).toBeVisible();
});

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('acceptance 9: an unknown barcode leads to the Food editor with the code prefilled', async ({
    app,
    signInWithRecords,
  }) => {
    await signInWithRecords();
    await lookUpTypedBarcode(app, UNKNOWN_BARCODE);
    await expect(
      app.getHeading('Not found – create custom food?'),
    ).toBeVisible();
    await app.clickButton('Create custom food');

    await expect(app.getField('Barcode (optional)')).toHaveValue(
      UNKNOWN_BARCODE,
    );
  });

  test('acceptance 10: a denied camera shows an explanation and a search fallback', async ({
    app,
    signInWithRecords,
  }) => {
    await signInWithRecords();
    await openScanner(app);
    await expect(
      app.getText('Gramsmith needs the camera to read a barcode'),
    ).toBeVisible();
    await app.clickButton('Search by name');

    await expect(app.getField('Search foods')).toBeVisible();
  });

  test('a typed UPC-E finds the product stored as UPC-A', async ({
    app,
    signInWithRecords,
  }) => {
    await signInWithRecords();
    await lookUpTypedBarcode(app, '0 496340 6');

    await expect(app.getHeading('Sparkling Cherry Cola')).toBeVisible();
  });

  test('the user’s own barcode is found offline', async ({
    app,
    context,
    signInWithRecords,
  }) => {
    await signInWithRecords([
      buildFoodRecord(
        buildFood('Crackers', buildMacros(9, 70, 12), {
          barcode: '0060383042400',
        }),
      ),
    ]);
    await context.setOffline(true);
    await lookUpTypedBarcode(app, '060383042400');

    await expect(app.getHeading('Crackers')).toBeVisible();
  });

  test('an outage is not reported as "Not found"', async ({
    app,
    signInWithRecords,
  }) => {
    await signInWithRecords();
    await app.page.route('**/foods/barcode/*', route =>
      route.fulfill({ status: 503 }),
    );
    await lookUpTypedBarcode(app, UNKNOWN_BARCODE);

    await expect(
      app.getHeading("Couldn't reach food database, try again"),
    ).toBeVisible();
  });
});
