import { isSameInstant, minutesBetween } from '@/core/time';

import type { LiveActivityRecord } from './trip';

const LIFE_MIN = 8 * 60;
const NEEDED_AFTER_ZERO_MIN = 30;
const STALE_DELAY_MIN = 2;

/** Whether it is still alive 30 minutes after zero. iOS ends it after eight hours. */
export function outlastsTrip(departAt: Date, startedAt: Date): boolean {
  return minutesBetween(startedAt, departAt) + NEEDED_AFTER_ZERO_MIN <= LIFE_MIN;
}

/** One that iOS has ended lingers on the Lock Screen, but can no longer be updated. */
export function isAlive(startedAt: Date, at: Date): boolean {
  return minutesBetween(startedAt, at) < LIFE_MIN;
}

export function isWorthRenewing(activity: LiveActivityRecord, departAt: Date, now: Date): boolean {
  const reachesZero = (startedAt: Date) => isAlive(startedAt, departAt);
  if (!reachesZero(activity.startedAt)) return reachesZero(now);
  return !outlastsTrip(departAt, activity.startedAt) && outlastsTrip(departAt, now);
}

/** A Live Activity turns stale no sooner than two minutes after an update, so one now would delay zero. */
export function mustStayUntouched(
  activity: LiveActivityRecord,
  departAt: Date,
  now: Date,
): boolean {
  return (
    minutesBetween(now, departAt) <= STALE_DELAY_MIN && isSameInstant(activity.departAt, departAt)
  );
}
