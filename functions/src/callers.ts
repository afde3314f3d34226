import type { Driver } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import type { CallableRequest } from 'firebase-functions/https';

export interface AnonymousCaller {
  ipAddress: string;
}

export interface DriverCaller {
  driverId: string;
  sessionId: number;
  phone: string;
}

export interface RiderCaller {
  riderId: string;
}

export function identifyAnonymous({ rawRequest }: CallableRequest): AnonymousCaller {
  // Google's front end appends the peer's address; earlier entries are whatever the caller sent.
  const forwardedFor = String(rawRequest.headers['x-forwarded-for'] ?? '');
  return { ipAddress: forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim() };
}

export function identifyDriver({ auth }: CallableRequest): DriverCaller {
  if (!auth?.token.phone_number || typeof auth.token.sessionId !== 'number')
    throw new Refusal('not_signed_in');
  return { driverId: auth.uid, sessionId: auth.token.sessionId, phone: auth.token.phone_number };
}

export function identifyRider({ auth }: CallableRequest): RiderCaller {
  if (!auth?.token.phone_number) throw new Refusal('not_signed_in');
  return { riderId: auth.uid };
}

/** A revoked ID token stays valid for up to an hour, so the driver record has the last word. */
export function requireActiveDriver(driver: Driver | undefined, caller: DriverCaller): Driver {
  if (!driver) throw new Refusal('profile_missing');
  if (driver.deletionRequestedAt !== null) throw new Refusal('account_closed');
  if (driver.sessionId !== caller.sessionId) throw new Refusal('session_replaced');
  return driver;
}
