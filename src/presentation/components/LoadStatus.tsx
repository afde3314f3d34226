import type { ReactElement } from 'react';
import { Button } from '../../shared/components/button';
import { EmptyState, LoadingState, Notice } from '../../shared/components/layout';
import { useText } from '../../shared/i18n/TextContext';
import { useIsConnected } from '../hooks/useIsConnected';

interface LoadStatusProps {
  query: { data: unknown; isError: boolean; isFetching: boolean; refetch(): unknown };
}

/** Says that a query is loading, has failed, or is showing saved data. Renders nothing when it is current. */
export function LoadStatus({ query }: LoadStatusProps): ReactElement | null {
  const { common } = useText();
  const isConnected = useIsConnected();
  const hasData = query.data !== undefined;
  const retry = { label: common.retry, onPress: () => query.refetch() };

  if (isConnected && !query.isError) return hasData ? null : <LoadingState />;
  if (hasData)
    return (
      <Notice icon="clock-rotate-left" title={common.showingSaved} actions={isConnected ? [retry] : []} />
    );
  return (
    <EmptyState icon="tower-broadcast" tone="warning" title={common.loadFailed} body={common.loadFailedBody}>
      <Button {...retry} icon="rotate-right" kind="tonal" isBusy={query.isFetching} />
    </EmptyState>
  );
}
