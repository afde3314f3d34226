import { CALLABLE_SCHEMAS } from '@tipahiya/domain/api';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { FUNCTIONS_URL, PROJECT_ID } from '../addresses';
import { startControlServer } from '../server/controlServer';
import { assertPrerequisites } from './prerequisites';
import { startProcess } from './processes';

export async function startBackend(): Promise<void> {
  assertPrerequisites();
  await bundleFunctions('dev/functions/index.cts', 'dev/functions/dist', '20');
  await startControlServer();
  const options = [
    '--config',
    'firebase.dev.json',
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  await startProcess('emulators', ['firebase', 'emulators:start', ...options], /All emulators ready/);
}

/** The emulator starts a process at each function's first request, which would eat into an offer. */
export async function warmFunctions(): Promise<void> {
  const names = [...Object.keys(CALLABLE_SCHEMAS), 'receivePaymentCallback', 'handleOfferDeadline'];
  const limit = pLimit(availableParallelism());
  await Promise.all(names.map(name => limit(() => fetch(`${FUNCTIONS_URL}/${name}`, { method: 'OPTIONS' }))));
}
