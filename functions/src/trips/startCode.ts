import type { CommandContext } from '@tipahiya/domain/applyCommand';
import { computeHmac, equalsInConstantTime } from '../hashing';

export function hashStartCode(hashSecret: string, tripId: string, code: string): string {
  return computeHmac(hashSecret, 'start_code', tripId, code);
}

export function createServerCommandContext(hashSecret: string, now: number): CommandContext {
  return {
    latestTime: now,
    checkStartCode(trip, code) {
      if (trip.refusedStartCodes.includes(code)) return 'wrong_start_code';
      if (trip.startCodeRetryAt !== null && now < trip.startCodeRetryAt) return 'start_code_paused';
      const isMatch = equalsInConstantTime(trip.startCode, hashStartCode(hashSecret, trip.id, code));
      return isMatch ? null : 'wrong_start_code';
    },
  };
}
