import { isStandardRegistration } from '@tipahiya/domain/input';
import { formatRupees } from '@tipahiya/domain/money';
import { requireRecord } from '@tipahiya/functions/database';
import { deleteDriver } from '@tipahiya/functions/privacy/deletion';
import { listPendingDrivers, reviewDriver, type PendingDriver } from '@tipahiya/functions/profile/review';
import type { Command } from 'commander';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { createNoteOption, resolveUserId } from '../arguments';
import { formatTime, type CommandEnvironment } from '../environment';

function listWarnings({ vehicleReg, reviewNote, earlierAccounts }: PendingDriver): string[] {
  const warnings = isStandardRegistration(vehicleReg) ? [] : ['unusual registration'];
  if (reviewNote !== null) warnings.push('sent back, not yet corrected');
  for (const { duesPaise, wasSuspended } of earlierAccounts) {
    if (duesPaise > 0) warnings.push(`earlier account owed ${formatRupees(duesPaise)}`);
    if (wasSuspended) warnings.push('earlier account was suspended');
  }
  return warnings;
}

export function addDriverCommands(
  program: Command,
  { connect, print, printTable }: CommandEnvironment,
): void {
  async function applyDecision(
    driver: string,
    decision: Parameters<typeof reviewDriver>[2],
    note: string | null,
  ): Promise<void> {
    const context = connect();
    await reviewDriver(context, await resolveUserId(context, driver), decision, note);
    print('Done.');
  }

  program.commandsGroup('Drivers (<driver> is an id or a phone number):');
  program
    .command('pending')
    .description('list drivers awaiting approval')
    .action(async () => {
      const rows = (await listPendingDrivers(connect())).map(driver => ({
        id: driver.id,
        name: driver.name,
        phone: driver.phone,
        registration: driver.vehicleReg,
        since: formatTime(driver.createdAt),
        warnings: listWarnings(driver).join('; '),
      }));
      printTable(rows, 'No driver awaits approval.');
    });
  program
    .command('licence <driver> <file>')
    .description('save the licence photo to a new JPEG file')
    .action(async (driver: string, file: string) => {
      const context = connect();
      const { jpeg } = requireRecord(
        await context.db.licencePhotos.doc(await resolveUserId(context, driver)).get(),
      );
      await writeFile(file, jpeg, { flag: 'wx', mode: 0o600 });
      print(`Saved ${file}.`);
    });
  program
    .command('approve <driver>')
    .description('approve a driver, or lift a suspension')
    .action(driver => applyDecision(driver, 'approve', null));
  program
    .command('send-back <driver>')
    .description('ask a driver to correct their profile')
    .addOption(createNoteOption('what to correct; the driver sees it'))
    .action((driver, { note }) => applyDecision(driver, 'send_back', note));
  program
    .command('suspend <driver>')
    .description('stop a driver taking rides')
    .addOption(createNoteOption('the reason; the driver sees it'))
    .action((driver, { note }) => applyDecision(driver, 'suspend', note));
  program
    .command('delete <driver>')
    .description('act on a deletion request: erase the driver now')
    .option('--closing-payout', 'pay out a remaining balance first')
    .action(async (driver: string, { closingPayout }) => {
      const context = connect();
      const state = await deleteDriver(
        context,
        await resolveUserId(context, driver),
        closingPayout ? randomUUID() : null,
      );
      print(state === 'accepted' ? 'Erased.' : 'The closing payout is pending. Erasure follows its payment.');
    });
}
