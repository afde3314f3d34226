import type { Refusal } from '@tipahiya/domain/refusal';
import type { ReactElement } from 'react';
import { Notice } from '../../shared/components/layout';
import { Dialog } from '../../shared/components/popup';
import { describeRefusal } from '../../shared/i18n/format';
import { useText } from '../../shared/i18n/TextContext';
import type { Action } from '../hooks/useAction';

export function RefusalNotice({ refusal }: { refusal: Refusal | null }): ReactElement | null {
  const text = useText();
  return refusal && <Notice tone="danger" {...describeRefusal(refusal, text)} />;
}

/** For an action that has no room for a notice beside its control. */
export function RefusalDialog({
  action,
}: {
  action: Pick<Action, 'refusal' | 'clearRefusal'>;
}): ReactElement | null {
  const text = useText();
  if (!action.refusal) return null;
  return (
    <Dialog
      {...describeRefusal(action.refusal, text)}
      icon="circle-exclamation"
      tone="warning"
      dismissLabel={text.common.ok}
      onDismiss={action.clearRefusal}
    />
  );
}
