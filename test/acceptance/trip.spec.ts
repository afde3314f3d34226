import { MINUTE_MS } from '@tipahiya/domain/time';
import { DEV_SECRETS } from '../../dev/secrets';
import { decideTransfer, listDriverRecords, readBalance, readRecord, sendRide } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { listCollidingCodes, mistypeCode, offsetFromStand } from '../support/journeys';

test('check 6: "Arrived" is enabled only near the pickup', async ({ onlineApp: app, server }) => {
  await sendRide(server);
  await app.acceptOffer();

  await app.drivePath([offsetFromStand(100)]);
  await expect(app.findText('1 min · 300 m')).toBeVisible();
  await expect(app.findButton('Arrived')).toBeDisabled();

  await app.drivePath([offsetFromStand(320)]);
  await expect(app.findButton('Arrived')).toBeEnabled();
});

test('check 7: only the right start code starts the trip', async ({ onlineApp: app, server }) => {
  const ride = await sendRide(server);
  await app.acceptOffer();
  await app.arriveAtPickup();
  const code = await ride.readStartCode();

  await app.enterStartCode(mistypeCode(code));
  await expect(app.findText('Wrong code')).toBeVisible();

  await app.enterStartCode(code);
  await expect(app.findButton('End trip')).toBeVisible();
  expect(await ride.readTrip()).toMatchObject({ state: 'in_trip' });
});

test('check 8: 3.4 km costs ₹44, with ₹4.40 commission and ₹39.60 net', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server);
  await app.startRide(ride);

  await app.driveAndEnd();

  await expect(app.findValue('Distance', '3.4 km')).toBeVisible();
  await expect(app.findValue('Fare', '₹44')).toBeVisible();
  await expect(app.findValue('Commission (10%)', '−₹4.40')).toBeVisible();
  await expect(app.findValue('You earn', '₹39.60')).toBeVisible();
  const readStoredTrip = async () => (await server.firestore.doc(`trips/${ride.id}`).get()).data();
  await expect.poll(readStoredTrip).toMatchObject({ fare: 44, commission: 4.4, net: 39.6, flags: [] });
});

test('a wrong code with the right check digit is refused by the server', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server);
  await app.acceptOffer();
  await app.arriveAtPickup();
  const code = await ride.readStartCode();

  await app.enterStartCode(listCollidingCodes(code)[0]);

  await expect(app.findText('Wrong code')).toBeVisible();
  expect(await ride.readTrip()).toMatchObject({ state: 'arrived' });
  await app.enterStartCode(code);
  await expect(app.findButton('End trip')).toBeVisible();
});

test('a cash ride posts the commission and returns to Home', async ({ onlineApp: app, driver, server }) => {
  await app.startRide(await sendRide(server));
  await app.driveAndEnd();

  await app.tap('Cash collected');

  await expect(app.findValue('Today’s earnings', '₹39.60')).toBeVisible();
  await expect.poll(() => readBalance(server, driver)).toBe(-440);
});

test('a paid online ride shows its status live and credits the wallet', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  const ride = await sendRide(server, { paymentMethod: 'online' });
  await app.startRide(ride);
  await app.driveAndEnd();
  await expect(app.findText('Waiting for payment')).toBeVisible();

  await expect(() => decideTransfer(`charge-${ride.id}`, 'succeeded', 2)).toPass();

  await expect(app.findText('Payment received')).toBeVisible();
  expect(await readBalance(server, driver)).toBe(3960);
  await app.tap('Done');
  await expect(app.findSwitch()).toBeChecked();
});

test('a failed online payment is settled with "Collect cash instead"', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  const ride = await sendRide(server, { paymentMethod: 'online' });
  await app.startRide(ride);
  await app.driveAndEnd();
  await expect(() => decideTransfer(`charge-${ride.id}`, 'failed')).toPass();
  await expect(app.findText('Payment failed')).toBeVisible();
  expect(await ride.readTrip()).toMatchObject({ paymentState: 'failed' });

  await app.tap('Collect cash instead');
  await app.tap('Cash collected');

  await expect.poll(ride.readTrip).toMatchObject({ paymentState: 'cash_collected' });
  expect(await readBalance(server, driver)).toBe(-440);
});

test('the driver can rate the rider', async ({ onlineApp: app, server }) => {
  const ride = await sendRide(server);
  await app.startRide(ride);
  await app.driveAndEnd();
  await app.page.getByRole('radio', { name: '4 out of 5' }).click();
  await expect.poll(() => readRecord(server.db.riders, ride.rider.id)).toMatchObject({ rating: 4 });
});

test('"Rider did not pay" frees the driver and takes no commission', async ({
  onlineApp: app,
  driver,
  server,
}) => {
  const ride = await sendRide(server);
  await app.startRide(ride);
  await app.driveAndEnd();

  await app.tap('Rider did not pay');
  await app.tap('Yes, not paid');

  await expect.poll(ride.readTrip).toMatchObject({ paymentState: 'unpaid' });
  await expect(app.findValue('Today’s earnings', '₹0')).toBeVisible();
  expect(await listDriverRecords(server.db.walletEntries, driver)).toEqual([]);
});

test('a no-show can be cancelled only after the five-minute wait', async ({ onlineApp: app, server }) => {
  const ride = await sendRide(server);
  await app.acceptOffer();
  await app.arriveAtPickup();
  await app.tap('Cancel');
  const noShow = app.page.getByRole('radio', { name: 'Rider no-show' });
  await expect(noShow).toBeDisabled();

  // The emulator's clock cannot be moved, so the arrival is moved back.
  await expect.poll(ride.readTrip).toMatchObject({ state: 'arrived' });
  const { arrivedAt, revision } = await ride.readTrip();
  await server.db.trips
    .doc(ride.id)
    .set({ arrivedAt: arrivedAt - 5 * MINUTE_MS, revision: revision + 10 }, { merge: true });
  await noShow.click();
  await app.tap('Cancel trip');

  await expect(app.findSwitch()).toBeChecked();
  await expect.poll(ride.readTrip).toMatchObject({ state: 'cancelled', cancelReason: 'rider_no_show' });
});

test('changing the phone’s clock does not shorten the wait', async ({ onlineApp: app, server }) => {
  await sendRide(server);
  await app.acceptOffer();
  await app.arriveAtPickup();

  await app.setDevice({ isNetworkCut: true, clockErrorMs: 10 * MINUTE_MS });

  await expect(app.findValue('Waiting for rider', '4:55')).toBeVisible();
});

test('the driver is told when the rider cancels', async ({ onlineApp: app, server }) => {
  const ride = await sendRide(server);
  await app.acceptOffer();

  await ride.cancel();

  await expect(app.findText('The rider cancelled')).toBeVisible();
  await app.tap('OK');
  await expect(app.findSwitch()).toBeChecked();
});

test('calling the rider dials only the masked number', async ({ onlineApp: app, server }) => {
  await sendRide(server);
  await app.acceptOffer();
  await app.tap('Call rider (masked)');
  expect(await app.readOutputs('dialler')).toEqual([DEV_SECRETS.maskedPhone]);
});

test('a trip can be ended short of the drop, after a confirmation', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  await app.drivePath([offsetFromStand(1900)]);
  await app.tap('End trip');
  await app.tap('Yes, end here');
  await expect(app.findValue('Fare', '₹25')).toBeVisible();
});

test('an app killed before "Cash collected" reopens on Trip Complete', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  await app.driveAndEnd();
  await app.relaunch();
  await expect(app.findValue('Fare', '₹44')).toBeVisible();
  await expect(app.findButton('Cash collected')).toBeEnabled();
});
