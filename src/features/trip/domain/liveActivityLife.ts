import { isSameInstant, minutesBetween } from '@/core/time';

import type { LiveActivityRecord } from './trip';

const LIFE_MIN = 8 * 60;
const NEEDED_AFTER_ZERO_MIN = 30;
const STALE_DELAY_MIN = 2;

/** Whether one started then is still alive well past zero. iOS ends it after eight hours. */
export function lastsUntil(departAt: Date, startedAt: Date): boolean {
  return minutesBetween(startedAt, departAt) + NEEDED_AFTER_ZERO_MIN <= LIFE_MIN;
}

/** One that iOS has ended lingers on the Lock Screen, but can no longer be updated. */
export function isAlive(activity: LiveActivityRecord, now: Date): boolean {
  return minutesBetween(activity.startedAt, now) < LIFE_MIN;
}

export function isWorthRenewing(activity: LiveActivityRecord, departAt: Date, now: Date): boolean {
  return !lastsUntil(departAt, activity.startedAt) && lastsUntil(departAt, now);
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
