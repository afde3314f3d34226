import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';

export function Row({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[layoutStyles.row, style]} />;
}

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  /** For a row whose items move to a new line when the text is large. */
  wrap: { flexWrap: 'wrap', rowGap: SPACING.tight, justifyContent: 'space-between' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  fixed: { flexShrink: 0 },
});
