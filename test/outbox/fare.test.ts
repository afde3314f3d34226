import { movePoint } from '@tipahiya/domain/geometry';
import { describe, expect, test } from 'vitest';
import { createParkedFix, simulateDrive } from '../../dev/town/simulateDrive';
import { PICKUP } from '../support/journeys';
import { createPhone, createStartedPhone, offsetFromPickup } from './offlinePhone';

async function bookFixes(fixes) {
  const phone = await createStartedPhone();
  await phone.trips.recordFixes(fixes);
  await phone.trips.endTrip();
  return phone.reconnect();
}

describe('the fare of a 3 km trip', () => {
  const halfway = offsetFromPickup(1500);
  const firstHalf = simulateDrive([PICKUP, halfway], 0);
  const driveSecondHalf = startTime => simulateDrive([halfway, offsetFromPickup(3000)], startTime);
  const halfwayTime = firstHalf.at(-1).time;

  test('is not moved by ten parked minutes', async () => {
    const jitter = Array.from({ length: 300 }, (_, index) =>
      createParkedFix(
        movePoint(halfway, { east: 8 * Math.sin(index * 2.3), north: 8 * Math.cos(index * 1.7) }),
        halfwayTime + (index + 1) * 2000,
      ),
    );
    expect(await bookFixes([...firstHalf, ...jitter, ...driveSecondHalf(jitter.at(-1).time)])).toMatchObject({
      farePaise: 4000,
    });
  });

  test('is not moved by one fix 10 km away', async () => {
    const jump = createParkedFix(offsetFromPickup(1500, 10_000), halfwayTime + 2000);
    expect(await bookFixes([...firstHalf, jump, ...driveSecondHalf(jump.time)])).toMatchObject({
      farePaise: 4000,
    });
  });

  test('is whole when End is tapped after a relaunch, before tracking resumes', async () => {
    const phone = await createStartedPhone();
    await phone.trips.recordFixes(firstHalf);
    await phone.relaunch();
    phone.staleFix = driveSecondHalf(halfwayTime).at(-1);
    await phone.trips.endTrip();
    expect(await phone.reconnect()).toMatchObject({ farePaise: 4000, flags: ['long_gap'] });
  });

  test.each([
    ['no fix', null],
    ['an inaccurate fix', { ...createParkedFix(offsetFromPickup(-900), 0), accuracy: 1000 }],
  ])('is whole when the trip starts with %s and GPS returns halfway', async (_name, startFix) => {
    const phone = await createPhone();
    await phone.trips.markArrived();
    phone.recentFix = startFix;
    await phone.trips.startTrip(phone.server.startCode);
    await phone.trips.recordFixes(driveSecondHalf(halfwayTime));
    await phone.trips.endTrip();
    expect(await phone.reconnect()).toMatchObject({ farePaise: 4000, flags: ['long_gap'] });
  });

  test('excludes driving between Arrived and a start with no fix', async () => {
    const phone = await createPhone();
    await phone.trips.markArrived();
    await phone.trips.recordFixes(firstHalf);
    phone.recentFix = null;
    await phone.trips.startTrip(phone.server.startCode);
    await phone.trips.recordFixes(driveSecondHalf(halfwayTime));
    await phone.trips.endTrip();
    expect(await phone.reconnect()).toMatchObject({ farePaise: 2500 });
  });

  test('is flagged when a fix is mocked', async () => {
    const fixes = [...firstHalf, { ...firstHalf.at(-1), mocked: true }, ...driveSecondHalf(halfwayTime)];
    expect(await bookFixes(fixes)).toMatchObject({ farePaise: 4000, flags: ['mocked_fix'] });
  });

  test('is not doubled by a replaced phone’s late fixes', async () => {
    const first = await createStartedPhone();
    await first.reconnect();
    first.isConnected = false;
    await first.trips.recordFixes(firstHalf);
    const second = await createPhone({ server: first.server, sessionId: 2 });
    await second.trips.recordFixes(driveSecondHalf(halfwayTime));
    await second.reconnect();
    await first.reconnect();

    await second.trips.endTrip();

    expect(await second.reconnect()).toMatchObject({ farePaise: 4000 });
  });
});
