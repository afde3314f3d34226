import { isOfferOpen, isWithinOfferRadius } from '@tipahiya/domain/offers';
import type { RideRequest } from '@tipahiya/domain/records';
import { isRefusal, Refusal } from '@tipahiya/domain/refusal';
import { SECOND_MS } from '@tipahiya/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DriverCore } from '../runtime/driverCore';
import type { Shift } from '../shift/shift';
import { hasCurrentTrip } from '../trip/tripState';

/** An offer withdrawn this close to its deadline has simply timed out. */
const EXPIRY_MARGIN_MS = 1.5 * SECOND_MS;
const NOTICE_DURATION_MS = 8 * SECOND_MS;

export interface OffersState {
  offer: RideRequest | null;
  isAccepting: boolean;
  /** Until this time the screen says that the last offer is no longer available. */
  noticeEndsAt: number | null;
}

export interface Offers {
  store: StoreApi<OffersState>;
  receiveRequests(requests: RideRequest[]): void;
  /** Reads offers directly, for when the listener is stalled. Never rejects. */
  pollRequests(): Promise<void>;
  /** Closes an expired offer and shows the next one. */
  refreshOffer(): void;
  acceptOffer(): Promise<void>;
  declineOffer(): void;
}

export function createOffers(core: DriverCore, shift: Pick<Shift, 'isOnline'>): Offers {
  const { clock, connection, callFunction, driverId, records, position, trips } = core;
  const store = createStore<OffersState>(() => ({ offer: null, isAccepting: false, noticeEndsAt: null }));
  let requests: RideRequest[] = [];
  /** Answered here, though the server may still list them. */
  let answeredRequests: RideRequest[] = [];

  function listOpenRequests(): RideRequest[] {
    const isOpen = (request: RideRequest): boolean => isOfferOpen(request, driverId, clock.now());
    answeredRequests = answeredRequests.filter(isOpen);
    return requests.filter(
      request => isOpen(request) && !answeredRequests.some(({ id }) => id === request.id),
    );
  }

  function showUnavailableNotice(): void {
    store.setState({ offer: null, noticeEndsAt: clock.now() + NOTICE_DURATION_MS });
  }

  function refreshOffer(): void {
    const { offer, isAccepting, noticeEndsAt } = store.getState();
    if (!shift.isOnline() || hasCurrentTrip(trips.store.getState())) {
      if (offer || noticeEndsAt) store.setState({ offer: null, noticeEndsAt: null });
      return;
    }
    const openRequests = listOpenRequests();
    if (isAccepting || openRequests.some(({ id }) => id === offer?.id)) return;

    const { vehicle } = position.store.getState();
    const next = vehicle && openRequests.find(({ pickup }) => isWithinOfferRadius(vehicle, pickup));
    const hasVanished = offer !== null && clock.now() < offer.offerExpiresAt - EXPIRY_MARGIN_MS;
    // The next offer waits for the following refresh, so a tap aimed at this one cannot land on it.
    if (hasVanished) showUnavailableNotice();
    else if (offer) store.setState({ offer: null });
    else if (next) store.setState({ offer: next });
    else if (noticeEndsAt && clock.now() >= noticeEndsAt) store.setState({ noticeEndsAt: null });
  }

  function receiveRequests(received: RideRequest[]): void {
    requests = [...received].sort((a, b) => a.createdAt - b.createdAt);
    refreshOffer();
  }

  return {
    store,
    receiveRequests,
    refreshOffer,
    async pollRequests() {
      // A poll only adds: its result can be older than the listener's, which alone withdraws offers.
      const polled = await records.fetchOffers().catch((): RideRequest[] => []);
      const known = listOpenRequests().filter(request => !polled.some(({ id }) => id === request.id));
      receiveRequests([...known, ...polled]);
    },
    async acceptOffer() {
      const { offer } = store.getState();
      if (!offer) return;
      if (!connection.isConnected()) throw new Refusal('no_connection');
      store.setState({ isAccepting: true });
      try {
        await trips.receiveServerTrip(await callFunction('acceptRequest', { requestId: offer.id }));
        answeredRequests.push(offer);
      } catch (error) {
        if (!isRefusal(error, 'request_unavailable')) throw error;
        answeredRequests.push(offer);
        showUnavailableNotice();
      } finally {
        store.setState({ isAccepting: false });
      }
    },
    declineOffer() {
      const { offer, isAccepting } = store.getState();
      if (!offer || isAccepting) return;
      answeredRequests.push(offer);
      store.setState({ offer: null });
      // If this does not get through, the offer expires on the server by itself.
      callFunction('declineRequest', { requestId: offer.id }).catch(() => {});
    },
  };
}
