import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/TextContext';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { AppText, type IconName } from '../text';
import { IconBadge, type Tone } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  /** Actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={128} tone={tone} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText color="secondary" isCentered>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const { common } = useText();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={common.loading} />
      <AppText color="secondary" isCentered>
        {common.loading}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.medium, padding: SPACING.gutter },
});
