import { isRefusal, Refusal } from '@tipahiya/domain/refusal';
import { MINUTE_MS } from '@tipahiya/domain/time';
import { createParkedFix } from '../../dev/town/simulateDrive';
import { loadTripService } from '../../src/modules/trip/tripService';
import { PICKUP } from '../support/journeys';
import { createMemoryStorage } from './memoryStorage';

export const FAULT_RATES = {
  lostRequest: 0.2,
  lostReply: 0.2,
  repeat: 0.2,
  kill: 0.015,
  failedWrite: 0.04,
  clockJump: 0.01,
  deadZone: 0.03,
};
const EXPECTED_REFUSALS = ['storage_failed', 'wrong_start_code', 'wrong_state'];

/** The app's real trip service, on storage, a network and a clock that fail as `random` decides. */
export async function createFaultyPhone(server, random, rates) {
  const rows = new Map();
  const savedFixes = [];
  const faultCounts = {};
  const delayedRequests = [];
  let wallTime = Date.now();
  let isInDeadZone = false;
  let running;

  function drawFault(name) {
    const strikes = name in rates && random.drawBoolean(rates[name]);
    if (strikes) faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    return strikes;
  }

  async function launchApp() {
    const app = { isAlive: true };
    app.death = new Promise(resolve => (app.announceDeath = resolve));

    /** Shuffles concurrent work, and never returns once the app has been killed. */
    async function reachKillPoint() {
      for (let count = random.drawInteger(0, 6); count > 0; count--) await null;
      if (app.isAlive && drawFault('kill')) {
        app.isAlive = false;
        app.announceDeath();
      }
      if (!app.isAlive) await new Promise(() => {});
    }

    async function interceptWrite(write, value) {
      await reachKillPoint();
      if (drawFault('failedWrite')) throw new Error('database or disk is full');
      write();
      const newestFix = JSON.parse(value)?.command?.action.fixes?.at(-1);
      if (newestFix) savedFixes.push(newestFix);
      await reachKillPoint();
    }

    async function submitCommands(input) {
      await reachKillPoint();
      if (isInDeadZone || drawFault('lostRequest')) throw new Refusal('no_connection');
      if (drawFault('repeat')) delayedRequests.push(input);
      const reply = await server.submitCommands(input);
      if (delayedRequests.length > 0 && random.drawBoolean(0.5))
        await server.submitCommands(delayedRequests.shift());
      await reachKillPoint();
      if (drawFault('lostReply')) throw new Refusal('no_connection');
      return reply;
    }

    app.trips = await loadTripService({
      driverId: 'driver',
      sessionId: 1,
      storage: createMemoryStorage(rows, interceptWrite),
      // Uncorrected, as after a change made while the app was dead.
      clock: { now: () => wallTime },
      position: { getRecentFix: () => createParkedFix(PICKUP, 0), fetchFixIfStale: async () => null },
      crashReporter: { reportError() {} },
      isConnected: () => !isInDeadZone,
      submitCommands,
    });
    running = app;
  }

  await launchApp();
  const launchTime = wallTime;

  return {
    faultCounts,
    savedFixes,
    getState: () => running.trips.store.getState(),
    getFixTime: () => wallTime - launchTime,
    listOutboxKeys: () => [...rows.keys()].filter(key => key.startsWith('outbox:')),
    deliverDelayedRequests: async () => {
      for (const input of delayedRequests.splice(0)) await server.submitCommands(input);
    },

    /** Lets two seconds pass, runs `operation`, and relaunches the app if it was killed meanwhile. */
    async runStep(operation) {
      wallTime += 2000;
      if (drawFault('clockJump')) wallTime += random.drawItem([-10, 10]) * MINUTE_MS;
      if (drawFault('deadZone')) isInDeadZone = !isInDeadZone;
      const { trips, death } = running;
      void trips.sendIfDue();
      await Promise.race([operation(trips), death]).catch(error => {
        if (!isRefusal(error, ...EXPECTED_REFUSALS)) throw error;
      });
      if (!running.isAlive) await launchApp();
    },
  };
}
