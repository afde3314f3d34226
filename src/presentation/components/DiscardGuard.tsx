import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../shared/components/popup';
import { useText } from '../../shared/i18n/TextContext';

/** Asks before Back discards what was typed. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { common } = useText();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      title={common.discardTitle}
      action={{ label: common.discard, kind: 'danger', onPress: () => navigation.dispatch(blockedAction) }}
      dismissLabel={common.keepEditing}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
