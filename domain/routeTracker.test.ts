import { describe, expect, it } from 'vitest';
import type { Fix } from './fix';
import { encodePolyline, interpolatePoint, measureDistance, movePoint } from './geometry';
import type { Maneuver, Route } from './route';
import { advanceRouteTracker, createRouteTracker, readRouteProgress } from './routeTracker';

type Coordinates = [east: number, north: number];

const METERS_PER_SECOND = 5;
const FIX_SPACING_METERS = 10;

function toPoint([east, north]: Coordinates) {
  return movePoint({ lat: 30.73, lng: 76.78 }, { east, north });
}

/** `maneuvers[i]` is made at `corners[i + 1]`. */
function createRoute(maneuvers: Maneuver[], ...corners: Coordinates[]): Route {
  const points = corners.map(toPoint);
  const distanceMeters = points
    .slice(1)
    .reduce((sum, point, index) => sum + measureDistance(points[index], point), 0);
  return {
    polyline: encodePolyline(points),
    distanceMeters,
    durationSeconds: distanceMeters / METERS_PER_SECOND,
    turns: maneuvers.map((maneuver, index) => ({
      maneuver,
      pointIndex: index + 1,
      street: '',
      exitNumber: null,
    })),
  };
}

function createFix(coordinates: Coordinates, overrides: Partial<Fix> = {}): Fix {
  const measurements = { time: 0, accuracy: 10, speed: METERS_PER_SECOND, heading: null, mocked: false };
  return { ...toPoint(coordinates), ...measurements, ...overrides };
}

function repeatFix(count: number, coordinates: Coordinates, overrides: Partial<Fix> = {}) {
  return Array.from({ length: count }, () => createFix(coordinates, overrides));
}

function createDrive(...corners: Coordinates[]) {
  return corners.slice(1).flatMap((corner, index) => {
    const [from, to] = [toPoint(corners[index]), toPoint(corner)];
    const fixCount = Math.round(measureDistance(from, to) / FIX_SPACING_METERS);
    return Array.from({ length: fixCount }, (_, step) =>
      createFix(corner, interpolatePoint(from, to, (step + 1) / fixCount)),
    );
  });
}

function trackFixes(route: Route, fixes: Fix[]) {
  return readRouteProgress(fixes.reduce(advanceRouteTracker, createRouteTracker(route)));
}

/** Matches within 5, as a polyline rounds each point to about a metre. */
function matchApproximately(expected: number) {
  return expect.closeTo(expected, -1);
}

const zigzag = createRoute(['left', 'right', 'arrive'], [0, 0], [500, 0], [500, 300], [1000, 300]);
const outAndBack = createRoute(['u_turn', 'arrive'], [0, 0], [500, 0], [0, 0]);
const dualCarriageway = createRoute(['right', 'right', 'arrive'], [0, 0], [800, 0], [800, -20], [0, -20]);

describe('progress', () => {
  it('reports the whole route before the first fix', () => {
    expect(trackFixes(zigzag, [])).toMatchObject({
      remainingMeters: zigzag.distanceMeters,
      remainingSeconds: zigzag.durationSeconds,
      nextTurn: { maneuver: 'left', distanceMeters: matchApproximately(500) },
      isOffRoute: false,
    });
  });

  it('counts down distance, time and the next turn', () => {
    expect(trackFixes(zigzag, createDrive([0, 0], [500, 0], [500, 100]))).toMatchObject({
      remainingMeters: matchApproximately(700),
      remainingSeconds: matchApproximately(140),
      nextTurn: { maneuver: 'right', distanceMeters: matchApproximately(200) },
    });
  });

  it('starts the remaining path at the point of the route beside the vehicle', () => {
    const { remainingPath } = trackFixes(zigzag, [createFix([515, 100])]);
    expect(remainingPath).toHaveLength(3);
    expect(measureDistance(remainingPath[0], toPoint([500, 100]))).toBeLessThan(2);
  });

  it('ends on the arrival with nothing left', () => {
    expect(trackFixes(zigzag, [createFix([1010, 300])])).toMatchObject({
      remainingMeters: 0,
      remainingSeconds: 0,
      nextTurn: { maneuver: 'arrive', distanceMeters: 0 },
    });
  });

  it('does not move back for jitter', () => {
    const fixes = [...createDrive([0, 0], [200, 0]), createFix([175, 0])];
    expect(trackFixes(zigzag, fixes).remainingMeters).toEqual(matchApproximately(1100));
  });

  it('moves back when the vehicle drives back', () => {
    expect(trackFixes(zigzag, createDrive([0, 0], [400, 0], [100, 0])).remainingMeters).toBeGreaterThan(1140);
  });

  it('catches up after a gap between fixes', () => {
    const fixes = [...createDrive([0, 0], [100, 0]), createFix([700, 300])];
    expect(trackFixes(zigzag, fixes).remainingMeters).toEqual(matchApproximately(300));
  });

  it('is unaffected by fix times that jump', () => {
    const fixes = createDrive([0, 0], [300, 0]).map((fix, index) => ({
      ...fix,
      time: (index % 3) * 3_600_000,
    }));
    expect(trackFixes(zigzag, fixes).remainingMeters).toEqual(matchApproximately(1000));
  });

  it('ignores an inaccurate fix', () => {
    expect(trackFixes(zigzag, [createFix([700, 300], { accuracy: 200 })])).toEqual(trackFixes(zigzag, []));
  });

  it('recovers from an outlier that lands further along the route', () => {
    const fixes = [...createDrive([0, 0], [100, 0]), createFix([700, 300]), createFix([120, 0])];
    expect(trackFixes(zigzag, fixes).remainingMeters).toEqual(matchApproximately(1180));
  });

  it('does not mutate the tracker', () => {
    const tracker = createRouteTracker(zigzag);
    advanceRouteTracker(tracker, createFix([200, 0]));
    expect(tracker).toEqual(createRouteTracker(zigzag));
  });

  it.each([0, 1, 2])('reports nothing left on a zero-length route of %i points', pointCount => {
    const route = createRoute(['arrive'], ...Array<Coordinates>(pointCount).fill([0, 0]));
    expect(trackFixes(route, repeatFix(5, [5, 5]))).toMatchObject({
      remainingMeters: 0,
      remainingSeconds: 0,
      nextTurn: { maneuver: 'arrive', distanceMeters: 0 },
      isOffRoute: false,
    });
  });
});

describe('routes that overlap themselves', () => {
  it('starts a closed loop at its beginning', () => {
    const loop = createRoute(
      ['left', 'left', 'left', 'arrive'],
      [0, 0],
      [200, 0],
      [200, 200],
      [0, 200],
      [0, 0],
    );
    expect(trackFixes(loop, [createFix([-3, 12])]).remainingMeters).toEqual(matchApproximately(800));
  });

  it('stays on the first pass through a crossing', () => {
    const loop = createRoute(
      ['left', 'left', 'left', 'arrive'],
      [0, 0],
      [400, 0],
      [400, 200],
      [200, 200],
      [200, -200],
    );
    const fixes = [...createDrive([0, 0], [190, 0]), createFix([200, 15])];
    expect(trackFixes(loop, fixes).remainingMeters).toEqual(matchApproximately(1000));
  });

  it('follows the outbound pass of a street that is driven twice', () => {
    expect(trackFixes(outAndBack, createDrive([0, 0], [300, 0])).remainingMeters).toEqual(
      matchApproximately(700),
    );
  });

  it('follows the return pass of a street that is driven twice', () => {
    const fixes = createDrive([0, 0], [500, 0], [300, 0]);
    expect(trackFixes(outAndBack, fixes).remainingMeters).toEqual(matchApproximately(300));
  });

  it('finds the return pass when created half-way along it', () => {
    const fixes = createDrive([300, 0], [200, 0]);
    expect(trackFixes(outAndBack, fixes).remainingMeters).toEqual(matchApproximately(200));
  });

  it('does not skip a U-turn for one fix on the opposite carriageway', () => {
    const fixes = [...createDrive([0, 0], [770, 0]), createFix([785, -45])];
    expect(trackFixes(dualCarriageway, fixes).nextTurn?.maneuver).toBe('right');
  });

  it('follows an early U-turn onto the opposite carriageway', () => {
    const fixes = createDrive([0, 0], [300, 0], [300, -20], [220, -20]);
    expect(trackFixes(dualCarriageway, fixes).remainingMeters).toEqual(matchApproximately(220));
  });

  it('keeps its carriageway while parked fixes drift onto the opposite one', () => {
    const fixes = [...createDrive([0, 0], [300, 0]), ...repeatFix(60, [300, -20], { speed: 0 })];
    expect(trackFixes(dualCarriageway, fixes).remainingMeters).toEqual(matchApproximately(1320));
  });
});

describe('leaving the route', () => {
  it('reports three consecutive fixes off the route', () => {
    expect(trackFixes(zigzag, repeatFix(3, [200, 50])).isOffRoute).toBe(true);
  });

  it('does not take a borderline fix for a return to the route', () => {
    expect(trackFixes(zigzag, [...repeatFix(3, [200, 50]), createFix([200, 35])]).isOffRoute).toBe(true);
  });

  it('tolerates outliers that are not three in a row', () => {
    const outliers = repeatFix(2, [200, 150]);
    expect(trackFixes(zigzag, [...outliers, createFix([200, 0]), ...outliers]).isOffRoute).toBe(false);
  });

  it('tolerates a distance that the accuracy explains', () => {
    expect(trackFixes(zigzag, repeatFix(5, [200, 60], { accuracy: 40 })).isOffRoute).toBe(false);
  });

  it('keeps the last progress while off the route', () => {
    expect(trackFixes(zigzag, createDrive([0, 0], [200, 0], [200, 200]))).toMatchObject({
      remainingMeters: matchApproximately(1100),
      isOffRoute: true,
    });
  });

  it('resumes where the vehicle rejoins the route', () => {
    const fixes = createDrive([0, 0], [200, 0], [200, 500], [700, 500], [700, 300], [750, 300]);
    expect(trackFixes(zigzag, fixes)).toMatchObject({
      remainingMeters: matchApproximately(250),
      nextTurn: { maneuver: 'arrive' },
      isOffRoute: false,
    });
  });
});
