import type { CallableInput } from '@tipahiya/domain/api';
import { Refusal } from '@tipahiya/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveDriver, type DriverCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../database';
import { computeHmac } from '../hashing';

function saveReviewDocuments(
  { db, hashSecret }: ServerContext,
  transaction: Transaction,
  { driverId, phone }: DriverCaller,
  { vehicleReg, licencePhoto }: CallableInput<'resubmitProfile'>,
): void {
  if (licencePhoto)
    transaction.set(db.licencePhotos.doc(driverId), { jpeg: Buffer.from(licencePhoto, 'base64') });
  transaction.set(db.driverIdentities.doc(driverId), {
    phoneHash: computeHmac(hashSecret, 'phone', phone),
    plateHash: computeHmac(hashSecret, 'plate', vehicleReg),
  });
}

export async function createProfile(
  context: ServerContext,
  caller: DriverCaller,
  input: CallableInput<'createProfile'>,
): Promise<void> {
  const { firestore, db, clock } = context;
  const { driverId, phone, sessionId } = caller;
  const { name, vehicleReg, payoutWallet } = input;
  await firestore.runTransaction(async transaction => {
    if ((await transaction.get(db.deletedDrivers.doc(driverId))).exists) throw new Refusal('account_closed');
    const existing = (await transaction.get(db.drivers.doc(driverId))).data();
    if (existing) {
      const isRetry =
        existing.name === name &&
        existing.vehicleReg === vehicleReg &&
        existing.payoutWallet === payoutWallet;
      if (isRetry) return;
      throw new Refusal('wrong_state');
    }
    saveReviewDocuments(context, transaction, caller, input);
    transaction.create(db.drivers.doc(driverId), {
      id: driverId,
      phone,
      name,
      vehicleReg,
      vehicleType: 'electric_rickshaw',
      licencePhotoId: driverId,
      status: 'pending_review',
      reviewNote: null,
      payoutWallet,
      rating: 0,
      ratingCount: 0,
      sessionId,
      createdAt: clock.now(),
      deletionRequestedAt: null,
    });
    transaction.create(db.presence.doc(driverId), {
      driverId,
      online: false,
      lat: 0,
      lng: 0,
      heading: 0,
      cells: [],
      updatedAt: clock.now(),
      activeTripId: null,
    });
    transaction.create(db.wallets.doc(driverId), { driverId, balancePaise: 0, revision: 0 });
  });
}

/** A corrected profile or a new vehicle goes back to review, and the driver goes offline until approved. */
export async function resubmitProfile(
  context: ServerContext,
  caller: DriverCaller,
  input: CallableInput<'resubmitProfile'>,
): Promise<void> {
  const driverRef = context.db.drivers.doc(caller.driverId);
  const presenceRef = context.db.presence.doc(caller.driverId);
  await context.firestore.runTransaction(async transaction => {
    const driver = requireActiveDriver((await transaction.get(driverRef)).data(), caller);
    if (driver.status === 'suspended') throw new Refusal('suspended');
    if (requireRecord(await transaction.get(presenceRef)).activeTripId) throw new Refusal('trip_in_progress');
    saveReviewDocuments(context, transaction, caller, input);
    const { name, vehicleReg } = input;
    transaction.update(driverRef, { name, vehicleReg, status: 'pending_review', reviewNote: null });
    transaction.update(presenceRef, { online: false });
  });
}
