import { measureDistance } from '@tipahiya/domain/geometry';
import { formatRupees } from '@tipahiya/domain/money';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { quoteFare } from '../../../modules/trip/tripService';
import { Button } from '../../../shared/components/button';
import { Chip } from '../../../shared/components/card';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { formatDistance, formatKilometres } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { Figure } from '../../components/Figure';
import { RefusalDialog } from '../../components/RefusalNotice';
import { Stop } from '../../components/Stop';
import { useAction } from '../../hooks/useAction';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import { DrivingLayout } from './DrivingLayout';
import { useLegSummary } from './useLegSummary';

/** Further than this from the drop, a tap on "End trip" may be a slip that would cost the rest of the fare. */
const CONFIRM_END_METERS = 300;

export function InTripScreen(): ReactElement {
  const { trips, position } = useDriverServices();
  const { trip: text, units } = useText();
  const trip = useTrip();
  const legSummary = useLegSummary();
  const isCodeUnconfirmed = useStore(trips.store, state => state.pendingCode === 'unconfirmed');
  const metersToDrop = useStore(position.store, state =>
    measureDistance(state.vehicle ?? trip.drop, trip.drop),
  );
  const [isConfirming, setConfirming] = useState(false);
  const end = useAction(trips.endTrip);

  return (
    <DrivingLayout
      summary={
        <Row style={layoutStyles.wrap}>
          <Figure label={text.distanceSoFar} value={formatKilometres(trip.distanceKm, units)} />
          <Figure label={text.fareSoFar} value={formatRupees(quoteFare(trip))} color="accent" />
        </Row>
      }
      footer={
        <>
          <Button
            label={text.endTrip}
            icon="flag-checkered"
            isLarge
            isBusy={end.isRunning}
            onPress={metersToDrop > CONFIRM_END_METERS ? () => setConfirming(true) : end.run}
          />
          <RefusalDialog action={end} />
          {isConfirming && (
            <ActionDialog
              title={text.endEarlyTitle}
              body={text.endEarlyBody(formatDistance(metersToDrop, units))}
              confirmLabel={text.endEarlyConfirm}
              onConfirm={trips.endTrip}
              dismissLabel={text.keepDriving}
              onDismiss={() => setConfirming(false)}
            />
          )}
        </>
      }
    >
      <Stop leg="drop" caption={`${text.drop} · ${legSummary}`} address={trip.drop.address} />
      {isCodeUnconfirmed && <Chip icon="clock" tone="warning" label={text.codeUnconfirmed} />}
    </DrivingLayout>
  );
}
