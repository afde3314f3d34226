import { sumRunningCosts, sumTotals } from '@tipahiya/domain/earnings';
import { convertToRupees, formatRupees } from '@tipahiya/domain/money';
import { listDays, type Day, type Period } from '@tipahiya/domain/periods';
import type { DailyTotals, RunningCosts } from '@tipahiya/domain/records';
import type { ReactElement } from 'react';
import { getChartPeriod } from '../../../modules/earnings/earningsQueries';
import { AmountRow, Card, Chip } from '../../../shared/components/card';
import { BarChart, type Bar } from '../../../shared/components/chart/BarChart';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { formatCalendarDay } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { Figure } from '../../components/Figure';

interface PeriodReportProps {
  period: Period;
  /** The totals of the charted days, which for a single day are those of its week. */
  chartedTotals: DailyTotals[];
  costsByDay: RunningCosts['byDay'];
}

export function PeriodReport({ period, chartedTotals, costsByDay }: PeriodReportProps): ReactElement {
  const text = useText();
  const { earnings } = text;
  const isInPeriod = (day: Day): boolean => day >= period.firstDay && day <= period.lastDay;
  const periodDays = chartedTotals.filter(({ day }) => isInPeriod(day));
  const totals = sumTotals(periodDays);
  const costsPaise = sumRunningCosts(periodDays, costsByDay);

  const bars = listDays(getChartPeriod(period.kind, period.firstDay)).map((day): Bar => {
    const netPaise = chartedTotals.find(dayTotals => dayTotals.day === day)?.netPaise ?? 0;
    return {
      label: formatCalendarDay(day, period.kind === 'month' ? 'd' : 'EEE', text),
      value: netPaise,
      valueLabel: `₹${Math.round(convertToRupees(netPaise))}`,
      isHighlighted: period.kind === 'day' && isInPeriod(day),
    };
  });

  return (
    <>
      <Card>
        <Row style={layoutStyles.wrap}>
          <Figure label={earnings.net} value={formatRupees(totals.netPaise)} color="accent" />
          <Chip icon="route" tone="accent" label={earnings.tripCount(totals.tripCount)} />
        </Row>
        {bars.some(({ value }) => value > 0) ? (
          <BarChart title={earnings.chart} bars={bars} />
        ) : (
          <AppText color="secondary">{earnings.empty}</AppText>
        )}
      </Card>
      <Card>
        <AmountRow label={earnings.cash} value={formatRupees(totals.cashPaise)} />
        <AmountRow label={earnings.online} value={formatRupees(totals.onlinePaise)} />
        <AmountRow label={earnings.fares} value={formatRupees(totals.farePaise)} isTotal />
        <AmountRow label={text.fare.commission} value={formatRupees(-totals.commissionPaise)} />
        <AmountRow label={text.fare.net} value={formatRupees(totals.netPaise)} isTotal />
        {costsPaise > 0 && (
          <>
            <AmountRow label={earnings.costs} value={formatRupees(-costsPaise)} />
            <AmountRow label={earnings.takeHome} value={formatRupees(totals.netPaise - costsPaise)} isTotal />
          </>
        )}
      </Card>
    </>
  );
}
