import { getSettledMethod } from '@tipahiya/domain/earnings';
import { formatRupees } from '@tipahiya/domain/money';
import type { Trip } from '@tipahiya/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Chip } from '../../../shared/components/card';
import { Notice, Row, Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { FareBreakdown } from '../../components/FareBreakdown';
import { PAYMENT_ICONS, PAYMENT_TONES } from '../../components/paymentAppearance';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useTrip } from '../../hooks/useRecords';
import { PaymentActions } from './PaymentActions';
import { RiderRating } from './RiderRating';
import { SafetyButton } from './SafetyButton';

function PaymentStatus({ trip: { paymentMethod, paymentState } }: { trip: Trip }): ReactElement {
  const { payment } = useText();
  const isConnected = useIsConnected();
  if (paymentState !== 'pending')
    return <Notice tone={PAYMENT_TONES[paymentState]} title={payment.states[paymentState]} />;
  if (paymentMethod === 'cash')
    return <Notice tone="accent" icon="indian-rupee-sign" title={payment.collectCash} />;
  return <Notice icon="hourglass-half" title={isConnected ? payment.states.pending : payment.cannotCheck} />;
}

export function TripCompleteScreen(): ReactElement {
  const { payment } = useText();
  const trip = useTrip();
  const isConnected = useIsConnected();
  const method = getSettledMethod(trip);
  return (
    <Screen title={payment.title} headerAction={<SafetyButton />} footer={<PaymentActions />}>
      <Row style={styles.fare}>
        <AppText variant="hero">{formatRupees(trip.farePaise)}</AppText>
        <Chip icon={PAYMENT_ICONS[method]} label={payment.methods[method]} />
      </Row>
      <PaymentStatus trip={trip} />
      <Card>
        <FareBreakdown trip={trip} />
      </Card>
      {isConnected && <RiderRating />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fare: { justifyContent: 'space-between' },
});
