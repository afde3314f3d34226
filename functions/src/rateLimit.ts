import { Refusal, type RefusalReason } from '@tipahiya/domain/refusal';
import { HOUR_MS, SECOND_MS } from '@tipahiya/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import type { DataContext } from './context';

export interface Quota {
  key: string;
  maxPerHour: number;
  minIntervalMs: number;
}

/** Counts one request against every quota, or refuses and counts against none. */
export async function consumeQuotas({ firestore, db, clock }: DataContext, quotas: Quota[]): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...quotas.map(({ key }) => db.rateLimits.doc(key)));
    const now = clock.now();
    const createRefusal = (reason: RefusalReason, retryTime: number): Refusal =>
      new Refusal(reason, { retryAfterSeconds: Math.ceil((retryTime - now) / SECOND_MS) });

    quotas.forEach(({ maxPerHour, minIntervalMs }, index) => {
      const stored = snapshots[index].data();
      if (stored && minIntervalMs > 0 && now < stored.nextAllowedAt) {
        throw createRefusal('resend_too_soon', stored.nextAllowedAt);
      }
      const window =
        stored && now < stored.expiresAt ? stored : { requestCount: 0, expiresAt: now + HOUR_MS };
      if (window.requestCount >= maxPerHour) throw createRefusal('rate_limited', window.expiresAt);
      transaction.set(snapshots[index].ref, {
        requestCount: window.requestCount + 1,
        nextAllowedAt: now + minIntervalMs,
        expiresAt: window.expiresAt,
      });
    });
  });
}

export async function refundQuotas({ firestore, db }: DataContext, quotas: Quota[]): Promise<void> {
  const batch = firestore.batch();
  for (const { key } of quotas) {
    const refund = { requestCount: FieldValue.increment(-1), nextAllowedAt: 0 };
    batch.set(db.rateLimits.doc(key), refund, { merge: true });
  }
  await batch.commit();
}
