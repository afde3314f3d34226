import type { Fix } from '@tipahiya/domain/fix';
import { interpolatePoint, measureBearing, measureDistance, type Point } from '@tipahiya/domain/geometry';

export const DRIVING_METERS_PER_SECOND = 6;
export const FIX_INTERVAL_MS = 2000;
const STEP_METERS = (DRIVING_METERS_PER_SECOND * FIX_INTERVAL_MS) / 1000;

export function createParkedFix({ lat, lng }: Point, time: number): Fix {
  return { lat, lng, time, accuracy: 5, speed: 0, heading: null, mocked: false };
}

/** Returns the fixes of a drive along `path` that leaves at `startTime` and stops at the last point. */
export function simulateDrive(path: Point[], startTime: number): Fix[] {
  const fixes: Fix[] = [];
  const getNextTime = (): number => startTime + (fixes.length + 1) * FIX_INTERVAL_MS;
  path.slice(1).forEach((to, index) => {
    const from = path[index];
    const meters = measureDistance(from, to);
    const stepCount = Math.ceil(meters / STEP_METERS);
    const motion = {
      speed: (meters / stepCount / FIX_INTERVAL_MS) * 1000,
      heading: measureBearing(from, to),
    };
    for (let step = 1; step <= stepCount; step++) {
      fixes.push({
        ...createParkedFix(interpolatePoint(from, to, step / stepCount), getNextTime()),
        ...motion,
      });
    }
  });
  return [...fixes, createParkedFix(path[path.length - 1], getNextTime())];
}
