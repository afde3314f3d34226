import { movePoint } from '@tipahiya/domain/geometry';
import { expect } from 'vitest';
import { createRandom } from '../../dev/seed/random';
import { simulateDrive } from '../../dev/town/simulateDrive';
import { selectTripStage } from '../../src/modules/trip/tripState';
import { listCollidingCodes, PICKUP } from '../support/journeys';
import { createFaultyPhone, FAULT_RATES } from './faultyPhone';

const MAX_STEPS = 5000;

function drawScenario(random) {
  const corner = movePoint(PICKUP, { east: random.drawInteger(300, 1200), north: 0 });
  const path = [PICKUP, corner, movePoint(corner, { east: 0, north: random.drawInteger(300, 1200) })];
  const drawNoise = () => random.drawInteger(-4000, 4000) / 1000;
  return {
    ending: random.drawItem([
      'cash',
      'cash',
      'cash',
      'online_paid',
      'online_paid',
      'online_then_cash',
      'unpaid',
      'cancel',
    ]),
    mistypesCode: random.drawBoolean(0.2),
    fixes: simulateDrive(path, 0).map(({ time: _time, ...fix }) => ({
      ...fix,
      ...movePoint(fix, { east: drawNoise(), north: drawNoise() }),
    })),
  };
}

/** Acts as a driver who does whatever the screen asks next, until the trip is over and sent. */
async function driveScenario({ ending, mistypesCode, fixes }, phone, server) {
  const remainingFixes = [...fixes];
  const codes = mistypesCode ? [listCollidingCodes(server.startCode)[0]] : [];
  const shownFares = new Set();
  const receiveSnapshot = async trips => trips.receiveServerTrip(await server.readTrip());

  async function awaitOnlinePayment(trips) {
    await trips.sendNow();
    const { state, paymentState } = await server.readTrip();
    if (state === 'completed' && paymentState === 'pending') await server.confirmPayment();
    await receiveSnapshot(trips);
  }

  function chooseOperation() {
    const state = phone.getState();
    const stage = selectTripStage(state);
    if (!state.trip) return receiveSnapshot;
    if (stage === 'pickup') return trips => trips.markArrived();
    if (stage === 'start')
      return trips =>
        ending === 'cancel' ? trips.cancelTrip('other') : trips.startTrip(codes.shift() ?? server.startCode);
    if (stage === 'driving' && remainingFixes.length > 0)
      return trips => trips.recordFixes([{ time: phone.getFixTime(), ...remainingFixes.shift() }]);
    if (stage === 'driving') return trips => trips.endTrip();
    if (stage === null) return state.hasUnsentWork ? trips => trips.sendNow() : null;

    shownFares.add(state.trip.farePaise);
    if (state.trip.paymentState !== 'pending') return trips => trips.dismissTrip();
    if (ending === 'online_paid') return awaitOnlinePayment;
    return trips => (ending === 'unpaid' ? trips.reportUnpaid() : trips.collectCash());
  }

  for (let stepCount = 0, operation = chooseOperation(); operation; operation = chooseOperation()) {
    if (++stepCount > MAX_STEPS)
      throw new Error(`The trip is stuck at stage ${selectTripStage(phone.getState())}.`);
    await phone.runStep(operation);
  }
  await phone.deliverDelayedRequests();

  const { state, paymentState, distanceKm, farePaise, flags } = await server.readTrip();
  const ledger = (await server.readEntries()).map(({ type, amountPaise }) => ({ type, amountPaise }));
  const serverFixes = (await server.readCommands()).flatMap(({ action }) => action.fixes ?? []);
  return {
    booked: { state, paymentState, distanceKm, farePaise, flags, ledger },
    shownFares: [...shownFares],
    serverFixes,
  };
}

async function checkSeed(seed, createServer) {
  const random = createRandom(seed);
  const scenario = drawScenario(random);
  const runScenario = async (fixes, rates) => {
    const server = await createServer(scenario.ending.startsWith('online') ? 'online' : 'cash');
    const phone = await createFaultyPhone(server, random, rates);
    return { phone, ...(await driveScenario({ ...scenario, fixes }, phone, server)) };
  };

  const faulty = await runScenario(scenario.fixes, FAULT_RATES);
  const faultFree = await runScenario(faulty.phone.savedFixes, {});

  expect(faulty.booked, 'what the server booked').toEqual(faultFree.booked);
  expect(faulty.booked.ledger, 'the ledger').toHaveLength(
    ['cancel', 'unpaid'].includes(scenario.ending) ? 0 : 1,
  );
  expect(faulty.shownFares, 'the fares that the phone showed').toEqual(
    scenario.ending === 'cancel' ? [] : [faulty.booked.farePaise],
  );
  expect(faulty.serverFixes.map(fix => fix.lat).join(), 'the track').toBe(
    faulty.phone.savedFixes.map(fix => fix.lat).join(),
  );
  expect(faulty.phone.listOutboxKeys(), 'the outbox').toEqual([]);
  return faulty.phone.faultCounts;
}

/** Checks seeds 1 to `seedCount`, or only `FAULT_SEED` when that is set. Resolves to the faults that struck. */
export async function checkSeeds(seedCount, createServer) {
  const seeds = process.env.FAULT_SEED
    ? [Number(process.env.FAULT_SEED)]
    : Array.from({ length: seedCount }, (_, index) => index + 1);
  const totals = Object.fromEntries(Object.keys(FAULT_RATES).map(name => [name, 0]));
  for (const seed of seeds) {
    const faultCounts = await checkSeed(seed, createServer).catch(error => {
      error.message = `FAULT_SEED=${seed}: ${error.message}`;
      throw error;
    });
    for (const [name, count] of Object.entries(faultCounts)) totals[name] += count;
  }
  if (seeds.length > 1) expect(Object.values(totals), 'every kind of fault struck').not.toContain(0);
  return totals;
}
