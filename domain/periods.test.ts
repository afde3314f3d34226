import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { getDayStartTime, getIndiaDay, getPeriod, listDays } from './periods';

const MONDAY_START = Date.parse('2027-03-08T00:00+05:30');

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'America/Havana', 'Pacific/Kiritimati'])(
  'on a phone in %s',
  zone => {
    beforeEach(() => vi.stubEnv('TZ', zone));

    test('the day changes at India’s midnight', () => {
      expect([getIndiaDay(MONDAY_START - 1), getIndiaDay(MONDAY_START)]).toEqual([
        '2027-03-07',
        '2027-03-08',
      ]);
    });

    test('a Sunday ends the week that began on Monday', () => {
      expect(getPeriod('week', '2027-03-14')).toMatchObject({
        firstDay: '2027-03-08',
        lastDay: '2027-03-14',
      });
    });

    test('a month with a daylight-saving change lists each day once', () => {
      expect(new Set(listDays(getPeriod('month', '2027-03-14'))).size).toBe(31);
    });
  },
);

test('weeks start on Monday 00:00 in India even when Intl rejects every zone', () => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function rejectZone() {
    throw new RangeError('Incorrect timeZone information provided');
  });
  const week = getPeriod('week', getIndiaDay(MONDAY_START + 1));
  expect(getDayStartTime(week.firstDay)).toBe(MONDAY_START);
});
