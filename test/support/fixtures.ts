import { test as base, expect } from '@playwright/test';
import { createInProcessServer } from '../../dev/server/inProcessServer';
import { DriverApp } from './DriverApp';
import { removeAllListeners } from './emulatorListeners';
import { createTestDriver } from './identities';

export { expect };

/** Lets a number ask for a new code at once, and keeps all tests under the one caller's limit. */
export function clearRateLimits(server) {
  return server.firestore.recursiveDelete(server.db.rateLimits);
}

/** Keeps earlier tests' drivers and requests out of this test's dispatch. */
async function resetTown({ db }) {
  const online = await db.presence.where('online', '==', true).get();
  const open = await db.rideRequests.where('state', '==', 'open').get();
  await Promise.all([
    ...online.docs.map(({ ref }) => ref.update({ online: false })),
    ...open.docs.map(({ ref }) => ref.update({ state: 'expired', offeredTo: [] })),
  ]);
}

export const test = base.extend({
  language: ['en', { option: true }],
  server: [createInProcessServer(), { scope: 'worker' }],

  app: async ({ page, server, language }, provide) => {
    await removeAllListeners(server);
    await Promise.all([resetTown(server), clearRateLimits(server)]);
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(new DriverApp(page, language));
    expect(pageErrors).toEqual([]);
  },

  /** A second phone, in a browser of its own. */
  otherApp: async ({ playwright, launchOptions, viewport, language, locale }, provide) => {
    const browser = await playwright.chromium.launch(launchOptions);
    await provide(new DriverApp(await browser.newPage({ viewport, locale }), language));
    await browser.close();
  },

  /** Approved and signed in on `app`. */
  driver: async ({ app, server }, provide) => {
    const driver = await createTestDriver(server);
    await app.signIn(driver.phone);
    await provide(driver);
  },

  /** `app`, signed in as `driver`. */
  signedInApp: async ({ app, driver: _driver }, provide) => provide(app),

  /** `app`, online as `driver`. */
  onlineApp: async ({ signedInApp }, provide) => {
    await signedInApp.goOnline();
    await provide(signedInApp);
  },
});
