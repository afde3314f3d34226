import { DRIVER_CANCEL_REASONS, type DriverCancelReason } from '@tipahiya/domain/records';
import { getRemainingWait } from '@tipahiya/domain/trip';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/button';
import { RadioList } from '../../../shared/components/form';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { formatCountdown } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { SPACING } from '../../../shared/theme/tokens';
import { ActionDialog } from '../../components/ActionDialog';
import { RefusalDialog } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';

function CancelDialog({ onClose }: { onClose(): void }): ReactElement {
  const { trips } = useDriverServices();
  const { trip: text } = useText();
  const trip = useTrip();
  const remainingWaitMs = getRemainingWait(trip, useNow());
  const [reason, setReason] = useState<DriverCancelReason | null>(null);

  function getDisabledReason(option: DriverCancelReason): string | null {
    if (option !== 'rider_no_show' || remainingWaitMs === 0) return null;
    return trip.arrivedAt === null
      ? text.noShowAfterArrival
      : text.noShowIn(formatCountdown(remainingWaitMs));
  }

  return (
    <ActionDialog
      title={text.cancelTitle}
      confirmLabel={text.cancelConfirm}
      isDestructive
      isDisabled={reason === null}
      onConfirm={async () => reason && trips.cancelTrip(reason)}
      dismissLabel={text.keepTrip}
      onDismiss={onClose}
    >
      <RadioList
        label={text.cancelTitle}
        options={DRIVER_CANCEL_REASONS}
        value={reason}
        getLabel={option => text.cancelReasons[option]}
        getDisabledReason={getDisabledReason}
        onChange={setReason}
      />
    </ActionDialog>
  );
}

/** What the driver can do until the trip starts: call the rider or cancel. */
export function PickupActions(): ReactElement {
  const { systemApps } = useDriverServices().ports;
  const { trip: text } = useText();
  const { riderMaskedPhone } = useTrip();
  const [isCancelling, setCancelling] = useState(false);
  const call = useAction(async () => riderMaskedPhone && systemApps.dialNumber(riderMaskedPhone));
  return (
    <Row style={styles.actions}>
      <Button label={text.callRider} icon="phone" kind="tonal" style={layoutStyles.fill} onPress={call.run} />
      <Button label={text.cancel} kind="tonal" onPress={() => setCancelling(true)} />
      <RefusalDialog action={call} />
      {isCancelling && <CancelDialog onClose={() => setCancelling(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', gap: SPACING.small },
});
