import { reviewDriver } from '@tipahiya/functions/profile/review';
import { readLatestSms, readRecord } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { createTestDriver, generatePhone } from '../support/identities';
import { mistypeCode } from '../support/journeys';

test('check 1: approval is required to go online', async ({ app }) => {
  await app.signIn(generatePhone());
  await app.fillProfile();
  await app.tap('Send for approval');
  await expect(app.page.getByRole('alert')).toContainText('Awaiting approval');

  await app.findSwitch().click();

  await expect(app.page.getByRole('dialog')).toContainText('Awaiting approval');
  await app.tap('OK');
  await expect(app.findSwitch()).not.toBeChecked();
});

test('a wrong code shows "Code incorrect" and allows three tries', async ({ app }) => {
  const phone = generatePhone();
  await app.open();
  await app.requestCode(phone);
  const { code } = await readLatestSms(phone);

  await app.findField('SMS code').fill(mistypeCode(code));
  await expect(app.findText('Code incorrect')).toBeVisible();
  await expect(app.findText('Tries left: 2')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.findText('Tries left: 1')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.findText('No tries left. Ask for a new code.')).toBeVisible();
  await app.findField('SMS code').fill(code);

  await expect(app.findText('No tries left for this code')).toBeVisible();
});

test('signing in offline shows "No connection" and keeps the number', async ({ app, context }) => {
  await app.open();
  await app.findField('Mobile number').fill('98765 43210');
  await context.setOffline(true);

  await app.tap('Send code');

  await expect(app.findText('No connection')).toBeVisible();
  await expect(app.findField('Mobile number')).toHaveValue('98765 43210');
});

test('a nine-digit number is refused, naming the cause', async ({ app }) => {
  await app.open();
  await app.findField('Mobile number').fill('987654321');
  await app.tap('Send code');
  await expect(app.findText('A mobile number has 10 digits')).toBeVisible();
});

test('a code that is autofilled whole fills every box', async ({ app }) => {
  await app.open();
  await app.requestCode(generatePhone());

  await app.findField('SMS code').fill('१२३४५६');

  for (const [index, digit] of [...'123456'].entries()) {
    await expect(app.page.getByTestId(`otp_input_${index}`)).toHaveValue(digit);
  }
});

for (const [description, getTypedText] of [
  ['some digits', () => '00'],
  ['a refused code', mistypeCode],
]) {
  test(`a code pasted after ${description} replaces them`, async ({ app }) => {
    const phone = generatePhone();
    await app.open();
    await app.requestCode(phone);
    const { code } = await readLatestSms(phone);
    await app.findField('SMS code').pressSequentially(getTypedText(code));
    await expect(app.findButton('Confirm')).toHaveAttribute('aria-busy', 'false');

    await app.page.keyboard.insertText(code);

    await expect(app.findText('Your profile')).toBeVisible();
  });
}

test('a new code can be requested only after the wait', async ({ app }) => {
  await app.open();
  await app.requestCode(generatePhone());
  await expect(app.findButton(/^New code in 0:/)).toBeDisabled();

  await app.setDevice({ skippedMs: 30_000 });

  await expect(app.findButton('Send a new code')).toBeEnabled();
});

test('a profile typed loosely is stored in its clean form', async ({ app, server }) => {
  const phone = generatePhone();
  await app.signIn(phone);

  await app.fillProfile({ name: '  टेस्ट  चालक ', vehicleReg: 'dl-1 er 1234', wallet: '९८७६५-४३२१०' });
  await app.tap('Send for approval');

  await app.findSwitch().waitFor();
  const { uid } = await server.auth.getUserByPhoneNumber(phone);
  expect(await readRecord(server.db.drivers, uid)).toMatchObject({
    name: 'टेस्ट चालक',
    vehicleReg: 'DL1ER1234',
    payoutWallet: '+919876543210',
    status: 'pending_review',
  });
});

test('an unusual registration is accepted once the driver confirms it', async ({ app }) => {
  await app.signIn(generatePhone());
  await app.fillProfile({ vehicleReg: 'NN/2024/77' });
  await app.tap('Send for approval');
  await app.tap('Yes, it is right');
  await expect(app.findText('Awaiting approval')).toBeVisible();
});

test('a refused profile keeps what was typed', async ({ app, context }) => {
  await app.signIn(generatePhone());
  await app.fillProfile();
  await context.setOffline(true);

  await app.tap('Send for approval');

  await expect(app.findText('No connection')).toBeVisible();
  await expect(app.findField('Full name')).toHaveValue('Test Driver');
  await expect(app.page.getByRole('img', { name: 'Licence photo' })).toBeVisible();
});

test('the profile form survives the app being killed during the photo', async ({ app }) => {
  await app.signIn(generatePhone());
  await app.fillProfile();
  await app.relaunch();
  await expect(app.findField('Vehicle registration number')).toHaveValue('DL1ER1234');
});

test('a driver who is sent back can correct and resubmit', async ({ app, server }) => {
  const driver = await createTestDriver(server, { isApproved: false });
  await reviewDriver(server, driver.id, 'send_back', 'The plate does not match.');
  await app.signIn(driver.phone);
  await expect(app.findText('The plate does not match.')).toBeVisible();

  await app.tap('Correct profile');
  await app.findField('Vehicle registration number').fill('DL1ER9999');
  await app.tap('Send for approval');

  await expect(app.findSwitch()).toBeVisible();
  await expect(app.findText('Awaiting approval')).toBeVisible();
  expect(await readRecord(server.db.drivers, driver.id)).toMatchObject({
    vehicleReg: 'DL1ER9999',
    reviewNote: null,
  });
});
