import type { TransferOrder, TransferResult, TransferState } from '@tipahiya/functions/ports';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { FUNCTIONS_URL } from '../addresses';
import { BANK_CREDENTIALS } from '../secrets';

export type BankTransfer = TransferOrder & { state: TransferState };

export function signCallback(
  result: TransferResult,
  sentAt = new Date(),
): { body: string; headers: Record<string, string> } {
  const messageId = randomUUID();
  const body = JSON.stringify(result);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(BANK_CREDENTIALS.webhookSecret).sign(messageId, sentAt, body),
  };
  return { body, headers };
}

/** Speaks the payment gateway's contract. Charges and payouts stall until they are told how to end. */
export function createBankRouter(): Router {
  const transfers = new Map<string, BankTransfer>();
  const router = Router();

  router.post('/transfers', ({ body: order }, response) => {
    if (!transfers.has(order.id))
      transfers.set(order.id, { ...order, state: order.kind === 'refund' ? 'succeeded' : 'pending' });
    response.json(transfers.get(order.id));
  });

  router.get('/transfers', (_request, response) => {
    response.json([...transfers.values()]);
  });

  /** A `callbackCount` of 0 loses the callback, and 2 repeats it. */
  router.post('/transfers/:id/outcome', async ({ params, body: { state, callbackCount = 1 } }, response) => {
    const transfer = transfers.get(params.id);
    if (!transfer) throw new Error(`The bank has no transfer ${params.id}.`);
    transfer.state = state;
    const callback = signCallback({ id: transfer.id, amountPaise: transfer.amountPaise, state });
    for (let count = 0; count < callbackCount; count++) {
      await fetch(`${FUNCTIONS_URL}/receivePaymentCallback`, { method: 'POST', ...callback });
    }
    response.end();
  });
  return router;
}
