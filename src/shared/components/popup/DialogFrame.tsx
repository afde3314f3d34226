import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { BRAND, MOTION_MS, RADIUS, SPACING } from '../../theme/tokens';

const ENTRANCE = FadeInDown.duration(MOTION_MS.popup).easing(Easing.bezier(0.33, 1, 0.68, 1));

interface DialogFrameProps {
  /** Stays in view while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

/** A card that floats above the bottom edge, over a scrim. */
export function DialogFrame({ footer, children }: DialogFrameProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.scrim, { paddingTop: top + SPACING.medium, paddingBottom: bottom + SPACING.medium }]}
    >
      <Animated.View
        entering={ENTRANCE}
        style={[styles.card, { backgroundColor: colors.page, borderColor: colors.border }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.medium,
    backgroundColor: BRAND.scrim,
  },
  card: { flexShrink: 1, borderWidth: 1, borderRadius: RADIUS.popup },
  content: { gap: SPACING.medium, padding: SPACING.list, paddingBottom: SPACING.small },
  footer: { gap: SPACING.small, padding: SPACING.list, paddingTop: SPACING.small },
});
