import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/button';
import { EmptyState, Notice, Screen } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useDriverServices } from '../../providers/services';

export function SessionReplacedScreen(): ReactElement {
  const { session, trips } = useDriverServices();
  const hasUnsentWork = useStore(trips.store, state => state.hasUnsentWork);
  const { signIn } = useText();
  return (
    <Screen
      footer={
        <Button
          label={signIn.signInAgain}
          icon="right-to-bracket"
          onPress={() => session.endSession({ wasDeleted: false })}
        />
      }
    >
      <EmptyState icon="mobile-screen" tone="warning" title={signIn.replaced} body={signIn.replacedBody} />
      {hasUnsentWork && <Notice icon="cloud-arrow-up" title={signIn.stillSending} />}
    </Screen>
  );
}
