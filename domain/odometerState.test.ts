import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { advanceOdometer, createOdometer, readOdometer } from './odometer';
import { measureRide, SimulatedRide } from './odometer.fixtures';

function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true });
}

const extremeFixArbitrary = fc.record({
  lat: createNumberArbitrary(-90, 90),
  lng: createNumberArbitrary(-180, 180),
  time: createNumberArbitrary(-Number.MAX_VALUE, Number.MAX_VALUE),
  accuracy: fc.option(createNumberArbitrary(0, Number.MAX_VALUE)),
  speed: fc.option(createNumberArbitrary(0, Number.MAX_VALUE)),
  heading: fc.constant(null),
  mocked: fc.boolean(),
});

const nearbyFixArbitrary = fc.record({
  lat: fc.nat(60).map(index => 30 + index / 100_000),
  lng: fc.nat(60).map(index => 76 + index / 100_000),
  time: fc.nat(20).map(seconds => seconds * 1000),
  accuracy: fc.option(fc.nat(60)),
  speed: fc.option(fc.nat(10)),
  heading: fc.constant(null),
  mocked: fc.constant(false),
});

const fixesArbitrary = fc.oneof(
  fc.array(extremeFixArbitrary, { size: 'medium' }),
  fc.array(nearbyFixArbitrary, { size: 'medium' }),
  fc.array(fc.oneof(extremeFixArbitrary, nearbyFixArbitrary), { size: 'medium' }),
);

function isStorable(value) {
  if (value === null || typeof value === 'boolean') return true;
  if (Array.isArray(value)) return value.every(item => !Array.isArray(item) && isStorable(item));
  if (typeof value === 'object') return Object.values(value).every(isStorable);
  return Number.isFinite(value);
}

function listStates(fixes) {
  const states = [createOdometer()];
  for (const fix of fixes) states.push(advanceOdometer(states.at(-1), fix));
  return states;
}

describe('odometer state', () => {
  it('contains no undefined, NaN, Infinity or nested array', () => {
    fc.assert(
      fc.property(fixesArbitrary, fixes => {
        expect(listStates(fixes).filter(state => !isStorable(state))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });

  it('gives the same reading with a JSON round trip after every fix', () => {
    const advanceThroughJson = (state, fix) => JSON.parse(JSON.stringify(advanceOdometer(state, fix)));
    fc.assert(
      fc.property(fixesArbitrary, fixes => {
        const reading = readOdometer(fixes.reduce(advanceThroughJson, createOdometer()));
        // Compared as text because JSON turns a coordinate of -0 into 0.
        expect(JSON.stringify(reading)).toBe(JSON.stringify(measureRide({ fixes })));
      }),
    );
  });

  it('is not mutated by later fixes', () => {
    fc.assert(
      fc.property(fixesArbitrary, fixesArbitrary, (earlierFixes, laterFixes) => {
        const state = listStates(earlierFixes).at(-1);
        const expected = structuredClone(state);
        laterFixes.reduce(advanceOdometer, state);
        expect(state).toEqual(expected);
      }),
    );
  });

  it('stays under 4 kB on a long, noisy ride', () => {
    const ride = new SimulatedRide().driveMeters(20_000, {}, 5).parkSeconds(1800, { speed: null }, 10);
    ride.shiftClock(-600).parkSeconds(1800, { speed: null }, 10);
    const sizes = listStates(ride.fixes).map(state => JSON.stringify(state).length);
    expect(Math.max(...sizes)).toBeLessThan(4000);
  });
});
