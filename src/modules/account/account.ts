import { Refusal } from '@tipahiya/domain/refusal';
import { randomUUID } from 'expo-crypto';
import type { DriverCore } from '../runtime/driverCore';
import type { Shift } from '../shift/shift';

export interface Account {
  signOut(): Promise<void>;
  /** With `withClosingPayout`, the balance is paid out first and the sign-out follows that payment. */
  requestDeletion(options: { withClosingPayout: boolean }): Promise<void>;
}

export function createAccount({ callFunction, session, trips }: DriverCore, shift: Shift): Account {
  async function finishWork(): Promise<void> {
    await shift.goOffline();
    await Promise.all([trips.sendNow(), shift.sendPresenceIfDue()]);
    if (trips.store.getState().hasUnsentWork) throw new Refusal('unsent_work');
  }

  return {
    async signOut() {
      await finishWork();
      await session.endSession({ wasDeleted: false });
    },
    async requestDeletion({ withClosingPayout }) {
      await finishWork();
      const closingPayoutId = withClosingPayout ? randomUUID() : null;
      const { state } = await callFunction('requestDeletion', { closingPayoutId });
      if (state === 'accepted') await session.endSession({ wasDeleted: true });
    },
  };
}
