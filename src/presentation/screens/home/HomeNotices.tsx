import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { AccessNotice } from '../../components/AccessNotice';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useDriver } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';

interface HomeNoticesProps {
  onCorrectProfile(): void;
}

function StatusNotice({ onCorrectProfile }: HomeNoticesProps): ReactElement | null {
  const { status, reviewNote } = useDriver();
  const { home, refusals } = useText();
  if (status === 'approved') return null;
  if (status === 'suspended') {
    const [title, advice] = refusals.suspended;
    return (
      <Notice
        tone="danger"
        icon="ban"
        title={title}
        body={reviewNote ? `${reviewNote}\n${advice}` : advice}
      />
    );
  }
  if (reviewNote === null)
    return <Notice icon="hourglass-half" title={refusals.not_approved[0]} body={home.pendingBody} />;
  return (
    <Notice
      title={home.sentBack}
      body={reviewNote}
      actions={[{ label: home.correctProfile, onPress: onCorrectProfile }]}
    />
  );
}

export function HomeNotices({ onCorrectProfile }: HomeNoticesProps): ReactElement {
  const { access, shift, trips } = useDriverServices();
  const text = useText();
  const isConnected = useIsConnected();
  const { status, wasBlocked } = useStore(shift.store);
  const advisory = useStore(access.store, state => state.advisory);
  const hasUnsentWork = useStore(trips.store, state => state.hasUnsentWork);
  return (
    <>
      <StatusNotice onCorrectProfile={onCorrectProfile} />
      {wasBlocked && <AccessNotice title={text.access.needed} />}
      {hasUnsentWork && !isConnected && (
        <Notice tone="accent" icon="cloud-arrow-up" title={text.home.unsent} body={text.home.unsentBody} />
      )}
      {advisory && status !== 'offline' && (
        <Notice
          {...text.access.advisories[advisory]}
          actions={[
            { label: text.common.openSettings, onPress: () => access.openRemedy(advisory) },
            { label: text.common.notNow, onPress: () => access.dismissAdvisory(advisory) },
          ]}
        />
      )}
    </>
  );
}
