import { useQuery } from '@tanstack/react-query';
import { getCostsOnDay } from '@tipahiya/domain/earnings';
import { getPeriod, type PeriodKind } from '@tipahiya/domain/periods';
import { useState, type ReactElement } from 'react';
import {
  createCostsQuery,
  createTotalsQuery,
  getChartPeriod,
} from '../../../modules/earnings/earningsQueries';
import { Screen } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { LoadStatus } from '../../components/LoadStatus';
import { useToday } from '../../hooks/useNow';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { BalanceCard } from '../wallet/BalanceCard';
import { DailyCostsRow } from './DailyCostsRow';
import { PeriodPicker } from './PeriodPicker';
import { PeriodReport } from './PeriodReport';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { records } = useDriverServices();
  const { earnings } = useText();
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('day');
  const [day, setDay] = useState(today);
  const period = getPeriod(kind, day);
  const totalsQuery = useQuery(createTotalsQuery(records, getChartPeriod(kind, day)));
  const { data: costsByDay } = useQuery(createCostsQuery(records));

  return (
    <Screen title={earnings.title} onBack={navigation.goBack}>
      <PeriodPicker period={period} day={day} today={today} onChangeKind={setKind} onChangeDay={setDay} />
      <LoadStatus query={totalsQuery} />
      {totalsQuery.data && (
        <PeriodReport period={period} chartedTotals={totalsQuery.data} costsByDay={costsByDay ?? {}} />
      )}
      <BalanceCard />
      {costsByDay && <DailyCostsRow costs={getCostsOnDay(costsByDay, today)} />}
    </Screen>
  );
}
