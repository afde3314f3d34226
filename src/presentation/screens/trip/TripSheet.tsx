import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../../shared/theme/tokens';

const HANDLE_HEIGHT = 18;
const RAISED_INDEX = 1;

interface TripSheetProps {
  /** Stays visible when the sheet is dragged down. */
  summary: ReactNode;
  maxHeight: number;
  topPosition: SharedValue<number>;
  onHeightChange(restingHeight: number): void;
  children: ReactNode;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/** Can be lowered to its summary, but never dismissed. */
export function TripSheet({
  summary,
  maxHeight,
  topPosition,
  onHeightChange,
  children,
}: TripSheetProps): ReactElement {
  const { colors } = useTheme();
  const [summaryHeight, setSummaryHeight] = useState(1);
  const [contentHeight, setContentHeight] = useState(2);
  const snapPoints = useMemo(() => {
    const lowered = HANDLE_HEIGHT + summaryHeight;
    return [lowered, Math.max(lowered + 1, Math.min(maxHeight, HANDLE_HEIGHT + contentHeight))];
  }, [summaryHeight, contentHeight, maxHeight]);
  const [snapIndex, setSnapIndex] = useState(RAISED_INDEX);
  const restingHeight = snapPoints[snapIndex];
  useEffect(() => onHeightChange(restingHeight), [onHeightChange, restingHeight]);

  return (
    <BottomSheet
      index={RAISED_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      animatedPosition={topPosition}
      onChange={index => setSnapIndex(Math.max(0, index))}
      // The library's defaults announce an English-labelled slider that hides the content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.page }]}
    >
      <BottomSheetScrollView tabIndex={0}>
        <View style={styles.content} onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
          <View onLayout={event => setSummaryHeight(event.nativeEvent.layout.height)}>{summary}</View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: SHADOW.panel,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 44, height: 5, borderRadius: RADIUS.round },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.list, paddingBottom: SPACING.tight },
});
