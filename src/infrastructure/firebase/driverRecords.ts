import { listContainingCells } from '@tipahiya/domain/cells';
import { decodeDocument } from '@tipahiya/domain/documents';
import type { Point } from '@tipahiya/domain/geometry';
import type { Day, Period } from '@tipahiya/domain/periods';
import type {
  DailyCosts,
  DailyTotals,
  RideRequest,
  RunningCosts,
  Trip,
  WalletEntry,
} from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { SECOND_MS } from '@tipahiya/domain/time';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  updateDoc,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import type { Connection } from '../connection';

export const PAGE_SIZE = 20;
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const PAGE_TIMEOUT_MS = 20 * SECOND_MS;
const TRANSPORT_ERROR_CODES = ['unknown', 'unavailable', 'deadline-exceeded', 'auth/network-request-failed'];

/** The last record of the previous page, or null for the first page. */
export type PageCursor = { id: string; createdAt: number } | null;

/** Single reads and writes of one driver's records. Offline they reject with `no_connection`. */
export interface DriverRecords {
  /** A null `position` goes offline. */
  writePresence(position: (Point & { heading: number }) | null): Promise<void>;
  writeName(name: string): Promise<void>;
  writeCosts(today: Day, costs: DailyCosts): Promise<void>;
  fetchCosts(): Promise<RunningCosts['byDay']>;
  fetchOffers(): Promise<RideRequest[]>;
  fetchDailyTotals(period: Period): Promise<DailyTotals[]>;
  fetchTrip(tripId: string): Promise<Trip>;
  fetchTrips(cursor: PageCursor): Promise<Trip[]>;
  fetchWalletEntries(cursor: PageCursor): Promise<WalletEntry[]>;
}

export function createDriverRecords(
  firestore: Firestore,
  connection: Connection,
  driverId: string,
): DriverRecords {
  function sendRequest<T>(request: Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
    const classified = request.catch(error => {
      throw TRANSPORT_ERROR_CODES.includes(error.code) ? new Refusal('no_connection') : error;
    });
    return connection.observeRequest(classified, timeoutMs);
  }

  async function fetchAll<T>(records: Query, timeoutMs?: number): Promise<T[]> {
    const { docs } = await sendRequest(getDocs(records), timeoutMs);
    return docs.map(snapshot => decodeDocument(snapshot.ref.parent.id, snapshot.data()));
  }

  /** The id breaks ties, because the entries of one transaction share a creation time. */
  function fetchPage<T>(newestFirst: Query, cursor: PageCursor): Promise<T[]> {
    const start = cursor ? [startAfter(new Date(cursor.createdAt), cursor.id)] : [];
    return fetchAll(
      query(newestFirst, orderBy(documentId(), 'desc'), ...start, limit(PAGE_SIZE)),
      PAGE_TIMEOUT_MS,
    );
  }

  return {
    writePresence(position) {
      const fields = position
        ? { ...position, cells: listContainingCells(position), online: true }
        : { online: false };
      return sendRequest(
        updateDoc(doc(firestore, 'presence', driverId), { ...fields, updatedAt: serverTimestamp() }),
      );
    },
    writeName: name => sendRequest(updateDoc(doc(firestore, 'drivers', driverId), { name })),
    writeCosts(today, costs) {
      const change: RunningCosts = { changedDay: today, byDay: { [today]: costs } };
      return sendRequest(setDoc(doc(firestore, 'runningCosts', driverId), change, { merge: true }));
    },
    async fetchCosts() {
      const snapshot = await sendRequest(getDoc(doc(firestore, 'runningCosts', driverId)));
      return snapshot.data()?.byDay ?? {};
    },
    fetchOffers: () =>
      fetchAll(
        query(
          collection(firestore, 'rideRequests'),
          where('verified', '==', true),
          where('state', '==', 'open'),
          where('offeredTo', 'array-contains', driverId),
        ),
      ),
    fetchDailyTotals: ({ firstDay, lastDay }) =>
      fetchAll(
        query(
          collection(firestore, 'dailyTotals'),
          where('driverId', '==', driverId),
          where('day', '>=', firstDay),
          where('day', '<=', lastDay),
        ),
      ),
    async fetchTrip(tripId) {
      const snapshot = await sendRequest(getDoc(doc(firestore, 'trips', tripId)));
      // The rules refuse a trip that does not exist.
      return decodeDocument('trips', snapshot.data()!);
    },
    fetchTrips: cursor =>
      fetchPage(
        query(
          collection(firestore, 'trips'),
          where('driverId', '==', driverId),
          orderBy('createdAt', 'desc'),
        ),
        cursor,
      ),
    fetchWalletEntries: cursor =>
      fetchPage(
        query(
          collection(firestore, 'walletEntries'),
          where('driverId', '==', driverId),
          orderBy('createdAt', 'desc'),
        ),
        cursor,
      ),
  };
}
