import type { CallableInput } from '@tipahiya/domain/api';
import type { CommandResult } from '@tipahiya/domain/applyCommand';
import { listCommandFixes, type TripCommand } from '@tipahiya/domain/commands';
import { Refusal } from '@tipahiya/domain/refusal';
import { isCommandProcessed, replayCommands } from '@tipahiya/domain/replayCommands';
import { isTripCurrent, isTripLive } from '@tipahiya/domain/trip';
import type { Transaction } from 'firebase-admin/firestore';
import type { DriverCaller } from '../callers';
import type { DataContext, ServerContext } from '../context';
import { submitTransfer } from '../wallet/transfers';
import { getChargeId, isChargeDue } from '../wallet/tripSettlement';
import { requireOwnTrip, saveTripChange } from './saveTripChange';
import { createServerCommandContext } from './startCode';

function sharePositionWithRider(
  { db }: DataContext,
  transaction: Transaction,
  tripId: string,
  commands: TripCommand[],
): void {
  const latest = commands.flatMap(listCommandFixes).pop();
  if (!latest) return;
  transaction.update(db.rideViews.doc(tripId), { driverPosition: { lat: latest.lat, lng: latest.lng } });
}

/** Accepts a replaced session too: a phone that was taken over must still deliver its outbox. */
export async function submitTripCommands(
  context: ServerContext,
  caller: DriverCaller,
  { tripId, commands }: CallableInput<'submitTripCommands'>,
): Promise<CommandResult> {
  const { firestore, db, clock, hashSecret } = context;
  if (commands.some(({ sessionId }) => sessionId > caller.sessionId)) {
    throw new Refusal('invalid_input', { field: 'commands.sessionId' });
  }

  const { before, result } = await firestore.runTransaction(async transaction => {
    const before = requireOwnTrip(await transaction.get(db.trips.doc(tripId)), caller);
    if (!isTripCurrent(before)) {
      // A late batch must not put positions back after an erasure.
      const driver = (await transaction.get(db.drivers.doc(caller.driverId))).data();
      if (driver?.deletionRequestedAt !== null) throw new Refusal('account_closed');
    }
    const replayed = replayCommands(before, commands, createServerCommandContext(hashSecret, clock.now()));
    if (replayed.trip === before) return { before, result: replayed };

    const trip = await saveTripChange(context, transaction, before, replayed.trip);
    const processed = commands.filter(
      command => isCommandProcessed(trip, command) && !isCommandProcessed(before, command),
    );
    if (processed.length > 0) {
      const track = { tripId, driverId: caller.driverId, commands: processed };
      transaction.create(db.tracks.doc(`${tripId}-${trip.revision}`), track);
    }
    if (isTripLive(trip)) sharePositionWithRider(context, transaction, tripId, processed);
    return { before, result: { trip, refusal: replayed.refusal } };
  });

  if (isChargeDue(before, result.trip)) await submitTransfer(context, getChargeId(tripId));
  return result;
}
