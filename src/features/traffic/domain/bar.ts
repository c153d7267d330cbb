import type { Point } from '@/core/geo';

import type { PartStatus } from './level';
import { routeKeyOf, type RouteEnds } from './route';
import { PART_COUNT } from './splitRoute';

export type Part = RouteEnds & { points: Point[]; lengthM: number };

export type Bar = {
  routeKey: string | null;
  /** Empty until the route's line arrives. */
  parts: Part[];
  statuses: PartStatus[];
  /** False while any answer is awaited. */
  isSettled: boolean;
};

export function allParts(status: PartStatus): PartStatus[] {
  return Array.from({ length: PART_COUNT }, () => status);
}

export const LOADING_BAR: Bar = {
  routeKey: null,
  parts: [],
  statuses: allParts('loading'),
  isSettled: false,
};

/** One route's traffic is never shown for another. */
export function barFor(route: RouteEnds | null, bar: Bar): Bar {
  return route && bar.routeKey === routeKeyOf(route) ? bar : LOADING_BAR;
}
