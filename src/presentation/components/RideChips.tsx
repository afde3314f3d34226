import type { PaymentMethod } from '@tipahiya/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../shared/components/card';
import { describeRating } from '../../shared/i18n/format';
import { useText } from '../../shared/i18n/TextContext';
import { PAYMENT_ICONS } from './paymentAppearance';

interface RideChipsProps {
  ride: { riderFirstInitial: string | null; riderRating: number | null; paymentMethod: PaymentMethod };
}

export function RideChips({ ride }: RideChipsProps): ReactElement {
  const text = useText();
  return (
    <View style={styles.chips}>
      {ride.riderFirstInitial !== null && (
        <>
          <Chip icon="user" label={ride.riderFirstInitial} />
          <Chip icon="star" label={describeRating(ride.riderRating, text)} />
        </>
      )}
      <Chip icon={PAYMENT_ICONS[ride.paymentMethod]} label={text.payment.methods[ride.paymentMethod]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
