import { test } from 'vitest';
import { createInProcessServer } from '../../dev/server/inProcessServer';
import { connectUser } from '../support/backend';
import { createTestDriver } from '../support/identities';
import { checkSeeds } from './simulation';
import { createEmulatorTripServer, createMemoryTripServer } from './tripServers';

test('10,000 faulty trips book what their fault-free runs book', async () => {
  console.table(await checkSeeds(10_000, createMemoryTripServer));
});

test('100 faulty trips against the real functions book what their fault-free runs book', async () => {
  const server = createInProcessServer();
  const driver = await createTestDriver(server);
  const client = await connectUser(server, driver);
  console.table(
    await checkSeeds(100, paymentMethod =>
      createEmulatorTripServer({ server, driver, client }, paymentMethod),
    ),
  );
  await client.close();
});
