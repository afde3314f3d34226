import { phoneSchema } from '@tipahiya/domain/input';
import type { Trip } from '@tipahiya/domain/records';
import { isTripLive } from '@tipahiya/domain/trip';
import type { Request } from 'firebase-functions/https';
import * as v from 'valibot';
import { findUserByPhone } from '../auth/users';
import type { DataContext, ServerContext } from '../context';
import { requireRecord } from '../database';
import { equalsInConstantTime } from '../hashing';
import type { HttpReply } from '../httpReply';

const lookupSchema = v.object({ caller: phoneSchema });

async function findLiveTrip({ db }: DataContext, tripId: string | null | undefined): Promise<Trip | null> {
  const trip = tripId ? (await db.trips.doc(tripId).get()).data() : null;
  return trip && isTripLive(trip) ? trip : null;
}

async function findOtherParty(context: DataContext, userId: string): Promise<string | null> {
  const { db } = context;
  const [presence, rider] = await Promise.all([db.presence.doc(userId).get(), db.riders.doc(userId).get()]);
  const tripAsDriver = await findLiveTrip(context, presence.data()?.activeTripId);
  if (tripAsDriver) return requireRecord(await db.rideViews.doc(tripAsDriver.id).get()).riderId;
  const tripAsRider = await findLiveTrip(context, rider.data()?.lastRideId);
  return tripAsRider?.driverId ?? null;
}

/** Tells the operator's phone exchange whom to connect to someone who dialled the masked number. */
export async function resolveMaskedCall(context: ServerContext, request: Request): Promise<HttpReply> {
  const { auth, exchangeToken } = context;
  if (!equalsInConstantTime(request.headers.authorization ?? '', `Bearer ${exchangeToken}`))
    return { status: 401 };
  const lookup = v.safeParse(lookupSchema, request.body);
  if (!lookup.success) return { status: 400 };

  const caller = await findUserByPhone(auth, lookup.output.caller);
  const otherPartyId = caller && (await findOtherParty(context, caller.uid));
  if (!otherPartyId) return { status: 404 };
  return { status: 200, body: { connectTo: (await auth.getUser(otherPartyId)).phoneNumber } };
}
