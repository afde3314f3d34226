import { locateJunction } from '../../dev/town/town';
import { decideTransfer, sendRide } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { DROP, PICKUP } from '../support/journeys';

test('the next turn and the distance left update with no signal', async ({
  onlineApp: app,
  context,
  server,
}) => {
  await app.startRide(await sendRide(server));
  await expect(app.findValue('Turn left · Ring Road', '1.6 km')).toBeVisible();
  await context.setOffline(true);

  await app.drivePath([locateJunction(5, 3)]);

  await expect(app.findValue('Turn left · Ring Road', '1.2 km')).toBeVisible();
  await expect(app.findText('Drop · 8 min · 3.0 km')).toBeVisible();
});

test('leaving the route asks for one new route', async ({ onlineApp: app, server }) => {
  const ride = await sendRide(server);
  await app.startRide(ride);
  const { routePolyline } = await ride.readTrip();
  let routeRequestCount = 0;
  await app.page.route('**/refreshTripRoute', route => {
    routeRequestCount += 1;
    return route.continue();
  });

  await app.drivePath([locateJunction(4, 1)], 60);

  await expect.poll(async () => (await ride.readTrip()).routePolyline).not.toBe(routePolyline);
  expect(routeRequestCount).toBe(1);
});

test('without a route, the direction is shown and labelled as such', async ({ onlineApp: app, server }) => {
  await app.page.route('**/refreshTripRoute', () => {});
  await sendRide(server);
  await app.acceptOffer();
  await expect(app.findText('Direction only, not a road route')).toBeVisible();
  await expect(app.page.locator('path[stroke-dasharray]')).toBeAttached();
});

test('the recentre button resumes following after a pan', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  const map = app.page.getByTestId('map');
  await map.dragTo(map, { sourcePosition: { x: 100, y: 250 }, targetPosition: { x: 220, y: 300 } });
  await expect(map).toHaveAttribute('data-camera', 'free');

  await app.tap('Recentre map');

  await expect(map).toHaveAttribute('data-camera', 'heading_up');
});

test('the destination is handed to the phone’s maps app', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  await app.tap('Open in maps app');
  expect(await app.readOutputs('maps')).toEqual([`${DROP.lat.toFixed(5)},${DROP.lng.toFixed(5)}`]);
});

test('the voice announces the offer, the turn, the fare and the payment', async ({
  onlineApp: app,
  server,
}) => {
  const ride = await sendRide(server, { paymentMethod: 'online' });
  await app.startRide(ride);
  await app.driveAndEnd();
  await expect(() => decideTransfer(`charge-${ride.id}`, 'succeeded')).toPass();
  await app.findText('Payment received').waitFor();

  const sentences = (await app.readOutputs('speech')).filter(
    sentence => !sentence.includes('You will arrive'),
  );
  expect(sentences).toEqual([
    'New ride. 44 rupees. Pickup 400 metres away.',
    expect.stringMatching(/^In 1[012]0 metres: Turn left\.$/),
    'The fare is 44 rupees. The rider pays online.',
    'Payment received. 44 rupees.',
  ]);
});

test('the voice says how much cash to collect', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  await app.driveAndEnd();
  expect((await app.readOutputs('speech')).at(-1)).toBe('Collect 44 rupees in cash.');
});

test('muting silences the voice but not the offer’s notification', async ({ onlineApp: app, server }) => {
  await app.tap('Mute voice');
  await sendRide(server);
  await app.findOffer().waitFor();
  expect(await app.readOutputs('speech')).toEqual([]);
  expect(await app.readOutputs('notification')).toEqual([
    'New ride: ₹44 · Pickup 400 m away. Tap to answer.',
  ]);
});

test('the screen stays awake only during a trip', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  expect(await app.readActivity()).toMatchObject({ isScreenAwake: true });
  await app.driveAndEnd();
  expect(await app.readActivity()).toMatchObject({ isScreenAwake: false });
});

test.describe('safety and help', () => {
  let ride;
  test.beforeEach(async ({ onlineApp: app, server }) => {
    ride = await sendRide(server);
    await app.startRide(ride);
    await app.tap('Safety and help');
  });

  test('dials 112', async ({ app }) => {
    await app.tap('Call 112');
    expect(await app.readOutputs('dialler')).toEqual(['112']);
  });

  test('shares the plate and position', async ({ app }) => {
    await app.tap('Share my position');
    const [message] = await app.readOutputs('share');
    expect(message).toContain('DL1ER1234');
    expect(message).toContain(`${PICKUP.lat.toFixed(5)},${PICKUP.lng.toFixed(5)}`);
  });

  test('reports a problem to the operator and returns to the trip', async ({ app }) => {
    await app.tap('Report a problem');
    await app.page.getByRole('radio', { name: 'The rider' }).click();
    await app.findField('What happened? (optional)').fill('Six people got in.');
    await app.tap('Send report');
    await app.tap('Done');

    await expect(app.findButton('End trip')).toBeVisible();
    expect(await ride.readTrip()).toMatchObject({
      needsReview: true,
      problemReports: [{ topic: 'rider', note: 'Six people got in.' }],
    });
  });
});
