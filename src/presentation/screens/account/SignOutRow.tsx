import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../shared/components/card';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { useDriverServices } from '../../providers/services';

export function SignOutRow(): ReactElement {
  const { signOut } = useDriverServices().account;
  const { account } = useText();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <MenuRow icon="right-from-bracket" title={account.signOut} onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ActionDialog
          title={account.signOutTitle}
          body={account.signOutBody}
          confirmLabel={account.signOut}
          onConfirm={signOut}
          onDismiss={() => setConfirming(false)}
        />
      )}
    </>
  );
}
