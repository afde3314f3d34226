import type { TripSummary } from '../../../modules/history/tripSummary';
import type { Tone } from '../../../shared/components/layout';
import type { Catalogue } from '../../../shared/i18n/catalogues';
import { PAYMENT_TONES } from '../../components/paymentAppearance';

export function describeTripStatus(trip: TripSummary, text: Catalogue): { label: string; tone: Tone } {
  if (trip.state === 'completed') {
    return { label: text.payment.states[trip.paymentState], tone: PAYMENT_TONES[trip.paymentState] };
  }
  if (trip.cancelReason === 'disputed') return { label: text.trip.cancelReasons.disputed, tone: 'warning' };
  if (trip.state === 'cancelled') return { label: text.history.cancelled, tone: 'danger' };
  return { label: text.history.inProgress, tone: 'warning' };
}
