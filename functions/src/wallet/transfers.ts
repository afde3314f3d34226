import { MINUTE_MS } from '@tipahiya/domain/time';
import { Refusal } from '@tipahiya/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { recordAudit } from '../audit';
import type { DataContext, OperatorContext, ServerContext } from '../context';
import { requireRecord, type Transfer } from '../database';
import type { TransferResult, TransferState } from '../ports';
import { findDeletionBlocker, markForDeletion, revokeSignIn } from '../privacy/accountClosure';
import { saveTripChange } from '../trips/saveTripChange';
import { saveEntry } from './ledger';
import { queueRefund } from './tripSettlement';

const RETRY_AFTER_MS = MINUTE_MS;
const SWEEP_BATCH_SIZE = 100;

/** A state only moves up this order, so repeated, late and reordered results all end the same way. */
const STATE_ORDER: TransferState[] = ['pending', 'failed', 'succeeded'];

function isAdvance(from: TransferState, to: TransferState): boolean {
  return STATE_ORDER.indexOf(to) > STATE_ORDER.indexOf(from);
}

async function applyChargeResult(
  context: DataContext,
  transaction: Transaction,
  charge: Transfer,
): Promise<void> {
  const trip = requireRecord(await transaction.get(context.db.trips.doc(charge.tripId!)));
  const isSuperseded = trip.state === 'cancelled' || trip.paymentState === 'cash_collected';
  if (isSuperseded) {
    if (charge.state === 'succeeded') queueRefund(context, transaction, charge);
  } else if (charge.state === 'succeeded') {
    await saveTripChange(context, transaction, trip, { ...trip, paymentState: 'paid' });
  } else if (trip.paymentState === 'pending') {
    await saveTripChange(context, transaction, trip, { ...trip, paymentState: 'failed' });
  }
}

/** Returns whether the payout closed the account. */
async function applyPayoutResult(
  context: DataContext,
  transaction: Transaction,
  payout: Transfer,
): Promise<boolean> {
  const entry = requireRecord(await transaction.get(context.db.walletEntries.doc(payout.id)));
  const isPaid = payout.state === 'succeeded';
  const closesAccount =
    isPaid &&
    payout.closesAccount &&
    !(await findDeletionBlocker(context, transaction, payout.driverId, payout.id));
  saveEntry(context, transaction, entry, { ...entry, state: isPaid ? 'done' : 'failed' });
  if (closesAccount) markForDeletion(context, transaction, payout.driverId);
  return closesAccount;
}

/** Applies `result` once. `recordChange` runs in the same transaction, and only if the state changes. */
export async function settleTransfer(
  context: DataContext,
  result: TransferResult,
  recordChange?: (transaction: Transaction) => void,
): Promise<void> {
  const transferRef = context.db.transfers.doc(result.id);
  const closedDriverId = await context.firestore.runTransaction(async transaction => {
    const stored = requireRecord(await transaction.get(transferRef));
    if (stored.amountPaise !== result.amountPaise)
      throw new Refusal('invalid_input', { field: 'amountPaise' });
    if (!isAdvance(stored.state, result.state)) return null;

    const transfer = { ...stored, state: result.state };
    if (transfer.kind === 'charge') await applyChargeResult(context, transaction, transfer);
    const hasClosedAccount =
      transfer.kind === 'payout' && (await applyPayoutResult(context, transaction, transfer));
    transaction.set(transferRef, transfer);
    recordChange?.(transaction);
    return hasClosedAccount ? transfer.driverId : null;
  });
  if (closedDriverId) await revokeSignIn(context, closedDriverId);
}

export async function settleTransferManually(
  context: OperatorContext,
  id: string,
  state: 'succeeded' | 'failed',
  note: string,
): Promise<void> {
  const {
    amountPaise,
    driverId,
    state: storedState,
  } = requireRecord(await context.db.transfers.doc(id).get());
  if (!isAdvance(storedState, state)) throw new Error(`Transfer ${id} has already ${storedState}.`);
  await settleTransfer(context, { id, state, amountPaise }, transaction =>
    recordAudit(context, transaction, { action: `transfer_${state}`, targetId: id, driverId, note }),
  );
}

/** An unknown outcome leaves the transfer pending, and the sweep repeats it under the same key. */
export async function submitTransfer(context: ServerContext, id: string): Promise<void> {
  if (!context.payments) return;
  const { kind, amountPaise, account, chargeId, state } = requireRecord(
    await context.db.transfers.doc(id).get(),
  );
  if (state !== 'pending') return;
  try {
    await settleTransfer(
      context,
      await context.payments.submitTransfer({ id, kind, amountPaise, account, chargeId }),
    );
  } catch (error) {
    logger.warn(`The outcome of transfer ${id} is unknown`, error);
  }
}

/** Includes failed refunds, which the rider is still owed. */
export async function listOpenTransfers({ db }: DataContext): Promise<Transfer[]> {
  const pending = await db.transfers.where('state', '==', 'pending').get();
  const failedRefunds = await db.transfers.where('state', '==', 'failed').where('kind', '==', 'refund').get();
  return [...pending.docs, ...failedRefunds.docs]
    .map(snapshot => snapshot.data())
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** Settles whatever a lost request or callback left pending, least recently attempted first. */
export async function sweepPendingTransfers(context: ServerContext): Promise<void> {
  if (!context.payments) return;
  const now = context.clock.now();
  const { docs } = await context.db.transfers
    .where('state', '==', 'pending')
    .where('attemptedAt', '<=', new Date(now - RETRY_AFTER_MS))
    .limit(SWEEP_BATCH_SIZE)
    .get();
  await Promise.all(
    docs.map(async ({ id, ref }) => {
      await ref.set({ attemptedAt: now }, { merge: true });
      await submitTransfer(context, id);
    }),
  );
}
