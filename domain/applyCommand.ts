import { listCommandFixes, type TripCommand } from './commands';
import type { Trip } from './records';
import type { RefusalReason } from './refusal';
import { cancelTrip, flagTrip, getRemainingWait, isAtPickup, isAwaitingPayment, isBeforeStart } from './trip';
import { completeMeasuredTrip, measureFixes, updateOrigin } from './tripDistance';

export interface CommandContext {
  /** The upper bound for command times: the time of receipt on the server. */
  latestTime: number;
  /** The server compares the HMAC; the phone can compare only the check digit. */
  checkStartCode(trip: Trip, code: string): 'wrong_start_code' | 'start_code_paused' | null;
}

export interface CommandResult {
  trip: Trip;
  refusal: RefusalReason | null;
}

export function clampCommandTime(trip: Trip, command: TripCommand, latestTime: number): number {
  const earliestTime = trip.startedAt ?? trip.arrivedAt ?? trip.createdAt;
  return Math.max(earliestTime, Math.min(command.time, latestTime));
}

/** The trip state machine, run by both phone and server. A refused command leaves `trip` unchanged. */
export function applyCommand(trip: Trip, command: TripCommand, context: CommandContext): CommandResult {
  const { action, fix, sessionId } = command;
  const fixes = listCommandFixes(command);
  const time = clampCommandTime(trip, command, context.latestTime);
  const acceptAs = (changed: Trip): CommandResult => ({ trip: changed, refusal: null });
  const refuseWith = (refusal: RefusalReason): CommandResult => ({ trip, refusal });

  switch (action.type) {
    case 'arrive':
      if (trip.state !== 'to_pickup') return refuseWith('wrong_state');
      if (!isAtPickup(trip, fix)) return refuseWith('not_at_pickup');
      return acceptAs({
        ...updateOrigin(fix?.mocked ? flagTrip(trip, 'mocked_fix') : trip, fixes),
        state: 'arrived',
        arrivedAt: time,
      });

    case 'start': {
      if (trip.state !== 'arrived') return refuseWith('wrong_state');
      const codeRefusal = context.checkStartCode(trip, action.code);
      if (codeRefusal) return refuseWith(codeRefusal);
      const routePolyline = trip.routes.drop?.polyline ?? '';
      const started: Trip = { ...trip, state: 'in_trip', startedAt: time, routePolyline };
      return acceptAs(measureFixes(updateOrigin(started, fixes), fixes, sessionId));
    }

    case 'start_without_code':
      if (trip.state !== 'arrived') return refuseWith('wrong_state');
      return acceptAs(cancelTrip(trip, 'disputed', time));

    case 'fixes':
      if (trip.state === 'arrived') return acceptAs(updateOrigin(trip, fixes));
      return acceptAs(trip.state === 'in_trip' ? measureFixes(trip, fixes, sessionId) : trip);

    case 'end': {
      if (trip.state !== 'in_trip') return refuseWith('wrong_state');
      const completed = completeMeasuredTrip(trip, time);
      const matchesQuote = completed.farePaise === action.quotedFarePaise;
      return acceptAs(matchesQuote ? completed : flagTrip(completed, 'quote_mismatch'));
    }

    case 'cancel':
      if (!isBeforeStart(trip)) return refuseWith('wrong_state');
      if (action.reason === 'rider_no_show' && getRemainingWait(trip, time) > 0) {
        return refuseWith('wait_not_over');
      }
      return acceptAs(cancelTrip(trip, action.reason, time));

    // Also accepted after an online payment that the phone had not heard of: cash wins in either order.
    case 'collect_cash':
      if (trip.state !== 'completed') return refuseWith('wrong_state');
      return acceptAs({ ...trip, paymentState: 'cash_collected' });

    case 'report_unpaid':
      if (!isAwaitingPayment(trip)) return refuseWith('wrong_state');
      return acceptAs({ ...trip, paymentState: 'unpaid' });
  }
}
