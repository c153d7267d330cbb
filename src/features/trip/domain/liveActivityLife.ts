import { isSameInstant, minutesBetween } from '@/core/time';

import type { LiveActivityRecord } from './trip';

const LIFE_MIN = 8 * 60;
const STALE_DELAY_MIN = 2;

/** iOS ends a Live Activity eight hours after it starts. */
export function lastsUntil(departAt: Date, startedAt: Date): boolean {
  return minutesBetween(startedAt, departAt) < LIFE_MIN;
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
