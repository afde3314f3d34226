import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { MOTION_MS, RADIUS } from '../../theme/tokens';

const THUMB_SIZE = 24;

interface SwitchTrackProps {
  isOn: boolean;
  /** For a track on the `fill` colour. */
  isInverted?: boolean;
}

/** The drawing of a switch. The whole row around it is the control, which is easier to hit. */
export function SwitchTrack({ isOn, isInverted }: SwitchTrackProps): ReactElement {
  const { colors } = useTheme();
  const offset = isOn ? THUMB_SIZE : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: MOTION_MS.press }) }],
  }));
  const plainTrackColor = isOn ? colors.fill : colors.outline;
  return (
    <View style={[styles.track, { backgroundColor: isInverted ? colors.page : plainTrackColor }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isInverted ? colors.fill : colors.page }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE * 2 + 8, padding: 4, borderRadius: RADIUS.round },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
});
