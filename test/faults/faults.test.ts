import { test } from 'vitest';
import { createAdminClients } from '../../dev/server/adminClients';
import { connectUser } from '../support/backend';
import { createTestDriver } from '../support/identities';
import { createTestServer } from '../support/testServer';
import { checkSeeds } from './simulation';
import { createEmulatorTripServer, createMemoryTripServer } from './tripServers';

test('10,000 faulty trips book what their fault-free runs book', async () => {
  console.table(await checkSeeds(10_000, createMemoryTripServer));
});

test('100 faulty trips against the real functions book what their fault-free runs book', async () => {
  const server = createTestServer({ ...createAdminClients(), clock: Date });
  const driver = await createTestDriver(server);
  const client = await connectUser(server, driver);
  console.table(
    await checkSeeds(100, paymentMethod =>
      createEmulatorTripServer({ server, driver, client }, paymentMethod),
    ),
  );
  await client.close();
});
