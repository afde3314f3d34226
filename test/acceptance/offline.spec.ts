import { HOUR_MS, MINUTE_MS } from '@tipahiya/domain/time';
import { bookTrip } from '@tipahiya/functions/trips/review';
import { locateJunction } from '../../dev/town/town';
import { listDriverRecords, readBalance, sendRide } from '../support/backend';
import { clearRateLimits, expect, test } from '../support/fixtures';
import { DROP, listCollidingCodes, offsetFromStand } from '../support/journeys';

function countOutboxKeys(app) {
  return app.page.evaluate(() => Object.keys(localStorage).filter(key => key.startsWith('outbox:')).length);
}

/** Accepts a ride, loses the signal and reaches the pickup. */
async function arriveOffline(app, server) {
  const ride = await sendRide(server);
  await app.acceptOffer();
  await app.setDevice({ isNetworkCut: true });
  await app.arriveAtPickup();
  return { ride, code: await ride.readStartCode() };
}

test('check 11: a trip ended offline syncs on reconnection', async ({ onlineApp: app, context, server }) => {
  const ride = await sendRide(server);
  await app.startRide(ride);
  await context.setOffline(true);
  await expect(app.findText('Offline – reconnecting')).toBeVisible();

  await app.driveAndEnd();
  await expect(app.findValue('Fare', '₹44')).toBeVisible();
  await app.tap('Cash collected');
  expect(await ride.readTrip()).toMatchObject({ state: 'in_trip' });
  await context.setOffline(false);

  await expect(app.findValue('Today’s earnings', '₹39.60')).toBeVisible();
  await expect(app.findText('Offline – reconnecting')).toBeHidden();
  expect(await ride.readTrip()).toMatchObject({ state: 'completed', farePaise: 4400 });
});

test('check 11: it also syncs when the app is relaunched offline at every step', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  const { code } = await arriveOffline(app, server);
  await app.relaunch();
  await app.findText('Offline – reconnecting').waitFor();
  await app.enterStartCode(code);
  await expect(app.findText('Code will be confirmed when back online')).toBeVisible();
  await app.relaunch();
  await app.driveAndEnd();
  await app.relaunch();
  await app.tap('Cash collected');
  await expect(app.findText('Trip saved on this phone')).toBeVisible();
  await app.relaunch();

  await app.setDevice({ isNetworkCut: false });

  await expect(app.findValue('Today’s earnings', '₹39.60')).toBeVisible();
  await expect.poll(() => readBalance(server, driver)).toBe(-440);
});

test('a relaunch offline two hours later is still signed in, on the trip', async ({
  onlineApp: app,
  server,
}) => {
  await app.startRide(await sendRide(server));
  await app.setDevice({ isNetworkCut: true });
  // Moves the page's own clock, so that Firebase also finds its ID token expired.
  await app.page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);

  await app.relaunch();

  await expect(app.findText('Offline – reconnecting')).toBeVisible();
  await app.page.waitForTimeout(3000);
  await expect(app.findButton('End trip')).toBeVisible();
});

test('a lost reply to "End trip" leaves one trip, one entry and an empty outbox', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  await app.startRide(await sendRide(server));
  let lostReplyCount = 0;
  await app.page.route('**/submitTripCommands', async route => {
    if (lostReplyCount > 0 || !route.request().postData().includes('"end"')) return route.continue();
    lostReplyCount += 1;
    await route.fetch();
    await route.abort();
  });

  await app.driveAndEnd();
  await app.tap('Cash collected');

  await expect.poll(() => listDriverRecords(server.db.walletEntries, driver)).toHaveLength(1);
  await expect.poll(() => countOutboxKeys(app)).toBe(0);
  expect(lostReplyCount).toBe(1);
  expect(await listDriverRecords(server.db.dailyTotals, driver)).toMatchObject([{ tripCount: 1 }]);
});

test('an app killed at 1 km and reopened at 3 km bridges and flags the gap', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server, { drop: { ...DROP, ...locateJunction(4, 8) } });
  await app.startRide(ride);
  await app.drivePath([locateJunction(5.25, 3), locateJunction(4, 3)]);

  await app.relaunchAt(locateJunction(4, 8), 340_000);
  await expect(app.findValue('Distance so far', '3.0 km')).toBeVisible();
  await app.tap('End trip');

  await expect
    .poll(ride.readTrip)
    .toMatchObject({ farePaise: 4000, flags: expect.arrayContaining(['long_gap']) });
});

test('an app killed for 7 km of an 8 km trip charges the whole fare at the drop', async ({
  onlineApp: app,
  server,
}) => {
  const drop = offsetFromStand(8400);
  const ride = await sendRide(server, { drop: { ...DROP, ...drop } });
  await app.startRide(ride);
  await app.drivePath([offsetFromStand(1400)]);

  await app.relaunchAt(drop, 20 * MINUTE_MS);
  await expect(app.findValue('Distance so far', '8.0 km')).toBeVisible();
  await app.tap('End trip');

  await expect.poll(ride.readTrip).toMatchObject({ farePaise: 9000, flags: ['long_gap'] });
});

test('"End trip" warns of a low fare until GPS has measured the last part', async ({
  onlineApp: app,
  server,
}) => {
  const drop = offsetFromStand(1900);
  await app.startRide(await sendRide(server, { drop: { ...DROP, ...drop } }));
  await app.setDevice({ isGpsSignalLost: true });
  await app.relaunchAt(drop, 5 * MINUTE_MS);

  await app.tap('End trip');
  await expect(app.findText('The fare may be too low')).toBeVisible();
  await app.setDevice({ isGpsSignalLost: false });
  await expect(app.findText('The fare may be too low')).toBeHidden();
  await app.tap('End trip');

  await expect(app.findValue('Fare', '₹25')).toBeVisible();
});

test('a code refused after a dead zone is asked for again, and the trip is then booked whole', async ({
  onlineApp: app,
  server,
}) => {
  const { ride, code } = await arriveOffline(app, server);
  await app.enterStartCode(listCollidingCodes(code)[0]);
  await app.driveAndEnd();
  await app.tap('Cash collected');

  await app.setDevice({ isNetworkCut: false });
  await expect(app.findText('The start code was wrong')).toBeVisible();
  await app.enterStartCode(code);

  await expect(app.findValue('Today’s earnings', '₹39.60')).toBeVisible();
  await expect.poll(ride.readTrip).toMatchObject({ paymentState: 'cash_collected' });
});

test('giving up on a refused code makes a dispute and frees the driver', async ({
  onlineApp: app,
  server,
}) => {
  const { ride, code } = await arriveOffline(app, server);
  await app.enterStartCode(listCollidingCodes(code)[0]);
  await app.findButton('End trip').waitFor();
  await app.setDevice({ isNetworkCut: false });

  await app.tap('I cannot get the code');
  await app.tap('Send to the office');

  await expect(app.findText('Trip sent to the office')).toBeVisible();
  await expect.poll(ride.readTrip).toMatchObject({ cancelReason: 'disputed' });
});

test('a ride driven after an unheard cancellation reaches the operator with its track', async ({
  onlineApp: app,
  server,
}) => {
  const { ride, code } = await arriveOffline(app, server);
  await ride.cancel();
  await app.enterStartCode(code);
  await app.driveAndEnd();
  await app.tap('Cash collected');

  await app.setDevice({ isNetworkCut: false });

  await expect(app.findText('Trip sent to the office')).toBeVisible();
  await expect.poll(() => countOutboxKeys(app)).toBe(0);
  expect(await bookTrip(server, ride.id, { paidBy: 'cash', note: 'Driven' })).toMatchObject({
    farePaise: 4400,
  });
});

test('a second phone takes over, and the first still delivers its unsent trip', async ({
  onlineApp: app,
  otherApp,
  driver,
  server,
}) => {
  await app.startRide(await sendRide(server));
  await app.setDevice({ isNetworkCut: true });
  await app.driveAndEnd();
  await app.tap('Cash collected');
  await clearRateLimits(server);
  await otherApp.signIn(driver.phone);
  await expect(otherApp.findButton('End trip')).toBeVisible();

  await app.setDevice({ isNetworkCut: false });

  await expect(app.findText('Signed in on another phone')).toBeVisible();
  await expect.poll(() => app.readActivity()).toMatchObject({ isTracking: false });
  await expect.poll(() => readBalance(server, driver)).toBe(-440);
});

test('signing out is refused while a trip is unsent', async ({ onlineApp: app, server }) => {
  const { code } = await arriveOffline(app, server);
  await app.enterStartCode(code);
  await app.driveAndEnd();
  await app.tap('Cash collected');

  await app.tap('Account');
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.findText('A trip has not been sent yet')).toBeVisible();
});
