import type { ReactElement } from 'react';
import { EmptyState, LoadingState, Screen } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useIsConnected } from '../../hooks/useIsConnected';
import { SignOutRow } from '../account/SignOutRow';

export function ProfileLoadingScreen(): ReactElement {
  const { common } = useText();
  const isConnected = useIsConnected();
  return (
    <Screen footer={<SignOutRow />}>
      {isConnected ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="tower-broadcast"
          tone="warning"
          title={common.loadFailed}
          body={common.loadFailedBody}
        />
      )}
    </Screen>
  );
}
