import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';
import which from 'which';
import { findFreePorts } from './loopback';
import { startSmsc } from './smsc';

export const KANNEL_ACCOUNT = { username: 'tipahiya', password: 'test-password' };

const POLL_OPTIONS = { timeout: 30_000 };

function formatConfig(adminPort: number, smsboxPort: number, sendsmsPort: number, smscPort: number) {
  return `
group = core
admin-interface = 127.0.0.1
admin-port = ${adminPort}
admin-password = test-admin-password
smsbox-interface = 127.0.0.1
smsbox-port = ${smsboxPort}

group = smsc
smsc = smpp
smsc-id = carrier
host = 127.0.0.1
port = ${smscPort}
smsc-username = test
smsc-password = test
system-type = ""

group = smpp-tlv
name = dlt_entity_id
tag = 0x1400
type = octetstring
length = 30

group = smpp-tlv
name = dlt_template_id
tag = 0x1401
type = octetstring
length = 30

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${sendsmsPort}

group = sendsms-user
username = ${KANNEL_ACCOUNT.username}
password = ${KANNEL_ACCOUNT.password}
max-messages = 3
concatenation = true
`;
}

async function startDaemon(name: string, configFile: string) {
  // Debian installs Kannel in /usr/sbin, which only root has on its PATH.
  const executable = await which(name, { path: `${process.env.PATH}:/usr/sbin` });
  const subprocess = execa(executable, [configFile], { reject: false, stdio: 'ignore' });
  onTestFinished(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });
}

/** Runs bearerbox, smsbox and an SMSC on loopback until the current test finishes. */
export async function startKannel() {
  const smsc = await startSmsc();
  onTestFinished(smsc.stop);
  const configDirectory = await mkdtemp(join(tmpdir(), 'kannel-'));
  onTestFinished(() => rm(configDirectory, { recursive: true }));

  const [adminPort, smsboxPort, sendsmsPort] = await findFreePorts(3);
  const configFile = join(configDirectory, 'kannel.conf');
  await writeFile(configFile, formatConfig(adminPort, smsboxPort, sendsmsPort, smsc.port));

  async function fetchStatus() {
    const response = await fetch(`http://127.0.0.1:${adminPort}/status.txt`);
    return response.text();
  }

  async function waitForStatus(pattern: RegExp) {
    await expect.poll(fetchStatus, POLL_OPTIONS).toMatch(pattern);
  }

  async function disconnectSmsc() {
    smsc.stop();
    await waitForStatus(/SMPP.*\(re-connecting/);
  }

  await startDaemon('bearerbox', configFile);
  await waitForStatus(/SMPP.*\(online/);
  await startDaemon('smsbox', configFile);
  await waitForStatus(/smsbox:.*on-line/);

  return { url: `http://127.0.0.1:${sendsmsPort}`, receivedParts: smsc.parts, disconnectSmsc };
}
