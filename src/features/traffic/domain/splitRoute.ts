import { metresBetween, pointBetween, toPoint, type LatLon } from '@/core/geo';

export const PART_COUNT = 20;

type Leg = { from: LatLon; to: LatLon; lengthM: number };

/** Cuts a route into 20 parts of equal distance. Each begins where the one before it ends. */
export function splitRoute(polyline: LatLon[]): LatLon[][] {
  const { first, last } = endsOf(polyline);
  const legs = legsOf(polyline);
  const partM = totalM(legs) / PART_COUNT;

  let part = [first];
  const parts = [part];
  let travelledM = 0;
  for (const leg of legs) {
    while (parts.length < PART_COUNT && travelledM + leg.lengthM > parts.length * partM) {
      const cut = along(leg, parts.length * partM - travelledM);
      part.push(cut);
      part = [cut];
      parts.push(part);
    }
    part.push(leg.to);
    travelledM += leg.lengthM;
  }

  // A route of no length has nowhere to cut.
  while (parts.length < PART_COUNT) parts.push([last, last]);
  return parts;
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
