import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Touchable } from '../../../shared/components/button';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { AppText, Icon } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../../shared/theme/tokens';
import { CONTROLS_HEIGHT, MapControls } from '../../components/MapControls';
import { ThemedMap } from '../../components/ThemedMap';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';
import { BatteryRangeButton } from './BatteryRangeButton';
import { HomeNotices } from './HomeNotices';
import { OnlineSwitch } from './OnlineSwitch';
import { TodayBar } from './TodayBar';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const text = useText();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const vehicle = useStore(useDriverServices().position.store, state => state.vehicle);
  const [isFollowing, setFollowing] = useState(true);
  const [topAreaHeight, setTopAreaHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const destinations = [
    { route: 'Earnings', icon: 'chart-simple', label: text.earnings.title },
    { route: 'Wallet', icon: 'wallet', label: text.wallet.title },
    { route: 'History', icon: 'clock-rotate-left', label: text.history.title },
    { route: 'Account', icon: 'user', label: text.account.title },
  ] as const;

  return (
    <View style={layoutStyles.fill}>
      <ThemedMap
        camera={isFollowing ? 'north_up' : 'free'}
        vehicle={vehicle}
        insets={{ top: top + topAreaHeight, bottom: panelHeight + CONTROLS_HEIGHT }}
        onPan={() => setFollowing(false)}
      />
      <ScrollView
        style={[styles.topArea, { marginTop: top }]}
        contentContainerStyle={styles.topContent}
        onLayout={event => setTopAreaHeight(event.nativeEvent.layout.height)}
      >
        <TodayBar onPress={() => navigation.navigate('Earnings')} />
        <HomeNotices onCorrectProfile={() => navigation.navigate('EditVehicle')} />
      </ScrollView>
      <Row style={styles.controls}>
        <BatteryRangeButton />
        <MapControls isFollowing={isFollowing} onRecentre={() => setFollowing(true)} />
      </Row>
      <View
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        style={[styles.panel, { backgroundColor: colors.page, paddingBottom: bottom + SPACING.tight }]}
      >
        <OnlineSwitch />
        <View style={styles.destinations}>
          {destinations.map(({ route, icon, label }) => (
            <Touchable key={route} style={styles.destination} onPress={() => navigation.navigate(route)}>
              <Icon name={icon} color="accent" />
              <AppText variant="caption">{label}</AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topArea: { flexGrow: 0 },
  topContent: { gap: SPACING.small, padding: SPACING.medium },
  controls: { marginTop: 'auto', padding: SPACING.medium, pointerEvents: 'box-none' },
  panel: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: SHADOW.panel,
  },
  destinations: { flexDirection: 'row', paddingHorizontal: SPACING.small },
  destination: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.small },
});
