import { useQuery } from '@tanstack/react-query';
import { getSettledMethod } from '@tipahiya/domain/earnings';
import { decodePolyline } from '@tipahiya/domain/geometry';
import { getIndiaDay } from '@tipahiya/domain/periods';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchTripSummary, type TripSummary } from '../../../modules/history/tripSummary';
import { AmountRow, Card, MenuRow } from '../../../shared/components/card';
import { Notice, Screen } from '../../../shared/components/layout';
import { describeDay, formatClockTime } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { RADIUS } from '../../../shared/theme/tokens';
import { FareBreakdown } from '../../components/FareBreakdown';
import { LoadStatus } from '../../components/LoadStatus';
import { Stop } from '../../components/Stop';
import { ThemedMap } from '../../components/ThemedMap';
import { useToday } from '../../hooks/useNow';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { describeTripStatus } from './tripStatus';

function TripReceipt({ trip }: { trip: TripSummary }): ReactElement {
  const text = useText();
  const { history } = text;
  const today = useToday();
  const line = useMemo(() => ({ points: decodePolyline(trip.routePolyline), isDashed: false }), [trip]);
  const status = describeTripStatus(trip, text);
  const cancelReason = trip.cancelReason === 'disputed' ? null : trip.cancelReason;
  const timeline = [
    { label: history.accepted, time: trip.createdAt },
    { label: history.arrived, time: trip.arrivedAt },
    { label: history.started, time: trip.startedAt },
    { label: trip.state === 'cancelled' ? history.cancelled : history.ended, time: trip.endedAt },
  ];

  return (
    <>
      <View accessible role="img" aria-label={history.route} style={styles.snapshot}>
        <ThemedMap
          camera="snapshot"
          pickup={trip.pickup}
          drop={trip.drop}
          line={trip.routePolyline ? line : null}
        />
      </View>
      <Notice
        tone={status.tone}
        title={status.label}
        body={cancelReason ? text.trip.cancelReasons[cancelReason] : undefined}
      />
      <Card>
        <Stop leg="pickup" address={trip.pickup.address} />
        <Stop leg="drop" address={trip.drop.address} />
      </Card>
      {trip.state === 'completed' && (
        <Card title={history.payment}>
          <AmountRow label={history.method} value={text.payment.methods[getSettledMethod(trip)]} />
          <FareBreakdown trip={trip} />
        </Card>
      )}
      <Card title={`${history.timeline} · ${describeDay(getIndiaDay(trip.createdAt), today, text)}`}>
        {timeline.map(
          ({ label, time }) =>
            time !== null && <AmountRow key={label} label={label} value={formatClockTime(time, text)} />,
        )}
      </Card>
    </>
  );
}

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId, summary } = route.params;
  const { records } = useDriverServices();
  const { history, safety } = useText();
  const query = useQuery({
    queryKey: ['trip', tripId],
    queryFn: () => fetchTripSummary(records, tripId),
    initialData: summary,
    gcTime: 0,
  });
  return (
    <Screen title={history.detailTitle} onBack={navigation.goBack}>
      <LoadStatus query={query} />
      {query.data && <TripReceipt trip={query.data} />}
      <MenuRow
        icon="flag"
        title={safety.report}
        onPress={() => navigation.navigate('ReportProblem', { tripId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  snapshot: { height: 190, borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
});
