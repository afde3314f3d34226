import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { selectTripNotice } from '../../../modules/trip/tripState';
import { Dialog } from '../../../shared/components/popup';
import { useText } from '../../../shared/i18n/TextContext';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useDriverServices } from '../../providers/services';

export function TripNoticeDialog(): ReactElement | null {
  const { trips } = useDriverServices();
  const { tripNotices, common } = useText();
  const notice = useStore(trips.store, selectTripNotice);
  const dismiss = useAction(trips.dismissTrip);
  if (!notice) return null;
  return (
    <Dialog
      {...tripNotices[notice]}
      icon={notice === 'disputed' ? 'scale-balanced' : 'circle-xmark'}
      tone="warning"
      notice={<RefusalNotice refusal={dismiss.refusal} />}
      dismissLabel={common.ok}
      onDismiss={dismiss.run}
    />
  );
}
