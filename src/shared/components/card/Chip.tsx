import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Row, type Tone } from '../layout';
import { AppText, Icon, type IconName } from '../text';

interface ChipProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function Chip({ icon, label, tone }: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={[styles.chip, { backgroundColor: tone ? colors[`${tone}Soft`] : colors.band }]}>
      <Icon name={icon} size={13} color={tone} />
      <AppText variant="caption" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.popup,
  },
});
