import type { CallableInput, CallableResult } from '@tipahiya/domain/api';
import type { Driver } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import { recordAudit } from '../audit';
import { requireActiveDriver, type DriverCaller } from '../callers';
import type { DataContext, OperatorContext, ServerContext } from '../context';
import { requireRecord } from '../database';
import { submitTransfer } from '../wallet/transfers';
import { getPayoutId, reservePayout } from '../wallet/withdrawals';
import { findDeletionBlocker, markForDeletion, revokeSignIn } from './accountClosure';
import { eraseDriver } from './erasure';

type DeletionState = CallableResult<'requestDeletion'>['state'];

async function beginDeletion(
  context: DataContext,
  transaction: Transaction,
  driver: Driver,
  payoutId: string | null,
): Promise<DeletionState> {
  const { db } = context;
  const existingPayout = payoutId ? (await transaction.get(db.transfers.doc(payoutId))).data() : null;
  if (existingPayout?.state === 'pending') return 'awaiting_payout';

  const blocker = await findDeletionBlocker(context, transaction, driver.id, null);
  if (blocker === 'balance_remaining' && payoutId && !existingPayout) {
    const { balancePaise } = requireRecord(await transaction.get(db.wallets.doc(driver.id)));
    reservePayout(context, transaction, driver, {
      id: payoutId,
      amountPaise: balancePaise,
      closesAccount: true,
    });
    return 'awaiting_payout';
  }
  if (blocker) throw new Refusal(blocker);
  markForDeletion(context, transaction, driver.id);
  return 'accepted';
}

export async function requestDeletion(
  context: ServerContext,
  caller: DriverCaller,
  { closingPayoutId }: CallableInput<'requestDeletion'>,
): Promise<CallableResult<'requestDeletion'>> {
  const payoutId = closingPayoutId && getPayoutId(caller.driverId, closingPayoutId);
  const state = await context.firestore.runTransaction(async transaction => {
    const driver = (await transaction.get(context.db.drivers.doc(caller.driverId))).data();
    if (driver?.deletionRequestedAt) return 'accepted';
    return beginDeletion(context, transaction, requireActiveDriver(driver, caller), payoutId);
  });
  if (state === 'accepted') await revokeSignIn(context, caller.driverId);
  else if (payoutId) await submitTransfer(context, payoutId);
  return { state };
}

/** Acts on a request made in the app or outside it, under the app's conditions, and erases at once. */
export async function deleteDriver(
  context: OperatorContext,
  driverId: string,
  closingPayoutId: string | null,
): Promise<DeletionState> {
  const state = await context.firestore.runTransaction(async transaction => {
    const driver = requireRecord(await transaction.get(context.db.drivers.doc(driverId)));
    const payoutId = closingPayoutId && getPayoutId(driverId, closingPayoutId);
    const isRequested = driver.deletionRequestedAt !== null;
    const state = isRequested ? 'accepted' : await beginDeletion(context, transaction, driver, payoutId);
    recordAudit(context, transaction, { action: 'delete_driver', targetId: driverId, driverId, note: null });
    return state;
  });
  if (state === 'accepted') await eraseDriver(context, driverId);
  return state;
}
