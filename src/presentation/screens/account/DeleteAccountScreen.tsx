import { formatPhone } from '@tipahiya/domain/input';
import { formatRupees } from '@tipahiya/domain/money';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/button';
import { Card } from '../../../shared/components/card';
import { Notice, Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { useDriver } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const services = useDriverServices();
  const { deletion, account, refusals } = useText();
  const { payoutWallet } = useDriver();
  const { balancePaise = 0, revision = 0 } = useStore(services.wallet, state => state.wallet) ?? {};
  const [isConfirming, setConfirming] = useState(false);
  /** The wallet's revision when the closing payout was requested. */
  const [requestRevision, setRequestRevision] = useState<number | null>(null);

  const hasBalance = balancePaise > 0;
  const amount = formatRupees(balancePaise);
  const hasPayoutFailed = requestRevision !== null && revision > requestRevision && hasBalance;
  const isAwaitingPayout = requestRevision !== null && !hasPayoutFailed;

  async function confirmDeletion(): Promise<void> {
    await services.account.requestDeletion({ withClosingPayout: hasBalance });
    setRequestRevision(revision);
    setConfirming(false);
  }

  return (
    <Screen
      title={deletion.title}
      onBack={navigation.goBack}
      footer={
        <Button
          label={hasBalance ? deletion.payOutAndDelete(amount) : account.deletion}
          icon="trash-can"
          kind="danger"
          isDisabled={isAwaitingPayout}
          onPress={() => setConfirming(true)}
        />
      }
    >
      {isAwaitingPayout && (
        <Notice icon="hourglass-half" title={deletion.awaitingPayout} body={deletion.awaitingPayoutBody} />
      )}
      {hasPayoutFailed && (
        <Notice tone="danger" title={deletion.payoutFailed} body={deletion.payoutFailedBody} />
      )}
      {hasBalance && requestRevision === null && (
        <Notice icon="wallet" title={refusals.balance_remaining[0]} body={refusals.balance_remaining[1]} />
      )}
      <Card title={deletion.erasedTitle}>
        <AppText>{deletion.erased}</AppText>
      </Card>
      <Card title={deletion.keptTitle}>
        <AppText>{deletion.kept}</AppText>
      </Card>
      {isConfirming && (
        <ActionDialog
          icon="trash-can"
          tone="danger"
          title={deletion.confirmTitle}
          body={
            hasBalance ? deletion.confirmPayoutBody(amount, formatPhone(payoutWallet)) : deletion.confirmBody
          }
          confirmLabel={deletion.confirm}
          isDestructive
          onConfirm={confirmDeletion}
          onDismiss={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
