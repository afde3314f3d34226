import type { Locale } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** India's fixed offset. Unlike `Asia/Kolkata` it needs no `Intl` zone lookup, which Hermes can reject. */
const INDIA_OFFSET = '+05:30';
const DAY_PATTERN = 'yyyy-MM-dd';

/** A calendar day in India, as `yyyy-MM-dd`. */
export type Day = string;

export const PERIOD_KINDS = ['day', 'week', 'month'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period {
  kind: PeriodKind;
  firstDay: Day;
  lastDay: Day;
}

export function formatIndiaTime(time: number, pattern: string, locale?: Locale): string {
  return formatInTimeZone(time, INDIA_OFFSET, pattern, { locale });
}

export function getIndiaDay(time: number): Day {
  return formatIndiaTime(time, DAY_PATTERN);
}

export function getDayStartTime(day: Day): number {
  return fromZonedTime(`${day}T00:00:00`, INDIA_OFFSET).getTime();
}

/** Calendar arithmetic needs no zone; local noon keeps it clear of daylight-saving transitions. */
export function parseDay(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function formatDay(date: Date): Day {
  return format(date, DAY_PATTERN);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return formatDay(addDays(parseDay(day), dayCount));
}

/** Returns the period of `kind` that contains `day`. Weeks start on Monday. */
export function getPeriod(kind: PeriodKind, day: Day): Period {
  const date = parseDay(day);
  switch (kind) {
    case 'day':
      return { kind, firstDay: day, lastDay: day };
    case 'week':
      return { kind, firstDay: formatDay(startOfISOWeek(date)), lastDay: formatDay(endOfISOWeek(date)) };
    case 'month':
      return { kind, firstDay: formatDay(startOfMonth(date)), lastDay: formatDay(endOfMonth(date)) };
  }
}

export function listDays({ firstDay, lastDay }: Period): Day[] {
  return eachDayOfInterval({ start: parseDay(firstDay), end: parseDay(lastDay) }).map(formatDay);
}
