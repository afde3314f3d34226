import { MINUTE_MS } from './time';

const TRIES_PER_PAUSE = 5;

const DAMM_TABLE = [
  '0317598642',
  '7092154863',
  '4206871359',
  '1750983426',
  '6123045978',
  '3674209581',
  '5869720134',
  '8945362017',
  '9438617205',
  '2581436790',
];

/** The Damm check digit detects every single wrong digit and every swap of adjacent digits. */
export function calculateCheckDigit(code: string): number {
  return [...code].reduce((interim, digit) => Number(DAMM_TABLE[interim][Number(digit)]), 0);
}

/** Every fifth failure starts a pause of 1, 2, 4… minutes. Returns its end, or null for no pause. */
export function calculateRetryTime(failureCount: number, now: number): number | null {
  if (failureCount % TRIES_PER_PAUSE !== 0) return null;
  return now + MINUTE_MS * 2 ** (failureCount / TRIES_PER_PAUSE - 1);
}
