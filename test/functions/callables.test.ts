import { CALLABLE_SCHEMAS } from '@tipahiya/domain/api';
import { test } from 'vitest';
import { createTestServer, expectRefusal } from '../support/testServer';

const server = createTestServer();
const NAMES = Object.keys(CALLABLE_SCHEMAS);
const SIGNED_IN_NAMES = NAMES.filter(
  name => !['getServerTime', 'sendSignInCode', 'verifySignInCode'].includes(name),
);
const DRIVER_NAMES = SIGNED_IN_NAMES.filter(
  name => !['requestRide', 'cancelRide', 'rateRide'].includes(name),
);
const RIDER = { id: 'rider', phone: '+919876543210' };

test.each(NAMES)('%s refuses malformed input', name =>
  expectRefusal(server.callAs({ ...RIDER, sessionId: 1 }, name, 'not an object'), 'invalid_input'),
);

test.each(SIGNED_IN_NAMES)('%s refuses a caller who is not signed in', name =>
  expectRefusal(server.callAs(null, name, {}), 'not_signed_in'),
);

test.each(DRIVER_NAMES)('%s refuses a rider’s token', name =>
  expectRefusal(server.callAs(RIDER, name, {}), 'not_signed_in'),
);

test('a refusal of input names the field', () =>
  expectRefusal(server.callAs(RIDER, 'cancelRide', { requestId: '../drivers/someone' }), 'invalid_input', {
    field: 'requestId',
  }));
