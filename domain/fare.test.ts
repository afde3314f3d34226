import { expect, test } from 'vitest';
import { calculateFare } from './fare';

test.each([
  [0, 20],
  [1000, 20],
  [1049, 20],
  [1050, 21],
  [3400, 44],
  [10_000, 110],
])('%i m costs ₹%i', (distanceMeters, rupees) => {
  expect(calculateFare(distanceMeters).farePaise).toBe(rupees * 100);
});

test('commission is 10% of the fare, and net is the rest', () => {
  expect(calculateFare(3400)).toEqual({ farePaise: 4400, commissionPaise: 440, netPaise: 3960 });
});
