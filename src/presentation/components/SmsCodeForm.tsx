import type { CodeDelivery } from '@tipahiya/domain/api';
import { formatPhone, SIGN_IN_CODE_LENGTH } from '@tipahiya/domain/input';
import { isRefusal } from '@tipahiya/domain/refusal';
import { SECOND_MS } from '@tipahiya/domain/time';
import { useState, type ReactElement } from 'react';
import { Button } from '../../shared/components/button';
import { CodeField } from '../../shared/components/form';
import { AppText } from '../../shared/components/text';
import { formatCountdown } from '../../shared/i18n/format';
import { useText } from '../../shared/i18n/TextContext';
import { useAction } from '../hooks/useAction';
import { useNow } from '../hooks/useNow';
import { useAppServices } from '../providers/services';
import { RefusalNotice } from './RefusalNotice';

interface SmsCodeFormProps {
  phone: string;
  delivery: CodeDelivery;
  onResend(): Promise<CodeDelivery>;
  onSubmit(code: string): Promise<void>;
  onChangeNumber(): void;
}

/** A code sent moments ago still works, so a first request that is too soon leads on to entering it. */
export function acceptRecentCode(error: unknown): CodeDelivery {
  if (isRefusal(error, 'resend_too_soon'))
    return { resendAfterSeconds: error.details.retryAfterSeconds ?? 0 };
  throw error;
}

export function SmsCodeForm({
  phone,
  delivery,
  onResend,
  onSubmit,
  onChangeNumber,
}: SmsCodeFormProps): ReactElement {
  const { signIn } = useText();
  const { clock } = useAppServices();
  const getResendTime = ({ resendAfterSeconds }: CodeDelivery): number =>
    clock.now() + resendAfterSeconds * SECOND_MS;
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() => getResendTime(delivery));
  const resendWaitMs = resendAt - useNow();
  const submit = useAction(onSubmit);
  const resend = useAction(async () => {
    submit.clearRefusal();
    setResendAt(getResendTime(await onResend()));
    setCode('');
  });

  return (
    <>
      <AppText color="secondary">{signIn.codeSentTo(formatPhone(phone))}</AppText>
      <CodeField
        label={signIn.code}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        onChange={setCode}
        onComplete={submit.run}
        autoComplete="one-time-code"
        autoFocus
      />
      <RefusalNotice refusal={submit.refusal ?? resend.refusal} />
      <Button
        label={signIn.confirm}
        icon="check"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={submit.isRunning}
        onPress={() => submit.run(code)}
      />
      <Button
        label={resendWaitMs > 0 ? signIn.resendIn(formatCountdown(resendWaitMs)) : signIn.resend}
        kind="plain"
        isDisabled={resendWaitMs > 0}
        isBusy={resend.isRunning}
        onPress={resend.run}
      />
      <Button label={signIn.changeNumber} kind="plain" onPress={onChangeNumber} />
    </>
  );
}
