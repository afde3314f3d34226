import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/layout';
import { LoadStatus } from '../../components/LoadStatus';
import { useAction } from '../../hooks/useAction';
import { useAppServices } from '../../providers/services';
import { SignOutRow } from '../account/SignOutRow';

/** The profile arrives by a listener, which restarts as soon as a probe reaches the server. */
export function ProfileLoadingScreen(): ReactElement {
  const probe = useAction(useAppServices().probeServer);
  return (
    <Screen footer={<SignOutRow />}>
      <LoadStatus
        query={{ data: undefined, isError: false, isFetching: probe.isRunning, refetch: probe.run }}
      />
    </Screen>
  );
}
