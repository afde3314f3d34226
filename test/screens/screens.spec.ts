import { LANGUAGES } from '@tipahiya/domain/language';
import { HOUR_MS, MINUTE_MS } from '@tipahiya/domain/time';
import { reviewDriver } from '@tipahiya/functions/profile/review';
import { createRandom } from '../../dev/seed/random';
import { PLACES } from '../../dev/town/town';
import { bookTestTrip, creditWallet, decideTransfer, readLatestSms, sendRide } from '../support/backend';
import { expect, test as base } from '../support/fixtures';
import { generatePhone } from '../support/identities';
import { listCollidingCodes, mistypeCode, offsetFromStand, ROAD_TO_DROP } from '../support/journeys';
import { captureScreen } from './captureScreen';
import { findLayoutFaults, scaleText } from './layoutChecks';

const test = base.extend({
  /** Waits for `visibleText`, then captures the screen. */
  capture: ({ app, language }, provide) =>
    provide(async (name, visibleText) => {
      await expect(app.findText(visibleText)).toBeVisible();
      await captureScreen(app.findText(visibleText), language, name);
    }),
});

async function tourJoining({ app, server, capture }) {
  const { signIn, profile, refusals, inputProblems, home, common } = app.text;
  const phone = generatePhone();
  await app.open();
  await capture('sign-in', signIn.title);
  await app.requestCode(phone);
  const { code } = await readLatestSms(phone);
  await app.findField(signIn.code).fill(mistypeCode(code));
  await capture('sign-in-wrong-code', refusals.code_incorrect[0]);
  await app.findField(signIn.code).fill(code);
  await capture('profile', profile.setupTitle);
  await app.tap(profile.submit);
  await capture('profile-errors', inputProblems.name_empty);
  await app.fillProfile({ vehicleReg: 'NN/2024/77' });
  await capture('profile-filled', profile.submit);
  await app.tap(profile.submit);
  await capture('profile-unusual-plate', profile.unusualTitle);
  await app.tap(profile.unusualConfirm);
  await capture('home-pending', home.pendingBody);
  const { uid } = await server.auth.getUserByPhoneNumber(phone);
  await reviewDriver(server, uid, 'send_back', 'The photo is blurred.');
  await capture('home-sent-back', home.sentBack);
  await app.tap(home.correctProfile);
  await capture('edit-vehicle', profile.editTitle);
  await app.tap(common.back);
  await reviewDriver(server, uid, 'suspend', 'The licence has expired.');
  await capture('home-suspended', refusals.suspended[0]);
  await server.db.drivers.doc(uid).update({ sessionId: Date.now() });
  await capture('session-replaced', signIn.replaced);
}

async function tourCashRide({ signedInApp: app, server, capture }) {
  const { home, access, range, offer, trip, safety, payment, refusals, common } = app.text;
  await capture('home-offline', home.statuses.offline.title);
  await app.setDevice({ locationProblem: 'background_denied', isBatteryRestricted: true });
  await app.findSwitch().click();
  await capture('location-explanation', access.explainTitle);
  await app.tap(access.explainConfirm);
  await capture('home-location-needed', access.needed);
  await app.setDevice({ locationProblem: null });
  await app.findSwitch().click();
  await capture('home-battery-saver', home.statuses.online.title);
  await app.tap(common.notNow);
  await app.tap(range.title);
  await app.findField(range.field).fill('3');
  await capture('battery-range', range.body);
  await app.tap(common.save);

  const ride = await sendRide(server);
  await server.db.rideRequests.doc(ride.id).set({ offerExpiresAt: Date.now() + MINUTE_MS }, { merge: true });
  await capture('offer-beyond-range', offer.title);
  await app.acceptOffer();
  await capture('pickup', trip.arrivedHint);
  await app.tap(trip.cancel);
  await capture('cancel', trip.cancelTitle);
  await app.tap(trip.keepTrip);
  await app.arriveAtPickup();
  await capture('start', trip.askCode);
  await app.enterStartCode(mistypeCode(await ride.readStartCode()));
  await capture('start-wrong-code', refusals.wrong_start_code[0]);
  await app.enterStartCode(await ride.readStartCode());
  await app.findButton(trip.endTrip).waitFor();
  await app.drivePath([offsetFromStand(1850)]);
  await capture('in-trip', trip.fareSoFar);
  await app.tap(trip.endTrip);
  await capture('end-early', trip.endEarlyTitle);
  await app.setDevice({ isGpsSignalLost: true });
  await app.relaunch();
  await app.tap(trip.endTrip);
  await capture('end-unmeasured', trip.unmeasuredTitle);
  await app.tap(trip.waitForGps);
  await app.setDevice({ isGpsSignalLost: false });
  await app.tap(safety.title);
  await capture('safety', safety.sharePosition);
  await app.tap(safety.report);
  await capture('report-problem', safety.topic);
  await app.tap(common.back);
  await app.drivePath(ROAD_TO_DROP.slice(1));
  await app.tap(trip.endTrip);
  await capture('complete-cash', payment.collectCash);
  await app.tap(payment.states.unpaid);
  await capture('report-unpaid', payment.unpaidTitle);
}

async function tourDeadZoneRide({ onlineApp: app, server, capture }) {
  const { offer, guidance, trip, payment, tripNotices, common } = app.text;
  await app.page.route('**/refreshTripRoute', route =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL', message: 'INTERNAL' } } }),
  );
  const cancelled = await sendRide(server);
  await server.db.rideRequests
    .doc(cancelled.id)
    .set({ offerExpiresAt: Date.now() + MINUTE_MS }, { merge: true });
  await capture('offer', offer.title);
  await app.acceptOffer();
  await capture('pickup-direction-only', guidance.directionOnly);
  await cancelled.cancel();
  await capture('rider-cancelled', tripNotices.rider_cancelled.title);
  await app.tap(common.ok);

  const ride = await sendRide(server, { paymentMethod: 'online' });
  await app.acceptOffer();
  await app.setDevice({ isNetworkCut: true });
  await app.arriveAtPickup();
  await app.enterStartCode(listCollidingCodes(await ride.readStartCode())[0]);
  await capture('in-trip-offline', trip.codeUnconfirmed);
  await app.setDevice({ isNetworkCut: false });
  await capture('start-code-refused', trip.codeRefused);
  await app.enterStartCode(await ride.readStartCode());
  await app.driveAndEnd();
  await capture('complete-pending', payment.states.pending);
  await decideTransfer(`charge-${ride.id}`, 'failed');
  await capture('complete-failed', payment.states.failed);
  await decideTransfer(`charge-${ride.id}`, 'succeeded');
  await capture('complete-paid', payment.states.paid);
}

async function bookFortnight(server, driver) {
  const random = createRandom(3);
  const places = Object.values(PLACES);
  for (
    let endedAt = Date.now() - 330 * HOUR_MS;
    endedAt < Date.now();
    endedAt += random.drawInteger(20, 300) * MINUTE_MS
  ) {
    const pickup = random.drawItem(places);
    const drop = random.drawItem(places.filter(place => place !== pickup));
    await bookTestTrip(server, driver, {
      pickup,
      drop,
      endedAt,
      paymentMethod: random.drawItem(['cash', 'online']),
      isNoShow: random.drawBoolean(0.1),
    });
  }
}

async function tourMoney({ app, driver, server, capture }) {
  const { home, earnings, wallet, history, refusals, common, dates } = app.text;
  await app.findSwitch().waitFor();
  await app.setDevice({ isNetworkCut: true });
  await app.tap(history.title);
  await capture('history-load-failed', common.loadFailed);
  await app.setDevice({ isNetworkCut: false });
  await capture('history-empty', history.empty);
  await app.tap(common.back);
  await app.tap(wallet.title);
  await capture('wallet-empty', wallet.empty);
  await bookTestTrip(server, driver);
  await capture('wallet-due', wallet.commissionDueHint);
  await app.tap(common.back);

  await bookFortnight(server, driver);
  await app.goOnline();
  await capture('home', home.today);
  await app.tap(earnings.title);
  for (const [kind, name] of Object.entries(earnings.periods)) {
    await app.page.getByRole('tab', { name }).click();
    await capture(`earnings-${kind}`, earnings.net);
  }
  await app.tapRow(earnings.costsTitle);
  await app.findField(earnings.rent).fill('200');
  await capture('daily-costs', earnings.costsBody);
  await app.tap(common.save);
  await capture('earnings-take-home', earnings.takeHome);
  await app.tap(wallet.withdraw);
  await app.findField(wallet.amount).fill('80');
  await app.tap(wallet.withdraw);
  await capture('withdraw-refused', refusals.below_minimum[0]);
  await app.findField(wallet.amount).fill('500');
  await app.tap(wallet.withdraw);
  await app.tap(common.ok);
  await app.tap(common.back);
  await app.tap(wallet.title);
  await capture('wallet', wallet.entryTypes.withdrawal);
  await app.tap(common.back);
  await app.tap(history.title);
  await capture('history', dates.today);
  await app.page.getByRole('button', { name: 'Post Office' }).click();
  await capture('trip-detail', history.detailTitle);
}

async function tourAccount({ app, driver, server, capture }) {
  const { account, deletion, privacy, common } = app.text;
  await creditWallet(server, driver, 8000);
  await app.tap(account.title);
  await capture('account', account.payoutAccount);
  await app.tapRow(account.payoutAccount);
  await capture('payout-account', account.currentWallet);
  await app.tap(common.back);
  await app.tap(account.privacy);
  await capture('privacy', privacy.collected.title);
  await app.tap(common.back);
  await capture('account-preferences', account.voice);
  await app.tap(account.deletion);
  await capture('deletion', deletion.erasedTitle);
  await app.tap(deletion.payOutAndDelete('₹80'));
  await capture('deletion-confirm', deletion.confirmTitle);
}

async function tourFailures({ app, driver, capture }) {
  const { account, common } = app.text;
  await app.findSwitch().waitFor();
  await app.setDevice({ isNetworkCut: true });

  async function relaunchWithProfile(state) {
    const item = [`driver:${driver.id}:profile`, JSON.stringify({ state, version: 1 })];
    await app.page.evaluate(([key, value]) => localStorage.setItem(key, value), item);
    await app.relaunch();
  }

  await relaunchWithProfile({ isLoaded: false, driver: null });
  await capture('profile-load-failed', common.loadFailed);
  // A driver record without a phone number makes Account throw while rendering.
  await relaunchWithProfile({ isLoaded: true, driver: { status: 'approved' } });
  await app.tap(account.title);
  await capture('crash', common.crashed);
}

test('the layout check notices text that does not fit', async ({ app }) => {
  await app.open();
  await app.findButton('Send code').waitFor();
  await app.page.evaluate(scaleText, 4);
  expect(await app.page.evaluate(findLayoutFaults)).toContain('"English" breaks across lines');
});

for (const language of LANGUAGES) {
  test.describe(`in ${language}, nothing overflows or fails axe`, () => {
    test.use({ language, locale: `${language}-IN` });
    test('while joining', tourJoining);
    test('on a cash ride', tourCashRide);
    test('on an online ride through a dead zone', tourDeadZoneRide);
    test('in Earnings, Wallet and History', tourMoney);
    test('in Account', tourAccount);
    test('after a failed load or a crash', tourFailures);
  });
}
