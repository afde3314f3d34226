import type { CommandContext } from '@tipahiya/domain/applyCommand';
import type { Trip } from '@tipahiya/domain/records';
import { isCommandProcessed, replayCommands } from '@tipahiya/domain/replayCommands';
import { MINUTE_MS } from '@tipahiya/domain/time';
import { isAwaitingPayment, isTripCurrent } from '@tipahiya/domain/trip';
import type { OutboxEntry } from './outbox';

const CASH_FALLBACK_DELAY_MS = 2 * MINUTE_MS;

/** A code reaches the outbox only after passing its check digit, so replaying it checks nothing more. */
export const PHONE_COMMAND_CONTEXT: CommandContext = { latestTime: Infinity, checkStartCode: () => null };

/** What the phone stores about its latest trip, beside the outbox. */
export interface SavedTrip {
  serverTrip: Trip;
  /** The outcome that the driver has seen. If the server later reports another, they are told again. */
  dismissedOutcome: string | null;
  codeFailureCount: number;
  codeRetryAt: number | null;
}

export interface TripState {
  /** The last trip from the server with the outbox applied. */
  trip: Trip | null;
  serverTrip: Trip | null;
  hasUnsentWork: boolean;
  /** Null unless a start command awaits the server's confirmation. */
  pendingCode: 'unconfirmed' | 'refused' | null;
  isVerifyingCode: boolean;
  codeRetryAt: number;
  isDismissed: boolean;
}

export const INITIAL_TRIP_STATE: TripState = {
  trip: null,
  serverTrip: null,
  hasUnsentWork: false,
  pendingCode: null,
  isVerifyingCode: false,
  codeRetryAt: 0,
  isDismissed: false,
};

export function getOutcome(trip: Trip): string {
  return trip.cancelReason ?? trip.state;
}

export function findPendingStart(serverTrip: Trip, entries: readonly OutboxEntry[]): OutboxEntry | undefined {
  if (serverTrip.startedAt !== null || serverTrip.endedAt !== null) return undefined;
  return entries.find(
    ({ tripId, command }) =>
      tripId === serverTrip.id && command.action.type === 'start' && !isCommandProcessed(serverTrip, command),
  );
}

function getPendingCode(serverTrip: Trip, entries: readonly OutboxEntry[]): TripState['pendingCode'] {
  const action = findPendingStart(serverTrip, entries)?.command.action;
  if (action?.type !== 'start') return null;
  return serverTrip.refusedStartCodes.includes(action.code) ? 'refused' : 'unconfirmed';
}

export function deriveLocalState(
  saved: SavedTrip,
  trip: Trip,
): Pick<TripState, 'codeRetryAt' | 'isDismissed'> {
  return {
    codeRetryAt: Math.max(saved.codeRetryAt ?? 0, trip.startCodeRetryAt ?? 0),
    isDismissed: saved.dismissedOutcome === getOutcome(trip),
  };
}

export function deriveTripState(
  saved: SavedTrip | null,
  entries: readonly OutboxEntry[],
): Partial<TripState> {
  const hasUnsentWork = entries.length > 0;
  if (!saved) return { hasUnsentWork };
  const { serverTrip } = saved;
  const commands = entries.filter(({ tripId }) => tripId === serverTrip.id).map(({ command }) => command);
  const { trip } = replayCommands(serverTrip, commands, PHONE_COMMAND_CONTEXT);
  return {
    trip,
    serverTrip,
    hasUnsentWork,
    pendingCode: getPendingCode(serverTrip, entries),
    ...deriveLocalState(saved, trip),
  };
}

export type TripStage = 'pickup' | 'start' | 'driving' | 'payment';

/** Returns the step that the driver must see, or null when no trip needs the screen. */
export function selectTripStage({
  trip,
  pendingCode,
  isVerifyingCode,
  isDismissed,
}: TripState): TripStage | null {
  if (!trip || trip.state === 'cancelled') return null;
  if (trip.state === 'arrived' || isVerifyingCode || pendingCode === 'refused') return 'start';
  if (trip.state === 'to_pickup') return 'pickup';
  if (trip.state === 'in_trip') return 'driving';
  return isAwaitingPayment(trip) || !isDismissed ? 'payment' : null;
}

export function hasCurrentTrip({ trip, pendingCode }: TripState): boolean {
  return trip !== null && (isTripCurrent(trip) || pendingCode === 'refused');
}

export type TripNotice = 'rider_cancelled' | 'disputed' | 'voided';

/** Returns an ending that the driver did not choose and has not acknowledged. */
export function selectTripNotice({ trip, isDismissed }: TripState): TripNotice | null {
  const reason = isDismissed ? null : trip?.cancelReason;
  return reason === 'rider_cancelled' || reason === 'disputed' || reason === 'voided' ? reason : null;
}

export function canCollectCash(trip: Trip, isConnected: boolean, now: number): boolean {
  if (!isAwaitingPayment(trip)) return false;
  if (trip.paymentMethod === 'cash' || trip.paymentState === 'failed' || !isConnected) return true;
  return trip.endedAt !== null && now - trip.endedAt >= CASH_FALLBACK_DELAY_MS;
}
