import { CHICKEN, serveByAmount } from '../support/foods';
import {
  buildEntryRecord,
  buildFoodRecord,
  getRelativeDay,
} from '../support/records';
import { expect, test } from './support/fixtures';

for (const [timezoneId, utcOffset] of [
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
]) {
  test.describe(`in UTC${utcOffset}`, () => {
    test.use({ timezoneId });

    for (const time of ['00:05', '23:55']) {
      test(`an entry logged at ${time} belongs to that local day`, async ({
        app,
        signInWithRecords,
      }) => {
        await app.page.clock.setSystemTime(`2099-05-02T${time}${utcOffset}`);
        const account = await signInWithRecords([buildFoodRecord(CHICKEN)]);
        await app.logFood(CHICKEN.name);

        await expect
          .poll(() => account.listRecords('logEntry'))
          .toMatchObject([{ date: '2099-05-02' }]);
      });
    }
  });
}

test.describe('in UTC+2', () => {
  test.use({ timezoneId: 'Africa/Johannesburg' });

  test('an entry logged on 2 May stays under 2 May in UTC−5', async ({
    app,
    signInWithRecords,
    openSecondDevice,
  }) => {
    await app.page.clock.setSystemTime('2099-05-02T01:00+02:00');
    const account = await signInWithRecords([buildFoodRecord(CHICKEN)]);
    await app.logFood(CHICKEN.name);
    const secondDevice = await openSecondDevice(account, {
      timezoneId: 'America/Bogota',
    });
    await secondDevice.page.goto('/?day=2099-05-02');

    await expect(secondDevice.getRow(CHICKEN.name)).toBeVisible();
  });
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('paging across the end of summer time shows each day once', async ({
    app,
    signInWithRecords,
  }) => {
    await signInWithRecords();
    await app.page.goto('/?day=2026-10-23');

    for (const title of [/^Sat, 24 Oct/, /^Sun, 25 Oct/, /^Mon, 26 Oct/]) {
      await app.clickButton('Next day');
      await expect(app.getHeading(title)).toBeVisible();
    }
  });

  test('Today rolls over at midnight', async ({ app, signInWithRecords }) => {
    await app.page.clock.install({ time: '2099-01-07T23:50Z' });
    await signInWithRecords();
    await expect(app.getHeading('Today, 7 Jan')).toBeVisible();
    await app.page.clock.fastForward('11:00');

    await expect(app.getHeading('Today, 8 Jan')).toBeVisible();
  });
});

test('seven fast clicks on "Previous day" show that day’s entries once', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(
    [6, 7, 8].map(daysAgo =>
      buildEntryRecord(serveByAmount(CHICKEN, daysAgo * 100), {
        date: getRelativeDay(-daysAgo),
      }),
    ),
  );
  await app.getButton('Previous day').click({ clickCount: 7 });

  await expect(app.getRow(CHICKEN.name)).toHaveText([/700 g/]);
});

test('a goal change applies from today, whichever day is on screen', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.clickButton('Previous day');
  await app.openTab('Profile');
  await app.getRow('Daily goals').click();
  await app.fillFields({ Protein: '180' });
  await app.clickButton('Save goal');
  await app.openTab('Today');

  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 150 g, actual 0 g, remaining 150 g',
  );
  await app.clickButton('Next day');
  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 180 g, actual 0 g, remaining 180 g',
  );
});

test('the calendar opens a day in another month', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.page.goto('/?day=2099-03-31');
  await app.clickButton('Go to a day');
  await app.clickButton('Previous month');
  await app.getRadio(/ 10 February$/).click();

  await expect(app.getHeading(/, 10 Feb 2099$/)).toBeVisible();
});
