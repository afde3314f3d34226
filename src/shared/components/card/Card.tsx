import { Layout } from '@ui-kitten/components';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../text';

interface CardProps {
  title?: string;
  children: ReactNode;
}

export function Card({ title, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Layout level="2" style={[styles.card, { borderColor: colors.border }]}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </Layout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.list, borderWidth: 1, borderRadius: RADIUS.card },
});
