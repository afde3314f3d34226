import { measureDistance, type Point } from './geometry';
import { createPath, extendPath, MAX_INTERVAL_SECONDS, type Path, type Sample } from './odometerPath';

/** One hypothesis of where the vehicle drove. */
export interface Track {
  path: Path;
  sampleCount: number;
  hasLongGap: boolean;
}

/**
 * Only later samples show whether a jump in position or time was real. Until then the track from
 * before the jump stays `confirmed`, and its continuation across the jump is the `candidate`.
 */
export interface Tracker {
  confirmed: Track;
  candidate: Candidate | null;
}

interface Candidate extends Track {
  /** True if the vehicle could have made the jump, in which case the candidate is read at once. */
  isPlausible: boolean;
}

interface Step {
  meters: number;
  seconds: number;
}

/** Speeds are in metres per second. An e-rickshaw is limited to 25 km/h. */
const RICKSHAW_SPEED = 7;
const MAX_CONTINUOUS_SPEED = 17;
const MAX_REACHABLE_SPEED = 25;
const CONTINUOUS_MARGIN_METERS = 20;
const REACHABLE_MARGIN_METERS = 50;
/** After a long gap any outlier is reachable, so a longer jump than this needs more samples. */
const MAX_PLAUSIBLE_METERS = 5000;
const LONG_GAP_METERS = 300;
const MAX_CLOCK_CHANGE_SECONDS = 600;
/** An implausible candidate is not read until it has more samples than this. */
const MAX_BURST_SAMPLE_COUNT = 15;
/** A candidate with more samples than this can no longer be discarded. */
const MAX_CANDIDATE_SAMPLE_COUNT = 30;
/** A candidate that outnumbers the confirmed track by more than this shows that the trip began on outliers. */
const MAX_CANDIDATE_SURPLUS_COUNT = 5;

function measureStep({ path: { lastSample } }: Track, sample: Sample): Step {
  return { meters: measureDistance(lastSample, sample), seconds: (sample.time - lastSample.time) / 1000 };
}

function isRepeat({ meters, seconds }: Step): boolean {
  return meters === 0 && seconds === 0;
}

function isRegularInterval({ seconds }: Step): boolean {
  return seconds >= 0 && seconds <= MAX_INTERVAL_SECONDS;
}

function isContinuous(step: Step): boolean {
  return (
    isRegularInterval(step) && step.meters <= CONTINUOUS_MARGIN_METERS + MAX_CONTINUOUS_SPEED * step.seconds
  );
}

function isReachable({ meters, seconds }: Step): boolean {
  return meters <= REACHABLE_MARGIN_METERS + MAX_REACHABLE_SPEED * Math.max(seconds, 0);
}

function isPlausible(step: Step): boolean {
  return isReachable(step) && step.meters <= MAX_PLAUSIBLE_METERS;
}

/** Returns whether an implausible `step` counts as driven if the samples after it persist. */
function isBridgeable(step: Step): boolean {
  const mayHideClockChange =
    !isRegularInterval(step) && step.meters <= RICKSHAW_SPEED * (step.seconds + MAX_CLOCK_CHANGE_SECONDS);
  return step.meters <= LONG_GAP_METERS || isReachable(step) || mayHideClockChange;
}

function extendTrack(track: Track, sample: Sample): Track {
  return {
    path: extendPath(track.path, sample),
    sampleCount: track.sampleCount + 1,
    hasLongGap: track.hasLongGap || measureStep(track, sample).meters > LONG_GAP_METERS,
  };
}

function startCandidate(confirmed: Track, sample: Sample): Tracker {
  const step = measureStep(confirmed, sample);
  // A track as short as a burst may itself be the outlier.
  const isEstablished = confirmed.sampleCount > MAX_BURST_SAMPLE_COUNT;
  if (isPlausible(step) || (isEstablished && isBridgeable(step))) {
    return { confirmed, candidate: { ...extendTrack(confirmed, sample), isPlausible: isPlausible(step) } };
  }
  const candidate = {
    path: createPath(sample, confirmed.path.meters),
    sampleCount: confirmed.sampleCount + 1,
    hasLongGap: confirmed.hasLongGap || isEstablished,
    isPlausible: false,
  };
  return { confirmed, candidate };
}

function extendConfirmed(confirmed: Track, sample: Sample): Tracker {
  return isContinuous(measureStep(confirmed, sample))
    ? { confirmed: extendTrack(confirmed, sample), candidate: null }
    : startCandidate(confirmed, sample);
}

function extendCandidate(confirmed: Track, candidate: Candidate, sample: Sample): Tracker {
  const track = extendTrack(candidate, sample);
  const maxCount = Math.min(MAX_CANDIDATE_SAMPLE_COUNT, confirmed.sampleCount + MAX_CANDIDATE_SURPLUS_COUNT);
  return track.sampleCount - confirmed.sampleCount > maxCount
    ? { confirmed: track, candidate: null }
    : { confirmed, candidate: { ...candidate, ...track } };
}

export function createTracker(sample: Sample): Tracker {
  return { confirmed: { path: createPath(sample, 0), sampleCount: 1, hasLongGap: false }, candidate: null };
}

/** Returns the track that the samples so far support best. */
export function selectTrack({ confirmed, candidate }: Tracker): Track {
  if (!candidate) return confirmed;
  const maxBurstCount = Math.min(MAX_BURST_SAMPLE_COUNT, confirmed.sampleCount);
  const isPersistent = candidate.sampleCount - confirmed.sampleCount > maxBurstCount;
  return candidate.isPlausible || isPersistent ? candidate : confirmed;
}

export function advanceTracker(tracker: Tracker, sample: Sample): Tracker {
  const { confirmed, candidate } = tracker;
  const confirmedStep = measureStep(confirmed, sample);
  if (!candidate) return isRepeat(confirmedStep) ? tracker : extendConfirmed(confirmed, sample);

  const candidateStep = measureStep(candidate, sample);
  if (isRepeat(candidateStep)) return tracker;
  // A candidate that leads up to the last confirmed sample was a replay of earlier samples.
  if (isRepeat(confirmedStep)) return candidateStep.seconds > 0 ? { confirmed, candidate: null } : tracker;

  const isNearerToConfirmed = confirmedStep.meters <= candidateStep.meters;
  if (isContinuous(confirmedStep) && isNearerToConfirmed) return extendConfirmed(confirmed, sample);
  if (isContinuous(candidateStep)) return extendCandidate(confirmed, candidate, sample);

  // This is a second jump: back from outliers, onward between sparse samples, or to a new outlier.
  const endsBurst = candidate.sampleCount > confirmed.sampleCount + 1 && isRegularInterval(candidateStep);
  if (isPlausible(confirmedStep) && (endsBurst || !isPlausible(candidateStep)))
    return extendConfirmed(confirmed, sample);
  if (!candidate.isPlausible && isPlausible(candidateStep) && !isPlausible(confirmedStep)) {
    return extendCandidate(confirmed, candidate, sample);
  }
  return startCandidate(selectTrack(tracker), sample);
}

/** Reads the latest jump at once, however long, if it was reachable and `isExpected` holds at both ends. */
export function trustExpectedJump(tracker: Tracker, isExpected: (point: Point) => boolean): Tracker {
  const { confirmed, candidate } = tracker;
  if (candidate?.sampleCount !== confirmed.sampleCount + 1) return tracker;
  const sample = candidate.path.lastSample;
  const isTrusted =
    isReachable(measureStep(confirmed, sample)) &&
    isExpected(confirmed.path.lastSample) &&
    isExpected(sample);
  return isTrusted
    ? { confirmed, candidate: { ...extendTrack(confirmed, sample), isPlausible: true } }
    : tracker;
}
