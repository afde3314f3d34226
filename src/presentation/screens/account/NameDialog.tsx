import { nameSchema } from '@tipahiya/domain/input';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { TextField } from '../../../shared/components/form';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { useDriver } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';

const formSchema = v.object({ name: nameSchema });

export function NameDialog({ onClose }: { onClose(): void }): ReactElement {
  const { records } = useDriverServices();
  const { account, profile, common } = useText();
  const { control, handleSubmit } = useSchemaForm(formSchema, { name: useDriver().name });
  return (
    <ActionDialog
      title={account.name}
      confirmLabel={common.save}
      onConfirm={handleSubmit(({ name }) => records.writeName(name).then(onClose))}
      onDismiss={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={profile.name}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </ActionDialog>
  );
}
