import { minutesBetween } from '@/core/time';

import { isAtDestination } from './driverLocation';
import type { Trip } from './trip';
import { isRunning, tripAt } from './tripState';

const MENTIONED_AFTER_ARRIVAL_MIN = 4 * 60;

/** An ended trip as if it had never ended, or null if it would have run out by now. */
export function restored(trip: Trip, now: Date): Trip | null {
  const isKeptAtDestination = !!trip.driverAt && isAtDestination(trip, trip.driverAt);
  const state = trip.dueAt ? 'due' : 'active';
  const resumed = tripAt({ ...trip, state, isKeptAtDestination }, now);
  return isRunning(resumed) ? resumed : null;
}

export function hasEndedLately(trip: Trip, now: Date): boolean {
  return !isRunning(trip) && minutesBetween(trip.arriveAt, now) < MENTIONED_AFTER_ARRIVAL_MIN;
}
