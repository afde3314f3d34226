import { expect, test } from 'vitest';
import { sumRunningCosts } from './earnings';

const COSTS_BY_DAY = {
  '2027-03-10': { rentPaise: 35_000, chargingPaise: 5000 },
  '2027-03-02': { rentPaise: 30_000, chargingPaise: 0 },
};

test.each([
  ['before any costs were set', '2027-03-01', 0],
  ['between two changes', '2027-03-09', 30_000],
  ['of a change', '2027-03-10', 40_000],
])('a day %s has the costs that applied then', (_name, day, expectedPaise) => {
  expect(sumRunningCosts([{ day, tripCount: 3 }], COSTS_BY_DAY)).toBe(expectedPaise);
});

test('a day without trips has no costs', () => {
  expect(sumRunningCosts([{ day: '2027-03-11', tripCount: 0 }], COSTS_BY_DAY)).toBe(0);
});
