import { formatRupees } from '@tipahiya/domain/money';
import type { ReactElement } from 'react';
import type { BankTransfer } from '../../server/bank';
import { sendControl, useControlState } from './control';

export function BankSection(): ReactElement {
  const pending =
    useControlState<BankTransfer[]>('/bank/transfers')?.filter(({ state }) => state === 'pending') ?? [];
  return (
    <section>
      <h2>4. Be the bank</h2>
      {pending.length === 0 && <p>Online fares and withdrawals wait here.</p>}
      {pending.map(({ id, kind, amountPaise }) => (
        <div key={id}>
          <button onClick={() => sendControl(`/bank/transfers/${id}/outcome`, { state: 'succeeded' })}>
            Pay
          </button>
          <button onClick={() => sendControl(`/bank/transfers/${id}/outcome`, { state: 'failed' })}>
            Fail
          </button>
          {kind === 'charge' ? 'Online fare' : 'Withdrawal'} of {formatRupees(amountPaise)}
        </div>
      ))}
    </section>
  );
}
