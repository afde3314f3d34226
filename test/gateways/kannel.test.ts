import { LANGUAGES } from '@tipahiya/domain/language';
import { formatCodeMessage } from '@tipahiya/functions/auth/codeMessages';
import { createKannelGateway } from '@tipahiya/functions/gateways/kannel';
import type { SmsMessage } from '@tipahiya/functions/ports';
import { describe, expect, it } from 'vitest';
import { KANNEL_ACCOUNT, startKannel } from './support/kannelServer';

const options = {
  ...KANNEL_ACCOUNT,
  sender: 'TIPAHI',
  dltEntityId: '1101000000000000001',
  dltTemplateIds: {
    sign_in: { en: '1107000000000000011', hi: '1107000000000000012', bn: '1107000000000000013' },
    payout_change: { en: '1107000000000000021', hi: '1107000000000000022', bn: '1107000000000000023' },
  },
};

const signInMessage: SmsMessage = {
  phone: '+919876543210',
  text: formatCodeMessage('sign_in', 'en', '048213'),
  purpose: 'sign_in',
  language: 'en',
};

const longHindiText = 'आपका कोड 048213 है। इसे किसी को न बताएँ।'.repeat(4);

/** Returns what the SMSC has received once it holds as many characters as `message`. */
async function sendThroughKannel(message: SmsMessage) {
  const { url, receivedParts } = await startKannel();
  await createKannelGateway({ ...options, url }).sendMessage(message);
  const joinParts = () => receivedParts.map(part => part.text).join('');
  await expect.poll(joinParts, { timeout: 10_000 }).toHaveLength(message.text.length);
  return { text: joinParts(), parts: receivedParts };
}

describe.each(['sign_in', 'payout_change'] as const)('a %s code', purpose => {
  it.each(LANGUAGES)('arrives intact in %s, under its DLT template', async language => {
    const text = formatCodeMessage(purpose, language, '048213');
    const received = await sendThroughKannel({ ...signInMessage, text, purpose, language });
    expect(received.text).toBe(text);
    expect(received.parts[0].dltTemplateId).toBe(options.dltTemplateIds[purpose][language]);
  });
});

it('addresses the message from the registered sender to the driver', async () => {
  const { parts } = await sendThroughKannel(signInMessage);
  expect(parts).toMatchObject([{ sender: 'TIPAHI', recipient: '919876543210' }]);
});

it('sends English as one SMS in the default alphabet', async () => {
  const { parts } = await sendThroughKannel(signInMessage);
  expect(parts).toMatchObject([{ dataCoding: 0 }]);
});

it.each(['Code: 1+2 & 3=4 @home_#5 100% [ok]?', 'Withdraw ₹250', longHindiText])(
  'preserves %j',
  async text => {
    expect((await sendThroughKannel({ ...signInMessage, text })).text).toBe(text);
  },
);

it('puts both DLT ids on every part of a concatenated message', async () => {
  const { parts } = await sendThroughKannel({ ...signInMessage, text: longHindiText, language: 'hi' });
  const expectedIds = { dltEntityId: options.dltEntityId, dltTemplateId: options.dltTemplateIds.sign_in.hi };
  expect(parts).toMatchObject([expectedIds, expectedIds, expectedIds]);
});

it('tells the SMSC to discard the message after five minutes', async () => {
  const { parts } = await sendThroughKannel(signInMessage);
  expect((parts[0].expiresAt.getTime() - Date.now()) / 60_000).toBeCloseTo(5, 0);
});

it('rejects a wrong password', async () => {
  const { url } = await startKannel();
  const gateway = createKannelGateway({ ...options, url, password: 'wrong-password' });
  await expect(gateway.sendMessage(signInMessage)).rejects.toThrow('Kannel replied with HTTP 403');
});

it('rejects while the SMSC is unreachable', async () => {
  const { url, disconnectSmsc } = await startKannel();
  await disconnectSmsc();
  await expect(createKannelGateway({ ...options, url }).sendMessage(signInMessage)).rejects.toThrow(
    'only queued',
  );
});
