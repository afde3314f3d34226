import type { Fix } from '@tipahiya/domain/fix';
import { interpolatePoint, measureDistance, movePoint, type Point } from '@tipahiya/domain/geometry';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export const FIX_INTERVAL_SECONDS = 2;

/** The standard deviation on each axis. */
const NOISE_METERS = 10;
const MIN_METERS_PER_SECOND = 3;
const MAX_METERS_PER_SECOND = 7;
const STOP_PROBABILITY_PER_FIX = 0.01;
const STOP_FIX_COUNT = 15;

/** Returns a uniform number in [0, 1). */
export type Random = () => number;

export interface SimulatedFix extends Fix {
  truePosition: Point;
  /** The true distance driven so far. */
  drivenMeters: number;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** The Box-Muller transform. */
function sampleNormal(random: Random) {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** A first-order Gauss-Markov process; a `correlationSeconds` of 0 gives white noise. */
function createNoise(random: Random, correlationSeconds: number) {
  const correlation = Math.exp(-FIX_INTERVAL_SECONDS / correlationSeconds);
  let value = sampleNormal(random);
  return () => {
    value = correlation * value + Math.sqrt(1 - correlation ** 2) * sampleNormal(random);
    return value * NOISE_METERS;
  };
}

/** Returns a point for every `spacingMeters` along `path`. */
export function resamplePath(path: Point[], spacingMeters: number) {
  const samples: Point[] = [];
  let offsetMeters = 0;
  for (let index = 1; index < path.length; index++) {
    const lengthMeters = measureDistance(path[index - 1], path[index]);
    for (; offsetMeters < lengthMeters; offsetMeters += spacingMeters) {
      samples.push(interpolatePoint(path[index - 1], path[index], offsetMeters / lengthMeters));
    }
    offsetMeters -= lengthMeters;
  }
  return samples;
}

/** Drives `path` at one random speed, with random stops, and returns the noisy fixes. */
export function simulateDrive(path: Point[], random: Random, correlationSeconds: number): SimulatedFix[] {
  const cruiseSpeed = MIN_METERS_PER_SECOND + random() * (MAX_METERS_PER_SECOND - MIN_METERS_PER_SECOND);
  const stepMeters = cruiseSpeed * FIX_INTERVAL_SECONDS;
  const states = resamplePath(path, stepMeters).flatMap((truePosition, index) => {
    const state = { truePosition, drivenMeters: index * stepMeters, speed: cruiseSpeed };
    const stopFixCount = random() < STOP_PROBABILITY_PER_FIX ? STOP_FIX_COUNT : 0;
    return [state, ...Array.from({ length: stopFixCount }, () => ({ ...state, speed: 0 }))];
  });
  const sampleEastError = createNoise(random, correlationSeconds);
  const sampleNorthError = createNoise(random, correlationSeconds);
  return states.map((state, index) => ({
    ...state,
    ...movePoint(state.truePosition, { east: sampleEastError(), north: sampleNorthError() }),
    time: index * FIX_INTERVAL_SECONDS * 1000,
    accuracy: NOISE_METERS,
    heading: null,
    mocked: false,
  }));
}
