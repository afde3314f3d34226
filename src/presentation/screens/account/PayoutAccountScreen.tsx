import type { CodeDelivery } from '@tipahiya/domain/api';
import { formatPhone, phoneSchema } from '@tipahiya/domain/input';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../../../shared/components/button';
import { Card } from '../../../shared/components/card';
import { TextField } from '../../../shared/components/form';
import { Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { RefusalNotice } from '../../components/RefusalNotice';
import { acceptRecentCode, SmsCodeForm } from '../../components/SmsCodeForm';
import { useAction } from '../../hooks/useAction';
import { useDriver } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';

const formSchema = v.object({ payoutWallet: phoneSchema });

export function PayoutAccountScreen({ navigation }: ScreenProps<'PayoutAccount'>): ReactElement {
  const { callFunction, getLanguage } = useDriverServices();
  const { account, signIn } = useText();
  const driver = useDriver();
  const [sent, setSent] = useState<{ payoutWallet: string; delivery: CodeDelivery } | null>(null);
  const { control, handleSubmit } = useSchemaForm(formSchema, { payoutWallet: '' });

  const sendCode = (): Promise<CodeDelivery> => callFunction('sendPayoutCode', { language: getLanguage() });
  const submitNumber = useAction<[]>(
    handleSubmit(async ({ payoutWallet }) =>
      setSent({ payoutWallet, delivery: await sendCode().catch(acceptRecentCode) }),
    ),
  );

  return (
    <Screen title={account.payoutAccount} onBack={navigation.goBack}>
      <Card>
        <AppText color="secondary">{sent ? account.newWallet : account.currentWallet}</AppText>
        <AppText variant="title">{formatPhone((sent ?? driver).payoutWallet)}</AppText>
      </Card>
      {sent ? (
        <SmsCodeForm
          phone={driver.phone}
          delivery={sent.delivery}
          onResend={sendCode}
          onSubmit={async code => {
            await callFunction('changePayoutWallet', { payoutWallet: sent.payoutWallet, code });
            navigation.goBack();
          }}
          onChangeNumber={() => setSent(null)}
        />
      ) : (
        <>
          <TextField
            control={control}
            name="payoutWallet"
            label={account.newWallet}
            hint={account.newWalletHint}
            inputMode="tel"
          />
          <RefusalNotice refusal={submitNumber.refusal} />
          <Button
            label={signIn.sendCode}
            icon="comment-sms"
            isBusy={submitNumber.isRunning}
            onPress={submitNumber.run}
          />
        </>
      )}
    </Screen>
  );
}
