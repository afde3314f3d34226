import { runOperatorCommand } from './program';

process.exitCode = await runOperatorCommand(process.argv.slice(2), console);
