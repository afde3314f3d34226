import { measureDistance } from '@tipahiya/domain/geometry';
import { reviewDriver } from '@tipahiya/functions/profile/review';
import { readRecord, sendRide } from '../support/backend';
import { BACKEND_URL_PATTERN } from '../support/DriverApp';
import { expect, test } from '../support/fixtures';
import { offsetFromStand } from '../support/journeys';

test('check 2: refusing location permission keeps the toggle off', async ({ signedInApp: app }) => {
  await app.setDevice({ locationProblem: 'foreground_denied' });

  await app.tryGoingOnline();

  await expect(app.findText('Location needed to receive rides')).toBeVisible();
  await expect(app.findSwitch()).not.toBeChecked();
  await app.tap('Open settings');
  expect(await app.readOutputs('settings')).toEqual(['App settings']);
});

for (const [locationProblem, advice] of [
  ['background_denied', 'Choose “Allow all the time” in settings.'],
  ['approximate_only', 'Switch on “Use precise location” in settings.'],
  ['gps_off', 'GPS is switched off.'],
]) {
  test(`${locationProblem} keeps the toggle off and says how to correct it`, async ({ signedInApp: app }) => {
    await app.setDevice({ locationProblem });
    await app.tryGoingOnline();
    await expect(app.findText(advice)).toBeVisible();
    await expect(app.findSwitch()).not.toBeChecked();
  });
}

test('permission revoked mid-shift takes the driver offline', async ({ onlineApp: app, driver, server }) => {
  await app.setDevice({ locationProblem: 'foreground_denied' });

  await expect(app.findText('Location needed to receive rides')).toBeVisible();
  await expect(app.findSwitch()).not.toBeChecked();
  await expect.poll(() => readRecord(server.db.presence, driver.id)).toMatchObject({ online: false });
});

test('a battery saver is pointed out, with a way to its settings', async ({ signedInApp: app }) => {
  await app.setDevice({ isBatteryRestricted: true });
  await app.goOnline();
  await app.tap('Open settings');
  expect(await app.readOutputs('settings')).toEqual(['Battery settings']);
});

test('presence follows the vehicle', async ({ onlineApp: app, driver, server }) => {
  const destination = offsetFromStand(200);
  await app.drivePath([destination]);
  await expect
    .poll(async () => measureDistance(await readRecord(server.db.presence, driver.id), destination))
    .toBeLessThan(1);
});

test('going offline stops tracking and hides the driver from dispatch', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  await app.findSwitch().click();
  await expect.poll(() => readRecord(server.db.presence, driver.id)).toMatchObject({ online: false });
  expect(await app.readActivity()).toMatchObject({ isTracking: false });
});

test('going offline during a trip shows "Finish trip first"', async ({ onlineApp: app, server }) => {
  await sendRide(server);
  await app.acceptOffer();
  await app.tap('Safety and help');
  await app.tap('Go offline');
  await expect(app.findText('Finish trip first')).toBeVisible();
});

test('a driver who stands still for 90 s is still offered rides', async ({ onlineApp: app, server }) => {
  await app.page.waitForTimeout(90_000);
  await sendRide(server);
  await expect(app.findOffer()).toBeVisible();
});

test('when nothing gets through, the banner shows and the app stops saying "online"', async ({
  onlineApp: app,
}) => {
  await app.page.route(BACKEND_URL_PATTERN, () => {});
  await expect(app.findText('Offline – reconnecting')).toBeVisible();
  await expect(app.findSwitch()).toContainText('Connecting…');
});

test('a driver suspended mid-trip finishes it, and is then told and offline', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  await app.startRide(await sendRide(server));
  await reviewDriver(server, driver.id, 'suspend', 'The licence has expired.');

  await app.driveAndEnd();
  await app.tap('Cash collected');

  await expect(app.findText('Account suspended')).toBeVisible();
  await expect(app.findValue('Today’s earnings', '₹39.60')).toBeVisible();
  await expect(app.findSwitch()).not.toBeChecked();
});
