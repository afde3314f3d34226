import type { Trip, WalletEntry } from '@tipahiya/domain/records';

/** The one entry that stands for `trip` in the ledger, or null while it is unsettled or void. */
function getSettlementEntry(trip: Trip, createdAt: number): WalletEntry | null {
  if (trip.state !== 'completed') return null;
  const common = { driverId: trip.driverId, tripId: trip.id, note: null, state: 'done', createdAt } as const;
  if (trip.paymentState === 'paid') {
    return { ...common, id: `credit-${trip.id}`, type: 'trip_credit', amountPaise: trip.netPaise };
  }
  if (trip.paymentState === 'cash_collected') {
    return {
      ...common,
      id: `commission-${trip.id}`,
      type: 'commission_debit',
      amountPaise: -trip.commissionPaise,
    };
  }
  return null;
}

/** Returns the entries that a change from `before` to `after` adds. Entries are reversed, never edited. */
export function listTripEntries(before: Trip, after: Trip, now: number): WalletEntry[] {
  const previous = getSettlementEntry(before, now);
  const next = getSettlementEntry(after, now);
  if (previous?.id === next?.id) return [];
  const entries: WalletEntry[] = [];
  if (previous) {
    entries.push({
      ...previous,
      id: `reversal-${previous.id}`,
      type: 'adjustment',
      amountPaise: -previous.amountPaise,
    });
  }
  if (next) entries.push(next);
  return entries;
}
