import { describe, expect, test } from 'vitest';
import { SimulatedRide } from './odometer.fixtures';
import { createDistanceFields } from './trip';
import { completeMeasuredTrip, measureFixes } from './tripDistance';

const RIDE_METERS = 8000;
const createStraightRide = () => new SimulatedRide(20_000);

function completeRide({ fixes }) {
  const plannedFixes = createStraightRide().driveMeters(RIDE_METERS).fixes;
  const trip = {
    ...createDistanceFields(),
    pickup: plannedFixes[0],
    drop: plannedFixes.at(-1),
    estDistanceKm: RIDE_METERS / 1000,
    flags: [],
    endedAt: null,
  };
  return completeMeasuredTrip(measureFixes(trip, fixes, 1), 0);
}

describe('an 8 km trip ended at the first fix after a gap of over 5 km', () => {
  test.each([
    { trackedMeters: 1000, gapMeters: 7000, farePaise: 9000 },
    { trackedMeters: 0, gapMeters: 8000, farePaise: 9000 },
    { trackedMeters: 1000, gapMeters: 6000, farePaise: 8000 },
    { trackedMeters: 1000, gapMeters: 8000, farePaise: 10_000 },
  ])('bridges and flags $gapMeters m after $trackedMeters m', ({ trackedMeters, gapMeters, farePaise }) => {
    const ride = createStraightRide().driveMeters(trackedMeters).driveMetersWithoutFixes(gapMeters);
    expect(completeRide(ride.parkSeconds(2))).toMatchObject({ farePaise, flags: ['long_gap'] });
  });

  test('does not bridge to an outlier far from the ride', () => {
    const ride = createStraightRide().driveMeters(RIDE_METERS).shiftClock(1800).parkSeconds(2);
    expect(completeRide(ride.displaceLastFixes(1, 10_000))).toMatchObject({ farePaise: 9000, flags: [] });
  });

  test('does not bridge from an outlier far from the ride', () => {
    const ride = createStraightRide().displaceLastFixes(1, 10_000).shiftClock(3600).parkSeconds(2);
    expect(completeRide(ride)).toMatchObject({ farePaise: 2000 });
  });
});

describe('an outlier that lands on the drop', () => {
  const { lat, lng } = createStraightRide().driveMeters(RIDE_METERS).fixes.at(-1);

  test('is ignored if the vehicle could not have reached it', () => {
    const ride = createStraightRide().driveMeters(2000).parkSeconds(2, { lat, lng });
    expect(completeRide(ride)).toMatchObject({ farePaise: 3000 });
  });

  test('is undone after a gap when the earlier track resumes', () => {
    const ride = createStraightRide().driveMeters(2000).shiftClock(1800).parkSeconds(2, { lat, lng });
    expect(completeRide(ride.driveMeters(6000))).toMatchObject({ farePaise: 9000, flags: [] });
  });
});
