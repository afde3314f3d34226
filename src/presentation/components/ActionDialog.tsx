import type { ComponentProps, ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../shared/components/popup';
import { useAction } from '../hooks/useAction';
import { RefusalNotice } from './RefusalNotice';

interface ActionDialogProps extends Omit<ComponentProps<typeof Dialog>, 'action' | 'notice'> {
  confirmLabel: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onConfirm(): Promise<unknown>;
}

/** A dialog whose main button runs `onConfirm`, showing progress and any refusal. */
export function ActionDialog({
  confirmLabel,
  isDestructive,
  isDisabled,
  onConfirm,
  ...props
}: ActionDialogProps): ReactElement {
  const confirm = useAction(() => {
    // On a small phone the keyboard would leave no room for a refusal.
    Keyboard.dismiss();
    return onConfirm();
  });
  return (
    <Dialog
      {...props}
      notice={<RefusalNotice refusal={confirm.refusal} />}
      action={{
        label: confirmLabel,
        kind: isDestructive ? 'danger' : 'primary',
        isDisabled,
        isBusy: confirm.isRunning,
        onPress: confirm.run,
      }}
    />
  );
}
