import { parseSettings } from '@tipahiya/domain/settings';
import * as v from 'valibot';

const textSchema = v.pipe(v.string(), v.nonEmpty());
const urlSchema = v.pipe(v.string(), v.url());
const secretSchema = v.pipe(v.string(), v.minLength(32));
const templateIdsSchema = v.object({ en: textSchema, hi: textSchema, bn: textSchema });

// Strict, so that a misspelt `payments` is refused and does not silently mean cash-only.
const serverSettingsSchema = v.strictObject({
  hashSecret: secretSchema,
  exchangeToken: secretSchema,
  maskedPhone: v.pipe(v.string(), v.regex(/^\+\d{8,15}$/)),
  kannel: v.strictObject({
    url: urlSchema,
    username: textSchema,
    password: textSchema,
    sender: textSchema,
    dltEntityId: textSchema,
    dltTemplateIds: v.object({ sign_in: templateIdsSchema, payout_change: templateIdsSchema }),
  }),
  valhalla: v.strictObject({ url: urlSchema }),
  payments: v.nullish(v.strictObject({ url: urlSchema, apiKey: textSchema, webhookSecret: secretSchema })),
});

export type ServerSettings = v.InferOutput<typeof serverSettingsSchema>;

export function parseServerSettings(input: unknown): ServerSettings {
  return parseSettings(serverSettingsSchema, input);
}
