import { addMinutes, earlierOf } from '@/core/time';

import type { Trip } from './trip';

const ASSUME_DEPARTED_MIN = 30;

export function isRunning(trip: Trip): boolean {
  return trip.state === 'active' || trip.state === 'due';
}

/** No code runs while the app is suspended, so the state follows from the stored times. */
export function tripAt(trip: Trip, now: Date): Trip {
  if (!isRunning(trip) || now < nextChangeAt(trip)) return trip;
  if (trip.state === 'active') return tripAt({ ...trip, state: 'due', dueAt: trip.departAt }, now);
  return { ...trip, state: assumedDepartedAt(trip) <= trip.arriveAt ? 'departed' : 'expired' };
}

/** When a running trip moves to its next state by itself. */
export function nextChangeAt(trip: Trip): Date {
  return trip.state === 'active'
    ? trip.departAt
    : earlierOf(assumedDepartedAt(trip), trip.arriveAt);
}

function assumedDepartedAt(trip: Trip): Date {
  return addMinutes(trip.dueAt ?? trip.departAt, ASSUME_DEPARTED_MIN);
}
