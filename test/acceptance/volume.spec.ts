import { rewriteAll } from '@tipahiya/functions/privacy/rewriteAll';
import { removeAllListeners } from '../support/emulatorListeners';
import { expect, test } from '../support/fixtures';
import { createTestDriver } from '../support/identities';
import { DROP } from '../support/journeys';
import { countDocumentReads, seedTripVolume } from '../support/tripVolume';

let driver;
test.beforeEach(async ({ server }) => {
  driver = await createTestDriver(server);
});
// Left in the emulator, these trips would slow the tests that follow.
test.afterEach(async ({ server }) => {
  await removeAllListeners(server);
  await rewriteAll(server.db.trips.where('driverId', '==', driver.id), (batch, ref) => batch.delete(ref));
});

for (const tripCount of [10, 10_000]) {
  test(`Home, Earnings and History each read at most 60 documents with ${tripCount} trips`, async ({
    app,
    server,
  }) => {
    test.slow();
    await seedTripVolume(server, driver, tripCount);
    await app.page.addInitScript(countDocumentReads);
    let previousTotal = 0;
    async function expectFewReads(screenName) {
      await app.page.waitForTimeout(2000);
      const total = await app.page.evaluate(() => window.getDocumentReadCount());
      expect(total - previousTotal, screenName).toBeGreaterThan(0);
      expect(total - previousTotal, screenName).toBeLessThanOrEqual(60);
      previousTotal = total;
    }

    await app.signIn(driver.phone);
    await app.findText(/^\d+ trips?$/).waitFor();
    await expectFewReads('Home');

    await app.tap('History');
    await app.findText(DROP.address).waitFor();
    await expectFewReads('History');

    await app.relaunch();
    previousTotal = 0;
    await app.tap('Earnings');
    await app.page.getByRole('tab', { name: 'Month' }).click();
    await app.findText('Total fares').waitFor();
    await expectFewReads('Earnings');
  });
}
