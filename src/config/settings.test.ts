import { expect, test } from 'vitest';
import { parseAppSettings } from './settings';

test('every missing or invalid setting is named', () => {
  const settings = { FIREBASE_PROJECT_ID: 'tipahiya', FIREBASE_APP_ID: '', BUGSNAG_API_KEY: 'short' };
  expect(() => parseAppSettings(settings)).toThrow(
    /FIREBASE_API_KEY is missing; FIREBASE_APP_ID is missing; BUGSNAG_API_KEY is invalid/,
  );
});
