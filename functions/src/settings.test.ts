import { expect, test } from 'vitest';
import example from '../settings.example.json';
import { parseServerSettings } from './settings';

const VALID = {
  ...example,
  hashSecret: 'h'.repeat(32),
  exchangeToken: 'e'.repeat(32),
  kannel: { ...example.kannel, password: 'p' },
};

test('the example is refused until its secrets are filled in', () => {
  expect(() => parseServerSettings(example)).toThrow(
    'Invalid settings: hashSecret is missing; exchangeToken is missing; kannel.password is missing.',
  );
});

test('the payment gateway is optional', () => {
  expect(parseServerSettings(VALID).payments).toBeNull();
});

test('a misspelt setting is refused', () => {
  expect(() => parseServerSettings({ ...VALID, payment: {} })).toThrow('payment is not a setting');
});

test('an invalid secret is named but not printed', () => {
  expect(() => parseServerSettings({ ...VALID, hashSecret: 'too-short' })).toThrow(
    /^Invalid settings: hashSecret is invalid \(expected min_length >=32\)\.$/,
  );
});
