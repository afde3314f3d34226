import { measureDistance, type Point } from '@tipahiya/domain/geometry';
import { advanceRouteTracker, createRouteTracker, readRouteProgress } from '@tipahiya/domain/routeTracker';
import { createValhallaRouter } from '@tipahiya/functions/gateways/valhalla';
import type { Router } from '@tipahiya/functions/ports';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createRandom, FIX_INTERVAL_SECONDS, simulateDrive } from './support/driveSimulation';
import { CHANDIGARH_CENTER, createScenario, type Scenario } from './support/scenarios';
import { startValhalla } from './support/valhallaServer';

const ROUTE_COUNT = 200;
/** A turn closer than this to the previous one can be passed between two fixes. */
const MIN_TURN_SPACING_METERS = 60;

function measurePath(path: Point[]) {
  return path.slice(1).reduce((sum, point, index) => sum + measureDistance(path[index], point), 0);
}

function getPercentile(values: number[], percent: number) {
  return values.toSorted((a, b) => a - b)[Math.ceil((values.length * percent) / 100) - 1];
}

function formatDistribution(values: number[]) {
  return [50, 95, 100].map(percent => `p${percent} ${getPercentile(values, percent).toFixed(1)}`).join(', ');
}

/** Returns each fix of a drive along `drivenPath`, with the progress that the phone shows after it. */
function trackDrive({ route, seed }: Scenario, drivenPath: Point[], correlationSeconds: number) {
  let tracker = createRouteTracker(route);
  return simulateDrive(drivenPath, createRandom(ROUTE_COUNT + seed), correlationSeconds).map(fix => {
    tracker = advanceRouteTracker(tracker, fix);
    const { nextTurn, remainingMeters, isOffRoute } = readRouteProgress(tracker);
    return { fix, turnPointIndex: nextTurn?.pointIndex ?? -1, remainingMeters, isOffRoute };
  });
}

type Drive = ReturnType<typeof trackDrive>;

/**
 * Returns the longest time for which the vehicle stayed 50 m off the route before the tracker
 * reported it. Counting from the last fix within 50 m never understates the delay.
 */
function measureDetectionDelay({ isOffPath }: Scenario, drive: Drive) {
  let offPathSeconds = 0;
  let maxOffPathSeconds = 0;
  for (const { fix, isOffRoute } of drive) {
    offPathSeconds = isOffPath(fix.truePosition) ? offPathSeconds + FIX_INTERVAL_SECONDS : 0;
    maxOffPathSeconds = Math.max(maxOffPathSeconds, offPathSeconds);
    if (offPathSeconds > 0 && isOffRoute) return maxOffPathSeconds;
  }
  return Infinity;
}

const osmFile = process.env.OSM_FILE ?? '';
if (!osmFile) console.warn('Skipped the routing tests: OSM_FILE is not set.');

describe.runIf(osmFile)('routes over real streets', () => {
  const scenarios: Scenario[] = [];
  let valhalla: Awaited<ReturnType<typeof startValhalla>>;
  let router: Router;

  beforeAll(async () => {
    valhalla = await startValhalla(osmFile);
    router = createValhallaRouter({ url: valhalla.url, timeoutMs: 30_000 });
    for (let seed = 0; seed < ROUTE_COUNT; seed++) scenarios.push(await createScenario(router, seed));
  });

  afterAll(() => valhalla?.stop());

  it('rejects a destination outside the map', async () => {
    await expect(router.findRoute(CHANDIGARH_CENTER, { lat: 28.6, lng: 77.2 }, null)).rejects.toThrow(
      'HTTP 400',
    );
  });

  it('returns only an arrival when the origin is the destination', async () => {
    const route = await router.findRoute(CHANDIGARH_CENTER, CHANDIGARH_CENTER, null);
    expect(route).toMatchObject({ distanceMeters: 0, turns: [{ maneuver: 'arrive' }] });
  });

  it('reports the length of the polyline as the distance', () => {
    const mismatches = scenarios.filter(
      ({ route, path }) =>
        Math.abs(measurePath(path) - route.distanceMeters) > 5 + route.distanceMeters * 0.01,
    );
    console.info(
      `Route length, m: ${formatDistribution(scenarios.map(({ route }) => route.distanceMeters))}`,
    );
    expect(mismatches.map(({ seed }) => seed)).toEqual([]);
  });

  it('estimates time at e-rickshaw speed', () => {
    const speedsKmh = scenarios.map(({ route }) => (route.distanceMeters / route.durationSeconds) * 3.6);
    console.info(`Estimated speed, km/h: ${formatDistribution(speedsKmh)}`);
    expect(Math.round(Math.max(...speedsKmh))).toBeLessThanOrEqual(25);
    expect(getPercentile(speedsKmh, 50)).toBeGreaterThan(15);
  });

  describe.each([0, 30])('driven with 10 m of noise, correlated over %i s', correlationSeconds => {
    /** Indexed by seed. */
    let drives: Drive[];

    beforeAll(() => {
      drives = scenarios.map(scenario => trackDrive(scenario, scenario.path, correlationSeconds));
    });

    function findSeeds(predicate: (drive: Drive, scenario: Scenario) => boolean) {
      return scenarios.filter(scenario => predicate(drives[scenario.seed], scenario)).map(({ seed }) => seed);
    }

    it('shows turns in driving order', () => {
      const unorderedSeeds = findSeeds(drive =>
        drive.slice(1).some((step, index) => step.turnPointIndex < drive[index].turnPointIndex),
      );
      expect(unorderedSeeds).toEqual([]);
    });

    it('shows every turn that is at least 60 m after the previous one', () => {
      const incompleteSeeds = findSeeds((drive, { route, path }) => {
        const shownPointIndexes = new Set(drive.map(step => step.turnPointIndex));
        return route.turns.some(({ pointIndex }, index) => {
          const approach = path.slice(route.turns[index - 1]?.pointIndex ?? 0, pointIndex + 1);
          return measurePath(approach) >= MIN_TURN_SPACING_METERS && !shownPointIndexes.has(pointIndex);
        });
      });
      expect(incompleteSeeds).toEqual([]);
    });

    it('shows the distance left within 30 m for 95% of fixes', () => {
      const errorsMeters = scenarios.flatMap(({ seed, path }) => {
        const pathMeters = measurePath(path);
        return drives[seed].map(step => Math.abs(pathMeters - step.fix.drivenMeters - step.remainingMeters));
      });
      console.info(`Error of the distance left, m: ${formatDistribution(errorsMeters)}`);
      expect(getPercentile(errorsMeters, 95)).toBeLessThan(30);
    });

    it('reroutes falsely in under 2% of drives', () => {
      const reroutedSeeds = findSeeds(drive => drive.some(step => step.isOffRoute));
      console.info(`False reroutes: ${reroutedSeeds.length} of ${drives.length} drives`);
      expect(reroutedSeeds.length / drives.length).toBeLessThan(0.02);
    });

    it('notices a wrong turn within 15 s of being 50 m off the route', () => {
      const delaysSeconds = scenarios.map(scenario =>
        measureDetectionDelay(scenario, trackDrive(scenario, scenario.wrongPath, correlationSeconds)),
      );
      console.info(`Wrong-turn delay, s: ${formatDistribution(delaysSeconds)}`);
      expect(Math.max(...delaysSeconds)).toBeLessThanOrEqual(15);
    });
  });
});
