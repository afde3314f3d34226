import { createHash, createHmac, randomInt, timingSafeEqual } from 'node:crypto';

export function computeHmac(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join('\n')).digest('hex');
}

export function equalsInConstantTime(left: string, right: string): boolean {
  const computeDigest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(computeDigest(left), computeDigest(right));
}

export function generateCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
