import { metresBetween, type Point } from '@/core/geo';

const MOVED_M = 200;

export type FixStatus = 'locating' | 'found' | 'notAllowed' | 'unavailable';

/** While locating, `point` is the last one known: good for a map, but not for a route. */
export type Fix = { status: FixStatus; point: Point | null };

/** A start point stays put through GPS drift, since every move costs a new route. */
export function hasMoved(start: Point | null, driver: Point): boolean {
  return !start || metresBetween(start, driver) > MOVED_M;
}
