import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { TripSummary } from '../../modules/history/tripSummary';

export type RouteParams = {
  Home: undefined;
  Earnings: undefined;
  Wallet: undefined;
  History: undefined;
  /** `summary` is what the caller already knows, which shows at once and offline. */
  TripDetail: { tripId: string; summary?: TripSummary };
  Account: undefined;
  EditVehicle: undefined;
  PayoutAccount: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  ReportProblem: { tripId: string };
  ProfileLoading: undefined;
  ProfileSetup: undefined;
  SessionReplaced: undefined;
  Trip: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;
export type Navigation = StackNavigationProp<RouteParams>;
