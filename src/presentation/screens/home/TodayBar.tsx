import { useQuery } from '@tanstack/react-query';
import { sumTotals } from '@tipahiya/domain/earnings';
import { formatRupees } from '@tipahiya/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createTotalsQuery, getChartPeriod } from '../../../modules/earnings/earningsQueries';
import { Touchable } from '../../../shared/components/button';
import { Chip } from '../../../shared/components/card';
import { layoutStyles } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../../shared/theme/tokens';
import { Figure } from '../../components/Figure';
import { useToday } from '../../hooks/useNow';
import { useDriverServices } from '../../providers/services';

export function TodayBar({ onPress }: { onPress(): void }): ReactElement {
  const { home, earnings } = useText();
  const { colors } = useTheme();
  const today = useToday();
  const { data } = useQuery(createTotalsQuery(useDriverServices().records, getChartPeriod('day', today)));
  const totals = data && sumTotals(data.filter(({ day }) => day === today));
  return (
    <Touchable
      onPress={onPress}
      style={[layoutStyles.row, layoutStyles.wrap, styles.bar, { backgroundColor: colors.page }]}
    >
      <Figure label={home.today} value={totals ? formatRupees(totals.netPaise) : '–'} />
      {totals && <Chip icon="route" tone="accent" label={earnings.tripCount(totals.tripCount)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.list,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
