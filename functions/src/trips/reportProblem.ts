import type { CallableInput } from '@tipahiya/domain/api';
import { Refusal } from '@tipahiya/domain/refusal';
import { requireActiveDriver, type DriverCaller } from '../callers';
import type { DataContext } from '../context';
import { requireOwnTrip, saveTripChange } from './saveTripChange';

const MAX_REPORTS_PER_TRIP = 10;

export async function reportProblem(
  context: DataContext,
  caller: DriverCaller,
  { tripId, topic, note }: CallableInput<'reportProblem'>,
): Promise<void> {
  const { firestore, db } = context;
  await firestore.runTransaction(async transaction => {
    requireActiveDriver((await transaction.get(db.drivers.doc(caller.driverId))).data(), caller);
    const trip = requireOwnTrip(await transaction.get(db.trips.doc(tripId)), caller);
    const isRetry = trip.problemReports.some(report => report.topic === topic && report.note === note);
    if (isRetry && trip.needsReview) return;
    if (trip.problemReports.length >= MAX_REPORTS_PER_TRIP) throw new Refusal('too_many_reports');
    const problemReports = [...trip.problemReports, { topic, note }];
    await saveTripChange(context, transaction, trip, { ...trip, problemReports, needsReview: true });
  });
}
