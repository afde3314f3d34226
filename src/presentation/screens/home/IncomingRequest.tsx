import { measureDistance } from '@tipahiya/domain/geometry';
import { formatRupees } from '@tipahiya/domain/money';
import type { RideRequest } from '@tipahiya/domain/records';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { exceedsRange, selectMetersLeft } from '../../../modules/range/batteryRange';
import { Button } from '../../../shared/components/button';
import { Chip } from '../../../shared/components/card';
import { layoutStyles, Notice, Row } from '../../../shared/components/layout';
import { DialogFrame } from '../../../shared/components/popup';
import { AppText } from '../../../shared/components/text';
import { formatDistance, formatKilometres } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { SPACING } from '../../../shared/theme/tokens';
import { RefusalNotice } from '../../components/RefusalNotice';
import { RideChips } from '../../components/RideChips';
import { Stop } from '../../components/Stop';
import { useAction } from '../../hooks/useAction';
import { useDriverServices } from '../../providers/services';
import { OfferCountdown } from './OfferCountdown';

/** A plain overlay and not a `Modal`, because iOS cannot present one modal while another is open. */
export function IncomingRequest({ offer }: { offer: RideRequest }): ReactElement {
  const { offers, position, range } = useDriverServices();
  const text = useText();
  const vehicle = useStore(position.store, state => state.vehicle) ?? offer.pickup;
  const metersLeft = useStore(range.store, selectMetersLeft);
  const accept = useAction(offers.acceptOffer);
  const pickupDistance = formatDistance(measureDistance(vehicle, offer.pickup), text.units);
  const tripDistance = formatKilometres(offer.estDistanceKm, text.units);

  useEffect(() => {
    Keyboard.dismiss();
    void notificationAsync(NotificationFeedbackType.Warning);
  }, []);

  return (
    <View role="dialog" aria-modal aria-label={text.offer.title} style={StyleSheet.absoluteFill}>
      <DialogFrame
        footer={
          <>
            <RefusalNotice refusal={accept.refusal} />
            <Row>
              <Button
                label={text.offer.decline}
                kind="tonal"
                isLarge
                style={layoutStyles.grow}
                onPress={offers.declineOffer}
              />
              <Button
                label={text.offer.accept}
                icon="check"
                isLarge
                isBusy={accept.isRunning}
                style={styles.accept}
                onPress={accept.run}
              />
            </Row>
          </>
        }
      >
        <Row>
          <View style={layoutStyles.fill}>
            <Row style={styles.heading}>
              <AppText role="heading" variant="caption" color="secondary">
                {text.offer.title}
              </AppText>
              <Chip icon="circle-check" tone="accent" label={text.offer.verified} />
            </Row>
            <AppText variant="hero">{formatRupees(offer.estFarePaise)}</AppText>
          </View>
          <OfferCountdown expiresAt={offer.offerExpiresAt} />
        </Row>
        {metersLeft !== null && exceedsRange(offer, vehicle, metersLeft) && (
          <Notice
            icon="battery-quarter"
            title={text.range.warning(formatKilometres(metersLeft / 1000, text.units))}
          />
        )}
        <Stop leg="pickup" caption={text.offer.pickupAway(pickupDistance)} address={offer.pickup.address} />
        <Stop leg="drop" caption={text.offer.dropAfter(tripDistance)} address={offer.drop.address} />
        <RideChips ride={offer} />
      </DialogFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', gap: SPACING.tight },
  accept: { flexGrow: 4, flexShrink: 1 },
});
