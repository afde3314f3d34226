import { formatRupees } from '@tipahiya/domain/money';
import { isAwaitingPayment } from '@tipahiya/domain/trip';
import { useState, type ReactElement } from 'react';
import { canCollectCash } from '../../../modules/trip/tripState';
import { Button } from '../../../shared/components/button';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';

/** "Cash collected" appears where "End trip" was, so a double tap must not reach it. */
const DOUBLE_TAP_GUARD_MS = 600;

export function PaymentActions(): ReactElement {
  const { trips } = useDriverServices();
  const { payment, common } = useText();
  const trip = useTrip();
  const now = useNow();
  const isConnected = useIsConnected();
  const [shownAt] = useState(now);
  const [dialog, setDialog] = useState<'cash' | 'unpaid' | null>(null);
  const isSettled = !isAwaitingPayment(trip);
  const finish = useAction(isSettled ? trips.dismissTrip : trips.collectCash);

  if (isSettled) {
    return (
      <>
        <RefusalNotice refusal={finish.refusal} />
        <Button label={common.done} icon="check" isLarge onPress={finish.run} />
      </>
    );
  }
  if (!canCollectCash(trip, isConnected, now)) {
    return (
      <AppText color="secondary" isCentered>
        {payment.cashFallbackHint}
      </AppText>
    );
  }
  return (
    <>
      <RefusalNotice refusal={finish.refusal} />
      <Button label={payment.states.unpaid} kind="plain" onPress={() => setDialog('unpaid')} />
      {trip.paymentMethod === 'cash' ? (
        <Button
          label={payment.cashCollected}
          icon="money-bill-wave"
          isLarge
          isDisabled={Math.abs(now - shownAt) < DOUBLE_TAP_GUARD_MS}
          onPress={finish.run}
        />
      ) : (
        <Button
          label={payment.collectCashInstead}
          icon="money-bill-wave"
          isLarge
          onPress={() => setDialog('cash')}
        />
      )}
      {dialog === 'cash' && (
        <ActionDialog
          icon="money-bill-wave"
          title={payment.collectAmount(formatRupees(trip.farePaise))}
          body={payment.refundNote}
          confirmLabel={payment.cashCollected}
          onConfirm={trips.collectCash}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'unpaid' && (
        <ActionDialog
          title={payment.unpaidTitle}
          body={payment.unpaidBody}
          confirmLabel={payment.unpaidConfirm}
          isDestructive
          onConfirm={trips.reportUnpaid}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}
