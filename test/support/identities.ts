import { randomInt } from 'node:crypto';

export function generatePhone() {
  return `+918${String(randomInt(1e9)).padStart(9, '0')}`;
}

export function createTestDriver(server, overrides = {}) {
  return server.createDriver({
    phone: generatePhone(),
    name: 'Test Driver',
    vehicleReg: 'DL1ER1234',
    isApproved: true,
    ...overrides,
  });
}
