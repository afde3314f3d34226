import {
  decodePolyline,
  measureBearing,
  measureDistance,
  movePoint,
  type Point,
} from '@tipahiya/domain/geometry';
import type { Route } from '@tipahiya/domain/route';
import type { Router } from '@tipahiya/functions/ports';
import { createRandom, resamplePath, type Random } from './driveSimulation';

export const CHANDIGARH_CENTER = { lat: 30.725, lng: 76.76 };
const AREA_WIDTH_METERS = 8_000;
const AREA_HEIGHT_METERS = 6_000;
const OFF_ROUTE_METERS = 50;
const SAMPLE_SPACING_METERS = 5;

export interface Scenario {
  seed: number;
  route: Route;
  path: Point[];
  /** Whether `position` is at least 50 m from `path`. */
  isOffPath(position: Point): boolean;
  /** Follows the first part of `path`, then real streets to another destination. */
  wrongPath: Point[];
}

function samplePoint(random: Random) {
  const offset = { east: (random() - 0.5) * AREA_WIDTH_METERS, north: (random() - 0.5) * AREA_HEIGHT_METERS };
  return movePoint(CHANDIGARH_CENTER, offset);
}

/** Measures by brute force, independently of the tracker under test. */
function createOffPathPredicate(path: Point[]) {
  const samples = resamplePath(path, SAMPLE_SPACING_METERS);
  return (position: Point) => samples.every(sample => measureDistance(sample, position) >= OFF_ROUTE_METERS);
}

export async function createScenario(router: Router, seed: number): Promise<Scenario> {
  const random = createRandom(seed);
  const route = await router.findRoute(samplePoint(random), samplePoint(random), null);
  const path = decodePolyline(route.polyline);
  const isOffPath = createOffPathPredicate(path);
  const forkIndex = Math.floor(random() * (path.length - 1));
  const heading = measureBearing(path[forkIndex], path[forkIndex + 1]);
  let detour: Point[];
  do {
    detour = decodePolyline((await router.findRoute(path[forkIndex], samplePoint(random), heading)).polyline);
  } while (!isOffPath(detour[detour.length - 1]));
  return { seed, route, path, isOffPath, wrongPath: [...path.slice(0, forkIndex), ...detour] };
}
