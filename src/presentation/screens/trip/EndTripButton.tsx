import { formatRupees } from '@tipahiya/domain/money';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { findEndWarning } from '../../../modules/trip/endWarning';
import { quoteFare } from '../../../modules/trip/tripService';
import { Button } from '../../../shared/components/button';
import { formatDistance } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { RefusalDialog } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';

/** Ends the trip in one tap at the drop, and asks first wherever that could cost part of the fare. */
export function EndTripButton(): ReactElement {
  const { trips, position } = useDriverServices();
  const { trip: text, units } = useText();
  const trip = useTrip();
  const warning = findEndWarning(trip, useStore(position.store, position.getRecentFix));
  const [isConfirming, setConfirming] = useState(false);
  const end = useAction(trips.endTrip);
  const dialogProps = { onConfirm: trips.endTrip, onDismiss: () => setConfirming(false) };
  // The dialog closes by itself when the odometer reaches the drop.
  if (isConfirming && !warning) setConfirming(false);

  return (
    <>
      <Button
        label={text.endTrip}
        icon="flag-checkered"
        isLarge
        isBusy={end.isRunning}
        onPress={warning ? () => setConfirming(true) : end.run}
      />
      <RefusalDialog action={end} />
      {isConfirming && warning?.kind === 'far_from_drop' && (
        <ActionDialog
          {...dialogProps}
          title={text.endEarlyTitle}
          body={text.endEarlyBody(formatDistance(warning.metersToDrop, units))}
          confirmLabel={text.endEarlyConfirm}
          dismissLabel={text.keepDriving}
        />
      )}
      {isConfirming && warning?.kind === 'unmeasured' && (
        <ActionDialog
          {...dialogProps}
          title={text.unmeasuredTitle}
          body={text.unmeasuredBody}
          confirmLabel={text.unmeasuredConfirm(formatRupees(quoteFare(trip)))}
          isDestructive
          dismissLabel={text.waitForGps}
        />
      )}
    </>
  );
}
