import { MINUTE_MS } from '@tipahiya/domain/time';
import { expect, test } from 'vitest';
import { canCollectCash } from './tripState';

test.each([
  ['pending', true, 2 * MINUTE_MS - 1, false],
  ['pending', true, 2 * MINUTE_MS, true],
  ['pending', false, 0, true],
  ['failed', true, 0, true],
  ['paid', false, 2 * MINUTE_MS, false],
])(
  'cash for an online fare that is %s (connected: %s) after %i ms: %s',
  (paymentState, isConnected, now, expected) => {
    expect(
      canCollectCash(
        { state: 'completed', paymentMethod: 'online', paymentState, endedAt: 0 },
        isConnected,
        now,
      ),
    ).toBe(expected);
  },
);
