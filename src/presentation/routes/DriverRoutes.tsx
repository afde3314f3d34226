import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ProfileState } from '../../modules/profile/profile';
import { selectTripStage } from '../../modules/trip/tripState';
import { layoutStyles } from '../../shared/components/layout';
import { DialogsSuspendedContext } from '../../shared/components/popup';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { useDriverServices } from '../providers/services';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PayoutAccountScreen } from '../screens/account/PayoutAccountScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SessionReplacedScreen } from '../screens/auth/SessionReplacedScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { TripDetailScreen } from '../screens/history/TripDetailScreen';
import { TripHistoryScreen } from '../screens/history/TripHistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IncomingRequest } from '../screens/home/IncomingRequest';
import { OfferGoneToast } from '../screens/home/OfferGoneToast';
import { EditVehicleScreen } from '../screens/profile/EditVehicleScreen';
import { ProfileLoadingScreen } from '../screens/profile/ProfileLoadingScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { ReportProblemScreen } from '../screens/trip/ReportProblemScreen';
import { TripNoticeDialog } from '../screens/trip/TripNoticeDialog';
import { TripScreen } from '../screens/trip/TripScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import type { RouteParams } from './routeParams';

const Stack = createStackNavigator<RouteParams>();

type Flow = 'replaced' | 'trip' | 'loading' | 'setup' | 'main';

function selectFlow({ isSessionReplaced, isLoaded, driver }: ProfileState, isOnTrip: boolean): Flow {
  if (isSessionReplaced) return 'replaced';
  if (isOnTrip) return 'trip';
  if (!isLoaded) return 'loading';
  return driver ? 'main' : 'setup';
}

/** The routes are a function of state, so neither a relaunch nor the Back button can lose a trip. */
export function DriverRoutes(): ReactElement {
  const { profile, trips, offers } = useDriverServices();
  const { isDark, colors } = useTheme();
  const isOnTrip = useStore(trips.store, state => selectTripStage(state) !== null);
  const flow = useStore(profile, state => selectFlow(state, isOnTrip));
  const offer = useStore(offers.store, state => state.offer);

  return (
    <DialogsSuspendedContext value={offer !== null}>
      <View style={layoutStyles.fill} importantForAccessibility={offer ? 'no-hide-descendants' : 'auto'}>
        <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, cardStyle: { flex: 1, backgroundColor: colors.page } }}
          >
            {flow === 'replaced' && <Stack.Screen name="SessionReplaced" component={SessionReplacedScreen} />}
            {flow === 'trip' && (
              <Stack.Screen name="Trip" component={TripScreen} options={{ animation: 'none' }} />
            )}
            {flow === 'loading' && <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />}
            {flow === 'setup' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
            {flow === 'main' && (
              <>
                <Stack.Screen name="Home" component={HomeScreen} options={{ animation: 'none' }} />
                <Stack.Screen name="Earnings" component={EarningsScreen} />
                <Stack.Screen name="Wallet" component={WalletScreen} />
                <Stack.Screen name="History" component={TripHistoryScreen} />
                <Stack.Screen name="TripDetail" component={TripDetailScreen} />
                <Stack.Screen name="Account" component={AccountScreen} />
                <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
                <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
                <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
              </>
            )}
            <Stack.Group navigationKey={flow}>
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      </View>
      {flow === 'main' && <TripNoticeDialog />}
      <OfferGoneToast />
      {offer && <IncomingRequest key={offer.id} offer={offer} />}
    </DialogsSuspendedContext>
  );
}
