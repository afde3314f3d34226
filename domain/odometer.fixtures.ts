import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { Fix } from './fix';
import { movePoint, type Point } from './geometry';
import { advanceOdometer, createOdometer, readOdometer, type OdometerReading } from './odometer';

const ORIGIN = { lat: 30.725, lng: 76.76 };
const START_TIME = 1_800_000_000_000;
const INTERVAL_SECONDS = 2;
const DRIVING_SPEED = 6;

/** Records the fixes of a ride whose legs run east and north in turn, with a fix every 2 s. */
export class SimulatedRide {
  readonly fixes: Fix[] = [];
  private readonly random = mersenne(1);
  private meters = 0;
  private time = START_TIME;

  constructor(private readonly legMeters = 430) {
    this.recordFix({ speed: 0 }, 0);
  }

  /** Drives at 6 m/s. `overrides` replaces what the receiver reports. */
  driveMeters(meters: number, overrides: Partial<Fix> = {}, jitterMeters = 0): this {
    const endMeters = this.meters + meters;
    while (this.meters < endMeters) {
      this.meters = Math.min(endMeters, this.meters + DRIVING_SPEED * INTERVAL_SECONDS);
      this.recordFix({ speed: DRIVING_SPEED, ...overrides }, jitterMeters);
    }
    return this;
  }

  driveMetersWithoutFixes(meters: number): this {
    this.meters += meters;
    return this.shiftClock(meters / DRIVING_SPEED);
  }

  parkSeconds(seconds: number, overrides: Partial<Fix> = {}, jitterMeters = 0): this {
    for (let elapsed = 0; elapsed < seconds; elapsed += INTERVAL_SECONDS) {
      this.recordFix({ speed: 0, ...overrides }, jitterMeters);
    }
    return this;
  }

  shiftClock(seconds: number): this {
    this.time += seconds * 1000;
    return this;
  }

  /** Turns the latest `fixCount` fixes into outliers, `meters` south of their true position. */
  displaceLastFixes(fixCount: number, meters: number): this {
    const fixes = this.fixes.splice(-fixCount);
    this.fixes.push(...fixes.map(fix => ({ ...fix, ...movePoint(fix, { east: 0, north: -meters }) })));
    return this;
  }

  repeatLastFixes(fixCount: number): this {
    this.fixes.push(...this.fixes.slice(-fixCount));
    return this;
  }

  private recordFix(overrides: Partial<Fix>, jitterMeters: number): void {
    this.shiftClock(INTERVAL_SECONDS);
    const defaults = { time: this.time, accuracy: 5, speed: null, heading: null, mocked: false };
    this.fixes.push({ ...this.drawPosition(jitterMeters), ...defaults, ...overrides });
  }

  private drawPosition(jitterMeters: number): Point {
    const drawJitter = (): number => (2 * uniformFloat64(this.random) - 1) * jitterMeters;
    const legPairCount = Math.floor(this.meters / (2 * this.legMeters));
    const east = legPairCount * this.legMeters + Math.min(this.meters % (2 * this.legMeters), this.legMeters);
    return movePoint(ORIGIN, { east: east + drawJitter(), north: this.meters - east + drawJitter() });
  }
}

export function measureRide({ fixes }: { fixes: Fix[] }): OdometerReading {
  return readOdometer(fixes.reduce(advanceOdometer, createOdometer()));
}
