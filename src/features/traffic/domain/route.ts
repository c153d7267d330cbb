import type { Point } from '@/core/geo';

export type RouteEnds = { origin: Point; destination: Point };

export function routeKeyOf({ origin, destination }: RouteEnds): string {
  return `${origin.lat},${origin.lon}>${destination.lat},${destination.lon}`;
}
