import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Touchable } from '../button';
import { SwitchTrack } from '../form/SwitchTrack';
import { IconBadge, layoutStyles, type Tone } from '../layout';
import { AppText, Icon, type IconName } from '../text';

interface MenuRowProps {
  icon: IconName;
  title: string;
  value?: string;
  tone?: Tone;
  /** Makes the row a switch. */
  isChecked?: boolean;
  onPress(): void;
}

export function MenuRow({ icon, title, value, tone, isChecked, onPress }: MenuRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[layoutStyles.row, styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <IconBadge icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText variant="label">{title}</AppText>
        {value !== undefined && <AppText color="secondary">{value}</AppText>}
      </View>
      {isChecked === undefined ? (
        <Icon name="chevron-right" size={14} color="secondary" />
      ) : (
        <SwitchTrack isOn={isChecked} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.medium, borderWidth: 1, borderRadius: RADIUS.card },
});
