import type { Language } from '@tipahiya/domain/language';
import * as v from 'valibot';
import type { CodePurpose, SmsGateway } from '../ports';
import { joinUrl, postRequest } from './http';

export interface KannelOptions {
  /** The base URL of smsbox, without `/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  /** The sender id (header) registered under DLT. */
  sender: string;
  dltEntityId: string;
  dltTemplateIds: Record<CodePurpose, Record<Language, string>>;
  timeoutMs?: number;
}

const GATEWAY_NAME = 'Kannel';
const DEFAULT_TIMEOUT_MS = 8_000;
/** A code is useless once it has expired, so its message need not outlive it. */
const VALIDITY_MINUTES = 5;

const GSM_CODING = '0';
const UCS2_CODING = '2';
/** The part of ASCII that the GSM alphabet has: all printable characters but the backtick. */
const GSM_TEXT_PATTERN = /^[\n\x20-\x5f\x61-\x7e]*$/;

const ACCEPTED_REPLY = '0: Accepted for delivery';
const QUEUED_REPLY = '3: Queued for later delivery';
const replySchema = v.pipe(v.string(), v.trim(), v.picklist([ACCEPTED_REPLY, QUEUED_REPLY]));

export function createKannelGateway({
  url,
  username,
  password,
  sender,
  dltEntityId,
  dltTemplateIds,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: KannelOptions): SmsGateway {
  return {
    async sendMessage({ phone, text, purpose, language }): Promise<void> {
      const tlvs = new URLSearchParams({
        dlt_entity_id: dltEntityId,
        dlt_template_id: dltTemplateIds[purpose][language],
      });
      // Kannel's POST form keeps the password, number and code out of URLs, which proxies log.
      const body = await postRequest({
        gatewayName: GATEWAY_NAME,
        url: joinUrl(url, 'cgi-bin/sendsms'),
        headers: {
          'Content-Type': 'text/plain; charset=UTF-8',
          'X-Kannel-Username': username,
          'X-Kannel-Password': password,
          'X-Kannel-From': sender,
          'X-Kannel-To': phone,
          'X-Kannel-Coding': GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING,
          'X-Kannel-Validity': String(VALIDITY_MINUTES),
          'X-Kannel-Meta-Data': `?smpp?${tlvs}`,
        },
        body: text,
        timeoutMs,
      });
      const reply = v.safeParse(replySchema, body);
      if (!reply.success) throw new Error(`${GATEWAY_NAME} sent a malformed body: unknown sendsms reply`);
      if (reply.output === QUEUED_REPLY) {
        throw new Error(`${GATEWAY_NAME} only queued the message: no SMSC connection is available`);
      }
    },
  };
}
