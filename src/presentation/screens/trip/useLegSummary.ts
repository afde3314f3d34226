import { estimateRoadDistance } from '@tipahiya/domain/geometry';
import { getCurrentLeg } from '@tipahiya/domain/trip';
import { useStore } from 'zustand';
import { formatDistance, formatMinutes } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';

/** 18 km/h, for the estimate when there is no route. */
const TYPICAL_METERS_PER_SECOND = 5;

/** Returns the time and distance left on the current leg, as "4 min · 1.2 km". */
export function useLegSummary(): string {
  const { guidance, position } = useDriverServices();
  const text = useText();
  const trip = useTrip();
  const progress = useStore(guidance.store, state => state.progress);
  const vehicle = useStore(position.store, state => state.vehicle);
  if (!vehicle) return text.home.statuses.locating.title;
  const onRoute = progress?.isOffRoute ? null : progress;
  const meters = onRoute?.remainingMeters ?? estimateRoadDistance(vehicle, trip[getCurrentLeg(trip)]);
  const seconds = onRoute?.remainingSeconds ?? meters / TYPICAL_METERS_PER_SECOND;
  return `${formatMinutes(seconds, text)} · ${formatDistance(meters, text.units)}`;
}
