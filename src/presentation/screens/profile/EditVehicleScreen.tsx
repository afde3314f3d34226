import type { ReactElement } from 'react';
import { Notice, Screen } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useDriver } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { ProfileForm } from './ProfileForm';

export function EditVehicleScreen({ navigation }: ScreenProps<'EditVehicle'>): ReactElement {
  const { callFunction } = useDriverServices();
  const { name, vehicleReg, payoutWallet, status, reviewNote } = useDriver();
  const { profile, home } = useText();
  return (
    <Screen title={profile.editTitle} onBack={navigation.goBack}>
      {status === 'approved' && <Notice title={profile.editWarning} />}
      {status === 'pending_review' && reviewNote !== null && (
        <Notice title={home.sentBack} body={reviewNote} />
      )}
      <ProfileForm
        isNew={false}
        initial={{ name, vehicleReg, payoutWallet }}
        onSubmit={async values => {
          await callFunction('resubmitProfile', values);
          navigation.popToTop();
        }}
      />
    </Screen>
  );
}
