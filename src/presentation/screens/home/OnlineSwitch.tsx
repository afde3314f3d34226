import { impactAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShiftStatus } from '../../../modules/shift/shift';
import { Touchable } from '../../../shared/components/button';
import { SwitchTrack } from '../../../shared/components/form';
import { layoutStyles } from '../../../shared/components/layout';
import { AppText, Icon, type IconName } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SPACING, type ColorName } from '../../../shared/theme/tokens';
import { ActionDialog } from '../../components/ActionDialog';
import { RefusalDialog } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useDriverServices } from '../../providers/services';

const APPEARANCES: Record<ShiftStatus, { icon: IconName; background: ColorName; label: ColorName }> = {
  offline: { icon: 'power-off', background: 'band', label: 'text' },
  locating: { icon: 'satellite-dish', background: 'warningSoft', label: 'warning' },
  connecting: { icon: 'tower-broadcast', background: 'warningSoft', label: 'warning' },
  online: { icon: 'bolt', background: 'fill', label: 'onFill' },
};

export function OnlineSwitch(): ReactElement {
  const { shift } = useDriverServices();
  const { home, access, common } = useText();
  const { colors } = useTheme();
  const status = useStore(shift.store, state => state.status);
  const [isExplaining, setExplaining] = useState(false);
  const isOn = status !== 'offline';
  const { icon, background, label } = APPEARANCES[status];

  const toggle = useAction(async () => {
    void impactAsync();
    if (isOn) await shift.goOffline();
    else if (await shift.needsPermission()) setExplaining(true);
    else await shift.goOnline();
  });

  return (
    <>
      <Touchable
        role="switch"
        aria-label={home.toggle}
        aria-checked={isOn}
        accessibilityHint={home.statuses[status].title}
        onPress={() => toggle.run()}
        style={[layoutStyles.row, styles.control, { backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={24} color={label} />
        <View style={layoutStyles.fill}>
          <AppText variant="heading" color={label}>
            {home.statuses[status].title}
          </AppText>
          <AppText variant="caption" color={label}>
            {home.statuses[status].body}
          </AppText>
        </View>
        <SwitchTrack isOn={isOn} isInverted={status === 'online'} />
      </Touchable>
      <RefusalDialog action={toggle} />
      {isExplaining && (
        <ActionDialog
          icon="location-dot"
          title={access.explainTitle}
          body={access.explainBody}
          confirmLabel={access.explainConfirm}
          onConfirm={() => shift.goOnline().then(() => setExplaining(false))}
          dismissLabel={common.notNow}
          onDismiss={() => {
            setExplaining(false);
            shift.declinePermission();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    margin: SPACING.medium,
    marginBottom: SPACING.tight,
    paddingHorizontal: SPACING.list,
    paddingVertical: SPACING.medium,
    borderRadius: RADIUS.popup,
  },
});
