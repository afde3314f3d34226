import { measureDistance, measureOffset, measurePolyline, type Point } from './geometry';

/** A part of the ride that is short enough to contain at most one corner. */
export interface Segment {
  start: Point;
  waypoints: Point[];
  end: Point;
  /** The integral of the reported speed, or null unless every fix reported motion. */
  speedMeters: number | null;
}

/** A speed integral that differs from the positions by more than this fraction is discarded. */
const MAX_SPEED_DISAGREEMENT = 0.25;
/** The largest fraction by which the speed integral may change a straight segment. */
const MAX_STRAIGHT_CORRECTION = 0.05;
/** The same for a corner: fixes 12 m apart cut up to 3.5 m from a right angle. */
const MAX_CORNER_CORRECTION = 0.1;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the distance from `point` to the nearest point of the chord from `start` to `end`. */
function measureDeviation({ start, end }: Segment, point: Point): number {
  const chord = measureOffset(start, end);
  const offset = measureOffset(start, point);
  const squaredLength = chord.east * chord.east + chord.north * chord.north;
  const dotProduct = chord.east * offset.east + chord.north * offset.north;
  const fraction = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  const east = offset.east - fraction * chord.east;
  const north = offset.north - fraction * chord.north;
  return Math.sqrt(east * east + north * north);
}

/** Returns the waypoint farthest from the chord, or `start` if there is none. */
function findFarthestWaypoint(segment: Segment): { point: Point; deviationMeters: number } {
  let farthest = { point: segment.start, deviationMeters: 0 };
  for (const point of segment.waypoints) {
    const deviationMeters = measureDeviation(segment, point);
    if (deviationMeters > farthest.deviationMeters) farthest = { point, deviationMeters };
  }
  return farthest;
}

/** Returns the largest deviation that one corner does not explain, as a measure of position noise. */
export function measureResidual(segment: Segment): number {
  const corner = findFarthestWaypoint(segment).point;
  const inbound = { ...segment, end: corner };
  const outbound = { ...segment, start: corner };
  const deviations = segment.waypoints.map(point =>
    Math.min(measureDeviation(inbound, point), measureDeviation(outbound, point)),
  );
  return Math.max(0, ...deviations);
}

/** Returns the speed integral minus `positionMeters`, or 0 if the speed is missing or contradicted. */
function calculateSpeedCorrection(
  { speedMeters }: Segment,
  positionMeters: number,
  limitMeters: number,
): number {
  if (speedMeters === null) return 0;
  const correction = speedMeters - positionMeters;
  if (Math.abs(correction) > MAX_SPEED_DISAGREEMENT * positionMeters) return 0;
  return clampValue(correction, -limitMeters, limitMeters);
}

/** Returns the driven length. A deviation from the chord within `toleranceMeters` counts as noise. */
export function measureSegment(segment: Segment, toleranceMeters: number): number {
  const { start, waypoints, end } = segment;
  const chordMeters = measureDistance(start, end);
  const corner = findFarthestWaypoint(segment);

  if (corner.deviationMeters > toleranceMeters) {
    const cornerMeters = measurePolyline([start, corner.point, end]);
    const limitMeters = MAX_CORNER_CORRECTION * cornerMeters;
    return Math.max(chordMeters, cornerMeters + calculateSpeedCorrection(segment, cornerMeters, limitMeters));
  }

  // The less the positions scatter, the less the speed may override them.
  const scatterMeters = Math.abs(measurePolyline([start, ...waypoints, end]) - chordMeters);
  const limitMeters = Math.min(scatterMeters, MAX_STRAIGHT_CORRECTION * chordMeters);
  return chordMeters + calculateSpeedCorrection(segment, chordMeters, limitMeters);
}
