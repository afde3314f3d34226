import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import type { SmsMessage } from '../ports';
import {
  FAULT_TIMEOUT_MS,
  HTTP_FAULTS,
  replyWithText,
  startStubHttpServer,
} from './__fixtures__/stubHttpServer';
import { createKannelGateway } from './kannel';

const message: SmsMessage = {
  phone: '+919876543210',
  text: '048213 is your code.',
  purpose: 'sign_in',
  language: 'en',
};
const acceptMessage = replyWithText(202, '0: Accepted for delivery');

function createGateway(url: string) {
  return createKannelGateway({
    url,
    username: 'tipahiya',
    password: 'test-password',
    sender: 'TIPAHI',
    dltEntityId: '1101',
    dltTemplateIds: {
      sign_in: { en: '11', hi: '12', bn: '13' },
      payout_change: { en: '21', hi: '22', bn: '23' },
    },
    timeoutMs: FAULT_TIMEOUT_MS,
  });
}

async function recordRequest(overrides: Partial<SmsMessage> = {}) {
  const { url, requests } = await startStubHttpServer(acceptMessage);
  await createGateway(url).sendMessage({ ...message, ...overrides });
  return requests[0];
}

it('posts the text with the account, sender and recipient', async () => {
  expect(await recordRequest()).toMatchObject({
    method: 'POST',
    path: '/cgi-bin/sendsms',
    headers: {
      'x-kannel-username': 'tipahiya',
      'x-kannel-password': 'test-password',
      'x-kannel-from': 'TIPAHI',
      'x-kannel-to': '+919876543210',
    },
    body: message.text,
  });
});

it('puts nothing in the query string', async () => {
  expect((await recordRequest()).query).toEqual({});
});

it('selects the DLT template by purpose and language', async () => {
  const { headers } = await recordRequest({ purpose: 'payout_change', language: 'bn' });
  expect(headers['x-kannel-meta-data']).toBe('?smpp?dlt_entity_id=1101&dlt_template_id=23');
});

it.each([
  ['Code 048213', '0'],
  ['कोड 048213', '2'],
  ['কোড 048213', '2'],
  ['₹250', '2'],
])('sends %j with coding %s', async (text, expectedCoding) => {
  expect(await recordRequest({ text })).toMatchObject({
    headers: { 'x-kannel-coding': expectedCoding },
    body: text,
  });
});

it('rejects a message that was only queued', async () => {
  const { url } = await startStubHttpServer(replyWithText(202, '3: Queued for later delivery'));
  await expect(createGateway(url).sendMessage(message)).rejects.toThrow('only queued');
});

it('rejects an invalid header value without quoting it', async () => {
  const { url } = await startStubHttpServer(acceptMessage);
  const loggedError = await createGateway(url)
    .sendMessage({ ...message, phone: '+91\n9876543210' })
    .catch(inspect);
  expect(loggedError).toMatch('invalid URL or header');
  expect(loggedError).not.toMatch('9876543210');
});

it.each(HTTP_FAULTS)('rejects $name without quoting the request', async ({ handler, expectedMessage }) => {
  const { url } = await startStubHttpServer(handler);
  const loggedError = await createGateway(url).sendMessage(message).catch(inspect);
  expect(loggedError).toMatch(expectedMessage);
  expect(loggedError).not.toMatch(/9876543210|048213|test-password/);
});
