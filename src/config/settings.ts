import { parseSettings } from '@tipahiya/domain/settings';
import * as v from 'valibot';

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const appSettingsSchema = v.object({
  FIREBASE_API_KEY: textSchema,
  FIREBASE_PROJECT_ID: v.pipe(textSchema, v.regex(/^[a-z][a-z0-9-]+$/)),
  FIREBASE_APP_ID: textSchema,
  BUGSNAG_API_KEY: v.pipe(textSchema, v.regex(/^[0-9a-f]{32}$/i)),
});

export type AppSettings = v.InferOutput<typeof appSettingsSchema>;

export function parseAppSettings(input: unknown): AppSettings {
  return parseSettings(appSettingsSchema, input);
}
