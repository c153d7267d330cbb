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

test('there are always 20 parts', () => {
  forAnyRoute((_line, parts) => expect(parts).toHaveLength(20));
});

test('each part is within 0.5% of a twentieth of the route', () => {
  forAnyRoute((line, parts) => {
    for (const part of parts)
      expect((20 * lineLengthM(part)) / lineLengthM(line)).toBeCloseTo(1, 2);
  });
});

test('each part begins where the one before it ends', () => {
  forAnyRoute((_line, parts) => {
    expect(parts.slice(1).map((part) => part[0])).toEqual(
      parts.slice(0, -1).map((part) => part.at(-1)),
    );
  });
});

test('the parts pass through every point of the route, in order', () => {
  forAnyRoute((line, parts) =>
    expect(parts.flat().filter((point) => line.includes(point))).toEqual(line),
  );
});

test('two points are cut along the line between them', () => {
  const parts = splitRoute([
    [0, 0],
    [20, 0],
  ]);

  expect(parts[3]).toEqual([
    [expect.closeTo(3), 0],
    [expect.closeTo(4), 0],
  ]);
});

test('a route across the 180th meridian goes the short way round', () => {
  const parts = splitRoute([
    [0, 179.99],
    [0, -179.99],
  ]);

  expect(parts.map((part) => Math.round(lineLengthM(part)))).toEqual(Array(20).fill(111));
});

test('a route of no length gives 20 parts of no length', () => {
  const point = [51, 7];

  expect(splitRoute([point, point])).toEqual(Array(20).fill([point, point]));
});
