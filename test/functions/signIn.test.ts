import { HOUR_MS, MINUTE_MS } from '@tipahiya/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { readRecord } from '../support/backend';
import { generatePhone } from '../support/identities';
import { mistypeCode } from '../support/journeys';
import {
  addOnlineDriver,
  createTestServer,
  expectRefusal,
  listOutcomes,
  readLatestCode,
} from '../support/testServer';

const PHONE = '+919876543210';
let server;
beforeEach(() => {
  server = createTestServer();
});

async function sendCode(phone = PHONE, headers = {}) {
  await server.callAs(null, 'sendSignInCode', { phone, language: 'en' }, headers);
  return readLatestCode(server);
}

function verifyCode(code, overrides = {}) {
  return server.callAs(null, 'verifySignInCode', { phone: PHONE, code, app: 'driver', ...overrides });
}

describe('a code', () => {
  test('is exchanged for a custom token for the number’s user', async () => {
    const { token, sessionId } = await verifyCode(await sendCode('098765 43210'));
    const payload = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
    expect(payload).toMatchObject({
      uid: (await server.auth.getUserByPhoneNumber(PHONE)).uid,
      claims: { sessionId },
    });
  });

  test('is stored only as a hash, under a key that hides the number', async () => {
    await sendCode();
    const [stored] = (await server.db.oneTimeCodes.get()).docs;
    const hashPattern = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect({ id: stored.id, ...stored.data() }).toEqual({
      id: hashPattern,
      codeHash: hashPattern,
      triesLeft: 3,
      expiresAt: expect.any(Number),
    });
  });

  test('works once', async () => {
    const code = await sendCode();
    await verifyCode(code);
    await expectRefusal(verifyCode(code), 'code_expired');
  });

  test('expires after five minutes', async () => {
    const code = await sendCode();
    server.clock.advance(5 * MINUTE_MS);
    await expectRefusal(verifyCode(code), 'code_expired');
  });

  test('allows three tries even when they are sent in parallel', async () => {
    const code = await sendCode();
    const outcomes = await listOutcomes(Array.from({ length: 6 }, () => verifyCode(mistypeCode(code))));
    expect(outcomes.filter(outcome => outcome === 'code_incorrect')).toHaveLength(3);
    await expectRefusal(verifyCode(code), 'code_exhausted');
  });
});

describe('sending', () => {
  test('waits 30 s between codes', async () => {
    await sendCode();
    server.clock.advance(10_000);
    await expectRefusal(sendCode(), 'resend_too_soon', { retryAfterSeconds: 20 });
  });

  test('allows a number five codes an hour', async () => {
    for (let count = 0; count < 5; count++) {
      await sendCode();
      server.clock.advance(MINUTE_MS);
    }
    await expectRefusal(sendCode(), 'rate_limited');
    server.clock.advance(HOUR_MS);
    await expect(sendCode()).resolves.toMatch(/^\d{6}$/);
  });

  test('allows a caller fifty codes an hour, whatever address it claims', async () => {
    const sendAs = claimed =>
      sendCode(generatePhone(), { 'x-forwarded-for': `192.0.2.${claimed}, 203.0.113.7` });
    for (let count = 0; count < 50; count++) await sendAs(count);
    await expectRefusal(sendAs(99), 'rate_limited');
  });

  test('reports a failed SMS without using up resends', async () => {
    for (let count = 0; count < 6; count++) {
      server.sms.sendMessage.mockRejectedValueOnce('gateway down');
      await expectRefusal(sendCode(), 'sms_failed');
    }
    await expect(verifyCode(await sendCode())).resolves.toHaveProperty('token');
  });
});

describe('a second sign-in', () => {
  test('from the driver app replaces the first session', async () => {
    const driver = await addOnlineDriver(server);
    await verifyCode(await sendCode(driver.phone), { phone: driver.phone });
    await expectRefusal(server.callAs(driver, 'sendPayoutCode', { language: 'en' }), 'session_replaced');
    expect(await readRecord(server.db.presence, driver.id)).toMatchObject({ online: false });
  });

  test('from the rider app leaves the driver’s session alone', async () => {
    const driver = await addOnlineDriver(server);
    await verifyCode(await sendCode(driver.phone), { phone: driver.phone, app: 'rider' });
    expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({ sessionId: driver.sessionId });
  });
});
