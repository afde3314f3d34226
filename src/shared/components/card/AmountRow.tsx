import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { layoutStyles, Row } from '../layout';
import { AppText } from '../text';

interface AmountRowProps {
  label: string;
  value: string;
  /** Drawn under a rule, as the sum of the rows above. */
  isTotal?: boolean;
}

export function AmountRow({ label, value, isTotal }: AmountRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={isTotal && [styles.total, { borderColor: colors.border }]}
    >
      <AppText
        variant={isTotal ? 'label' : 'body'}
        color={isTotal ? 'text' : 'secondary'}
        style={layoutStyles.fill}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'label'} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { borderTopWidth: 1, paddingTop: SPACING.small },
  value: { maxWidth: '62%', textAlign: 'right' },
});
