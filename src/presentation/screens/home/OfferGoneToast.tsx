import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Notice } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../../shared/theme/tokens';
import { useDriverServices } from '../../providers/services';

/** Floats over whichever screen the offer covered, and lets touches through. */
export function OfferGoneToast(): ReactElement | null {
  const isVisible = useStore(useDriverServices().offers.store, state => state.noticeEndsAt !== null);
  const [title, body] = useText().refusals.request_unavailable;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, { top: top + SPACING.medium, backgroundColor: colors.warningSoft }]}>
      <Notice title={title} body={body} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.medium,
    right: SPACING.medium,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
});
