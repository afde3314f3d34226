import { HIDDEN_RIDER_DETAILS } from '@tipahiya/domain/trip';
import { FieldValue } from 'firebase-admin/firestore';
import type { DataContext } from '../context';
import { rewriteAll } from './rewriteAll';

export async function hideExpiredRiderDetails({ db, clock }: DataContext): Promise<void> {
  await rewriteAll(db.trips.where('riderHideAt', '<=', new Date(clock.now())), (batch, ref) =>
    batch.update(ref, { ...HIDDEN_RIDER_DETAILS, revision: FieldValue.increment(1) }),
  );
}
