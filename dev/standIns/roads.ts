import { metresBetween, toPoint, type LatLon, type Point } from '@/core/geo';
import { RouteError, type TravelTime } from '@/core/services/routeService';
import { routeKeyOf } from '@/features/traffic/domain/route';
import { endsOf, lineLengthM, splitRoute } from '@/features/traffic/domain/splitRoute';

const LINE_POINTS = 60;
const LONGEST_DRIVE_M = 5_000_000;
const EMPTY_SEGMENT_SEC = 70;

/** Each segment's time now, over its time on empty roads. Null is a segment that fails. */
const RATIOS = [1, 1, 1, 1, 1, 1.3, 1.3, 1, 1, 1, 1, 1.3, 2, 2, 2, 1.3, 1, null, 1, 1];

export function roadLengthM(origin: Point, destination: Point): number {
  const distanceM = Math.round(metresBetween(origin, destination));
  if (distanceM > LONGEST_DRIVE_M) throw new RouteError('noRoute');
  return distanceM;
}

/** Invents a winding road between any two points, with the same traffic along each one. */
export function createRoads() {
  const segments = new Map<string, { ratio: number | null; distanceM: number }>();

  function line(origin: Point, destination: Point): LatLon[] {
    const [north, east] = [destination.lat - origin.lat, destination.lon - origin.lon];
    const polyline = Array.from({ length: LINE_POINTS + 1 }, (_, index): LatLon => {
      const along = index / LINE_POINTS;
      const aside = 0.05 * Math.sin(along * 3 * Math.PI);
      return [origin.lat + north * along + east * aside, origin.lon + east * along - north * aside];
    });

    splitRoute(polyline).forEach((segment, index) => {
      const { first, last } = endsOf(segment);
      const key = routeKeyOf({ origin: toPoint(first), destination: toPoint(last) });
      segments.set(key, {
        ratio: RATIOS[index] ?? null,
        distanceM: Math.round(lineLengthM(segment)),
      });
    });
    return polyline;
  }

  const segmentBetween = (origin: Point, destination: Point) =>
    segments.get(routeKeyOf({ origin, destination }));

  return { line, segmentBetween };
}

export function segmentTime(ratio: number | null, distanceM: number): TravelTime {
  if (ratio === null) throw new RouteError('noRoute');
  return { expectedTravelSec: Math.round(EMPTY_SEGMENT_SEC * ratio), distanceM };
}
