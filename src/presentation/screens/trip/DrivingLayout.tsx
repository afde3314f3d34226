import { getCurrentLeg } from '@tipahiya/domain/trip';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../../../shared/components/button';
import { layoutStyles } from '../../../shared/components/layout';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { SPACING } from '../../../shared/theme/tokens';
import { AccessNotice } from '../../components/AccessNotice';
import { CONTROLS_HEIGHT, MapControls } from '../../components/MapControls';
import { RefusalDialog } from '../../components/RefusalNotice';
import { ThemedMap } from '../../components/ThemedMap';
import { useAction } from '../../hooks/useAction';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import { SafetyButton } from './SafetyButton';
import { TripSheet } from './TripSheet';
import { TurnBanner } from './TurnBanner';

interface DrivingLayoutProps {
  summary: ReactNode;
  /** The screen's actions, which stay below the sheet. */
  footer: ReactNode;
  children: ReactNode;
}

export function DrivingLayout({ summary, footer, children }: DrivingLayoutProps): ReactElement {
  const { access, guidance, position, ports, shift } = useDriverServices();
  const text = useText();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const trip = useTrip();
  const progress = useStore(guidance.store, state => state.progress);
  const vehicle = useStore(position.store, state => state.vehicle);
  const hasAccessProblem = useStore(access.store, state => state.problem !== null);
  const hasRecentFix = useStore(shift.store, state => state.status !== 'locating');
  const [isFollowing, setFollowing] = useState(true);
  const [mapHeight, setMapHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const sheetTop = useSharedValue(0);
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() - CONTROLS_HEIGHT }],
  }));

  const leg = getCurrentLeg(trip);
  const destination = trip[leg];
  const directionLine = vehicle && { points: [vehicle, destination], isDashed: true };
  const openMaps = useAction(() => ports.systemApps.openDirections(destination));

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.mapArea} onLayout={event => setMapHeight(event.nativeEvent.layout.height)}>
        <ThemedMap
          camera={isFollowing ? 'heading_up' : 'free'}
          vehicle={vehicle}
          pickup={leg === 'pickup' ? destination : null}
          drop={leg === 'drop' ? destination : null}
          line={progress ? { points: progress.remainingPath, isDashed: false } : directionLine}
          insets={{ top: bannerHeight, bottom: sheetHeight + CONTROLS_HEIGHT }}
          onPan={() => setFollowing(false)}
        />
        <View
          style={[styles.banner, { paddingTop: top + SPACING.small }]}
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        >
          {hasAccessProblem ? (
            <AccessNotice title={text.access.neededOnTrip} />
          ) : (
            <TurnBanner progress={progress} hasRecentFix={hasRecentFix} />
          )}
        </View>
        <Animated.View style={[layoutStyles.row, styles.controls, controlsStyle]}>
          <SafetyButton isFloating />

          <IconButton
            label={text.guidance.openMaps}
            icon="diamond-turn-right"
            isFloating
            onPress={openMaps.run}
          />
          <View style={styles.spacer} />
          <MapControls isFollowing={isFollowing} onRecentre={() => setFollowing(true)} />
        </Animated.View>
        <TripSheet
          summary={summary}
          maxHeight={mapHeight - bannerHeight - CONTROLS_HEIGHT}
          topPosition={sheetTop}
          onHeightChange={setSheetHeight}
        >
          {children}
        </TripSheet>
      </View>
      <View style={[styles.footer, { backgroundColor: colors.page, paddingBottom: bottom + SPACING.medium }]}>
        {footer}
      </View>
      <RefusalDialog action={openMaps} />
    </View>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1, overflow: 'hidden' },
  banner: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small, pointerEvents: 'box-none' },
  controls: {
    position: 'absolute',
    top: 0,
    gap: SPACING.small,
    left: SPACING.medium,
    right: SPACING.medium,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.list, paddingTop: SPACING.small },
});
