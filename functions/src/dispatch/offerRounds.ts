import type { CallableInput } from '@tipahiya/domain/api';
import { OFFER_DURATION_MS } from '@tipahiya/domain/offers';
import type { RideRequest } from '@tipahiya/domain/records';
import * as logger from 'firebase-functions/logger';
import type { DriverCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../database';
import { releaseRider } from '../rider/riders';
import { findDrivers } from './findDrivers';

const MAX_ROUNDS = 3;
/** Covers clock skew between the task queue and the function that it calls. */
const DEADLINE_MARGIN_MS = 250;
const SWEEP_BATCH_SIZE = 200;

type OfferFields = Pick<RideRequest, 'round' | 'offeredTo' | 'askedDriverIds' | 'offerExpiresAt'>;

export function createNextRound(
  previous: Pick<RideRequest, 'round' | 'askedDriverIds'>,
  driverIds: string[],
  now: number,
): OfferFields {
  return {
    round: previous.round + 1,
    offeredTo: driverIds,
    askedDriverIds: [...previous.askedDriverIds, ...driverIds],
    offerExpiresAt: now + OFFER_DURATION_MS,
  };
}

export async function scheduleRoundEnd({ deadlines }: ServerContext, request: RideRequest): Promise<void> {
  await deadlines
    .scheduleDeadline({ requestId: request.id, dueAt: request.offerExpiresAt + DEADLINE_MARGIN_MS })
    .catch(error => logger.error('Scheduling an offer deadline failed; the sweep will end the round', error));
}

/** Starts the next round, or expires the request after the last. Does nothing before the deadline. */
export async function advanceOfferRound(context: ServerContext, requestId: string): Promise<void> {
  const { firestore, db, clock } = context;
  const requestRef = db.rideRequests.doc(requestId);
  const request = (await requestRef.get()).data();
  if (request?.state !== 'open' || clock.now() < request.offerExpiresAt) return;

  const isLastRound = request.round >= MAX_ROUNDS;
  const excludedIds = [request.riderId, ...request.askedDriverIds];
  const driverIds = isLastRound ? [] : await findDrivers(context, request.pickup, excludedIds);

  const offered = await firestore.runTransaction(async transaction => {
    const latest = requireRecord(await transaction.get(requestRef));
    if (latest.state !== 'open' || latest.round !== request.round) return null;
    if (isLastRound) {
      transaction.update(requestRef, { state: 'expired', offeredTo: [] });
      transaction.update(db.rideViews.doc(requestId), { state: 'expired' });
      releaseRider(context, transaction, latest.riderId);
      return null;
    }
    const next = { ...latest, ...createNextRound(latest, driverIds, clock.now()) };
    transaction.set(requestRef, next);
    return next;
  });
  if (offered) await scheduleRoundEnd(context, offered);
}

export async function declineRequest(
  context: ServerContext,
  { driverId }: DriverCaller,
  { requestId }: CallableInput<'declineRequest'>,
): Promise<void> {
  const requestRef = context.db.rideRequests.doc(requestId);
  const hasEveryoneDeclined = await context.firestore.runTransaction(async transaction => {
    const request = (await transaction.get(requestRef)).data();
    if (!request?.offeredTo.includes(driverId)) return false;
    const offeredTo = request.offeredTo.filter(id => id !== driverId);
    const offerExpiresAt = offeredTo.length === 0 ? context.clock.now() : request.offerExpiresAt;
    transaction.set(requestRef, { ...request, offeredTo, offerExpiresAt });
    return offeredTo.length === 0;
  });
  if (hasEveryoneDeclined) await advanceOfferRound(context, requestId);
}

/** Ends the rounds whose deadline task was lost. */
export async function sweepOverdueOffers(context: ServerContext): Promise<void> {
  const { docs } = await context.db.rideRequests
    .where('state', '==', 'open')
    .where('offerExpiresAt', '<=', new Date(context.clock.now()))
    .limit(SWEEP_BATCH_SIZE)
    .get();
  await Promise.all(docs.map(({ id }) => advanceOfferRound(context, id)));
}
