import { isRefusal, Refusal } from '@tipahiya/domain/refusal';
import type { AppServices } from '../runtime/appServices';

/** Repeating a call with the same `attemptId` and amount never pays twice. */
export async function requestWithdrawal(
  { connection, callFunction }: Pick<AppServices, 'connection' | 'callFunction'>,
  attemptId: string,
  amountPaise: number,
): Promise<void> {
  if (!connection.isConnected()) throw new Refusal('no_connection');
  await callFunction('requestWithdrawal', { withdrawalId: `${attemptId}-${amountPaise}`, amountPaise }).catch(
    error => {
      // The request may have arrived and only its reply been lost, so the phone cannot say that it failed.
      throw isRefusal(error, 'no_connection') ? new Refusal('withdrawal_unconfirmed') : error;
    },
  );
}
