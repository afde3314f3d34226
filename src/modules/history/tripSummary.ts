import type { Trip } from '@tipahiya/domain/records';
import type { DriverRecords, PageCursor } from '../../infrastructure/firebase/driverRecords';

/** An allow-list, so that nothing about the rider reaches the phone's cache. */
const SUMMARY_FIELDS = [
  'id',
  'state',
  'cancelReason',
  'pickup',
  'drop',
  'createdAt',
  'arrivedAt',
  'startedAt',
  'endedAt',
  'distanceKm',
  'farePaise',
  'commissionPaise',
  'netPaise',
  'paymentMethod',
  'paymentState',
  'routePolyline',
] as const;

export type TripSummary = Pick<Trip, (typeof SUMMARY_FIELDS)[number]>;

function summarizeTrip(trip: Trip): TripSummary {
  return Object.fromEntries(SUMMARY_FIELDS.map(field => [field, trip[field]])) as TripSummary;
}

export async function fetchTripSummary(records: DriverRecords, tripId: string): Promise<TripSummary> {
  return summarizeTrip(await records.fetchTrip(tripId));
}

export async function fetchTripSummaries(records: DriverRecords, cursor: PageCursor): Promise<TripSummary[]> {
  return (await records.fetchTrips(cursor)).map(summarizeTrip);
}
