import type { TripCommand } from '@tipahiya/domain/commands';
import { decodeDocument, encodeDocument, type ClientRecords } from '@tipahiya/domain/documents';
import type { Rated } from '@tipahiya/domain/driver';
import { Refusal } from '@tipahiya/domain/refusal';
import type { CollectionReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { TransferOrder, TransferState } from './ports';

export interface OneTimeCode {
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

export interface RateLimit {
  requestCount: number;
  nextAllowedAt: number;
  expiresAt: number;
}

/** A rider's phone number lives only in Firebase Authentication. */
export interface Rider extends Rated {
  blocked: boolean;
  lastRideId: string | null;
  hasLiveRide: boolean;
}

export interface LicencePhoto {
  jpeg: Buffer;
}

/** Keyed hashes, which outlive a deleted account only if it left dues or a suspension. */
export interface DriverIdentity {
  phoneHash: string;
  plateHash: string;
}

export interface DeletedDriver {
  deletionRequestedAt: number;
  erasedAt: number;
  duesPaise: number;
  wasSuspended: boolean;
}

/** One batch of a trip's commands, fixes included, exactly as the phone sent it. */
export interface Track {
  tripId: string;
  driverId: string;
  commands: TripCommand[];
}

export interface Transfer extends TransferOrder {
  state: TransferState;
  driverId: string;
  tripId: string | null;
  /** True for a closing payout, whose success accepts the driver's deletion request. */
  closesAccount: boolean;
  createdAt: number;
  attemptedAt: number;
}

export interface AuditEntry {
  operator: string;
  action: string;
  targetId: string;
  driverId: string | null;
  note: string | null;
  createdAt: number;
}

interface Records extends ClientRecords {
  oneTimeCodes: OneTimeCode;
  rateLimits: RateLimit;
  riders: Rider;
  licencePhotos: LicencePhoto;
  driverIdentities: DriverIdentity;
  deletedDrivers: DeletedDriver;
  tracks: Track;
  transfers: Transfer;
  auditLog: AuditEntry;
}

export const COLLECTION_NAMES = [
  'drivers',
  'presence',
  'rideRequests',
  'rideViews',
  'trips',
  'walletEntries',
  'wallets',
  'dailyTotals',
  'runningCosts',
  'oneTimeCodes',
  'rateLimits',
  'riders',
  'licencePhotos',
  'driverIdentities',
  'deletedDrivers',
  'tracks',
  'transfers',
  'auditLog',
] as const;

/** Typed collections. Firestore applies their converters in `set` and `create`, but not in `update`. */
export type Database = { [Name in (typeof COLLECTION_NAMES)[number]]: CollectionReference<Records[Name]> };

export function createDatabase(firestore: Firestore): Database {
  const collections = COLLECTION_NAMES.map(name => [
    name,
    firestore.collection(name).withConverter({
      toFirestore: (record: object) => encodeDocument(name, record),
      fromFirestore: snapshot => decodeDocument<object>(name, snapshot.data()),
    }),
  ]);
  return Object.fromEntries(collections);
}

export function requireRecord<T>(snapshot: DocumentSnapshot<T>): T {
  const record = snapshot.data();
  if (!record) throw new Refusal('not_found');
  return record;
}
