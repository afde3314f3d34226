// The emulators' ports are also set in firebase.dev.json.

/** The `demo-` prefix tells Firebase's tools that no real project exists. */
export const PROJECT_ID = 'demo-tipahiya';
export const HOST = '127.0.0.1';
export const PORTS = { app: 8081, control: 8082, auth: 9099, firestore: 8080, functions: 5001 };

export const APP_URL = `http://${HOST}:${PORTS.app}`;
export const CONTROL_URL = `http://${HOST}:${PORTS.control}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/asia-south1`;

export const FIREBASE_OPTIONS = { apiKey: 'dev-api-key', projectId: PROJECT_ID, appId: 'dev-app' };
