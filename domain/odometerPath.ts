import type { Fix } from './fix';
import { measureDistance, measurePolyline, type Point } from './geometry';
import { measureResidual, measureSegment, type Segment } from './odometerSegment';

/** The fields of a fix that the odometer stores. */
export type Sample = Pick<Fix, 'lat' | 'lng' | 'time' | 'accuracy' | 'speed'>;

interface Waypoint extends Point {
  /** Seconds since the start of the open segment. */
  seconds: number;
}

/** Splits a sequence of trusted samples into segments, and sums their lengths. */
export interface Path {
  lastSample: Sample;
  /** The reading, which includes the open segment and never decreases. */
  meters: number;
  closedSegmentMeters: number;
  /** The moving average of the segments' residuals. */
  noiseMeters: number;
  /** The decaying sum of the speed integral minus the measured length. Noise cancels in it and a bias grows. */
  speedErrorMeters: number;
  /** False while the receiver reports speed 0 although it moves, as Android does when it has no speed. */
  isZeroSpeedTrusted: boolean;
  openSegment: { start: Point; waypoints: Waypoint[]; seconds: number; speedMeters: number | null };
}

/** A longer interval between two samples is a gap, in which the speed is unknown. */
export const MAX_INTERVAL_SECONDS = 12;

/** Longer than the usual drift of a parked receiver, and shorter than a street block. */
const MIN_SEGMENT_METERS = 40;
const SEGMENT_METERS_PER_ACCURACY_METER = 2;
const JITTER_METERS_PER_ACCURACY_METER = 4;
const WAYPOINT_SPACING_METERS = 4;
const MAX_WAYPOINT_COUNT = 16;
/** Even at walking speed a segment closes within this time, so older waypoints are parked drift. */
const WAYPOINT_LIFETIME_SECONDS = 30;
/** Metres per second. Below this, a reported speed is within its own noise of zero. */
const STANDSTILL_SPEED = 0.5;
/** Metres per second. A parked receiver seldom reports this much. */
const DRIVING_SPEED = 2;
const SPEED_ERROR_DECAY = 0.98;
const MAX_SPEED_ERROR_METERS = 30;
const INITIAL_NOISE_METERS = 2;
const NOISE_SMOOTHING_FACTOR = 0.2;
const TOLERANCE_PER_NOISE_METER = 3;
const MIN_TOLERANCE_METERS = 2;

function openSegmentAt({ lat, lng }: Point): Path['openSegment'] {
  return { start: { lat, lng }, waypoints: [], seconds: 0, speedMeters: 0 };
}

export function createPath(sample: Sample, meters: number): Path {
  return {
    lastSample: sample,
    meters,
    closedSegmentMeters: meters,
    noiseMeters: INITIAL_NOISE_METERS,
    speedErrorMeters: 0,
    isZeroSpeedTrusted: true,
    openSegment: openSegmentAt(sample),
  };
}

function reportsStandstill({ speed }: Sample): boolean {
  return speed !== null && speed < STANDSTILL_SPEED;
}

function reportsMotion(sample: Sample): sample is Sample & { speed: number } {
  return sample.speed !== null && sample.speed >= STANDSTILL_SPEED;
}

function getSegment({ openSegment, lastSample, speedErrorMeters }: Path): Segment {
  const isSpeedBiased = Math.abs(speedErrorMeters) > MAX_SPEED_ERROR_METERS;
  return { ...openSegment, end: lastSample, speedMeters: isSpeedBiased ? null : openSegment.speedMeters };
}

function getToleranceMeters({ noiseMeters }: Path): number {
  return Math.max(MIN_TOLERANCE_METERS, TOLERANCE_PER_NOISE_METER * noiseMeters);
}

/** Returns the displacement that closes the open segment. */
function calculateThresholdMeters({ lastSample, openSegment }: Path): number {
  const isJittering = measurePolyline([openSegment.start, ...openSegment.waypoints]) > 2 * MIN_SEGMENT_METERS;
  const factor = isJittering ? JITTER_METERS_PER_ACCURACY_METER : SEGMENT_METERS_PER_ACCURACY_METER;
  return Math.max(MIN_SEGMENT_METERS, factor * (lastSample.accuracy ?? 0));
}

/** Advances the open segment's duration and speed integral to `sample`, and expires its waypoints. */
function recordSample(path: Path, sample: Sample): Path {
  const { lastSample, openSegment } = path;
  const intervalSeconds = (sample.time - lastSample.time) / 1000;
  // Clamped so that a clock change does not expire the waypoints.
  const clampedSeconds = Math.min(Math.max(intervalSeconds, 0), MAX_INTERVAL_SECONDS);
  const seconds = openSegment.seconds + clampedSeconds;

  const isSpeedKnown =
    intervalSeconds === clampedSeconds && reportsMotion(lastSample) && reportsMotion(sample);
  const speedMeters =
    isSpeedKnown && openSegment.speedMeters !== null
      ? openSegment.speedMeters + ((lastSample.speed + sample.speed) / 2) * intervalSeconds
      : null;

  // A waypoint ages from the time the vehicle left it, so the position of a long stop is retained.
  const waypoints = openSegment.waypoints.filter((_, index) => {
    const departureSeconds = openSegment.waypoints.at(index + 1)?.seconds ?? seconds;
    return seconds - departureSeconds <= WAYPOINT_LIFETIME_SECONDS;
  });

  return {
    ...path,
    lastSample: sample,
    isZeroSpeedTrusted: path.isZeroSpeedTrusted || reportsMotion(sample),
    openSegment: { ...openSegment, waypoints, seconds, speedMeters },
  };
}

function closeSegment(path: Path): Path {
  const segment = getSegment(path);
  const segmentMeters = measureSegment(segment, getToleranceMeters(path));
  const closedSegmentMeters = path.closedSegmentMeters + segmentMeters;
  const speedErrorMeters = (path.openSegment.speedMeters ?? segmentMeters) - segmentMeters;
  return {
    ...path,
    meters: Math.max(path.meters, closedSegmentMeters),
    closedSegmentMeters,
    noiseMeters: path.noiseMeters + NOISE_SMOOTHING_FACTOR * (measureResidual(segment) - path.noiseMeters),
    speedErrorMeters: SPEED_ERROR_DECAY * path.speedErrorMeters + speedErrorMeters,
    openSegment: openSegmentAt(path.lastSample),
  };
}

function addWaypoint(path: Path): Path {
  const { lastSample, openSegment } = path;
  const previous = openSegment.waypoints.at(-1) ?? openSegment.start;
  if (measureDistance(previous, lastSample) < WAYPOINT_SPACING_METERS) return path;
  const waypoint = { lat: lastSample.lat, lng: lastSample.lng, seconds: openSegment.seconds };
  const waypoints = [...openSegment.waypoints, waypoint].slice(-MAX_WAYPOINT_COUNT);
  return { ...path, openSegment: { ...openSegment, waypoints } };
}

/** Adds the open segment to the reading, but only while there is other evidence of motion. */
function includeOpenSegment(path: Path): Path {
  const { lastSample, openSegment, closedSegmentMeters } = path;
  const hasMovedRecently = closedSegmentMeters > 0 && openSegment.seconds <= WAYPOINT_LIFETIME_SECONDS;
  const isDriving = (lastSample.speed ?? 0) >= DRIVING_SPEED;
  if (!hasMovedRecently && !isDriving) return path;

  // Unless the speed shows motion throughout, the waypoints may be parked jitter.
  const openMeters =
    isDriving && openSegment.speedMeters !== null
      ? measureSegment(getSegment(path), getToleranceMeters(path))
      : measureDistance(openSegment.start, lastSample);
  return { ...path, meters: Math.max(path.meters, closedSegmentMeters + openMeters) };
}

export function extendPath(previousPath: Path, sample: Sample): Path {
  const path = recordSample(previousPath, sample);
  const { start, waypoints } = path.openSegment;
  const thresholdMeters = calculateThresholdMeters(path);

  if (path.isZeroSpeedTrusted && reportsStandstill(previousPath.lastSample) && reportsStandstill(sample)) {
    const isContradicted = measureDistance(start, sample) >= 2 * thresholdMeters;
    return isContradicted ? closeSegment({ ...path, isZeroSpeedTrusted: false }) : path;
  }

  const isComplete = [start, ...waypoints].some(point => measureDistance(point, sample) >= thresholdMeters);
  return isComplete ? closeSegment(path) : includeOpenSegment(addWaypoint(path));
}
