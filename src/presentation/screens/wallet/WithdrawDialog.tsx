import { amountSchema, formatPhone } from '@tipahiya/domain/input';
import { convertToRupees, formatRupees } from '@tipahiya/domain/money';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../../../shared/components/button';
import { TextField } from '../../../shared/components/form';
import { Dialog } from '../../../shared/components/popup';
import { useText } from '../../../shared/i18n/TextContext';
import { requestWithdrawal } from '../../../modules/wallet/withdrawal';
import { ActionDialog } from '../../components/ActionDialog';
import { useDriver } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';

const formSchema = v.object({ amountPaise: amountSchema });

interface WithdrawDialogProps {
  availablePaise: number;
  onClose(): void;
}

export function WithdrawDialog({ availablePaise, onClose }: WithdrawDialogProps): ReactElement {
  const services = useDriverServices();
  const { wallet, common } = useText();
  const { payoutWallet } = useDriver();
  const [attemptId] = useState(randomUUID);
  const [requestedPaise, setRequestedPaise] = useState<number | null>(null);
  const { control, handleSubmit, setValue } = useSchemaForm(formSchema, { amountPaise: '' });

  if (requestedPaise !== null) {
    return (
      <Dialog
        icon="paper-plane"
        title={wallet.requested(formatRupees(requestedPaise))}
        body={wallet.requestedBody}
        dismissLabel={common.ok}
        onDismiss={onClose}
      />
    );
  }
  return (
    <ActionDialog
      title={wallet.withdraw}
      body={wallet.withdrawTo(formatPhone(payoutWallet))}
      confirmLabel={wallet.withdraw}
      onConfirm={handleSubmit(async ({ amountPaise }) => {
        await requestWithdrawal(services, attemptId, amountPaise);
        setRequestedPaise(amountPaise);
      })}
      onDismiss={onClose}
    >
      <TextField
        control={control}
        name="amountPaise"
        label={wallet.amount}
        hint={wallet.amountHint(formatRupees(availablePaise))}
        inputMode="decimal"
        autoFocus
      />
      <Button
        label={wallet.withdrawAll}
        kind="tonal"
        onPress={() =>
          setValue('amountPaise', convertToRupees(availablePaise).toFixed(2), { shouldValidate: true })
        }
      />
    </ActionDialog>
  );
}
