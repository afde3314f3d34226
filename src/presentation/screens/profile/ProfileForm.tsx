import { CALLABLE_SCHEMAS } from '@tipahiya/domain/api';
import { isStandardRegistration, phoneSchema } from '@tipahiya/domain/input';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import type { ProfileDraft } from '../../../modules/profile/profile';
import { Button } from '../../../shared/components/button';
import { AmountRow, Card } from '../../../shared/components/card';
import { TextField } from '../../../shared/components/form';
import { Dialog } from '../../../shared/components/popup';
import { useText } from '../../../shared/i18n/TextContext';
import { DiscardGuard } from '../../components/DiscardGuard';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';
import { LicencePhotoField } from './LicencePhotoField';

const formSchema = v.object({ ...CALLABLE_SCHEMAS.resubmitProfile.entries, payoutWallet: phoneSchema });

type ProfileValues = v.InferOutput<typeof formSchema>;

interface ProfileFormProps {
  initial: ProfileDraft;
  /** A new profile needs a photo and a wallet. Later the photo is optional and the wallet has its own screen. */
  isNew: boolean;
  onSubmit(values: ProfileValues): Promise<void>;
}

export function ProfileForm({ initial, isNew, onSubmit }: ProfileFormProps): ReactElement {
  const { profile: text } = useText();
  const { profile } = useDriverServices();
  const { control, handleSubmit, getValues, formState } = useSchemaForm(formSchema, {
    ...(profile.getState().draft ?? initial),
    licencePhoto: isNew ? '' : null,
  });
  const { field: photoField, fieldState: photoState } = useController({ control, name: 'licencePhoto' });
  const [unusualValues, setUnusualValues] = useState<ProfileValues | null>(null);
  const submit = useAction(async (values: ProfileValues) => {
    setUnusualValues(null);
    await onSubmit(values);
    profile.setState({ draft: null });
  });

  function saveDraft(): void {
    const { name, vehicleReg, payoutWallet } = getValues();
    profile.setState({ draft: { name, vehicleReg, payoutWallet } });
  }

  function submitOrConfirm(values: ProfileValues): void {
    if (isStandardRegistration(values.vehicleReg)) void submit.run(values);
    else setUnusualValues(values);
  }

  return (
    <>
      <TextField control={control} name="name" label={text.name} autoComplete="name" autoCapitalize="words" />
      <TextField
        control={control}
        name="vehicleReg"
        label={text.registration}
        hint={text.registrationHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Card>
        <AmountRow label={text.vehicleType} value={text.electricRickshaw} />
      </Card>
      {isNew && (
        <TextField
          control={control}
          name="payoutWallet"
          label={text.wallet}
          hint={text.walletHint}
          inputMode="tel"
        />
      )}
      <LicencePhotoField
        photo={photoField.value}
        problem={photoState.error?.message}
        onBeforePick={saveDraft}
        onChange={photoField.onChange}
      />
      <RefusalNotice refusal={submit.refusal} />
      <Button
        label={text.submit}
        icon="paper-plane"
        isLarge
        isBusy={submit.isRunning}
        onPress={handleSubmit(submitOrConfirm)}
      />
      <DiscardGuard hasChanges={!isNew && formState.isDirty && !submit.isRunning} />
      {unusualValues && (
        <Dialog
          icon="circle-question"
          tone="warning"
          title={text.unusualTitle}
          body={text.unusualBody(unusualValues.vehicleReg)}
          action={{ label: text.unusualConfirm, onPress: () => submit.run(unusualValues) }}
          dismissLabel={text.unusualEdit}
          onDismiss={() => setUnusualValues(null)}
        />
      )}
    </>
  );
}
