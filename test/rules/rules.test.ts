import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { listContainingCells } from '@tipahiya/domain/cells';
import { getIndiaDay, shiftDay } from '@tipahiya/domain/periods';
import { COLLECTION_NAMES } from '@tipahiya/functions/database';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, describe, test } from 'vitest';
import { HOST, PORTS } from '../../dev/addresses';

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { host: HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

const CLIENTS = {
  owner: environment.authenticatedContext('owner', { sessionId: 2 }).firestore(),
  'another driver': environment.authenticatedContext('other', { sessionId: 2 }).firestore(),
  rider: environment.authenticatedContext('rider').firestore(),
  nobody: environment.unauthenticatedContext().firestore(),
};
const { owner } = CLIENTS;

const POSITION = { lat: 26.5, lng: 80.9, heading: 90, cells: listContainingCells({ lat: 26.5, lng: 80.9 }) };
const DRIVER = { name: 'Test Driver', status: 'approved', sessionId: 2, deletionRequestedAt: null };
const COSTS = { rentPaise: 30_000, chargingPaise: 5000 };
const getToday = () => getIndiaDay(Date.now());
const createCosts = (day, costs = COSTS) => ({ changedDay: day, byDay: { [day]: costs } });

/** Every collection holds a document `owner`, which by default names both the driver and the rider. */
function createDocument(name) {
  if (name === 'drivers') return DRIVER;
  if (name === 'presence')
    return {
      ...POSITION,
      driverId: 'owner',
      online: false,
      activeTripId: null,
      updatedAt: serverTimestamp(),
    };
  if (name === 'runningCosts') return createCosts(getToday());
  return { driverId: 'owner', riderId: 'rider', verified: true, state: 'open', offeredTo: ['owner'] };
}

function createChange(name) {
  if (name === 'drivers') return { name: 'नया नाम' };
  if (name === 'presence') return { ...POSITION, online: true, updatedAt: serverTimestamp() };
  if (name === 'runningCosts') return createCosts(getToday(), { ...COSTS, rentPaise: 0 });
  return { state: 'accepted' };
}

const runAsServer = operation =>
  environment.withSecurityRulesDisabled(context => operation(context.firestore()));
const seedDocument = (name, overrides = {}) =>
  runAsServer(db => setDoc(doc(db, name, 'owner'), { ...createDocument(name), ...overrides }));

function queryOwnersRecords(db, name, clientName) {
  if (clientName === 'rider') return query(collection(db, name), where('riderId', '==', 'rider'));
  if (name !== 'rideRequests') return query(collection(db, name), where('driverId', '==', 'owner'));
  return query(
    collection(db, name),
    where('verified', '==', true),
    where('state', '==', 'open'),
    where('offeredTo', 'array-contains', 'owner'),
  );
}

const OPERATIONS = {
  get: (db, name) => getDoc(doc(db, name, 'owner')),
  query: (db, name, clientName) => getDocs(queryOwnersRecords(db, name, clientName)),
  'list all': (db, name) => getDocs(collection(db, name)),
  update: (db, name) => updateDoc(doc(db, name, 'owner'), createChange(name)),
  delete: (db, name) => deleteDoc(doc(db, name, 'owner')),
  async create(db, name) {
    await runAsServer(server => deleteDoc(doc(server, name, 'owner')));
    await setDoc(doc(db, name, 'owner'), createDocument(name));
  },
};

const READS = ['get', 'query'];
/** Everything that is not listed must be denied. */
const ALLOWED = {
  drivers: { owner: ['get', 'update'] },
  presence: { owner: ['get', 'update'] },
  runningCosts: { owner: ['get', 'create', 'update'] },
  wallets: { owner: ['get'] },
  rideRequests: { owner: READS, rider: READS },
  rideViews: { rider: READS },
  trips: { owner: READS },
  walletEntries: { owner: READS },
  dailyTotals: { owner: READS },
};

await runAsServer(db => setDoc(doc(db, 'drivers', 'other'), DRIVER));
beforeEach(() => seedDocument('drivers'));

describe.each(COLLECTION_NAMES)('%s', name => {
  beforeEach(() => seedDocument(name));
  for (const [clientName, db] of Object.entries(CLIENTS)) {
    for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
      const isAllowed = ALLOWED[name]?.[clientName]?.includes(operationName);
      test(`${clientName} ${isAllowed ? 'may' : 'may not'} ${operationName}`, () =>
        (isAllowed ? assertSucceeds : assertFails)(runOperation(db, name, clientName)));
    }
  }
});

describe('a driver’s own record', () => {
  const updateDriver = change => updateDoc(doc(owner, 'drivers', 'owner'), change);

  test.each([
    'status',
    'rating',
    'vehicleReg',
    'payoutWallet',
    'licencePhotoId',
    'phone',
    'sessionId',
    'deletionRequestedAt',
  ])('refuses a change of %s', field => assertFails(updateDriver({ [field]: 'changed' })));

  test.each(['', '   ', 'x'.repeat(101), 'a\u001b[2Jb', 7])('refuses the name %j', name =>
    assertFails(updateDriver({ name })),
  );

  test('accepts a name of 100 Devanagari letters', () =>
    assertSucceeds(updateDriver({ name: 'क'.repeat(100) })));
});

describe('presence', () => {
  const updatePresence = (change = {}) =>
    updateDoc(doc(owner, 'presence', 'owner'), { ...createChange('presence'), ...change });
  beforeEach(() => seedDocument('presence'));

  test.each([
    { status: 'pending_review' },
    { status: 'suspended' },
    { sessionId: 3 },
    { deletionRequestedAt: new Date(0) },
  ])('cannot go online when the driver has %j', async overrides => {
    await seedDocument('drivers', overrides);
    await assertFails(updatePresence());
  });

  test('stays online for a suspended driver who is on a trip', async () => {
    await seedDocument('drivers', { status: 'suspended' });
    await seedDocument('presence', { activeTripId: 'trip' });
    await assertSucceeds(updatePresence());
  });

  test('can go offline with no trip', () => assertSucceeds(updatePresence({ online: false })));

  test('cannot go offline during a trip', async () => {
    await seedDocument('presence', { online: true, activeTripId: 'trip' });
    await assertFails(updatePresence({ online: false }));
  });

  test.each([
    { lat: 91 },
    { lng: -181 },
    { lat: '26.5' },
    { heading: 361 },
    { online: 'yes' },
    { cells: Array(8).fill('26:a') },
    { cells: ['x'.repeat(200)] },
    { updatedAt: new Date('2099-01-01') },
    { activeTripId: 'trip' },
    { driverId: 'other' },
    { extra: true },
  ])('refuses %j', change => assertFails(updatePresence(change)));
});

test.each([{ verified: false }, { state: 'accepted' }, { offeredTo: ['other'] }])(
  'a driver cannot read a request with %j',
  async overrides => {
    await seedDocument('rideRequests', overrides);
    await assertFails(getDoc(doc(owner, 'rideRequests', 'owner')));
  },
);

describe('running costs', () => {
  const yesterday = shiftDay(getToday(), -1);
  const saveCosts = (change, options = { merge: true }) =>
    setDoc(doc(owner, 'runningCosts', 'owner'), change, options);
  beforeEach(() => seedDocument('runningCosts', createCosts(yesterday)));

  test('can be set for today', () => assertSucceeds(saveCosts(createCosts(getToday()))));

  test('cannot be changed for a past day', () =>
    assertFails(saveCosts(createCosts(yesterday, { ...COSTS, rentPaise: 1 }))));

  test('cannot drop a past day', () => assertFails(saveCosts(createCosts(getToday()), {})));

  test.each([{ rentPaise: -1 }, { rentPaise: 0.5 }, { balancePaise: 1 }])('refuse %j', change =>
    assertFails(saveCosts(createCosts(getToday(), { ...COSTS, ...change }))),
  );
});
