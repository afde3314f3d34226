import { Layout } from '@ui-kitten/components';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../i18n/TextContext';
import { SPACING, TARGET } from '../../theme/tokens';
import { IconButton } from '../button';
import { AppText } from '../text';
import { layoutStyles, Row } from './Row';

interface ScreenProps {
  title?: string;
  onBack?(): void;
  headerAction?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  hasOwnScroll,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { common } = useText();
  return (
    <Layout style={[layoutStyles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {title !== undefined && (
        <Row style={styles.header}>
          {onBack && <IconButton label={common.back} icon="arrow-left" onPress={onBack} />}
          <AppText role="heading" variant="title" color="accent" style={layoutStyles.fill}>
            {title}
          </AppText>
          {headerAction}
        </Row>
      )}
      {hasOwnScroll ? (
        children
      ) : (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Layout>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET.standard + SPACING.list,
    paddingHorizontal: SPACING.list,
    paddingVertical: SPACING.small,
  },
  content: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.list, paddingTop: SPACING.tight },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.list,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.medium,
  },
});
