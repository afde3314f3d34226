import { formatRupees } from '@tipahiya/domain/money';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../shared/components/button';
import { Card } from '../../../shared/components/card';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { Figure } from '../../components/Figure';
import { useBalance } from '../../hooks/useRecords';
import { WithdrawDialog } from './WithdrawDialog';

export function BalanceCard(): ReactElement {
  const { wallet } = useText();
  const balancePaise = useBalance();
  const [isWithdrawing, setWithdrawing] = useState(false);
  const isDue = balancePaise !== null && balancePaise < 0;
  return (
    <Card>
      <Figure
        label={isDue ? wallet.commissionDue : wallet.balance}
        value={balancePaise === null ? '–' : formatRupees(Math.abs(balancePaise))}
        color={isDue ? 'danger' : 'text'}
      />
      {isDue && <AppText color="secondary">{wallet.commissionDueHint}</AppText>}
      <Button
        label={wallet.withdraw}
        icon="money-bill-transfer"
        isDisabled={isDue || balancePaise === null}
        onPress={() => setWithdrawing(true)}
      />
      {isWithdrawing && (
        <WithdrawDialog
          availablePaise={Math.max(0, balancePaise ?? 0)}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </Card>
  );
}
