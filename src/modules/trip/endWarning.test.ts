import { movePoint } from '@tipahiya/domain/geometry';
import { advanceOdometer, createOdometer } from '@tipahiya/domain/odometer';
import { expect, test } from 'vitest';
import { findEndWarning } from './endWarning';

const pickup = { lat: 28.6, lng: 77.2 };
const drop = movePoint(pickup, { east: 0, north: 3000 });

function createTripMeasuredAt(point) {
  const fix = { ...point, time: 0, accuracy: 5, speed: 0, heading: null, mocked: false };
  return { pickup, drop, odometer: advanceOdometer(createOdometer(), fix) };
}

test('an odometer at the drop gives no warning, even without a recent fix', () => {
  expect(findEndWarning(createTripMeasuredAt(drop), null)).toBeNull();
});

test('a vehicle far from the drop gives its distance', () => {
  expect(findEndWarning(createTripMeasuredAt(pickup), pickup)).toEqual({
    kind: 'far_from_drop',
    metersToDrop: expect.closeTo(3000),
  });
});

test('a missing fix means that part of the trip may be unmeasured', () => {
  expect(findEndWarning(createTripMeasuredAt(pickup), null)).toEqual({ kind: 'unmeasured' });
});

test('a fix that the odometer has not accepted means that part of the trip is unmeasured', () => {
  expect(findEndWarning(createTripMeasuredAt(pickup), drop)).toEqual({ kind: 'unmeasured' });
});
