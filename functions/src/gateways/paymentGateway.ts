import { Webhook } from 'standardwebhooks';
import * as v from 'valibot';
import type { PaymentGateway, TransferResult } from '../ports';
import { joinUrl, parseJsonBody, postRequest } from './http';

export interface PaymentGatewayOptions {
  /** The base URL, without `/transfers`. */
  url: string;
  apiKey: string;
  /** A Standard Webhooks secret: `whsec_` followed by the key in base64. */
  webhookSecret: string;
  timeoutMs?: number;
}

const GATEWAY_NAME = 'Payment gateway';
const DEFAULT_TIMEOUT_MS = 10_000;

const transferResultSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  state: v.picklist(['pending', 'succeeded', 'failed']),
  amountPaise: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

export function createPaymentGateway({
  url,
  apiKey,
  webhookSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PaymentGatewayOptions): PaymentGateway {
  const webhook = new Webhook(webhookSecret);

  return {
    async submitTransfer(order): Promise<TransferResult> {
      const body = await postRequest({
        gatewayName: GATEWAY_NAME,
        url: joinUrl(url, 'transfers'),
        headers: {
          Authorization: `Bearer ${apiKey}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': order.id,
        },
        body: JSON.stringify(order),
        timeoutMs,
      });
      const result = parseJsonBody(GATEWAY_NAME, transferResultSchema, body);
      if (result.id !== order.id || result.amountPaise !== order.amountPaise) {
        throw new Error(
          `${GATEWAY_NAME} replied with a different id or amountPaise for transfer ${order.id}`,
        );
      }
      return result;
    },

    verifyCallback(body, headers): TransferResult {
      webhook.verify(body, headers, { jsonParse: false });
      return parseJsonBody(GATEWAY_NAME, transferResultSchema, body);
    },
  };
}
