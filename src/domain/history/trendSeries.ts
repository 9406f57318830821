import { getReading, getSanitizerParameter, PARAMETERS } from '@/domain/readings/parameters';
import type { Parameter, Sanitizer, WaterTest } from '@/domain/types';

export interface TrendPoint {
  testId: string;
  timeMs: number;
  value: number;
}

/** Returns the four main parameters of the tub, then every other one that `tests` has a reading of. */
export function listTrendParameters(
  tests: readonly WaterTest[],
  sanitizer: Sanitizer,
): Parameter[] {
  const mainParameters: Parameter[] = [
    'ph',
    'totalAlkalinity',
    getSanitizerParameter(sanitizer),
    'calciumHardness',
  ];
  const otherParameters = PARAMETERS.filter(
    (parameter) =>
      !mainParameters.includes(parameter) &&
      tests.some((test) => getReading(test, parameter) !== undefined),
  );
  return [...mainParameters, ...otherParameters];
}

/** Returns the readings from `start` on, oldest first. `tests` is sorted newest first. */
export function listTrendPoints(
  tests: readonly WaterTest[],
  parameter: Parameter,
  start: Date | undefined,
): TrendPoint[] {
  const startMs = start?.getTime() ?? -Infinity;
  return tests
    .flatMap((test) => {
      const value = getReading(test, parameter);
      const timeMs = Date.parse(test.testedAt);
      return value === undefined || timeMs < startMs ? [] : { testId: test.id, timeMs, value };
    })
    .reverse();
}

/** Returns the points with the lowest and the highest value. `points` must not be empty. */
export function findExtremes(points: readonly TrendPoint[]): {
  lowest: TrendPoint;
  highest: TrendPoint;
} {
  return {
    lowest: points.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    highest: points.reduce((highest, point) => (point.value > highest.value ? point : highest)),
  };
}

/**
 * Returns at most `maxCount` points in their order: the first, the last, and the lowest and highest
 * of each bucket of consecutive points, so that no spike is lost.
 */
export function downsamplePoints(
  points: readonly TrendPoint[],
  maxCount: number,
): readonly TrendPoint[] {
  if (points.length <= maxCount) return points;
  const keptPoints = new Set([points[0], points.at(-1)]);
  const bucketCount = Math.floor((maxCount - keptPoints.size) / 2);
  const bucketSize = Math.ceil(points.length / bucketCount);
  for (let start = 0; start < points.length; start += bucketSize) {
    const { lowest, highest } = findExtremes(points.slice(start, start + bucketSize));
    keptPoints.add(lowest).add(highest);
  }
  return points.filter((point) => keptPoints.has(point));
}

/** `points` must not be empty. On a tie the newer point wins. */
export function findNearestPoint(points: readonly TrendPoint[], timeMs: number): TrendPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.timeMs - timeMs) <= Math.abs(nearest.timeMs - timeMs) ? point : nearest,
  );
}
