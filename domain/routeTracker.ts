import type { Fix } from './fix';
import {
  decodePolyline,
  interpolatePoint,
  measureDistance,
  measureOffset,
  type Offset,
  type Point,
} from './geometry';
import type { Route, Turn } from './route';

const MAX_ACCURACY_METERS = 50;
const MIN_OFF_ROUTE_METERS = 40;
const OFF_ROUTE_FIX_COUNT = 3;
/** A fix less than this far inside the off-route radius neither adds to the count nor resets it. */
const HYSTERESIS_METERS = 10;
/** Bounds the cost of skipping part of the route, so that a few fixes can prove a shortcut. */
const MAX_TRANSITION_COST = 150;
/** At a U-turn or roundabout, noise can move a match this far along the route. */
const MAX_JITTER_METERS = 120;
const MIN_MOVING_METERS_PER_SECOND = 0.5;
/** Keeps a turn current while noise puts the vehicle just past it. */
const TURN_PASSED_METERS = 10;

interface Segment {
  /** Relative to the route's first point, so that matching a fix needs no trigonometry per segment. */
  start: Offset;
  vector: Offset;
  startMeters: number;
  lengthMeters: number;
}

/** A position on the route at which the vehicle may be. */
interface Candidate {
  routeMeters: number;
  /** The error, in metres, accumulated by the best sequence of matches that ends here. */
  cost: number;
}

export interface RouteTracker {
  readonly route: Route;
  readonly points: readonly Point[];
  /** `segments[i]` starts at `points[i]`; the last has zero length. */
  readonly segments: readonly Segment[];
  readonly candidates: readonly Candidate[];
  /** The position that `candidates` were matched to; null before the first match. */
  readonly matchedPosition: Point | null;
  readonly progressMeters: number;
  readonly offRouteFixCount: number;
}

export interface RouteProgress {
  remainingPath: Point[];
  remainingMeters: number;
  remainingSeconds: number;
  nextTurn: (Turn & { distanceMeters: number }) | null;
  isOffRoute: boolean;
}

function buildSegments(points: Point[]): Segment[] {
  const offsets = points.map(point => measureOffset(points[0], point));
  const segments: Segment[] = [];
  let startMeters = 0;
  for (const [index, start] of offsets.entries()) {
    const end = offsets[index + 1] ?? start;
    const vector = { east: end.east - start.east, north: end.north - start.north };
    const lengthMeters = Math.hypot(vector.east, vector.north);
    segments.push({ start, vector, startMeters, lengthMeters });
    startMeters += lengthMeters;
  }
  return segments;
}

/** Projects `position` onto each segment within `radiusMeters`; the cost is the distance to it. */
function findCandidates(segments: readonly Segment[], position: Offset, radiusMeters: number): Candidate[] {
  const candidates: Candidate[] = [];
  for (const { start, vector, startMeters, lengthMeters } of segments) {
    const east = position.east - start.east;
    const north = position.north - start.north;
    const reachMeters = lengthMeters + radiusMeters;
    if (east * east + north * north > reachMeters * reachMeters) continue;

    const dotProduct = east * vector.east + north * vector.north;
    const fraction = dotProduct > 0 ? Math.min(1, dotProduct / (lengthMeters * lengthMeters)) : 0;
    const cost = Math.hypot(east - vector.east * fraction, north - vector.north * fraction);
    if (cost <= radiusMeters) candidates.push({ routeMeters: startMeters + lengthMeters * fraction, cost });
  }
  return candidates;
}

/**
 * One step of the Viterbi algorithm. A transition is cheap when it advances along the route as far
 * as the vehicle moved, which tells apart two passes over the same street.
 */
function addTransitionCost(
  candidate: Candidate,
  previousCandidates: readonly Candidate[],
  movedMeters: number,
): Candidate {
  const costs = previousCandidates.map(previous => {
    const advancedMeters = candidate.routeMeters - previous.routeMeters;
    return previous.cost + Math.min(Math.abs(advancedMeters - movedMeters), MAX_TRANSITION_COST);
  });
  return { routeMeters: candidate.routeMeters, cost: candidate.cost + Math.min(...costs) };
}

/** The drift of a parked vehicle would add up to false evidence for a nearby part of the route. */
function isParkedDrift({ matchedPosition }: RouteTracker, fix: Fix): boolean {
  return (
    matchedPosition !== null &&
    fix.speed !== null &&
    fix.speed < MIN_MOVING_METERS_PER_SECOND &&
    measureDistance(matchedPosition, fix) < MIN_OFF_ROUTE_METERS
  );
}

export function createRouteTracker(route: Route): RouteTracker {
  const points = decodePolyline(route.polyline);
  return {
    route,
    points,
    segments: buildSegments(points),
    candidates: [{ routeMeters: 0, cost: 0 }],
    matchedPosition: null,
    progressMeters: 0,
    offRouteFixCount: 0,
  };
}

function findBestCandidate(candidates: readonly Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}

/** Keeps noise from moving the progress back, or from skipping a tight bend on a single fix. */
function smoothProgress(tracker: RouteTracker, matchedMeters: number, movedMeters: number): number {
  const { progressMeters, candidates } = tracker;
  if (Math.abs(matchedMeters - progressMeters) > MAX_JITTER_METERS) return matchedMeters;
  const reachableMeters = findBestCandidate(candidates).routeMeters + movedMeters;
  return Math.max(progressMeters, Math.min(matchedMeters, reachableMeters));
}

/** Uses the order of fixes and never `fix.time`, so gaps and clock jumps need no special case. */
export function advanceRouteTracker(tracker: RouteTracker, fix: Fix): RouteTracker {
  const { points, segments } = tracker;
  const accuracy = fix.accuracy ?? 0;
  if (accuracy > MAX_ACCURACY_METERS || points.length === 0) return tracker;

  const radiusMeters = Math.max(MIN_OFF_ROUTE_METERS, 2 * accuracy);
  const nearbyCandidates = findCandidates(segments, measureOffset(points[0], fix), radiusMeters);
  if (nearbyCandidates.length === 0) return { ...tracker, offRouteFixCount: tracker.offRouteFixCount + 1 };

  const isOnRoute = findBestCandidate(nearbyCandidates).cost <= radiusMeters - HYSTERESIS_METERS;
  const offRouteFixCount = isOnRoute ? 0 : tracker.offRouteFixCount;
  if (isParkedDrift(tracker, fix)) return { ...tracker, offRouteFixCount };

  const movedMeters = measureDistance(tracker.matchedPosition ?? points[0], fix);
  const candidates = nearbyCandidates.map(candidate =>
    addTransitionCost(candidate, tracker.candidates, movedMeters),
  );
  return {
    ...tracker,
    candidates,
    matchedPosition: { lat: fix.lat, lng: fix.lng },
    progressMeters: smoothProgress(tracker, findBestCandidate(candidates).routeMeters, movedMeters),
    offRouteFixCount,
  };
}

function getRemainingPath({ points, segments, progressMeters }: RouteTracker): Point[] {
  const index = segments.findIndex(segment => progressMeters < segment.startMeters + segment.lengthMeters);
  if (index === -1) return points.slice(-1);
  const fraction = (progressMeters - segments[index].startMeters) / segments[index].lengthMeters;
  return [interpolatePoint(points[index], points[index + 1], fraction), ...points.slice(index + 1)];
}

function findNextTurn({ route, segments, progressMeters }: RouteTracker): RouteProgress['nextTurn'] {
  for (const turn of route.turns) {
    const distanceMeters = (segments[turn.pointIndex]?.startMeters ?? 0) - progressMeters;
    if (distanceMeters > -TURN_PASSED_METERS) return { ...turn, distanceMeters: Math.max(0, distanceMeters) };
  }
  return null;
}

/** Off the route, the figures stay at the last matched position. At the end, `nextTurn` stays `arrive`. */
export function readRouteProgress(tracker: RouteTracker): RouteProgress {
  const { route, segments, progressMeters } = tracker;
  const totalMeters = segments[segments.length - 1]?.startMeters ?? 0;
  const remainingFraction = totalMeters > 0 ? 1 - progressMeters / totalMeters : 0;
  return {
    remainingPath: getRemainingPath(tracker),
    remainingMeters: route.distanceMeters * remainingFraction,
    remainingSeconds: route.durationSeconds * remainingFraction,
    nextTurn: findNextTurn(tracker),
    isOffRoute: tracker.offRouteFixCount >= OFF_ROUTE_FIX_COUNT,
  };
}
