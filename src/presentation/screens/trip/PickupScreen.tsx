import { isAtPickup } from '@tipahiya/domain/trip';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/button';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { RefusalDialog } from '../../components/RefusalNotice';
import { Stop } from '../../components/Stop';
import { useAction } from '../../hooks/useAction';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import { DrivingLayout } from './DrivingLayout';
import { PickupActions } from './PickupActions';
import { useLegSummary } from './useLegSummary';

export function PickupScreen(): ReactElement {
  const { trips, position } = useDriverServices();
  const { trip: text } = useText();
  const trip = useTrip();
  const legSummary = useLegSummary();
  const canArrive = useStore(position.store, state => isAtPickup(trip, state.fix));
  const arrive = useAction(trips.markArrived);
  return (
    <DrivingLayout
      summary={
        <AppText role="heading" variant="title" color="accent">
          {legSummary}
        </AppText>
      }
      footer={
        <>
          {!canArrive && (
            <AppText variant="caption" color="secondary" isCentered>
              {text.arrivedHint}
            </AppText>
          )}
          <Button
            label={text.arrived}
            icon="location-dot"
            isLarge
            isDisabled={!canArrive}
            onPress={arrive.run}
          />
          <RefusalDialog action={arrive} />
        </>
      }
    >
      <Stop leg="pickup" address={trip.pickup.address} />
      <PickupActions />
    </DrivingLayout>
  );
}
