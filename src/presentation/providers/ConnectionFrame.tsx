import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles, Row } from '../../shared/components/layout';
import { AppText, Icon } from '../../shared/components/text';
import { useText } from '../../shared/i18n/TextContext';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { SPACING } from '../../shared/theme/tokens';
import { useIsConnected } from '../hooks/useIsConnected';

/** Shows the offline banner above every screen. The banner then takes over the top safe area. */
export function ConnectionFrame({ children }: { children: ReactNode }): ReactElement {
  const isConnected = useIsConnected();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { common } = useText();
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.page }]}>
      {!isConnected && (
        <Row role="alert" style={[styles.banner, { marginTop: insets.top, backgroundColor: colors.text }]}>
          <Icon name="tower-broadcast" size={14} color="page" />
          <AppText variant="caption" color="page">
            {common.offlineBanner}
          </AppText>
        </Row>
      )}
      <SafeAreaInsetsContext value={isConnected ? insets : { ...insets, top: 0 }}>
        <View style={layoutStyles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: 6,
    paddingHorizontal: SPACING.medium,
  },
});
