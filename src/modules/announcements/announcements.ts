import { measureDistance } from '@tipahiya/domain/geometry';
import { convertToRupees, formatRupees } from '@tipahiya/domain/money';
import type { RideRequest, Trip } from '@tipahiya/domain/records';
import { isTripLive } from '@tipahiya/domain/trip';
import { describeTurn, formatDistance } from '../../shared/i18n/format';
import type { Guidance, GuidanceState } from '../navigation/guidance';
import type { Offers } from '../offers/offers';
import type { DriverCore } from '../runtime/driverCore';
import { selectTripNotice, type TripState } from '../trip/tripState';

/** About 20 seconds ahead at an e-rickshaw's speed. */
const TURN_ANNOUNCEMENT_METERS = 120;

/** Tells the driver what happens by voice and notification. Returns a function that stops it. */
export function startAnnouncements(core: DriverCore, offers: Offers, guidance: Guidance): () => void {
  const { ports, preferences, getText, getLanguage, position, trips } = core;
  const { alerts } = ports;
  let announcedTurnKey = '';
  let isScreenAwake = false;

  function speak(sentence: string): void {
    if (preferences.getState().isVoiceOn) alerts.speak(sentence, getLanguage());
  }

  function announceOffer({ pickup, estFarePaise }: RideRequest): void {
    const { notifications, voice, units } = getText();
    const pickupMeters = measureDistance(position.store.getState().vehicle ?? pickup, pickup);
    void alerts.showRideAlert({
      title: notifications.offerTitle(formatRupees(estFarePaise)),
      body: notifications.offerBody(formatDistance(pickupMeters, units)),
    });
    speak(voice.offer(convertToRupees(estFarePaise), formatDistance(pickupMeters, voice.units)));
  }

  function announceTurn({ progress }: GuidanceState): void {
    const turn = progress?.nextTurn;
    const { trip, isVerifyingCode } = trips.store.getState();
    if (!turn || progress.isOffRoute || isVerifyingCode || turn.distanceMeters > TURN_ANNOUNCEMENT_METERS)
      return;
    const turnKey = `${turn.pointIndex}:${trip?.id}:${trip?.routePolyline}`;
    if (turnKey === announcedTurnKey) return;
    announcedTurnKey = turnKey;
    const text = getText();
    speak(text.voice.turn(formatDistance(turn.distanceMeters, text.voice.units), describeTurn(turn, text)));
  }

  function announcePayment(trip: Trip, previous: Trip): void {
    if (trip.state !== 'completed') return;
    if (previous.state === 'completed' && previous.paymentState === trip.paymentState) return;
    const { voice } = getText();
    const rupees = convertToRupees(trip.farePaise);
    if (trip.paymentState === 'paid') speak(voice.paymentReceived(rupees));
    else if (trip.paymentState === 'failed') speak(voice.paymentFailed(rupees));
    else if (trip.paymentState === 'pending') {
      speak(trip.paymentMethod === 'cash' ? voice.collectCash(rupees) : voice.awaitPayment(rupees));
    }
  }

  function setScreenAwake(isAwake: boolean): void {
    if (isAwake === isScreenAwake) return;
    isScreenAwake = isAwake;
    // Android rejects this while the app has no activity; the next trip update tries again.
    alerts.setScreenAwake(isAwake).catch(() => {
      isScreenAwake = false;
    });
  }

  function announceTripChange(state: TripState, previous: TripState): void {
    setScreenAwake(state.trip !== null && isTripLive(state.trip));
    if (state.trip && state.trip.id === previous.trip?.id) announcePayment(state.trip, previous.trip);
    const notice = selectTripNotice(state);
    if (notice && notice !== selectTripNotice(previous)) {
      void alerts.showRideAlert(getText().tripNotices[notice]);
      speak(getText().tripNotices[notice].title);
    }
  }

  const subscriptions = [
    offers.store.subscribe(({ offer }, previous) => {
      if (offer && offer.id !== previous.offer?.id) announceOffer(offer);
      if (!offer && previous.offer) void alerts.dismissRideAlert();
    }),
    guidance.store.subscribe(announceTurn),
    trips.store.subscribe(announceTripChange),
    preferences.subscribe(({ isVoiceOn }) => {
      if (!isVoiceOn) void alerts.stopSpeaking();
    }),
  ];
  announceTripChange(trips.store.getState(), trips.store.getState());

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    setScreenAwake(false);
  };
}
