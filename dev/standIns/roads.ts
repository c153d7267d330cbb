import { metresBetween, toPoint, type LatLon, type Point } from '@/core/geo';
import { RouteError, type TravelTime } from '@/core/services/routeService';
import { routeKeyOf } from '@/features/traffic/domain/route';
import { endsOf, lineLengthM, splitRoute } from '@/features/traffic/domain/splitRoute';

const LINE_POINTS = 60;
const LONGEST_DRIVE_M = 5_000_000;
const EMPTY_PART_SEC = 70;

/** Each part's time now, over its time on empty roads. Null is a part that fails. */
const RATIOS = [1, 1, 1, 1, 1, 1.3, 1.3, 1, 1, 1, 1, 1.3, 2, 2, 2, 1.3, 1, null, 1, 1];

export function roadLengthM(origin: Point, destination: Point): number {
  const distanceM = Math.round(metresBetween(origin, destination));
  if (distanceM > LONGEST_DRIVE_M) throw new RouteError('noRoute');
  return distanceM;
}

/** Invents a winding road between any two points, with the same traffic along each one. */
export function createRoads() {
  const parts = new Map<string, { ratio: number | null; distanceM: number }>();

  function line(origin: Point, destination: Point): LatLon[] {
    const [north, east] = [destination.lat - origin.lat, destination.lon - origin.lon];
    const polyline = Array.from({ length: LINE_POINTS + 1 }, (_, index): LatLon => {
      const along = index / LINE_POINTS;
      const aside = 0.05 * Math.sin(along * 3 * Math.PI);
      return [origin.lat + north * along + east * aside, origin.lon + east * along - north * aside];
    });

    splitRoute(polyline).forEach((part, index) => {
      const { first, last } = endsOf(part);
      const key = routeKeyOf({ origin: toPoint(first), destination: toPoint(last) });
      parts.set(key, { ratio: RATIOS[index] ?? null, distanceM: Math.round(lineLengthM(part)) });
    });
    return polyline;
  }

  const partBetween = (origin: Point, destination: Point) =>
    parts.get(routeKeyOf({ origin, destination }));

  return { line, partBetween };
}

export function partTime(ratio: number | null, distanceM: number): TravelTime {
  if (ratio === null) throw new RouteError('noRoute');
  return { expectedTravelSec: Math.round(EMPTY_PART_SEC * ratio), distanceM };
}
