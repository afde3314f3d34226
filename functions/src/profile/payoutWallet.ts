import type { CallableInput, CodeDelivery } from '@tipahiya/domain/api';
import { consumeCode, sendCode } from '../auth/oneTimeCodes';
import { requireActiveDriver, type DriverCaller } from '../callers';
import type { ServerContext } from '../context';

export async function sendPayoutCode(
  context: ServerContext,
  caller: DriverCaller,
  { language }: CallableInput<'sendPayoutCode'>,
): Promise<CodeDelivery> {
  const { phone } = requireActiveDriver((await context.db.drivers.doc(caller.driverId).get()).data(), caller);
  return sendCode(context, { phone, language, purpose: 'payout_change' }, caller.driverId);
}

export async function changePayoutWallet(
  context: ServerContext,
  caller: DriverCaller,
  { payoutWallet, code }: CallableInput<'changePayoutWallet'>,
): Promise<void> {
  const driverRef = context.db.drivers.doc(caller.driverId);
  const { phone } = requireActiveDriver((await driverRef.get()).data(), caller);
  await consumeCode(context, 'payout_change', phone, code);
  await driverRef.update({ payoutWallet });
}
