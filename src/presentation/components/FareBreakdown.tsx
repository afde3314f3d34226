import { BASE_FARE_PAISE, INCLUDED_METERS, type Fare } from '@tipahiya/domain/fare';
import { formatRupees } from '@tipahiya/domain/money';
import type { ReactElement } from 'react';
import { AmountRow } from '../../shared/components/card';
import { formatKilometres } from '../../shared/i18n/format';
import { useText } from '../../shared/i18n/TextContext';

export function FareBreakdown({ trip }: { trip: Fare & { distanceKm: number } }): ReactElement {
  const { fare, units } = useText();
  const extraPaise = trip.farePaise - BASE_FARE_PAISE;
  const extraKm = trip.distanceKm - INCLUDED_METERS / 1000;
  return (
    <>
      <AmountRow label={fare.distance} value={formatKilometres(trip.distanceKm, units)} />
      <AmountRow label={fare.base} value={formatRupees(BASE_FARE_PAISE)} />
      {extraPaise > 0 && (
        <AmountRow label={fare.extra(formatKilometres(extraKm, units))} value={formatRupees(extraPaise)} />
      )}
      <AmountRow label={fare.total} value={formatRupees(trip.farePaise)} isTotal />
      <AmountRow label={fare.commission} value={formatRupees(-trip.commissionPaise)} />
      <AmountRow label={fare.net} value={formatRupees(trip.netPaise)} isTotal />
    </>
  );
}
