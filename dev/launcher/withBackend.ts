import { execa } from 'execa';
import express, { static as serveStatic } from 'express';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { TREE_SHAKING } from '../../scripts/exportApp';
import { OFFLINE_ENVIRONMENT } from '../../scripts/offlineEnvironment';
import { HOST, PORTS } from '../addresses';
import { startBackend, warmFunctions } from './backend';
import { runAndCleanUp } from './processes';

// Usage: withBackend.ts [--browser] -- COMMAND [ARGUMENT…]

/** Tree-shaken like a release, so that the browser tests would notice code being dropped wrongly. */
async function serveBrowserBuild(): Promise<void> {
  await execa('expo', ['export', 'dev/browser', '--platform', 'web'], {
    preferLocal: true,
    env: { ...OFFLINE_ENVIRONMENT, ...TREE_SHAKING },
  });
  await once(express().use(serveStatic('dev/browser/dist')).listen(PORTS.app, HOST), 'listening');
}

const { values, positionals } = parseArgs({
  options: { browser: { type: 'boolean' } },
  allowPositionals: true,
});
const [command, ...args] = positionals;

await runAndCleanUp(async () => {
  console.log('Starting the emulators…');
  if (values.browser) await Promise.all([startBackend().then(warmFunctions), serveBrowserBuild()]);
  else await startBackend();
  const { exitCode } = await execa(command, args, { preferLocal: true, stdio: 'inherit', reject: false });
  return exitCode ?? 1;
});
