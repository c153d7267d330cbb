import { minutesBetween } from '@/core/time';

const NEAR_DEPARTURE_MIN = 30;
const STALE_AFTER_MIN = 10;

export const BASES = ['forecast', 'live'] as const;

export type Basis = (typeof BASES)[number];
export type DriveTime = { travelSec: number; basis: Basis; checkedAt: Date };

export function isNearDeparture(departAt: Date, now: Date): boolean {
  return minutesBetween(now, departAt) <= NEAR_DEPARTURE_MIN;
}

/** A forecast alone misses today's crash, and live traffic alone misses a building rush hour. */
export function longerOf<Drive extends DriveTime>(first: Drive, second: Drive): Drive {
  return second.travelSec >= first.travelSec ? second : first;
}

export function isStale(checkedAt: Date, now: Date): boolean {
  return minutesBetween(checkedAt, now) >= STALE_AFTER_MIN;
}
