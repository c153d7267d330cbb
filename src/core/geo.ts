export type Point = { lat: number; lon: number };
export type LatLon = [lat: number, lon: number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SAME_PLACE_M = 50;

const { asin, atan2, cos, hypot, min, sin, sqrt } = Math;

export function toPoint([lat, lon]: LatLon): Point {
  return { lat, lon };
}

export function metresBetween(a: Point, b: Point): number {
  const haversine = (degrees: number) => sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = cos(a.lat * RADIANS_PER_DEGREE) * cos(b.lat * RADIANS_PER_DEGREE);
  const halfChord = sqrt(haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon));
  return 2 * EARTH_RADIUS_M * asin(min(1, halfChord));
}

export function isSamePlace(a: Point, b: Point): boolean {
  return metresBetween(a, b) <= SAME_PLACE_M;
}

/** Follows the great circle, so a long leg or one across the 180th meridian needs no special case. */
export function pointBetween(a: Point, b: Point, fraction: number): Point {
  const angle = metresBetween(a, b) / EARTH_RADIUS_M;
  if (angle === 0) return a;
  const from = toVector(a, sin((1 - fraction) * angle));
  const to = toVector(b, sin(fraction * angle));
  const [x, y, z] = [from.x + to.x, from.y + to.y, from.z + to.z];
  return { lat: atan2(z, hypot(x, y)) / RADIANS_PER_DEGREE, lon: atan2(y, x) / RADIANS_PER_DEGREE };
}

function toVector(point: Point, length: number) {
  const lat = point.lat * RADIANS_PER_DEGREE;
  const lon = point.lon * RADIANS_PER_DEGREE;
  return { x: length * cos(lat) * cos(lon), y: length * cos(lat) * sin(lon), z: length * sin(lat) };
}

/** Points due south and north of a centre: a map that shows both shows that radius. */
export function spanAround({ lat, lon }: Point, radiusM: number): Point[] {
  const degrees = radiusM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return [
    { lat: lat - degrees, lon },
    { lat: lat + degrees, lon },
  ];
}
