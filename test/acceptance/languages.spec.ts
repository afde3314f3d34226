import { COLUMN_STREETS, ROW_STREETS } from '../../dev/town/town';
import { CATALOGUES } from '../../src/shared/i18n/catalogues';
import { readLatestSms, sendRide } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { createTestDriver } from '../support/identities';
import { DROP, mistypeCode, PICKUP } from '../support/journeys';

/** Place names are data, and each language is named in its own script. */
const ALLOWED_LATIN = new RegExp(
  [PICKUP.address, DROP.address, ...COLUMN_STREETS, ...ROW_STREETS, 'English'].join('|'),
  'g',
);

/** Runs in the page: collects every text and label that is ever rendered. */
function recordInterfaceText() {
  window.seenTexts = new Set();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('body :not(script, noscript, style)')) {
      if (element.childElementCount === 0) window.seenTexts.add(element.textContent);
      window.seenTexts.add(element.getAttribute('aria-label') ?? '');
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

for (const language of ['hi', 'bn']) {
  test.describe(`on a phone set to ${language}`, () => {
    test.use({ language, locale: `${language}-IN` });

    test('a whole ride shows, says and sends no English', async ({ app, server }) => {
      const { text } = app;
      await app.page.addInitScript(recordInterfaceText);
      const driver = await createTestDriver(server);
      await app.signIn(driver.phone);
      await app.goOnline();
      const ride = await sendRide(server, { riderName: 'सवारी' });
      await app.acceptOffer();
      await app.arriveAtPickup();
      await app.enterStartCode(mistypeCode(await ride.readStartCode()));
      await app.findText(text.refusals.wrong_start_code[0]).waitFor();
      await app.enterStartCode(await ride.readStartCode());
      await app.driveAndEnd();
      await app.tap(text.payment.cashCollected);
      await app.tap(text.earnings.title);
      await app.findValue(text.earnings.net, '₹39.60').waitFor();
      await app.page.getByRole('tab', { name: text.earnings.periods.month }).click();
      await app.tap(text.common.back);
      await app.tap(text.history.title);
      await app.tapRow(DROP.address);
      await app.findText(text.history.detailTitle).waitFor();

      const texts = [
        ...(await app.page.evaluate(() => [...window.seenTexts])),
        ...(await app.readOutputs('speech')),
        ...(await app.readOutputs('notification')),
        (await readLatestSms(driver.phone)).text,
      ];
      expect(texts).toContain(text.payment.title);
      expect(texts.filter(each => /[a-z]/i.test(each.replace(ALLOWED_LATIN, '')))).toEqual([]);
    });
  });
}

test('the language can be switched on Sign-in', async ({ app }) => {
  await app.open();
  await app.page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(app.findButton(CATALOGUES.hi.signIn.sendCode)).toBeVisible();
});

test('the language chosen in Account outlasts a relaunch', async ({ signedInApp: app }) => {
  await app.tap('Account');
  await app.page.getByRole('radio', { name: 'বাংলা' }).click();
  await app.relaunch();
  await expect(app.findText(CATALOGUES.bn.home.today)).toBeVisible();
});
