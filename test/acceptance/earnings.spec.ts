import { getDayStartTime, getIndiaDay } from '@tipahiya/domain/periods';
import { HOUR_MS } from '@tipahiya/domain/time';
import { bookTestTrip } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { DROP } from '../support/journeys';

// Periods are India's, whatever the phone's zone.
test.use({ timezoneId: 'America/Los_Angeles' });

const getTodayStart = () => getDayStartTime(getIndiaDay(Date.now()));
const findTripRows = app => app.page.getByRole('button', { name: 'Post Office' });

async function pickDate(app, day) {
  await app.tap(/^Pick a date/);
  await app.page.locator('input[type=date]').fill(day);
}

test('check 9: the Day tab counts today’s trips, and History lists all, newest first', async ({
  app,
  driver,
  server,
}) => {
  const endTimes = { Yesterday: getTodayStart() - 1, Earlier: getTodayStart(), Latest: Date.now() };
  for (const [address, endedAt] of Object.entries(endTimes)) {
    await bookTestTrip(server, driver, { endedAt, drop: { ...DROP, address } });
  }

  await app.tap('Earnings');
  await expect(app.findValue('Net earnings', '₹79.20')).toBeVisible();
  await expect(app.findText('2 trips')).toBeVisible();
  await app.tap('Back');
  await app.tap('History');

  await expect(findTripRows(app)).toContainText(['Latest', 'Earlier', 'Yesterday']);
});

test('check 12: a new driver sees the empty history', async ({ signedInApp: app }) => {
  await app.tap('History');
  await expect(app.findText('No trips yet. Go online to get your first ride.')).toBeVisible();
});

test.describe('with trips around the week of Monday 2 March 2026', () => {
  test.beforeEach(async ({ app, driver, server }) => {
    const bookAt = (time, paymentMethod) =>
      bookTestTrip(server, driver, { endedAt: Date.parse(`${time}+05:30`), paymentMethod });
    await bookAt('2026-02-28T23:59', 'cash');
    await bookAt('2026-03-01T23:59', 'cash');
    await bookAt('2026-03-02T00:00', 'cash');
    await bookAt('2026-03-08T23:59', 'online');
    await app.tap('Earnings');
    await pickDate(app, '2026-03-04');
  });

  test('the Week tab runs from Monday to Sunday', async ({ app }) => {
    await app.page.getByRole('tab', { name: 'Week' }).click();

    await expect(app.findText('2 Mar – 8 Mar')).toBeVisible();
    await expect(app.findValue('Cash fares', '₹44')).toBeVisible();
    await expect(app.findValue('Online fares', '₹44')).toBeVisible();
    await expect(app.findValue('Commission (10%)', '−₹8.80')).toBeVisible();
    await expect(app.page.getByRole('img', { name: 'Net earnings by day, Mon ₹40, Sun ₹40' })).toBeVisible();
  });

  test('the Month tab moves between calendar months', async ({ app }) => {
    await app.page.getByRole('tab', { name: 'Month' }).click();
    await expect(app.findValue('Total fares', '₹132')).toBeVisible();

    await app.tap('Earlier');

    await expect(app.findText('February 2026')).toBeVisible();
    await expect(app.findValue('Total fares', '₹44')).toBeVisible();
  });
});

test('daily costs give a take-home figure from today on, leaving past days alone', async ({
  app,
  driver,
  server,
}) => {
  await bookTestTrip(server, driver);
  await bookTestTrip(server, driver, { endedAt: getTodayStart() - HOUR_MS, paymentMethod: 'online' });
  await app.tap('Earnings');

  await app.tapRow('Daily costs');
  await app.findField('Rent for a day (₹)').fill('20');
  await app.findField('Charging for a day (₹)').fill('₹5.50');
  await app.tap('Save');

  await expect(app.findValue('Take-home', '₹14.10')).toBeVisible();
  await app.tap('Earlier');
  await expect(app.findValue('Online fares', '₹44')).toBeVisible();
  await expect(app.findText('Take-home')).toBeHidden();
});

test('Trip Detail shows the route, fare, payment and timeline in India’s time', async ({
  app,
  driver,
  server,
}) => {
  await bookTestTrip(server, driver, {
    endedAt: Date.parse('2026-03-02T14:30+05:30'),
    paymentMethod: 'online',
  });
  await app.tap('History');

  await findTripRows(app).click();

  await expect(app.page.getByRole('img', { name: 'Map of the route driven' })).toBeVisible();
  await expect(app.findValue('Paid by', 'Online')).toBeVisible();
  await expect(app.findValue('You earn', '₹39.60')).toBeVisible();
  await expect(app.findValue('Trip ended', '2:30 pm')).toBeVisible();
});

test('History loads older trips as it is scrolled', async ({ app, driver, server }) => {
  for (let index = 1; index <= 25; index++) {
    await bookTestTrip(server, driver, {
      endedAt: Date.now() - index * HOUR_MS,
      drop: { ...DROP, address: `Drop ${index}` },
    });
  }
  await app.tap('History');
  await expect(app.findText('Drop 1')).toBeVisible();
  await expect(app.findText('Drop 25')).toBeHidden();

  await app.page.mouse.move(180, 400);

  await expect(async () => {
    await app.page.mouse.wheel(0, 800);
    expect(await app.findText('Drop 25').isVisible()).toBe(true);
  }).toPass();
});

test('offline, History shows what it last loaded and says so', async ({ app, driver, server }) => {
  await bookTestTrip(server, driver);
  await app.tap('History');
  await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).toContain(DROP.address);
  await app.setDevice({ isNetworkCut: true });

  await app.relaunch();
  await app.tap('History');

  await expect(findTripRows(app)).toHaveCount(1);
  await expect(app.findText('Showing what was last loaded')).toBeVisible();
});

test('a failed load does not look like an empty history', async ({ signedInApp: app }) => {
  await app.findSwitch().waitFor();
  await app.setDevice({ isNetworkCut: true });
  await app.tap('History');
  await expect(app.findText('Could not load this')).toBeVisible();
  await expect(app.findText(/No trips yet/)).toBeHidden();
});
