import { buildTest, getHoursAgo } from '../../../dev/testing/fixtures';
import {
  downsamplePoints,
  findNearestPoint,
  listTrendParameters,
  listTrendPoints,
} from './trendSeries';

function buildPoints(values: number[]) {
  return values.map((value, index) => ({ testId: `test-${index}`, timeMs: index * 100, value }));
}

describe('listTrendParameters', () => {
  it("offers the tub's own sanitizer before any test", () => {
    expect(listTrendParameters([], 'bromine')).toEqual([
      'ph',
      'totalAlkalinity',
      'bromine',
      'calciumHardness',
    ]);
  });

  it('offers the previous sanitizer when a test has a reading of it', () => {
    expect(listTrendParameters([buildTest({ freeChlorine: 3 })], 'bromine')).toContain(
      'freeChlorine',
    );
  });
});

describe('listTrendPoints', () => {
  const tests = [
    buildTest({ testedAt: getHoursAgo(1), bromine: 0 }),
    buildTest({ testedAt: getHoursAgo(2), ph: 7.4 }),
    buildTest({ testedAt: getHoursAgo(3), bromine: 4 }),
  ];

  it('returns the tested values oldest first, including zero', () => {
    expect(listTrendPoints(tests, 'bromine', undefined).map(({ value }) => value)).toEqual([4, 0]);
  });

  it('omits readings before the start', () => {
    expect(listTrendPoints(tests, 'bromine', new Date(getHoursAgo(2)))).toMatchObject([
      { value: 0 },
    ]);
  });
});

describe('downsamplePoints', () => {
  const values = Array.from({ length: 5000 }, (_, index) => 7.4 + (index % 3) / 10);

  it('keeps every point of a short series', () => {
    const points = buildPoints([7.2, 7.3, 7.4]);

    expect(downsamplePoints(points, 150)).toEqual(points);
  });

  it.each([151, 223, 5000])('reduces %i points to the maximum count or fewer', (count) => {
    const points = buildPoints(values.slice(0, count));

    expect(downsamplePoints(points, 150).length).toBeLessThanOrEqual(150);
  });

  it('keeps a single spike and a single dip', () => {
    const points = buildPoints(values.with(1234, 8.9).with(1235, 6.1));

    expect(downsamplePoints(points, 150)).toEqual(expect.arrayContaining(points.slice(1234, 1236)));
  });

  it('keeps the oldest and the latest point at the ends', () => {
    const points = buildPoints(values);

    const sampled = downsamplePoints(points, 150);

    expect([sampled[0], sampled.at(-1)]).toEqual([points[0], points.at(-1)]);
  });
});

describe('findNearestPoint', () => {
  it.each([
    [-500, 'test-0'],
    [149, 'test-1'],
    [151, 'test-2'],
    [900, 'test-2'],
  ])('resolves time %i to %s', (timeMs, expectedId) => {
    expect(findNearestPoint(buildPoints([1, 2, 3]), timeMs).testId).toBe(expectedId);
  });
});
