import type { CallableInput, CallableResult, CodeDelivery } from '@tipahiya/domain/api';
import { Refusal } from '@tipahiya/domain/refusal';
import type { AnonymousCaller } from '../callers';
import type { DataContext, ServerContext } from '../context';
import { consumeCode, sendCode } from './oneTimeCodes';
import { findUserByPhone } from './users';

export function sendSignInCode(
  context: ServerContext,
  { ipAddress }: AnonymousCaller,
  { phone, language }: CallableInput<'sendSignInCode'>,
): Promise<CodeDelivery> {
  return sendCode(context, { phone, language, purpose: 'sign_in' }, ipAddress);
}

/** Makes this sign-in the driver's only active session and takes the previous phone offline. */
function startDriverSession({ firestore, db, clock }: DataContext, driverId: string): Promise<number> {
  return firestore.runTransaction(async transaction => {
    const driver = (await transaction.get(db.drivers.doc(driverId))).data();
    if (!driver) return clock.now();
    if (driver.deletionRequestedAt !== null) throw new Refusal('account_closed');
    const sessionId = Math.max(clock.now(), driver.sessionId + 1);
    transaction.update(db.drivers.doc(driverId), { sessionId });
    transaction.update(db.presence.doc(driverId), { online: false });
    return sessionId;
  });
}

export async function verifySignInCode(
  context: ServerContext,
  _caller: AnonymousCaller,
  { phone, code, app }: CallableInput<'verifySignInCode'>,
): Promise<CallableResult<'verifySignInCode'>> {
  const { auth } = context;
  await consumeCode(context, 'sign_in', phone, code);
  const user = (await findUserByPhone(auth, phone)) ?? (await auth.createUser({ phoneNumber: phone }));
  if (user.disabled) throw new Refusal('account_closed');
  if (app === 'rider') return { token: await auth.createCustomToken(user.uid), sessionId: null };
  const sessionId = await startDriverSession(context, user.uid);
  return { token: await auth.createCustomToken(user.uid, { sessionId }), sessionId };
}
