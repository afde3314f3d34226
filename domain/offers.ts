import { measureDistance, type Point } from './geometry';
import type { DriverPresence, RideRequest } from './records';
import { MINUTE_MS, SECOND_MS } from './time';

export const OFFER_DURATION_MS = 20 * SECOND_MS;
export const OFFER_RADIUS_METERS = 3000;
export const PRESENCE_MAX_AGE_MS = MINUTE_MS;

export function isOfferOpen(request: RideRequest, driverId: string, now: number): boolean {
  return (
    request.verified &&
    request.state === 'open' &&
    request.offeredTo.includes(driverId) &&
    now < request.offerExpiresAt
  );
}

export function isWithinOfferRadius(position: Point, pickup: Point): boolean {
  return measureDistance(position, pickup) <= OFFER_RADIUS_METERS;
}

export function isPresenceLive(presence: DriverPresence, now: number): boolean {
  return presence.online && now - presence.updatedAt <= PRESENCE_MAX_AGE_MS;
}
