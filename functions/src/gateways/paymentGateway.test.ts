import { inspect } from 'node:util';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it } from 'vitest';
import type { TransferOrder } from '../ports';
import {
  FAULT_TIMEOUT_MS,
  HTTP_FAULTS,
  replyWithJson,
  startStubHttpServer,
} from './__fixtures__/stubHttpServer';
import { createPaymentGateway } from './paymentGateway';

const webhookSecret = `whsec_${Buffer.alloc(32, 1).toString('base64')}`;
const order: TransferOrder = {
  id: 'payout-1',
  kind: 'payout',
  amountPaise: 25_000,
  account: '+919876543210',
  chargeId: null,
};
const result = { id: order.id, state: 'succeeded', amountPaise: order.amountPaise };

function createGateway(url: string) {
  return createPaymentGateway({ url, apiKey: 'test-api-key', webhookSecret, timeoutMs: FAULT_TIMEOUT_MS });
}

describe('submitTransfer', () => {
  it('posts the order with the API key and an idempotency key', async () => {
    const { url, requests } = await startStubHttpServer(replyWithJson(201, result));
    await createGateway(url).submitTransfer(order);
    expect(requests).toMatchObject([
      {
        method: 'POST',
        path: '/transfers',
        headers: {
          authorization: 'Bearer test-api-key',
          'idempotency-key': 'payout-1',
          'content-type': 'application/json',
        },
        body: JSON.stringify(order),
      },
    ]);
  });

  it('keeps the path of a base URL that ends in a slash', async () => {
    const { url, requests } = await startStubHttpServer(replyWithJson(200, result));
    await createGateway(`${url}/v1/`).submitTransfer(order);
    expect(requests[0].path).toBe('/v1/transfers');
  });

  it.each(['pending', 'succeeded', 'failed'])('returns a %s result', async state => {
    const { url } = await startStubHttpServer(replyWithJson(200, { ...result, state }));
    expect(await createGateway(url).submitTransfer(order)).toEqual({ ...result, state });
  });

  it('treats an error status as an unknown outcome even when its body says failed', async () => {
    const { url } = await startStubHttpServer(replyWithJson(402, { ...result, state: 'failed' }));
    await expect(createGateway(url).submitTransfer(order)).rejects.toThrow('HTTP 402');
  });

  it.each([{ id: 'payout-2' }, { amountPaise: 24_999 }])('rejects a reply with %o', async difference => {
    const { url } = await startStubHttpServer(replyWithJson(200, { ...result, ...difference }));
    await expect(createGateway(url).submitTransfer(order)).rejects.toThrow('different id or amountPaise');
  });

  it.each(HTTP_FAULTS)('rejects $name without quoting the request', async ({ handler, expectedMessage }) => {
    const { url } = await startStubHttpServer(handler);
    const loggedError = await createGateway(url).submitTransfer(order).catch(inspect);
    expect(loggedError).toMatch(expectedMessage);
    expect(loggedError).not.toMatch(/9876543210|test-api-key/);
  });
});

describe('verifyCallback', () => {
  const gateway = createGateway('http://127.0.0.1');
  const body = JSON.stringify(result);

  function signCallback(payload: string, { secret = webhookSecret, ageSeconds = 0 } = {}) {
    const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
    return {
      'webhook-id': 'message-1',
      'webhook-timestamp': String(timestamp),
      'webhook-signature': new Webhook(secret).sign('message-1', new Date(timestamp * 1000), payload),
    };
  }

  it.each([0, 290])('returns the result of a callback signed %i s ago', ageSeconds => {
    expect(gateway.verifyCallback(body, signCallback(body, { ageSeconds }))).toEqual(result);
  });

  it('refuses an unsigned callback', () => {
    expect(() => gateway.verifyCallback(body, {})).toThrow('Missing required headers');
  });

  it('refuses an altered body', () => {
    const alteredBody = JSON.stringify({ ...result, amountPaise: 1 });
    expect(() => gateway.verifyCallback(alteredBody, signCallback(body))).toThrow('No matching signature');
  });

  it('refuses a signature made with another secret', () => {
    const secret = `whsec_${Buffer.alloc(32, 2).toString('base64')}`;
    expect(() => gateway.verifyCallback(body, signCallback(body, { secret }))).toThrow(
      'No matching signature',
    );
  });

  it('refuses a callback older than five minutes', () => {
    expect(() => gateway.verifyCallback(body, signCallback(body, { ageSeconds: 310 }))).toThrow('too old');
  });

  it.each([
    '',
    '{"id":',
    JSON.stringify({ ...result, id: '' }),
    JSON.stringify({ ...result, state: 'paid' }),
    JSON.stringify({ ...result, amountPaise: 250.5 }),
  ])('refuses the signed but malformed body %j', malformedBody => {
    expect(() => gateway.verifyCallback(malformedBody, signCallback(malformedBody))).toThrow(
      'malformed body',
    );
  });
});
