import { getTripTotals, TOTALS_FIELDS } from '@tipahiya/domain/earnings';
import { getIndiaDay } from '@tipahiya/domain/periods';
import type { Trip } from '@tipahiya/domain/records';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { DataContext } from '../context';
import { requireRecord, type Transfer } from '../database';
import { saveEntry } from './ledger';
import { listTripEntries } from './tripEntries';

export function getChargeId(tripId: string): string {
  return `charge-${tripId}`;
}

/** False when the batch that ended the trip also settled it in cash, so that rider is never charged. */
export function isChargeDue(before: Trip, after: Trip): boolean {
  const hasJustEnded = before.state !== 'completed' && after.state === 'completed';
  const isUnsettled = after.paymentState === 'pending' || after.paymentState === 'unpaid';
  return hasJustEnded && after.paymentMethod === 'online' && isUnsettled;
}

function isPaidOnline(trip: Trip): boolean {
  return trip.state === 'completed' && trip.paymentState === 'paid';
}

/** The next sweep submits the refund to the gateway. */
export function queueRefund({ db, clock }: DataContext, transaction: Transaction, charge: Transfer): void {
  const id = `refund-${charge.tripId}`;
  transaction.create(db.transfers.doc(id), {
    ...charge,
    id,
    kind: 'refund',
    chargeId: charge.id,
    state: 'pending',
    createdAt: clock.now(),
    attemptedAt: 0,
  });
}

async function queueTransfer(
  context: DataContext,
  transaction: Transaction,
  before: Trip,
  after: Trip,
): Promise<void> {
  const { db, clock } = context;
  const chargeRef = db.transfers.doc(getChargeId(after.id));
  if (isChargeDue(before, after)) {
    const { riderId } = requireRecord(await transaction.get(db.rideViews.doc(after.id)));
    transaction.create(chargeRef, {
      id: chargeRef.id,
      kind: 'charge',
      amountPaise: after.farePaise,
      account: riderId,
      chargeId: null,
      state: 'pending',
      driverId: after.driverId,
      tripId: after.id,
      closesAccount: false,
      createdAt: clock.now(),
      attemptedAt: clock.now(),
    });
  } else if (isPaidOnline(before) && !isPaidOnline(after)) {
    const charge = (await transaction.get(chargeRef)).data();
    if (charge?.state === 'succeeded') queueRefund(context, transaction, charge);
  }
}

function updateDailyTotals({ db }: DataContext, transaction: Transaction, before: Trip, after: Trip): void {
  const previous = getTripTotals(before);
  const next = getTripTotals(after);
  if (after.endedAt === null || TOTALS_FIELDS.every(field => previous[field] === next[field])) return;
  const { driverId } = after;
  const day = getIndiaDay(after.endedAt);
  const increments = TOTALS_FIELDS.map(field => [field, FieldValue.increment(next[field] - previous[field])]);
  const change = { driverId, day, ...Object.fromEntries(increments) };
  transaction.set(db.dailyTotals.doc(`${driverId}-${day}`), change, { merge: true });
}

export async function settleTripChange(
  context: DataContext,
  transaction: Transaction,
  before: Trip,
  after: Trip,
): Promise<void> {
  await queueTransfer(context, transaction, before, after);
  for (const entry of listTripEntries(before, after, context.clock.now())) {
    saveEntry(context, transaction, null, entry);
  }
  updateDailyTotals(context, transaction, before, after);
}
