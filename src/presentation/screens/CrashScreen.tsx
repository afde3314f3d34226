import type { ReactElement } from 'react';
import { Button } from '../../shared/components/button';
import { EmptyState, Screen } from '../../shared/components/layout';
import { useText } from '../../shared/i18n/TextContext';

interface CrashScreenProps {
  hasTrip: boolean;
  onRetry(): void;
}

export function CrashScreen({ hasTrip, onRetry }: CrashScreenProps): ReactElement {
  const { common } = useText();
  return (
    <Screen
      footer={
        <Button
          label={hasTrip ? common.backToTrip : common.reopen}
          icon="rotate-right"
          isLarge
          onPress={onRetry}
        />
      }
    >
      <EmptyState icon="screwdriver-wrench" tone="warning" title={common.crashed} body={common.crashedBody} />
    </Screen>
  );
}
