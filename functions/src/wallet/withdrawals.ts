import type { CallableInput } from '@tipahiya/domain/api';
import type { Driver } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { assertWithdrawable } from '@tipahiya/domain/withdrawal';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveDriver, type DriverCaller } from '../callers';
import type { DataContext, ServerContext } from '../context';
import { requireRecord, type Transfer } from '../database';
import { saveEntry } from './ledger';
import { submitTransfer } from './transfers';

/** Names both the transfer and its wallet entry. */
export function getPayoutId(driverId: string, idempotencyKey: string): string {
  return `payout-${driverId}-${idempotencyKey}`;
}

/** Takes the amount from the balance at once; only a definite failure returns it. */
export function reservePayout(
  context: DataContext,
  transaction: Transaction,
  driver: Driver,
  { id, amountPaise, closesAccount }: Pick<Transfer, 'id' | 'amountPaise' | 'closesAccount'>,
): void {
  const now = context.clock.now();
  const common = { id, driverId: driver.id, tripId: null, state: 'pending', createdAt: now } as const;
  saveEntry(context, transaction, null, {
    ...common,
    type: 'withdrawal',
    amountPaise: -amountPaise,
    note: null,
  });
  transaction.create(context.db.transfers.doc(id), {
    ...common,
    kind: 'payout',
    amountPaise,
    account: driver.payoutWallet,
    chargeId: null,
    closesAccount,
    attemptedAt: now,
  });
}

export async function requestWithdrawal(
  context: ServerContext,
  caller: DriverCaller,
  { withdrawalId, amountPaise }: CallableInput<'requestWithdrawal'>,
): Promise<void> {
  const { firestore, db } = context;
  const id = getPayoutId(caller.driverId, withdrawalId);
  await firestore.runTransaction(async transaction => {
    const driver = requireActiveDriver(
      (await transaction.get(db.drivers.doc(caller.driverId))).data(),
      caller,
    );
    const existing = (await transaction.get(db.transfers.doc(id))).data();
    if (existing?.amountPaise === amountPaise) return;
    if (existing) throw new Refusal('invalid_input', { field: 'withdrawalId' });
    const { balancePaise } = requireRecord(await transaction.get(db.wallets.doc(driver.id)));
    assertWithdrawable(amountPaise, balancePaise);
    reservePayout(context, transaction, driver, { id, amountPaise, closesAccount: false });
  });
  await submitTransfer(context, id);
}
