import { DEV_SECRETS } from '../../dev/secrets';
import {
  bookTestTrip,
  creditWallet,
  decideTransfer,
  listDriverRecords,
  readBalance,
  readLatestSms,
  readRecord,
  sendRide,
} from '../support/backend';
import { expect, test } from '../support/fixtures';

async function enterWithdrawal(app, amount) {
  await app.tap('Withdraw');
  await app.findField('Amount (₹)').fill(amount);
}

async function decidePayout(server, driver, state) {
  const transfers = await listDriverRecords(server.db.transfers, driver);
  await decideTransfer(transfers.find(transfer => transfer.state === 'pending').id, state);
}

const readPhoneStorage = app => app.page.evaluate(() => JSON.stringify(localStorage));

test('check 10: a withdrawal of ₹80 is refused for the ₹100 minimum', async ({ app, driver, server }) => {
  await creditWallet(server, driver, 8000);
  await app.tap('Earnings');
  await expect(app.findValue('Wallet balance', '₹80')).toBeVisible();

  await enterWithdrawal(app, '80');
  await app.tap('Withdraw');

  await expect(app.findText('Minimum withdrawal is ₹100')).toBeVisible();
  await expect(app.findField('Amount (₹)')).toHaveValue('80');
  expect(await readBalance(server, driver)).toBe(8000);
});

for (const [state, entryState, balance] of [
  ['succeeded', 'Done', '₹250'],
  ['failed', 'Failed, money returned', '₹1,500'],
]) {
  test(`a withdrawal that has ${state} updates the statement and balance`, async ({
    app,
    driver,
    server,
  }) => {
    await creditWallet(server, driver, 150_000);
    await app.tap('Wallet');
    await enterWithdrawal(app, '₹1,250');
    await app.tap('Withdraw');
    await app.tap('OK');
    const entry = app.findText('Withdrawal').locator('..');
    await expect(entry).toContainText('On its way');

    await decidePayout(server, driver, state);

    await expect(entry).toContainText(entryState);
    await expect(app.findValue('Wallet balance', balance)).toBeVisible();
  });
}

test('a double tap makes one withdrawal', async ({ app, driver, server }) => {
  await creditWallet(server, driver, 50_000);
  await app.tap('Wallet');
  await enterWithdrawal(app, '100');

  await app.findButton('Withdraw').dblclick();

  await expect(app.findText('₹400')).toBeVisible();
  expect(await listDriverRecords(server.db.transfers, driver)).toHaveLength(1);
});

test('retrying a withdrawal whose reply was lost pays once', async ({ app, driver, server }) => {
  await creditWallet(server, driver, 50_000);
  await app.tap('Wallet');
  await enterWithdrawal(app, '100');
  await app.page.route('**/requestWithdrawal', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.tap('Withdraw');
  await expect(app.findText('We could not confirm this withdrawal')).toBeVisible();
  await expect(app.findText('Offline – reconnecting')).toBeHidden();

  await app.tap('Withdraw');

  await expect(app.findText('₹100 is on its way')).toBeVisible();
  expect(await readBalance(server, driver)).toBe(40_000);
});

test('a negative balance shows as commission due', async ({ app, driver, server }) => {
  await bookTestTrip(server, driver);
  await app.tap('Wallet');
  await expect(app.findValue('Commission due', '₹4.40')).toBeVisible();
});

test('a statement entry opens the trip that caused it', async ({ app, driver, server }) => {
  await bookTestTrip(server, driver);
  await app.tap('Wallet');
  await app.tapRow('Commission on cash trip');
  await expect(app.findValue('Fare', '₹44')).toBeVisible();
});

test('the payout account changes with a fresh code', async ({ app, driver }) => {
  await app.tap('Account');
  await app.tapRow('Payout account');
  await app.findField('New wallet number').fill('+91 98765-43210');
  await app.tap('Send code');
  await app.findField('SMS code').waitFor();

  await app.findField('SMS code').fill((await readLatestSms(driver.phone)).code);

  await expect(app.findButton('Payout account +91 98765 43210')).toBeVisible();
});

test('the driver can change their name', async ({ signedInApp: app }) => {
  await app.tap('Account');
  await app.tapRow('Name');
  await app.findField('Full name').fill('টেস্ট চালক');
  await app.tap('Save');
  await expect(app.findButton('Name টেস্ট চালক')).toBeVisible();
});

test('the chosen theme outlasts a relaunch', async ({ signedInApp: app }) => {
  await app.tap('Account');
  await app.page.getByRole('radio', { name: 'Dark' }).click();
  await app.relaunch();
  await expect(app.findText('You are offline')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('signing out goes offline and clears the phone', async ({ onlineApp: app, driver, server }) => {
  await app.tap('Account');
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.findField('Mobile number')).toBeVisible();
  expect(await readRecord(server.db.presence, driver.id)).toMatchObject({ online: false });
  await expect.poll(() => readPhoneStorage(app)).not.toContain(driver.id);
});

test('the phone keeps no rider details after a trip', async ({ onlineApp: app, server }) => {
  await app.startRide(await sendRide(server));
  expect(await readPhoneStorage(app)).toContain(DEV_SECRETS.maskedPhone);
  await app.driveAndEnd();
  await app.tap('Cash collected');

  await app.tap('History');

  await expect.poll(() => readPhoneStorage(app)).toContain('pageParams');
  expect(await readPhoneStorage(app)).not.toContain(DEV_SECRETS.maskedPhone);
});

test('a driver holding ₹80 gets it, and is then signed out with the deletion recorded', async ({
  app,
  driver,
  server,
}) => {
  await creditWallet(server, driver, 8000);
  await app.tap('Account');
  await app.tap('Request data deletion');
  await expect(app.findText('You still have money in your wallet')).toBeVisible();
  await app.tap('Withdraw ₹80 and delete');
  await app.tap('Yes, delete');
  await expect(app.findText('Your money is on its way')).toBeVisible();
  expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({ deletionRequestedAt: null });

  await decidePayout(server, driver, 'succeeded');

  await expect(app.findText('Your data is being deleted')).toBeVisible();
  expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({
    deletionRequestedAt: expect.any(Number),
  });
});

test('a failed closing payout keeps the account and says so', async ({ app, driver, server }) => {
  await creditWallet(server, driver, 8000);
  await app.tap('Account');
  await app.tap('Request data deletion');
  await app.tap('Withdraw ₹80 and delete');
  await app.tap('Yes, delete');
  await app.findText('Your money is on its way').waitFor();

  await decidePayout(server, driver, 'failed');

  await expect(app.findText('The payment failed')).toBeVisible();
  await expect(app.findButton('Withdraw ₹80 and delete')).toBeEnabled();
});
