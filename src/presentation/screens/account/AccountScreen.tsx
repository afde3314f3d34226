import { getRating } from '@tipahiya/domain/driver';
import { formatPhone } from '@tipahiya/domain/input';
import type { Driver } from '@tipahiya/domain/records';
import { nativeApplicationVersion } from 'expo-application';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { THEME_CHOICES } from '../../../modules/preferences/preferences';
import { Card, Chip, MenuRow } from '../../../shared/components/card';
import { Segments } from '../../../shared/components/form';
import { Row, Screen, type Tone } from '../../../shared/components/layout';
import { AppText, type IconName } from '../../../shared/components/text';
import { describeRating } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { SPACING } from '../../../shared/theme/tokens';
import { LanguageChoice } from '../../components/LanguageChoice';
import { useDriver } from '../../hooks/useRecords';
import { useAppServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { NameDialog } from './NameDialog';
import { SignOutRow } from './SignOutRow';

const STATUS_APPEARANCES: Record<Driver['status'], { icon: IconName; tone: Tone }> = {
  pending_review: { icon: 'hourglass-half', tone: 'warning' },
  approved: { icon: 'circle-check', tone: 'accent' },
  suspended: { icon: 'ban', tone: 'danger' },
};

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { preferences } = useAppServices();
  const text = useText();
  const { account } = text;
  const driver = useDriver();
  const { theme, isVoiceOn } = useStore(preferences);
  const [isEditingName, setEditingName] = useState(false);

  return (
    <Screen title={account.title} onBack={navigation.goBack}>
      <Card>
        <AppText variant="title">{formatPhone(driver.phone)}</AppText>
        <Row style={styles.chips}>
          <Chip {...STATUS_APPEARANCES[driver.status]} label={account.statuses[driver.status]} />
          <Chip icon="star" label={describeRating(getRating(driver), text)} />
        </Row>
      </Card>
      <MenuRow icon="user" title={account.name} value={driver.name} onPress={() => setEditingName(true)} />
      <MenuRow
        icon="id-card"
        title={account.vehicle}
        value={`${driver.vehicleReg} · ${text.profile.electricRickshaw}`}
        onPress={() => navigation.navigate('EditVehicle')}
      />
      <MenuRow
        icon="wallet"
        title={account.payoutAccount}
        value={formatPhone(driver.payoutWallet)}
        onPress={() => navigation.navigate('PayoutAccount')}
      />
      <AppText role="heading" variant="heading">
        {account.language}
      </AppText>
      <LanguageChoice />
      <AppText role="heading" variant="heading">
        {account.theme}
      </AppText>
      <Segments
        label={account.theme}
        options={THEME_CHOICES}
        value={theme}
        getLabel={choice => account.themes[choice]}
        onChange={choice => preferences.setState({ theme: choice })}
      />
      <MenuRow
        icon="volume-high"
        title={account.voice}
        value={account.voiceHint}
        isChecked={isVoiceOn}
        onPress={() => preferences.setState({ isVoiceOn: !isVoiceOn })}
      />
      <MenuRow icon="lock" title={account.privacy} onPress={() => navigation.navigate('Privacy')} />
      <SignOutRow />
      <MenuRow
        icon="trash-can"
        tone="danger"
        title={account.deletion}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {`${text.common.appName} ${nativeApplicationVersion ?? ''}`}
      </AppText>
      {isEditingName && <NameDialog onClose={() => setEditingName(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', gap: SPACING.small },
});
