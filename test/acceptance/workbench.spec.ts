import { DriverApp } from '../support/DriverApp';
import { expect, test } from '../support/fixtures';
import { createTestDriver } from '../support/identities';

test.use({ viewport: { width: 1280, height: 800 } });

test('the dev panel alone takes a newcomer from sign-in to a paid ride', async ({ app: panel, server }) => {
  const driver = await createTestDriver(server, { isApproved: false });
  await panel.page.goto('/');
  const phone = new DriverApp(panel.page.frameLocator('iframe'));

  await phone.requestCode(driver.phone);
  await panel.page.getByText(`SMS code for ${driver.phone}`).waitFor();
  await phone.findField('SMS code').fill(await panel.page.getByLabel('SMS code').textContent());
  await phone.findText('Awaiting approval').waitFor();
  await panel.page.getByText(`Signed in: ${driver.phone}`).waitFor();
  await panel.tap('Approve the driver');
  await phone.findText('Awaiting approval').waitFor({ state: 'hidden' });
  await phone.goOnline();
  await panel.page.getByLabel('Speed').selectOption('60');
  await panel.tap('Send online ride');
  await phone.acceptOffer();
  await panel.tap('Drive to pickup');
  await expect(panel.findButton('Stop')).toBeDisabled();
  await phone.tap('Arrived');
  await phone.enterStartCode(await panel.page.getByLabel('Start code').textContent());
  await phone.findButton('End trip').waitFor();
  await panel.tap('Drive to drop');
  await expect(panel.findButton('Stop')).toBeDisabled();
  await phone.tap('End trip');
  await panel.page.getByText('Online fare of ₹38').getByRole('button', { name: 'Pay' }).last().click();
  await phone.tap('Done');

  await expect(phone.findValue('Today’s earnings', '₹34.20')).toBeVisible();
});
