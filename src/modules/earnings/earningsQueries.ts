import type { UseQueryOptions } from '@tanstack/react-query';
import { getPeriod, type Day, type Period, type PeriodKind } from '@tipahiya/domain/periods';
import type { DailyTotals, RunningCosts } from '@tipahiya/domain/records';
import type { DriverRecords } from '../../infrastructure/firebase/driverRecords';

/** A day is charted within its week, so Home and the Day and Week tabs share one query. */
export function getChartPeriod(kind: PeriodKind, day: Day): Period {
  return getPeriod(kind === 'day' ? 'week' : kind, day);
}

export function createTotalsQuery(records: DriverRecords, period: Period): UseQueryOptions<DailyTotals[]> {
  return {
    queryKey: ['totals', period.firstDay, period.lastDay],
    queryFn: () => records.fetchDailyTotals(period),
  };
}

export function createCostsQuery(records: DriverRecords): UseQueryOptions<RunningCosts['byDay']> {
  return { queryKey: ['costs'], queryFn: records.fetchCosts };
}
