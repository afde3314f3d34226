import { amountSchema } from '@tipahiya/domain/input';
import { formatRupees } from '@tipahiya/domain/money';
import { reconcileWallets, recordAdjustment } from '@tipahiya/functions/wallet/ledger';
import { listOpenTransfers, settleTransferManually } from '@tipahiya/functions/wallet/transfers';
import { Argument, type Command } from 'commander';
import { createArgumentParser, createNoteOption, parseId, resolveUserId } from '../arguments';
import { formatTime, type CommandEnvironment } from '../environment';

const parseAmount = createArgumentParser(
  amountSchema,
  'rupees from 0.01 to 10,00,000, with at most two decimals',
);

export function addMoneyCommands(program: Command, { connect, print, printTable }: CommandEnvironment): void {
  program.commandsGroup('Money:');
  program
    .command('transfers')
    .description('list pending payouts, charges and refunds, and failed refunds')
    .action(async () => {
      const rows = (await listOpenTransfers(connect())).map(
        ({ id, kind, state, amountPaise, account, createdAt }) => ({
          id,
          kind,
          state,
          amount: formatRupees(amountPaise),
          account,
          since: formatTime(createdAt),
        }),
      );
      printTable(rows, 'No transfer is pending.');
    });
  program
    .command('settle')
    .argument('<transfer>', 'transfer id', parseId)
    .description('record that a transfer was paid')
    .addOption(createNoteOption('the payment’s reference'))
    .action((id, { note }) =>
      settleTransferManually(connect(), id, 'succeeded', note).then(() => print('Settled.')),
    );
  program
    .command('fail')
    .argument('<transfer>', 'transfer id', parseId)
    .description('record that a transfer failed; a payout returns to the wallet')
    .addOption(createNoteOption('the reason'))
    .action((id, { note }) =>
      settleTransferManually(connect(), id, 'failed', note).then(() => print('Marked as failed.')),
    );
  program
    .command('adjust <driver>')
    .addArgument(
      new Argument('<direction>', 'a repayment of commission is a credit').choices(['credit', 'debit']),
    )
    .argument('<rupees>', 'the amount', parseAmount)
    .description('credit or debit a wallet')
    .requiredOption('--reference <id>', 'a receipt number; each is recorded once for a driver')
    .addOption(createNoteOption('the reason; the driver sees it'))
    .action(async (driver: string, direction: string, paise: number, { reference, note }) => {
      const context = connect();
      const amountPaise = direction === 'credit' ? paise : -paise;
      await recordAdjustment(context, {
        driverId: await resolveUserId(context, driver),
        amountPaise,
        reference,
        note,
      });
      print(`Recorded ${formatRupees(amountPaise)}.`);
    });
  program
    .command('reconcile')
    .description('compare every balance with its ledger; fails on a difference')
    .action(async () => {
      const results = await reconcileWallets(connect());
      const rows = results
        .filter(({ balancePaise, ledgerPaise }) => balancePaise !== ledgerPaise)
        .map(({ driverId, balancePaise, ledgerPaise }) => ({
          driverId,
          balance: formatRupees(balancePaise),
          ledger: formatRupees(ledgerPaise),
        }));
      printTable(rows, `All ${results.length} balances equal their ledgers.`);
      if (rows.length > 0)
        throw new Error(`${rows.length} of ${results.length} balances differ from their ledgers.`);
    });
}
