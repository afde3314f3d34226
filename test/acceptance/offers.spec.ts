import { MINUTE_MS } from '@tipahiya/domain/time';
import { listDriverRecords, sendRide } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { createTestDriver } from '../support/identities';
import { DROP, offsetFromStand, PICKUP } from '../support/journeys';

test('check 3: accepting a request creates the trip and opens Pickup Navigation', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server);

  await app.tap('Accept');

  await expect(app.findButton('Call rider (masked)')).toBeVisible();
  expect(await ride.readTrip()).toMatchObject({ state: 'to_pickup' });
});

test('check 4: an unanswered request times out', async ({ onlineApp: app, driver, server }) => {
  const ride = await sendRide(server);
  await expect(app.findOffer()).toBeVisible();

  await app.page.waitForTimeout(25_000);

  expect(await app.findOffer().isVisible()).toBe(false);
  expect((await ride.readRequest()).offeredTo).not.toContain(driver.id);
});

test('check 5: of two drivers racing for a request, one gets it', async ({
  onlineApp: app,
  otherApp,
  driver,
  server,
}) => {
  const rival = await createTestDriver(server);
  await otherApp.signIn(rival.phone);
  await otherApp.goOnline();
  const apps = [app, otherApp];
  // Both requests are held until both drivers have tapped, so they reach the server together.
  const heldRequests = [];
  for (const { page } of apps) await page.route('**/acceptRequest', route => heldRequests.push(route));
  await sendRide(server);

  await Promise.all(apps.map(each => each.tap('Accept')));
  await expect.poll(() => heldRequests.length).toBe(2);
  const replies = apps.map(({ page }) => page.waitForResponse('**/acceptRequest'));
  await Promise.all([...heldRequests.map(route => route.continue()), ...replies]);

  const trips = [
    ...(await listDriverRecords(server.db.trips, driver)),
    ...(await listDriverRecords(server.db.trips, rival)),
  ];
  expect(trips).toHaveLength(1);
  const [winner, loser] = trips[0].driverId === driver.id ? apps : apps.reverse();
  await expect(loser.findText('Request no longer available')).toBeVisible();
  await expect(winner.findButton('Arrived')).toBeVisible();
});

test('an offer shows the journey, and only the initial and rating of the rider', async ({
  onlineApp: app,
  server,
}) => {
  await sendRide(server);
  for (const expected of [
    PICKUP.address,
    'Pickup · 400 m away',
    DROP.address,
    'Drop · 3.4 km trip',
    '₹44',
    'R',
    'New',
    'Verified',
  ]) {
    await expect(app.findOffer().getByText(expected, { exact: true })).toBeVisible();
  }
  await expect(app.findOffer()).not.toContainText('Rider Name');
});

test('declining returns to Home and withdraws the offer', async ({ onlineApp: app, server }) => {
  const ride = await sendRide(server);
  await app.tap('Decline');
  await expect(app.findOffer()).toBeHidden();
  await expect.poll(ride.readRequest, { timeout: 10_000 }).toMatchObject({ offeredTo: [] });
});

test('two requests are shown one at a time', async ({ onlineApp: app, server }) => {
  await sendRide(server);
  await sendRide(server, { drop: { ...DROP, address: 'Second drop' } });
  await expect(app.findOffer()).toContainText(DROP.address);

  await app.tap('Decline');

  await expect(app.findOffer()).toContainText('Second drop');
});

test('an offer that the rider withdraws shows "Request no longer available"', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server);
  await app.findOffer().waitFor();
  await ride.cancel();
  await expect(app.findText('Request no longer available')).toBeVisible();
});

test('a cancellation during Accept leaves no trip, and the driver is told', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server);
  await app.page.route('**/acceptRequest', route => ride.cancel().then(() => route.continue()));

  await app.tap('Accept');

  await expect(app.findText('Request no longer available')).toBeVisible();
  expect(await ride.readTrip()).toBeUndefined();
});

test('a lost reply to Accept still opens the trip', async ({ onlineApp: app, server }) => {
  await sendRide(server);
  await app.page.route('**/acceptRequest', route => route.fetch().then(() => route.abort()));
  await app.tap('Accept');
  await expect(app.findButton('Arrived')).toBeVisible();
});

test('Accept is refused while offline', async ({ onlineApp: app, context, server }) => {
  const ride = await sendRide(server);
  await app.findOffer().waitFor();
  await context.setOffline(true);

  await app.tap('Accept');

  await expect(app.findText('No connection')).toBeVisible();
  expect(await ride.readTrip()).toBeUndefined();
});

test('a push message announces an offer that the listener has missed', async ({ onlineApp: app, server }) => {
  await app.page.route('**/Listen/**', () => {});
  await app.relaunch();
  await expect(app.findText('You are online')).toBeVisible();
  await sendRide(server);
  await app.page.waitForTimeout(2000);
  expect(await app.findOffer().isVisible()).toBe(false);

  await app.page.evaluate(() => window.simulator.events.emit('push'));

  await expect(app.findOffer()).toBeVisible();
});

for (const minutes of [10, -10]) {
  test(`the countdown is right on a phone whose clock is ${minutes} minutes off`, async ({
    onlineApp: app,
    server,
  }) => {
    await app.setDevice({ clockErrorMs: minutes * MINUTE_MS });
    await app.relaunch();
    await expect(app.findText('You are online')).toBeVisible();
    await sendRide(server);
    await expect(app.page.getByRole('timer')).toHaveText('15');
  });
}

test('battery range counts down with the distance driven', async ({ onlineApp: app }) => {
  await app.tap('Battery range');
  await app.findField('Kilometres left').fill('40');
  await app.tap('Save');
  await app.drivePath([offsetFromStand(1000)]);
  await expect(app.findButton('Battery range: 39.0 km')).toBeVisible();
});

test('an offer beyond the battery range carries a warning and can still be accepted', async ({
  onlineApp: app,
  server,
}) => {
  await app.tap('Battery range');
  await app.findField('Kilometres left').fill('3.5');
  await app.tap('Save');

  await sendRide(server);

  await expect(app.findOffer()).toContainText('Battery may not last: 3.5 km left');
  await app.acceptOffer();
});
