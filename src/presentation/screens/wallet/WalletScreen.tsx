import { formatRupees } from '@tipahiya/domain/money';
import type { WalletEntry } from '@tipahiya/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../shared/components/button';
import { EmptyState, layoutStyles, Row, Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { formatClockTime } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import type { ColorName } from '../../../shared/theme/tokens';
import { DatedList } from '../../components/DatedList';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { BalanceCard } from './BalanceCard';

const STATE_COLORS: Record<WalletEntry['state'], ColorName> = {
  pending: 'warning',
  done: 'secondary',
  failed: 'danger',
};

function EntryRow({ entry }: { entry: WalletEntry }): ReactElement {
  const text = useText();
  const { type, tripId, note, state, amountPaise, createdAt } = entry;
  const isCredit = amountPaise > 0;
  return (
    <Row accessible={tripId === null}>
      <View style={layoutStyles.fill}>
        <AppText variant="label">
          {type === 'adjustment' && tripId ? text.wallet.reversal : text.wallet.entryTypes[type]}
        </AppText>
        {note !== null && <AppText>{note}</AppText>}
        <AppText variant="caption" color={STATE_COLORS[state]}>
          {`${formatClockTime(createdAt, text)} · ${text.wallet.entryStates[state]}`}
        </AppText>
      </View>
      <AppText
        variant="heading"
        color={isCredit ? 'accent' : 'text'}
        style={[layoutStyles.fixed, state === 'failed' && styles.returned]}
      >
        {`${isCredit ? '+' : ''}${formatRupees(amountPaise)}`}
      </AppText>
    </Row>
  );
}

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactElement {
  const { records } = useDriverServices();
  const { wallet } = useText();

  function renderEntry(entry: WalletEntry): ReactElement {
    const { tripId } = entry;
    if (!tripId) return <EntryRow entry={entry} />;
    return (
      <Touchable onPress={() => navigation.navigate('TripDetail', { tripId })}>
        <EntryRow entry={entry} />
      </Touchable>
    );
  }

  return (
    <Screen title={wallet.title} onBack={navigation.goBack} hasOwnScroll>
      <DatedList
        queryName="walletEntries"
        fetchPage={records.fetchWalletEntries}
        renderItem={renderEntry}
        header={<BalanceCard />}
        empty={<EmptyState icon="wallet" title={wallet.empty} body={wallet.emptyBody} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  returned: { textDecorationLine: 'line-through' },
});
