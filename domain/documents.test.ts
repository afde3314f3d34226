import { expect, test } from 'vitest';
import { decodeDocument, encodeDocument } from './documents';

test('a trip is stored with rupees and timestamps', () => {
  expect(encodeDocument('trips', { netPaise: 3960, endedAt: 1000, startedAt: null })).toEqual({
    net: 39.6,
    endedAt: new Date(1000),
    startedAt: null,
  });
});

test('a stored trip is read as paise and milliseconds', () => {
  expect(decodeDocument('trips', { net: 39.6, endedAt: { toMillis: () => 1000 } })).toEqual({
    netPaise: 3960,
    endedAt: 1000,
  });
});

test('running totals are stored in paise', () => {
  expect(encodeDocument('dailyTotals', { netPaise: 3960 })).toEqual({ netPaise: 3960 });
});
