import type { CodeDelivery } from '@tipahiya/domain/api';
import { SIGN_IN_CODE_LENGTH } from '@tipahiya/domain/input';
import { Refusal } from '@tipahiya/domain/refusal';
import { MINUTE_MS, SECOND_MS } from '@tipahiya/domain/time';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../context';
import { computeHmac, equalsInConstantTime, generateCode } from '../hashing';
import type { CodePurpose, SmsMessage } from '../ports';
import { consumeQuotas, refundQuotas, type Quota } from '../rateLimit';
import { formatCodeMessage } from './codeMessages';

const TRIES_PER_CODE = 3;
const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const RESEND_AFTER_SECONDS = 30;
const MAX_CODES_PER_NUMBER = 5;
/** High, because mobile carriers put many phones behind one address. */
const MAX_CODES_PER_CALLER = 50;

/** `callerKey` identifies the requester for rate limiting: an IP address or a user id. */
export async function sendCode(
  context: ServerContext,
  { phone, purpose, language }: Omit<SmsMessage, 'text'>,
  callerKey: string,
): Promise<CodeDelivery> {
  const { db, sms, clock, hashSecret } = context;
  const codeId = computeHmac(hashSecret, purpose, phone);
  const quotas: Quota[] = [
    { key: codeId, maxPerHour: MAX_CODES_PER_NUMBER, minIntervalMs: RESEND_AFTER_SECONDS * SECOND_MS },
    { key: computeHmac(hashSecret, 'caller', callerKey), maxPerHour: MAX_CODES_PER_CALLER, minIntervalMs: 0 },
  ];
  await consumeQuotas(context, quotas);

  const code = generateCode(SIGN_IN_CODE_LENGTH);
  try {
    await sms.sendMessage({ phone, purpose, language, text: formatCodeMessage(purpose, language, code) });
  } catch (error) {
    logger.error('The SMS gateway did not accept a message', error);
    await refundQuotas(context, quotas);
    throw new Refusal('sms_failed');
  }

  // Stored only after a successful send: otherwise refunded sends would buy unlimited guesses.
  await db.oneTimeCodes.doc(codeId).set({
    codeHash: computeHmac(hashSecret, codeId, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: clock.now() + CODE_LIFETIME_MS,
  });
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}

/** Resolves once for the right code. The transaction makes parallel guesses count one by one. */
export async function consumeCode(
  { firestore, db, clock, hashSecret }: ServerContext,
  purpose: CodePurpose,
  phone: string,
  code: string,
): Promise<void> {
  const codeRef = db.oneTimeCodes.doc(computeHmac(hashSecret, purpose, phone));
  const refusal = await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(codeRef)).data();
    if (!stored || clock.now() >= stored.expiresAt) return new Refusal('code_expired');
    if (stored.triesLeft === 0) return new Refusal('code_exhausted');
    if (equalsInConstantTime(stored.codeHash, computeHmac(hashSecret, codeRef.id, code))) {
      transaction.delete(codeRef);
      return null;
    }
    // Returned, not thrown: a throw would roll back the decrement.
    const triesLeft = stored.triesLeft - 1;
    transaction.update(codeRef, { triesLeft });
    return new Refusal('code_incorrect', { triesLeft });
  });
  if (refusal) throw refusal;
}
