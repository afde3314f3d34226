import { readFileSync } from 'node:fs';
import { HOST, PORTS, PROJECT_ID } from '../../dev/addresses';

const RULES_URL = `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
const DENY_ALL_RULES =
  "rules_version = '2'; service cloud.firestore { match /{path=**} { allow read: if false; } }";
const LISTENED_COLLECTIONS = ['drivers', 'wallets', 'trips', 'rideRequests'];

async function loadRules(content) {
  const body = JSON.stringify({ rules: { files: [{ content }] } });
  const response = await fetch(RULES_URL, { method: 'PUT', body });
  if (!response.ok) throw new Error(`PUT ${RULES_URL} returned ${response.status}: ${await response.text()}`);
}

/**
 * The emulator keeps a closed page's listeners and evaluates them at every write, so each test would slow
 * the next. It does remove a listener that the rules deny, at the next write to its collection.
 */
export async function removeAllListeners({ firestore }) {
  await loadRules(DENY_ALL_RULES);
  try {
    for (const name of LISTENED_COLLECTIONS) {
      const reference = await firestore.collection(name).add({});
      await reference.delete();
    }
  } finally {
    await loadRules(readFileSync('firestore.rules', 'utf8'));
  }
}
