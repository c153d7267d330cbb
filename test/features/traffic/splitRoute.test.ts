import * as fc from 'fast-check';

import { lineLengthM, splitRoute } from '@/features/traffic/domain/splitRoute';

const SEEDED = { seed: 20, numRuns: 200 };

const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
const step = fc.oneof(
  fc.constant([0, 0]),
  fc.tuple(degrees(0.001), degrees(0.001)),
  fc.tuple(degrees(1), degrees(5)),
);

/** Walks from anywhere, in steps from nothing to hundreds of kilometres. */
const routes = fc
  .tuple(degrees(60), degrees(180), fc.array(step, { minLength: 1, maxLength: 25 }))
  .map(([lat, lon, steps]) => {
    const line = [[lat, lon]];
    for (const [north, east] of steps) {
      const [lastLat, lastLon] = line.at(-1);
      line.push([lastLat + north, ((lastLon + east + 540) % 360) - 180]);
    }
    return line;
  })
  .filter((line) => lineLengthM(line) > 1);

const forAnyRoute = (check) =>
  fc.assert(
    fc.property(routes, (line) => check(line, splitRoute(line))),
    SEEDED,
  );

test('there are always 20 segments', () => {
  forAnyRoute((_line, segments) => expect(segments).toHaveLength(20));
});

test('each segment is within 0.5% of a twentieth of the route', () => {
  forAnyRoute((line, segments) => {
    for (const segment of segments)
      expect((20 * lineLengthM(segment)) / lineLengthM(line)).toBeCloseTo(1, 2);
  });
});

test('each segment begins where the one before it ends', () => {
  forAnyRoute((_line, segments) => {
    expect(segments.slice(1).map((segment) => segment[0])).toEqual(
      segments.slice(0, -1).map((segment) => segment.at(-1)),
    );
  });
});

test('the segments pass through every point of the route, in order', () => {
  forAnyRoute((line, segments) =>
    expect(segments.flat().filter((point) => line.includes(point))).toEqual(line),
  );
});

test('two points are cut along the line between them', () => {
  const segments = splitRoute([
    [0, 0],
    [20, 0],
  ]);

  expect(segments[3]).toEqual([
    [expect.closeTo(3), 0],
    [expect.closeTo(4), 0],
  ]);
});

test('a route across the 180th meridian goes the short way round', () => {
  const segments = splitRoute([
    [0, 179.99],
    [0, -179.99],
  ]);

  expect(segments.map((segment) => Math.round(lineLengthM(segment)))).toEqual(Array(20).fill(111));
});

test('a route of no length gives 20 segments of no length', () => {
  const point = [51, 7];

  expect(splitRoute([point, point])).toEqual(Array(20).fill([point, point]));
});
