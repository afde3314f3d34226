import type { ReactElement } from 'react';
import { MenuRow } from '../../../shared/components/card';
import { Screen } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { SignOutRow } from '../account/SignOutRow';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { callFunction } = useDriverServices();
  const { profile, account } = useText();
  return (
    <Screen title={profile.setupTitle}>
      <ProfileForm
        isNew
        initial={{ name: '', vehicleReg: '', payoutWallet: '' }}
        onSubmit={values =>
          callFunction('createProfile', { ...values, licencePhoto: values.licencePhoto ?? '' })
        }
      />
      <MenuRow icon="lock" title={account.privacy} onPress={() => navigation.navigate('Privacy')} />
      <SignOutRow />
    </Screen>
  );
}
