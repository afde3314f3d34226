import type { WalletEntry } from '@tipahiya/domain/records';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { recordAudit } from '../audit';
import type { DataContext, OperatorContext } from '../context';
import { requireRecord } from '../database';

export interface Adjustment {
  driverId: string;
  amountPaise: number;
  /** The operator's receipt or ticket number; an adjustment is recorded once for each. */
  reference: string;
  note: string;
}

export interface Reconciliation {
  driverId: string;
  balancePaise: number;
  ledgerPaise: number;
}

function getBalanceEffect(entry: WalletEntry | null): number {
  return entry && entry.state !== 'failed' ? entry.amountPaise : 0;
}

/** The one way to change a balance. `previous` is the stored entry, or null to create a new one. */
export function saveEntry(
  { db }: DataContext,
  transaction: Transaction,
  previous: WalletEntry | null,
  entry: WalletEntry,
): void {
  if (previous) transaction.set(db.walletEntries.doc(entry.id), entry);
  else transaction.create(db.walletEntries.doc(entry.id), entry);
  const changePaise = getBalanceEffect(entry) - getBalanceEffect(previous);
  transaction.update(db.wallets.doc(entry.driverId), {
    balancePaise: FieldValue.increment(changePaise),
    revision: FieldValue.increment(1),
  });
}

export async function recordAdjustment(
  context: OperatorContext,
  { driverId, amountPaise, reference, note }: Adjustment,
): Promise<void> {
  const { firestore, db, clock } = context;
  const id = `adjustment-${driverId}-${encodeURIComponent(reference)}`;
  await firestore.runTransaction(async transaction => {
    requireRecord(await transaction.get(db.wallets.doc(driverId)));
    if ((await transaction.get(db.walletEntries.doc(id))).exists) {
      throw new Error(`An adjustment with reference ${reference} is already recorded for this driver.`);
    }
    saveEntry(context, transaction, null, {
      id,
      driverId,
      type: 'adjustment',
      amountPaise,
      tripId: null,
      note,
      state: 'done',
      createdAt: clock.now(),
    });
    recordAudit(context, transaction, { action: 'adjust', targetId: id, driverId, note });
  });
}

/** Reads each wallet and its ledger in one snapshot, so trips that settle meanwhile cause no false alarm. */
export async function reconcileWallets({ firestore, db }: DataContext): Promise<Reconciliation[]> {
  const results: Reconciliation[] = [];
  for (const walletRef of await db.wallets.listDocuments()) {
    const readWallet = async (transaction: Transaction): Promise<Reconciliation> => {
      const { driverId, balancePaise } = requireRecord(await transaction.get(walletRef));
      const { docs } = await transaction.get(db.walletEntries.where('driverId', '==', driverId));
      const ledgerPaise = docs.reduce((sum, snapshot) => sum + getBalanceEffect(snapshot.data()), 0);
      return { driverId, balancePaise, ledgerPaise };
    };
    results.push(await firestore.runTransaction(readWallet, { readOnly: true }));
  }
  return results;
}
