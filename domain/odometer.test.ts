import { describe, expect, it } from 'vitest';

import { calculateFare } from './fare';
import { advanceOdometer, createOdometer, readOdometer } from './odometer';
import { measureRide, SimulatedRide } from './odometer.fixtures';

function expectDistance(ride, expectedMeters, toleranceMeters = 15) {
  const { distanceMeters } = measureRide(ride);
  expect(distanceMeters).toBeGreaterThanOrEqual(expectedMeters - toleranceMeters);
  expect(distanceMeters).toBeLessThanOrEqual(expectedMeters + toleranceMeters);
}

function expectUnflaggedFare(ride, expectedMeters) {
  const { distanceMeters, hasLongGap } = measureRide(ride);
  expect(calculateFare(distanceMeters).farePaise).toBe(calculateFare(expectedMeters).farePaise);
  expect(hasLongGap).toBe(false);
}

describe('driving', () => {
  it('reads zero and no position before the first fix', () => {
    const expected = { distanceMeters: 0, position: null, hasLongGap: false, hasMockedFix: false };
    expect(readOdometer(createOdometer())).toEqual(expected);
  });

  it.each([110, 170, 250, 430, 1000])('measures a drive with a corner every %i m', legMeters => {
    expectDistance(new SimulatedRide(legMeters).parkSeconds(60).driveMeters(3400).parkSeconds(60), 3400);
  });

  it('does not mistake a corner in every segment for noise', () => {
    expectUnflaggedFare(new SimulatedRide(55).driveMeters(3400), 3400);
  });

  it('is within 15 m after every fix, so End can come while moving', () => {
    const ride = new SimulatedRide().parkSeconds(60);
    for (let meters = 12; meters <= 3408; meters += 12) expectDistance(ride.driveMeters(12), meters);
  });

  it('measures both directions of a U-turn', () => {
    const outbound = new SimulatedRide().driveMeters(300).fixes;
    const turnTime = outbound.at(-1).time;
    const inbound = outbound.map(fix => ({ ...fix, time: 2 * turnTime - fix.time })).reverse();
    expectDistance({ fixes: [...outbound, ...inbound] }, 600);
  });

  it.each([6, null])('is within one percent with 5 m of jitter and speed %s', speed => {
    expectDistance(new SimulatedRide().driveMeters(3400, { speed }, 5), 3400, 34);
  });

  it('never decreases on a noisy ride with a stop', () => {
    const { fixes } = new SimulatedRide()
      .driveMeters(500, {}, 8)
      .parkSeconds(120, {}, 8)
      .driveMeters(500, {}, 8);
    let odometer = createOdometer();
    const distances = fixes.map(fix => {
      odometer = advanceOdometer(odometer, fix);
      return readOdometer(odometer).distanceMeters;
    });
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });
});

describe('reported speed', () => {
  it('measures fixes that have neither speed nor accuracy', () => {
    expectDistance(new SimulatedRide().driveMeters(3400, { speed: null, accuracy: null }), 3400, 30);
  });

  it.each([0, 1, 3, 5, 5.5, 6.5, 7, 12, 1e308])('keeps the fare when 6 m/s is reported as %d', speed => {
    expectUnflaggedFare(new SimulatedRide().driveMeters(3400, { speed }, 3), 3400);
  });

  it('keeps measuring when the speed falls to 0 mid-trip while the positions move', () => {
    expectUnflaggedFare(new SimulatedRide().driveMeters(1000).driveMeters(2400, { speed: 0 }), 3400);
  });
});

describe.each([0, 0.8, null])('parked jitter with speed %s', speed => {
  it('reads zero before the vehicle moves', () => {
    expectDistance(new SimulatedRide().parkSeconds(600, { speed }, 10), 0, 0);
  });

  it('keeps the fare during ten minutes parked', () => {
    expectUnflaggedFare(new SimulatedRide().driveMeters(1700).parkSeconds(600, { speed }, 10), 1700);
  });

  it('keeps the fare when the jitter is as large as a poor accuracy', () => {
    expectUnflaggedFare(
      new SimulatedRide().driveMeters(1700).parkSeconds(600, { speed, accuracy: 20 }, 20),
      1700,
    );
  });

  it('keeps the fare of a trip that continues after ten minutes parked', () => {
    const ride = new SimulatedRide().driveMeters(1700).parkSeconds(600, { speed }, 10).driveMeters(1700);
    expectUnflaggedFare(ride, 3400);
  });
});

describe.each([1, 3, 10])('a burst of %i outliers', fixCount => {
  it.each([80, 300, 10_000])('is ignored mid-trip at %i m', meters => {
    const ride = new SimulatedRide().driveMeters(2000).displaceLastFixes(fixCount, meters);
    expectUnflaggedFare(ride.driveMeters(1400), 3400);
  });

  it('is ignored at the start', () => {
    const ride = new SimulatedRide().parkSeconds(2 * (fixCount - 1)).displaceLastFixes(fixCount, 10_000);
    expectUnflaggedFare(ride.driveMeters(3400), 3400);
  });

  it('is ignored at the start, an hour before the next fix', () => {
    const ride = new SimulatedRide().parkSeconds(2 * (fixCount - 1)).displaceLastFixes(fixCount, 10_000);
    expectUnflaggedFare(ride.shiftClock(3600).driveMeters(3400), 3400);
  });

  it('is ignored at the end', () => {
    const ride = new SimulatedRide().driveMeters(3400).parkSeconds(2 * fixCount);
    expectUnflaggedFare(ride.displaceLastFixes(fixCount, 10_000), 3400);
  });

  it('is ignored right after a gap', () => {
    const ride = new SimulatedRide(5000).driveMeters(1000).driveMetersWithoutFixes(2000).shiftClock(1800);
    expectDistance(
      ride
        .parkSeconds(2 * fixCount)
        .displaceLastFixes(fixCount, 10_000)
        .driveMeters(400),
      3400,
    );
  });

  it('is ignored at the end, right after a gap', () => {
    const ride = new SimulatedRide()
      .driveMeters(3400)
      .shiftClock(1800)
      .parkSeconds(2 * fixCount);
    expectUnflaggedFare(ride.displaceLastFixes(fixCount, 10_000), 3400);
  });

  it('does not become the position', () => {
    const ride = new SimulatedRide().driveMeters(500);
    const { lat, lng } = ride.fixes.at(-1);
    ride.parkSeconds(2 * fixCount).displaceLastFixes(fixCount, 10_000);
    expect(measureRide(ride).position).toEqual({ lat, lng });
  });
});

describe('a jump that persists', () => {
  const ride = new SimulatedRide().driveMeters(1000).driveMeters(2400).displaceLastFixes(200, 10_000);

  it('is not counted, and measuring resumes after it', () => {
    expectDistance(ride, 3400, 20);
  });

  it('sets hasLongGap', () => {
    expect(measureRide(ride).hasLongGap).toBe(true);
  });
});

describe('mocked and inaccurate fixes', () => {
  it('ignores mocked fixes', () => {
    expectDistance(new SimulatedRide().driveMeters(1000).driveMeters(2000, { mocked: true }), 1000);
  });

  it('keeps hasMockedFix set after a mocked fix', () => {
    const ride = new SimulatedRide().parkSeconds(2, { mocked: true }).driveMeters(100);
    expect(measureRide(ride).hasMockedFix).toBe(true);
  });

  it.each([100, 1000])('ignores ten parked minutes of fixes with an accuracy of %i m', accuracy => {
    const ride = new SimulatedRide()
      .driveMeters(1000)
      .parkSeconds(600, { accuracy, speed: null }, 2 * accuracy);
    expectUnflaggedFare(ride.driveMeters(2400), 3400);
  });

  it('measures coarsely when only inaccurate fixes arrive', () => {
    expectDistance(new SimulatedRide(5000).driveMeters(3400, { accuracy: 60 }, 30), 3400, 250);
  });
});

describe('gaps', () => {
  function createRideWithGap(gapMeters) {
    return new SimulatedRide(20_000).driveMeters(1000).driveMetersWithoutFixes(gapMeters);
  }

  it('bridges a gap at the first fix after it', () => {
    expectDistance(createRideWithGap(2000).parkSeconds(2), 3000);
  });

  it('bridges a gap of over 5 km once the fixes after it persist', () => {
    expectDistance(createRideWithGap(8000).driveMeters(300), 9300);
  });

  it.each([
    [120, false],
    [2000, true],
  ])('after a gap of %i m, sets hasLongGap to %s', (gapMeters, expected) => {
    expect(measureRide(createRideWithGap(gapMeters).parkSeconds(2)).hasLongGap).toBe(expected);
  });

  it('keeps a bridge that an outlier follows', () => {
    expectDistance(createRideWithGap(2000).parkSeconds(4).displaceLastFixes(1, 10_000), 3000);
  });

  it.each([600, -600])('bridges a gap in which the clock changed by %i s', seconds => {
    expectDistance(createRideWithGap(2000).shiftClock(seconds).driveMeters(400), 3400);
  });

  it('measures a ride with one fix a minute', () => {
    const { fixes } = new SimulatedRide(720).driveMeters(7200);
    expectDistance({ fixes: fixes.filter((_, index) => index % 30 === 0) }, 7200);
  });
});

describe.each([600, -600, -5])('a clock change of %i s', seconds => {
  it('has no effect while driving', () => {
    expectUnflaggedFare(new SimulatedRide().driveMeters(1700).shiftClock(seconds).driveMeters(1700), 3400);
  });

  it('has no effect just before End', () => {
    expectUnflaggedFare(new SimulatedRide().driveMeters(3300).shiftClock(seconds).driveMeters(100), 3400);
  });

  it('has no effect while parked', () => {
    const ride = new SimulatedRide().driveMeters(1700).parkSeconds(60, {}, 5).shiftClock(seconds);
    expectUnflaggedFare(ride.parkSeconds(60, {}, 5).driveMeters(1700), 3400);
  });
});

describe('repeated fixes', () => {
  it('reads the same when every fix arrives twice', () => {
    const ride = new SimulatedRide().driveMeters(3400, {}, 5);
    expect(measureRide({ fixes: ride.fixes.flatMap(fix => [fix, fix]) })).toEqual(measureRide(ride));
  });

  it.each([2, 5, 30])('reads the same when a batch of %i fixes arrives twice', fixCount => {
    const expected = measureRide(new SimulatedRide().driveMeters(1800).driveMeters(1600));
    const ride = new SimulatedRide().driveMeters(1800).repeatLastFixes(fixCount).driveMeters(1600);
    expect(measureRide(ride)).toEqual(expected);
  });

  it.each([2, 100])('reads the same when a fix arrives again %i fixes later', delayCount => {
    const ride = new SimulatedRide().driveMeters(3400);
    const fixes = ride.fixes.toSpliced(150, 0, ride.fixes[150 - delayCount]);
    expect(measureRide({ fixes })).toEqual(measureRide(ride));
  });
});
