import { Refusal, type RefusalReason } from '@tipahiya/domain/refusal';
import { parseServerSettings } from '@tipahiya/functions/settings';
import { Command, CommanderError } from 'commander';
import { readFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { addDriverCommands } from './commands/drivers';
import { addMoneyCommands } from './commands/money';
import { addTripCommands } from './commands/trips';
import { connectOperator } from './connect';
import type { CommandEnvironment } from './environment';

type Output = Pick<Console, 'log' | 'error' | 'table'>;

const REFUSAL_MESSAGES: Partial<Record<RefusalReason, string>> = {
  not_found: 'No such record exists.',
  account_closed: 'The driver has requested deletion.',
  trip_in_progress: 'The driver has a current trip.',
  transfer_pending: 'The driver has a pending payment or payout.',
  balance_remaining: 'The driver’s balance is above ₹0. Pass --closing-payout to pay it out.',
};

function createProgram(output: Output): Command {
  const program = new Command('operator')
    .description('Approves drivers and settles disputes. Every change is written to the audit log.')
    .option('--project <id>', 'the Firebase project, reached with your Application Default Credentials')
    .option('--emulators', 'use the local emulators')
    .option('--operator <name>', 'your name in the audit log', userInfo().username)
    .configureOutput({ writeOut: output.log, writeErr: output.error })
    .exitOverride();
  const environment: CommandEnvironment = {
    connect: () => connectOperator(program.opts()),
    print: output.log,
    printTable: (rows, emptyMessage) => (rows.length > 0 ? output.table(rows) : output.log(emptyMessage)),
  };
  addDriverCommands(program, environment);
  addTripCommands(program, environment);
  addMoneyCommands(program, environment);

  program.commandsGroup('Deployment:');
  program
    .command('check-settings <file>')
    .description('validate a SERVER_SETTINGS file')
    .action(async (file: string) => {
      const { payments } = parseServerSettings(JSON.parse(await readFile(file, 'utf8')));
      output.log(
        payments ? 'The settings are valid.' : 'The settings are valid. The service will be cash-only.',
      );
    });
  return program;
}

/** Resolves to the exit code. */
export async function runOperatorCommand(args: string[], output: Output): Promise<number> {
  try {
    await createProgram(output).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has printed its own errors already.
    if (error instanceof CommanderError && error.name === 'CommanderError') return error.exitCode;
    const explanation = error instanceof Refusal ? REFUSAL_MESSAGES[error.reason] : undefined;
    output.error(`error: ${explanation ?? (error as Error).message}`);
    return 1;
  }
}
