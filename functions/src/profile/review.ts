import type { Driver } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { recordAudit } from '../audit';
import type { DataContext, OperatorContext } from '../context';
import { requireRecord, type DeletedDriver } from '../database';

const STATUS_BY_DECISION = {
  approve: 'approved',
  send_back: 'pending_review',
  suspend: 'suspended',
} satisfies Record<string, Driver['status']>;

export interface PendingDriver extends Driver {
  /** Deleted accounts with the same phone or plate that left dues or a suspension. */
  earlierAccounts: DeletedDriver[];
}

async function findEarlierAccounts({ db }: DataContext, driverId: string): Promise<DeletedDriver[]> {
  const { phoneHash, plateHash } = requireRecord(await db.driverIdentities.doc(driverId).get());
  const samePhone = await db.driverIdentities.where('phoneHash', '==', phoneHash).get();
  const samePlate = await db.driverIdentities.where('plateHash', '==', plateHash).get();
  const matchingIds = new Set([...samePhone.docs, ...samePlate.docs].map(({ id }) => id));
  const snapshots = await Promise.all([...matchingIds].map(id => db.deletedDrivers.doc(id).get()));
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}

export async function listPendingDrivers(context: DataContext): Promise<PendingDriver[]> {
  const { docs } = await context.db.drivers.where('status', '==', 'pending_review').get();
  const drivers = docs.map(snapshot => snapshot.data()).sort((a, b) => a.createdAt - b.createdAt);
  return Promise.all(
    drivers.map(async driver => ({
      ...driver,
      earlierAccounts: await findEarlierAccounts(context, driver.id),
    })),
  );
}

export async function reviewDriver(
  context: OperatorContext,
  driverId: string,
  decision: keyof typeof STATUS_BY_DECISION,
  note: string | null,
): Promise<void> {
  const driverRef = context.db.drivers.doc(driverId);
  const presenceRef = context.db.presence.doc(driverId);
  await context.firestore.runTransaction(async transaction => {
    const driver = requireRecord(await transaction.get(driverRef));
    if (driver.deletionRequestedAt !== null) throw new Refusal('account_closed');
    const { activeTripId } = requireRecord(await transaction.get(presenceRef));
    transaction.update(driverRef, { status: STATUS_BY_DECISION[decision], reviewNote: note });
    // A driver on a trip finishes it first; `saveTripChange` then takes them offline.
    if (decision !== 'approve' && !activeTripId) transaction.update(presenceRef, { online: false });
    recordAudit(context, transaction, { action: decision, targetId: driverId, driverId, note });
  });
}
