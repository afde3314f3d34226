import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../../scripts/offlineEnvironment';

// Serves dev/phone to a dev client. With --export it only checks that the entry bundles.

const hostFlag = process.env.EXPO_PUBLIC_EMULATOR_HOST ? '--lan' : '--localhost';
const args = process.argv.includes('--export')
  ? ['export', 'dev/phone', '--platform', 'android']
  : ['start', 'dev/phone', '--dev-client', hostFlag, '--port', '8083'];

await execa('expo', args, { preferLocal: true, stdio: 'inherit', env: OFFLINE_ENVIRONMENT });
