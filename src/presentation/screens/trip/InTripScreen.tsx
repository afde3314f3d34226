import { formatRupees } from '@tipahiya/domain/money';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { quoteFare } from '../../../modules/trip/tripService';
import { Chip } from '../../../shared/components/card';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { formatKilometres } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { Figure } from '../../components/Figure';
import { Stop } from '../../components/Stop';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import { DrivingLayout } from './DrivingLayout';
import { EndTripButton } from './EndTripButton';
import { useLegSummary } from './useLegSummary';

export function InTripScreen(): ReactElement {
  const { trips } = useDriverServices();
  const { trip: text, units } = useText();
  const trip = useTrip();
  const legSummary = useLegSummary();
  const isCodeUnconfirmed = useStore(trips.store, state => state.pendingCode === 'unconfirmed');

  return (
    <DrivingLayout
      summary={
        <Row style={layoutStyles.wrap}>
          <Figure label={text.distanceSoFar} value={formatKilometres(trip.distanceKm, units)} />
          <Figure label={text.fareSoFar} value={formatRupees(quoteFare(trip))} color="accent" />
        </Row>
      }
      footer={<EndTripButton />}
    >
      <Stop leg="drop" caption={`${text.drop} · ${legSummary}`} address={trip.drop.address} />
      {isCodeUnconfirmed && <Chip icon="clock" tone="warning" label={text.codeUnconfirmed} />}
    </DrivingLayout>
  );
}
