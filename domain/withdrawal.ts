import { Refusal } from './refusal';

export const MIN_WITHDRAWAL_PAISE = 10_000;

export function assertWithdrawable(amountPaise: number, balancePaise: number): void {
  if (amountPaise < MIN_WITHDRAWAL_PAISE) throw new Refusal('below_minimum');
  if (amountPaise > balancePaise) throw new Refusal('insufficient_balance');
}
