import { execa, type ResultPromise } from 'execa';
import { createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { OFFLINE_ENVIRONMENT } from '../../scripts/offlineEnvironment';

const LOG_DIRECTORY = '.dev';
const LOG_TAIL_LENGTH = 1500;
const running: ResultPromise[] = [];

/** Starts a long-running process, logging to a file, and resolves once its output matches `readyPattern`. */
export async function startProcess(name: string, command: string[], readyPattern: RegExp): Promise<void> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  const [file, ...args] = command;
  // Detached, so that Ctrl-C reaches it once, from here: a second signal makes the CLI abandon its children.
  const child = execa(file, args, {
    env: OFFLINE_ENVIRONMENT,
    preferLocal: true,
    detached: true,
    reject: false,
    all: true,
    buffer: false,
  });
  running.push(child);
  child.all.pipe(createWriteStream(logPath));

  for (;;) {
    await sleep(200);
    const log = readFileSync(logPath, 'utf8');
    if (readyPattern.test(log)) return;
    if (child.exitCode !== null)
      throw new Error(`${name} did not start. End of ${logPath}:\n${log.slice(-LOG_TAIL_LENGTH)}`);
  }
}

async function stopProcesses(): Promise<void> {
  running.forEach(child => child.kill('SIGINT'));
  await Promise.all(running);
}

/** Runs `main`, and stops every started process when it ends, fails or is interrupted. */
export async function runAndCleanUp(main: () => Promise<number>): Promise<never> {
  const interruption = new Promise<number>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const exitCode = await Promise.race([main(), interruption]).catch(error => {
    console.error(error.message);
    return 1;
  });
  await stopProcesses();
  process.exit(exitCode);
}
