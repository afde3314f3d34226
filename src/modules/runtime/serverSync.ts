import type { Trip } from '@tipahiya/domain/records';
import { listenAsDriver } from '../../infrastructure/firebase/listeners';
import type { Offers } from '../offers/offers';
import type { DriverCore } from './driverCore';

function describeProgress(trip: Trip | null): string {
  return `${trip?.id}:${trip?.state}:${trip?.paymentState}`;
}

/** Feeds the server's changes into the stores. Returns a function that stops it. */
export function startServerSync(core: DriverCore, offers: Offers): () => void {
  const { ports, connection, session, driverId, sessionId, queryCache, profile, wallet, trips } = core;
  const reportError = (error: unknown): void => ports.crashReporter.reportError(error, 'server sync');

  const stopListening = listenAsDriver(ports.firebase.firestore, driverId, {
    onDriver(driver) {
      const wasErased = driver === null && profile.getState().driver !== null;
      if (wasErased || driver?.deletionRequestedAt) return void session.endSession({ wasDeleted: true });
      profile.setState({
        isLoaded: true,
        driver,
        isSessionReplaced: driver !== null && driver.sessionId !== sessionId,
      });
    },
    onWallet(latest) {
      const previous = wallet.getState().wallet;
      wallet.setState({ wallet: latest });
      if (previous && previous.revision !== latest?.revision) void queryCache.client.invalidateQueries();
    },
    onLatestTrip: trip => void trips.receiveServerTrip(trip).catch(reportError),
    onOffers: offers.receiveRequests,
    onStreamLost: () => void core.probeServer(),
    onError: reportError,
  });

  const subscriptions = [
    stopListening,
    trips.store.subscribe(({ serverTrip }, previous) => {
      offers.refreshOffer();
      if (describeProgress(serverTrip) !== describeProgress(previous.serverTrip)) {
        void queryCache.client.invalidateQueries();
      }
    }),
    connection.store.subscribe(({ isConnected }) => {
      if (isConnected) void trips.sendNow();
    }),
  ];

  const { push } = ports;
  if (push) {
    push.register().catch(reportError);
    subscriptions.push(push.onMessage(offers.pollRequests), () => void push.unregister().catch(reportError));
  }
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
