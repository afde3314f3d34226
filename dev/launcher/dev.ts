import { APP_URL, PORTS } from '../addresses';
import { seedEmulators } from '../seed/seed';
import { TEST_LOGINS } from '../seed/testLogins';
import { startBackend, warmFunctions } from './backend';
import { assertPrerequisites } from './prerequisites';
import { runAndCleanUp, startProcess } from './processes';

/** Requests the bundle once, so that the first page load does not wait for Metro. */
async function serveApp(): Promise<void> {
  const command = ['expo', 'start', 'dev/browser', '--localhost', '--port', String(PORTS.app)];
  await startProcess('expo', command, /Waiting on/);
  const html = await (await fetch(APP_URL)).text();
  await (await fetch(`${APP_URL}${html.match(/<script src="([^"]+)"/)?.[1]}`)).arrayBuffer();
}

await runAndCleanUp(async () => {
  assertPrerequisites();
  console.log('Starting the emulators and building the app. This takes about a minute; logs are in .dev/.');
  await Promise.all([serveApp(), startBackend().then(() => Promise.all([seedEmulators(), warmFunctions()]))]);

  console.log(`\nTipahiya is running at ${APP_URL}\n\nTest logins (the panel shows the SMS code):`);
  for (const { phone, description } of Object.values(TEST_LOGINS))
    console.log(`  ${phone.slice(3)}  ${description}`);
  console.log('  Any other mobile number starts as a new driver.\n\nPress Ctrl-C to stop.');
  return new Promise<never>(() => {});
});
