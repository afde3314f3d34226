import type { Day } from './periods';
import type { DailyCosts, DailyTotals, PaymentMethod, RunningCosts, Totals, Trip } from './records';

const EMPTY_TOTALS: Totals = {
  tripCount: 0,
  farePaise: 0,
  commissionPaise: 0,
  netPaise: 0,
  cashPaise: 0,
  onlinePaise: 0,
};

export const TOTALS_FIELDS = Object.keys(EMPTY_TOTALS) as (keyof Totals)[];

/** How the fare was really paid: an online trip can be settled in cash. */
export function getSettledMethod(trip: Pick<Trip, 'paymentMethod' | 'paymentState'>): PaymentMethod {
  if (trip.paymentState === 'cash_collected') return 'cash';
  return trip.paymentState === 'paid' ? 'online' : trip.paymentMethod;
}

/** What `trip` adds to the totals of the day on which it ended. */
export function getTripTotals(trip: Trip): Totals {
  if (trip.state !== 'completed' || trip.paymentState === 'unpaid') return EMPTY_TOTALS;
  const { farePaise, commissionPaise, netPaise } = trip;
  const cashPaise = getSettledMethod(trip) === 'cash' ? farePaise : 0;
  return {
    tripCount: 1,
    farePaise,
    commissionPaise,
    netPaise,
    cashPaise,
    onlinePaise: farePaise - cashPaise,
  };
}

export function sumTotals(parts: Totals[]): Totals {
  const sum = { ...EMPTY_TOTALS };
  for (const part of parts) {
    for (const field of TOTALS_FIELDS) sum[field] += part[field];
  }
  return sum;
}

export function getCostsOnDay(costsByDay: RunningCosts['byDay'], day: Day): DailyCosts {
  const effectiveDay = Object.keys(costsByDay)
    .filter(changedDay => changedDay <= day)
    .sort()
    .pop();
  return effectiveDay ? costsByDay[effectiveDay] : { rentPaise: 0, chargingPaise: 0 };
}

/** Sums rent and charging over the days that have at least one trip. */
export function sumRunningCosts(days: DailyTotals[], costsByDay: RunningCosts['byDay']): number {
  return days
    .filter(({ tripCount }) => tripCount > 0)
    .map(({ day }) => getCostsOnDay(costsByDay, day))
    .reduce((sum, { rentPaise, chargingPaise }) => sum + rentPaise + chargingPaise, 0);
}
