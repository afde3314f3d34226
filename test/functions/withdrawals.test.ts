import { MINUTE_MS } from '@tipahiya/domain/time';
import { reviewDriver } from '@tipahiya/functions/profile/review';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { signCallback } from '../../dev/server/bank';
import { creditWallet, readBalance } from '../support/backend';
import { createTestDriver } from '../support/identities';
import { createTestServer, expectRefusal, listOutcomes, postToFunction } from '../support/testServer';

let server;
let driver;
beforeEach(async () => {
  server = createTestServer();
  driver = await createTestDriver(server);
  await creditWallet(server, driver, 25_000);
});

const withdraw = (amountPaise, withdrawalId = randomUUID()) =>
  server.callAs(driver, 'requestWithdrawal', { withdrawalId, amountPaise });

test('a withdrawal reserves its amount and goes to the payout wallet', async () => {
  await withdraw(10_000);
  expect(await readBalance(server, driver)).toBe(15_000);
  expect(server.payments.submitTransfer).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'payout', amountPaise: 10_000, account: driver.phone }),
  );
});

test.each([
  [9999, 'below_minimum'],
  [25_001, 'insufficient_balance'],
  [10_000.5, 'invalid_input'],
  [-10_000, 'invalid_input'],
])('a withdrawal of %d paise is refused as %s', (amountPaise, reason) =>
  expectRefusal(withdraw(amountPaise), reason),
);

test('ten simultaneous withdrawals never overdraw', async () => {
  const outcomes = await listOutcomes(Array.from({ length: 10 }, () => withdraw(10_000)));
  expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(2);
  expect(await readBalance(server, driver)).toBe(5000);
});

test('the same withdrawal sent twice at once is made once', async () => {
  const withdrawalId = randomUUID();
  await Promise.all([withdraw(10_000, withdrawalId), withdraw(10_000, withdrawalId)]);
  expect(await readBalance(server, driver)).toBe(15_000);
});

test.each([
  [['succeeded', 'succeeded'], 15_000],
  [['failed', 'failed'], 25_000],
  [['succeeded', 'failed'], 15_000],
  [['failed', 'succeeded', 'failed'], 15_000],
])('the callbacks %j leave %i paise', async (states, expectedPaise) => {
  await withdraw(10_000);
  const [{ id, amountPaise }] = server.payments.submitTransfer.mock.lastCall;
  for (const state of states)
    await postToFunction(server.functions.receivePaymentCallback, signCallback({ id, amountPaise, state }));
  expect(await readBalance(server, driver)).toBe(expectedPaise);
});

test('a timeout keeps the amount reserved and is retried under the same key', async () => {
  server.payments.submitTransfer.mockRejectedValueOnce('timeout');
  await withdraw(10_000);
  expect(await readBalance(server, driver)).toBe(15_000);

  server.clock.advance(MINUTE_MS);
  await server.functions.sweepPendingWork.run();

  const [firstCall, secondCall] = server.payments.submitTransfer.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('a suspended driver can still withdraw', async () => {
  await reviewDriver(server, driver.id, 'suspend', 'Reason');
  await withdraw(25_000);
  expect(await readBalance(server, driver)).toBe(0);
});
