import { formatCell, type Cell } from '@tipahiya/domain/cells';
import { isPresenceLive } from '@tipahiya/domain/offers';
import type { DriverPresence } from '@tipahiya/domain/records';
import { FieldPath } from 'firebase-admin/firestore';
import type { DataContext } from '../context';

/** Firestore's limit on the values of one `array-contains-any` filter. */
export const MAX_FILTER_VALUES = 30;
const SAMPLE_SIZE = 12;

export interface PresenceSample {
  /** Online and free, stale ones included. */
  presences: DriverPresence[];
  /** False when the cells may hold more drivers than were read. */
  isComplete: boolean;
}

/**
 * Reads at most `SAMPLE_SIZE` drivers in `cells`, in id order from `startId` and wrapping around.
 * Status needs no check: a driver who is online and free is approved (see firestore.rules).
 */
export async function readPresenceSample(
  { firestore, db, clock }: DataContext,
  cells: Cell[],
  startId: string | null,
): Promise<PresenceSample> {
  const query = db.presence
    .where('online', '==', true)
    .where('activeTripId', '==', null)
    .where('cells', 'array-contains-any', cells.map(formatCell))
    .orderBy(FieldPath.documentId());
  const snapshots = [...(await (startId ? query.startAt(startId) : query).limit(SAMPLE_SIZE).get()).docs];
  const missingCount = SAMPLE_SIZE - snapshots.length;
  if (startId && missingCount > 0) {
    snapshots.push(...(await query.endBefore(startId).limit(missingCount).get()).docs);
  }
  const presences = snapshots.map(snapshot => snapshot.data());

  // Marked offline so that no later search reads them. A phone that is still alive undoes it within 5 s.
  const stalePresences = presences.filter(presence => !isPresenceLive(presence, clock.now()));
  if (stalePresences.length > 0) {
    const batch = firestore.batch();
    for (const { driverId } of stalePresences) batch.update(db.presence.doc(driverId), { online: false });
    await batch.commit();
  }
  return { presences, isComplete: presences.length < SAMPLE_SIZE };
}
