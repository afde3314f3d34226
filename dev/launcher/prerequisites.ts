import which from 'which';

const PROGRAMS = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
};

export function assertPrerequisites(): void {
  const missing = Object.entries(PROGRAMS).filter(([command]) => !which.sync(command, { nothrow: true }));
  if (missing.length === 0) return;
  throw new Error(
    missing.map(([command, name]) => `"${command}" is not on PATH. Install ${name}.`).join('\n'),
  );
}

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const candidates = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // Firestore's browser client fetches an image from Google when it is offline.
  return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] };
}
