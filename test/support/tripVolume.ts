import { getTripTotals, sumTotals } from '@tipahiya/domain/earnings';
import { getIndiaDay } from '@tipahiya/domain/periods';
import { MINUTE_MS } from '@tipahiya/domain/time';
import { describePastTrip } from '../../dev/seed/pastTrips';
import { DROP, PICKUP } from './journeys';

const TRIP_INTERVAL_MS = 72 * MINUTE_MS;
const BATCH_SIZE = 250;

/** Writes `tripCount` finished trips, twenty a day, and their daily totals, in bulk. */
export async function seedTripVolume({ firestore, db }, { id: driverId }, tripCount) {
  const totalsByDay = new Map();
  const writes = [];
  for (let index = 0; index < tripCount; index++) {
    const endedAt = Date.now() - index * TRIP_INTERVAL_MS;
    const { finished } = await describePastTrip({
      driverId,
      pickup: PICKUP,
      drop: DROP,
      paymentMethod: 'cash',
      endedAt,
    });
    const day = getIndiaDay(endedAt);
    totalsByDay.set(day, [...(totalsByDay.get(day) ?? []), getTripTotals(finished)]);
    writes.push([db.trips.doc(finished.id), finished]);
  }
  for (const [day, parts] of totalsByDay)
    writes.push([db.dailyTotals.doc(`${driverId}-${day}`), { driverId, day, ...sumTotals(parts) }]);
  while (writes.length > 0) {
    const batch = firestore.batch();
    for (const [ref, record] of writes.splice(0, BATCH_SIZE)) batch.set(ref, record);
    await batch.commit();
  }
}

/** Runs in the page: counts the documents in every Firestore response, streamed or not. */
export function countDocumentReads() {
  const responseTexts = [];
  window.getDocumentReadCount = () => responseTexts.join('').split('"createTime"').length - 1;
  const realFetch = window.fetch;
  window.fetch = async (...args) => {
    const response = await realFetch(...args);
    const index = responseTexts.push('') - 1;
    const sink = new WritableStream({ write: chunk => void (responseTexts[index] += chunk) });
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(sink)
      .catch(() => {});
    return response;
  };
}
