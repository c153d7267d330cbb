import { metresBetween, pointBetween, toPoint, type LatLon } from '@/core/geo';

export const SEGMENT_COUNT = 20;

type Leg = { from: LatLon; to: LatLon; lengthM: number };

/** Cuts a route into 20 segments of equal distance. Each begins where the one before it ends. */
export function splitRoute(polyline: LatLon[]): LatLon[][] {
  const { first, last } = endsOf(polyline);
  const legs = legsOf(polyline);
  const segmentM = totalM(legs) / SEGMENT_COUNT;

  let segment = [first];
  const segments = [segment];
  let travelledM = 0;
  for (const leg of legs) {
    while (
      segments.length < SEGMENT_COUNT &&
      travelledM + leg.lengthM > segments.length * segmentM
    ) {
      const cut = along(leg, segments.length * segmentM - travelledM);
      segment.push(cut);
      segment = [cut];
      segments.push(segment);
    }
    segment.push(leg.to);
    travelledM += leg.lengthM;
  }

  // A route of no length has nowhere to cut.
  while (segments.length < SEGMENT_COUNT) segments.push([last, last]);
  return segments;
}

export function lineLengthM(line: LatLon[]): number {
  return totalM(legsOf(line));
}

export function endsOf(line: LatLon[]): { first: LatLon; last: LatLon } {
  const first = line[0];
  const last = line[line.length - 1];
  if (!first || !last) throw new RangeError('A line needs at least one point');
  return { first, last };
}

function legsOf(line: LatLon[]): Leg[] {
  const legs: Leg[] = [];
  let from = endsOf(line).first;
  for (const to of line.slice(1)) {
    legs.push({ from, to, lengthM: metresBetween(toPoint(from), toPoint(to)) });
    from = to;
  }
  return legs;
}

function totalM(legs: Leg[]): number {
  return legs.reduce((sum, leg) => sum + leg.lengthM, 0);
}

function along(leg: Leg, distanceM: number): LatLon {
  const { lat, lon } = pointBetween(toPoint(leg.from), toPoint(leg.to), distanceM / leg.lengthM);
  return [lat, lon];
}
