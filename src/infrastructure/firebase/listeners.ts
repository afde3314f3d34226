import { decodeDocument, type ClientRecords } from '@tipahiya/domain/documents';
import type { Driver, RideRequest, Trip, Wallet } from '@tipahiya/domain/records';
import { SECOND_MS } from '@tipahiya/domain/time';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

const RESUBSCRIBE_DELAY_MS = 10 * SECOND_MS;
const WITH_METADATA = { includeMetadataChanges: true };

/** Handlers get only what the server has confirmed: offline, the SDK reports everything as missing. */
export interface DriverListeners {
  onDriver(driver: Driver | null): void;
  onWallet(wallet: Wallet | null): void;
  onLatestTrip(trip: Trip): void;
  onOffers(requests: RideRequest[]): void;
  /** The SDK has lost its stream, which suggests that the connection is gone. */
  onStreamLost(): void;
  onError(error: Error): void;
}

export function listenAsDriver(
  firestore: Firestore,
  driverId: string,
  listeners: DriverListeners,
): Unsubscribe {
  /** Firestore ends a listener for good at its first error. */
  function keepSubscribed(subscribe: (onError: (error: Error) => void) => Unsubscribe): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe = subscribe(handleError);
    function handleError(error: Error): void {
      listeners.onError(error);
      timer = setTimeout(() => {
        unsubscribe = subscribe(handleError);
      }, RESUBSCRIBE_DELAY_MS);
    }
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  function watchOwnDocument<Name extends keyof ClientRecords>(
    name: Name,
    onRecord: (record: ClientRecords[Name] | null) => void,
  ): Unsubscribe {
    return keepSubscribed(error =>
      onSnapshot(doc(firestore, name, driverId), WITH_METADATA, {
        error,
        next(snapshot) {
          if (snapshot.metadata.fromCache) listeners.onStreamLost();
          else onRecord(snapshot.exists() ? decodeDocument(name, snapshot.data()) : null);
        },
      }),
    );
  }

  function watchQuery<T>(watched: Query, onRecords: (records: T[]) => void): Unsubscribe {
    return keepSubscribed(error =>
      onSnapshot(watched, WITH_METADATA, {
        error,
        next({ metadata, docs }) {
          if (metadata.fromCache) return;
          onRecords(docs.map(snapshot => decodeDocument(snapshot.ref.parent.id, snapshot.data())));
        },
      }),
    );
  }

  const latestTripQuery = query(
    collection(firestore, 'trips'),
    where('driverId', '==', driverId),
    orderBy('createdAt', 'desc'),
    limit(1),
  );
  const offersQuery = query(
    collection(firestore, 'rideRequests'),
    where('verified', '==', true),
    where('state', '==', 'open'),
    where('offeredTo', 'array-contains', driverId),
  );
  const subscriptions = [
    watchOwnDocument('drivers', listeners.onDriver),
    watchOwnDocument('wallets', listeners.onWallet),
    watchQuery<Trip>(latestTripQuery, trips => trips.forEach(listeners.onLatestTrip)),
    watchQuery(offersQuery, listeners.onOffers),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Skips the SDK's reconnect backoff, which reaches 90 s and relies on browser events to reset. */
export async function restartListeners(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
