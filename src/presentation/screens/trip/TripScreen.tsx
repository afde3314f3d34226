import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';
import { selectTripStage, type TripStage } from '../../../modules/trip/tripState';
import { useDriverServices } from '../../providers/services';
import { InTripScreen } from './InTripScreen';
import { PickupScreen } from './PickupScreen';
import { StartTripScreen } from './StartTripScreen';
import { TripCompleteScreen } from './TripCompleteScreen';

const SCREEN_BY_STAGE: Record<TripStage, ComponentType> = {
  pickup: PickupScreen,
  start: StartTripScreen,
  driving: InTripScreen,
  payment: TripCompleteScreen,
};

export function TripScreen(): ReactElement | null {
  const stage = useStore(useDriverServices().trips.store, selectTripStage);
  if (!stage) return null;
  const StageScreen = SCREEN_BY_STAGE[stage];
  return <StageScreen />;
}
