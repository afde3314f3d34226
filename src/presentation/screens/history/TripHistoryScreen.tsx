import { formatRupees } from '@tipahiya/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchTripSummaries, type TripSummary } from '../../../modules/history/tripSummary';
import { Touchable } from '../../../shared/components/button';
import { EmptyState, layoutStyles, Row, Screen } from '../../../shared/components/layout';
import { AppText, Icon } from '../../../shared/components/text';
import { formatClockTime } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { SPACING } from '../../../shared/theme/tokens';
import { DatedList } from '../../components/DatedList';
import { STOP_ICONS } from '../../components/Stop';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { describeTripStatus } from './tripStatus';

function TripRow({ trip, onPress }: { trip: TripSummary; onPress(): void }): ReactElement {
  const text = useText();
  const status = describeTripStatus(trip, text);
  return (
    <Touchable style={layoutStyles.row} onPress={onPress}>
      <View style={styles.details}>
        {(['pickup', 'drop'] as const).map(leg => (
          <Row key={leg} style={styles.stop}>
            <Icon {...STOP_ICONS[leg]} size={13} style={styles.stopIcon} />
            <AppText>{trip[leg].address}</AppText>
          </Row>
        ))}
        <AppText variant="caption" color={status.tone}>
          {`${formatClockTime(trip.createdAt, text)} · ${status.label}`}
        </AppText>
      </View>
      <AppText variant="heading" style={layoutStyles.fixed}>
        {trip.state === 'completed' ? formatRupees(trip.farePaise) : '–'}
      </AppText>
    </Touchable>
  );
}

export function TripHistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { records } = useDriverServices();
  const { history } = useText();
  return (
    <Screen title={history.title} onBack={navigation.goBack} hasOwnScroll>
      <DatedList
        queryName="trips"
        fetchPage={cursor => fetchTripSummaries(records, cursor)}
        renderItem={trip => (
          <TripRow
            trip={trip}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id, summary: trip })}
          />
        )}
        empty={<EmptyState icon="route" title={history.empty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
  stop: { gap: SPACING.small },
  stopIcon: { width: 14, textAlign: 'center' },
});
