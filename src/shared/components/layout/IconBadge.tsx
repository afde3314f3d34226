import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from '../text';

export type Tone = 'accent' | 'warning' | 'danger';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconBadge({ icon, size = 40, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={size * 0.44} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
