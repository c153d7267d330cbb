import { addMinutes, earlierOf, laterOf, minutesBetween } from '@/core/time';

import type { Trip } from './trip';
import { isRunning } from './tripState';

const REFRESH_FROM_MIN = 45;
const REFRESH_GAP_MIN = 5;
const STAY_AWAKE_FROM_MIN = 3 * 60;
const SLOW_INTERVAL_MIN = 10;
const QUICK_FROM_MIN = 30;
const BAR_FROM_MIN = 60;
const MISSED_AFTER_MIN = SLOW_INTERVAL_MIN + 2;

/** When a background refresh becomes useful. iOS grants few, so none is asked for right after a check. */
export function refreshFrom(trip: Trip): Date | null {
  if (!isRunning(trip)) return null;
  return laterOf(
    addMinutes(trip.departAt, -REFRESH_FROM_MIN),
    addMinutes(trip.lastCheckedAt, REFRESH_GAP_MIN),
  );
}

export function staysAwakeFrom(trip: Trip): Date {
  return addMinutes(trip.departAt, -STAY_AWAKE_FROM_MIN);
}

/** Every 10 minutes, and on the driver's own interval in the last 30. */
export function nextLockedCheckAt(trip: Trip, lastCheckAt: Date, intervalMin: number): Date {
  const quick = laterOf(
    addMinutes(lastCheckAt, intervalMin),
    addMinutes(trip.departAt, -QUICK_FROM_MIN),
  );
  return earlierOf(quick, addMinutes(lastCheckAt, SLOW_INTERVAL_MIN));
}

export function needsFreshBar(trip: Trip, now: Date): boolean {
  const isLastHour = trip.state === 'active' && minutesBetween(now, trip.departAt) <= BAR_FROM_MIN;
  return isLastHour && minutesBetween(trip.levelsAt, now) >= SLOW_INTERVAL_MIN;
}

/** iOS gives no notice when it suspends or evicts the app, so a gap in the checks is the only sign. */
export function hasMissedChecks(trip: Trip, lastRunAt: Date | null, now: Date): boolean {
  const awakeAt = lastRunAt ?? laterOf(trip.lastCheckedAt, trip.lastOpenAt);
  return trip.staysAwake && minutesBetween(awakeAt, now) > MISSED_AFTER_MIN;
}
