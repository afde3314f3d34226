import { clampCommandTime } from '@tipahiya/domain/applyCommand';
import { listCommandFixes, type TripCommand } from '@tipahiya/domain/commands';
import type { PaymentMethod, Trip } from '@tipahiya/domain/records';
import { HOUR_MS, MINUTE_MS } from '@tipahiya/domain/time';
import { cancelTrip, completeTrip, createDistanceFields } from '@tipahiya/domain/trip';
import { completeMeasuredTrip, measureFixes, updateOrigin } from '@tipahiya/domain/tripDistance';
import { recordAudit } from '../audit';
import type { DataContext, OperatorContext } from '../context';
import { requireRecord } from '../database';
import { saveTripChange } from './saveTripChange';

/** A current trip is stuck once it has been silent this long, or has lasted `MAX_TRIP_MS`. */
const STUCK_AFTER_MS = 30 * MINUTE_MS;
const MAX_TRIP_MS = 4 * HOUR_MS;

export const REVIEW_KINDS = ['disputed', 'unpaid', 'stuck', 'reported', 'flagged'] as const;
export type ReviewKind = (typeof REVIEW_KINDS)[number];

export interface Booking {
  /** How the driver was paid; required unless the trip is already settled. */
  paidBy?: PaymentMethod;
  /** Overrides the distance measured from the track. */
  distanceKm?: number;
  note: string;
}

function listReviewKinds(trip: Trip, isStuck: boolean): ReviewKind[] {
  const applies: Record<ReviewKind, boolean> = {
    disputed: trip.cancelReason === 'disputed',
    unpaid: trip.state === 'completed' && trip.paymentState === 'unpaid',
    stuck: isStuck,
    reported: trip.needsReview && trip.problemReports.length > 0,
    flagged: trip.needsReview && trip.flags.length > 0,
  };
  return REVIEW_KINDS.filter(kind => applies[kind]);
}

export async function listTripsToReview({
  db,
  clock,
}: DataContext): Promise<{ trip: Trip; kinds: ReviewKind[] }[]> {
  const stuckBefore = new Date(clock.now() - STUCK_AFTER_MS);
  const [marked, unpaid, stuckLive, stuckUnsettled] = await Promise.all([
    db.trips.where('needsReview', '==', true).get(),
    db.trips.where('state', '==', 'completed').where('paymentState', '==', 'unpaid').get(),
    db.trips
      .where('state', 'in', ['to_pickup', 'arrived', 'in_trip'])
      .where('createdAt', '<', stuckBefore)
      .get(),
    db.trips.where('state', '==', 'completed').where('paymentState', 'in', ['pending', 'failed']).get(),
  ]);
  const stuckTrips = [...stuckLive.docs, ...stuckUnsettled.docs]
    .map(snapshot => snapshot.data())
    .filter(trip => trip.updatedAt < stuckBefore.getTime() || trip.createdAt < clock.now() - MAX_TRIP_MS);
  const trips = [...[...marked.docs, ...unpaid.docs].map(snapshot => snapshot.data()), ...stuckTrips];
  return [...new Map(trips.map(trip => [trip.id, trip])).values()]
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(trip => ({ trip, kinds: listReviewKinds(trip, stuckTrips.includes(trip)) }));
}

export async function readTripCommands({ db }: DataContext, tripId: string): Promise<TripCommand[]> {
  const { docs } = await db.tracks.where('tripId', '==', tripId).get();
  return docs
    .flatMap(snapshot => snapshot.data().commands)
    .sort((a, b) => a.sessionId - b.sessionId || a.sequence - b.sequence);
}

/** Completes `trip` from the fixes between its start and end commands, whether or not those applied. */
export function completeFromTrack(trip: Trip, commands: TripCommand[], now: number): Trip {
  const startIndex = commands.findIndex(({ action }) =>
    ['start', 'start_without_code'].includes(action.type),
  );
  if (startIndex < 0) return completeTrip(trip, 0, now);
  const endIndex = commands.findIndex(({ action }) => action.type === 'end');
  const driven = commands.slice(startIndex, endIndex < 0 ? undefined : endIndex + 1);
  const fixes = driven.flatMap(({ action }) => (action.type === 'fixes' ? action.fixes : []));
  const [start] = driven;
  const reopened = {
    ...trip,
    ...createDistanceFields(),
    startedAt: clampCommandTime(trip, start, now),
    endedAt: null,
  };
  const arriveIndex = commands.findIndex(({ action }) => action.type === 'arrive');
  const atOrigin = updateOrigin(
    reopened,
    commands.slice(arriveIndex, startIndex + 1).flatMap(listCommandFixes),
  );
  const measured = measureFixes(atOrigin, [...listCommandFixes(start), ...fixes], trip.odometerSessionId);
  return completeMeasuredTrip(measured, clampCommandTime(reopened, driven[driven.length - 1], now));
}

function applyBooking(
  trip: Trip,
  commands: TripCommand[],
  { paidBy, distanceKm }: Booking,
  now: number,
): Trip {
  if (trip.paymentState === 'paid' || trip.paymentState === 'cash_collected') {
    if (trip.state === 'completed' && !paidBy && distanceKm === undefined) return trip;
    throw new Error(`Trip ${trip.id} was already settled; correct its money with an adjustment.`);
  }
  if (!paidBy)
    throw new Error(`Trip ${trip.id} is not settled; state whether it was paid in cash or online.`);
  const measured = trip.state === 'completed' ? trip : completeFromTrack(trip, commands, now);
  const priced =
    distanceKm === undefined ? measured : completeTrip(measured, Math.round(distanceKm * 1000), now);
  return { ...priced, paymentState: paidBy === 'cash' ? 'cash_collected' : 'paid' };
}

function resolveReview(
  context: OperatorContext,
  tripId: string,
  audit: { action: string; note: string },
  changeTrip: (trip: Trip) => Trip,
): Promise<Trip> {
  return context.firestore.runTransaction(async transaction => {
    const trip = requireRecord(await transaction.get(context.db.trips.doc(tripId)));
    const saved = await saveTripChange(context, transaction, trip, {
      ...changeTrip(trip),
      needsReview: false,
    });
    recordAudit(context, transaction, { ...audit, targetId: tripId, driverId: trip.driverId });
    return saved;
  });
}

export async function bookTrip(context: OperatorContext, tripId: string, booking: Booking): Promise<Trip> {
  const commands = await readTripCommands(context, tripId);
  return resolveReview(context, tripId, { action: 'book_trip', note: booking.note }, trip =>
    applyBooking(trip, commands, booking, context.clock.now()),
  );
}

/** Cancels the trip, reverses its wallet entry, removes it from the totals and refunds an online payment. */
export function voidTrip(context: OperatorContext, tripId: string, note: string): Promise<Trip> {
  return resolveReview(context, tripId, { action: 'void_trip', note }, trip =>
    cancelTrip(trip, 'voided', context.clock.now()),
  );
}

/** Closes a flag or a problem report without changing the trip. */
export function dismissReview(context: OperatorContext, tripId: string, note: string): Promise<Trip> {
  return resolveReview(context, tripId, { action: 'dismiss_review', note }, trip => {
    if (trip.cancelReason === 'disputed') throw new Error(`Trip ${tripId} is disputed; book or void it.`);
    return trip;
  });
}
