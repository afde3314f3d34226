import type { Place } from '@tipahiya/domain/records';
import { createOdometer } from '@tipahiya/domain/odometer';
import { HIDDEN_RIDER_DETAILS } from '@tipahiya/domain/trip';
import type { DataContext } from '../context';
import { requireRecord } from '../database';
import { rewriteAll } from './rewriteAll';

const ERASURE_BATCH_SIZE = 20;
const ERASED_PLACE: Place = { lat: 0, lng: 0, address: '' };

/** Keeps amounts and times, under an id that no longer leads to a person. */
async function anonymizeRecords({ db }: DataContext, driverId: string): Promise<void> {
  await rewriteAll(db.tracks.where('driverId', '==', driverId), (batch, ref) => batch.delete(ref));
  await rewriteAll(db.trips.where('driverId', '==', driverId), (batch, ref) => {
    const places = { pickup: ERASED_PLACE, drop: ERASED_PLACE };
    const path = { routePolyline: '', odometer: createOdometer() };
    batch.update(ref, { ...HIDDEN_RIDER_DETAILS, ...places, ...path, problemReports: [] });
    batch.update(db.rideRequests.doc(ref.id), { ...places, route: null });
    batch.update(db.rideViews.doc(ref.id), { driverName: null, vehicleReg: null, driverRating: null });
  });
  await rewriteAll(
    db.transfers.where('driverId', '==', driverId).where('kind', '==', 'payout'),
    (batch, ref) => batch.update(ref, { account: '' }),
  );
  // An operator's free-text note may name the driver.
  await rewriteAll(
    db.walletEntries.where('driverId', '==', driverId).where('type', '==', 'adjustment'),
    (batch, ref) => batch.update(ref, { note: null }),
  );
  await rewriteAll(db.auditLog.where('driverId', '==', driverId), (batch, ref) =>
    batch.update(ref, { note: null }),
  );
}

/** Safe to repeat: the driver's record goes last, so an interrupted erasure is found and run again. */
export async function eraseDriver(context: DataContext, driverId: string): Promise<void> {
  const { firestore, db, auth, clock } = context;
  const driver = (await db.drivers.doc(driverId).get()).data();
  if (!driver?.deletionRequestedAt) return;
  // Unlike `deleteUser`, this accepts an id that is already gone.
  const { errors } = await auth.deleteUsers([driverId]);
  if (errors.length > 0) throw errors[0].error;
  await anonymizeRecords(context, driverId);

  const duesPaise = Math.max(0, -requireRecord(await db.wallets.doc(driverId).get()).balancePaise);
  const wasSuspended = driver.status === 'suspended';
  const batch = firestore.batch();
  for (const collection of [db.drivers, db.presence, db.licencePhotos, db.runningCosts, db.riders]) {
    batch.delete(collection.doc(driverId));
  }
  if (duesPaise === 0 && !wasSuspended) batch.delete(db.driverIdentities.doc(driverId));
  const { deletionRequestedAt } = driver;
  batch.set(db.deletedDrivers.doc(driverId), {
    deletionRequestedAt,
    erasedAt: clock.now(),
    duesPaise,
    wasSuspended,
  });
  await batch.commit();
}

export async function eraseRequestedDrivers(context: DataContext): Promise<void> {
  const { docs } = await context.db.drivers
    .where('deletionRequestedAt', '<=', new Date(context.clock.now()))
    .limit(ERASURE_BATCH_SIZE)
    .get();
  await Promise.all(docs.map(({ id }) => eraseDriver(context, id)));
}
