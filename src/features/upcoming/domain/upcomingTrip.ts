import { isSamePlace, type Point } from '@/core/geo';
import {
  addMinutes,
  clockReading,
  floorToMinute,
  minutesBetween,
  nextWeekly,
  startOfDay,
  type TimeOfDay,
} from '@/core/time';
import type { Spot } from '@/features/places/domain/spot';
import { departureFor } from '@/features/traffic/domain/departure';

export const MAX_UPCOMING = 20;

// A trip to the same place, arriving this close to an occurrence, is that occurrence.
const SAME_TRIP_MIN = 60;

/** A saved plan for a later day, or for some days of every week. */
export type UpcomingTrip = {
  id: string;
  origin: Spot;
  destination: Spot;
  /** A repeat keeps its time of day through clock and zone changes. Sunday is 0. */
  when: { arriveAt: Date } | { time: TimeOfDay; weekdays: number[] };
  bufferMin: number;
  forecast: { routeKey: string; travelSec: number; checkedAt: Date };
  /** The days on which it was skipped or has been started. */
  doneDays: string[];
};

export type Occurrence = { trip: UpcomingTrip; day: string; arriveAt: Date; departAt: Date };

/** The phone's calendar day, as 2027-01-07. */
export function dayOf(date: Date): string {
  return clockReading(date).toISOString().slice(0, 10);
}

/** Up to `count` occurrences that are not done, arriving from this moment on. */
export function occurrencesOf(trip: UpcomingTrip, from: Date, count: number): Occurrence[] {
  const { bufferMin, doneDays, forecast, when } = trip;
  const occurrences: Occurrence[] = [];
  let arriveAt = nextArrival(when, from);
  while (arriveAt && occurrences.length < count) {
    const day = dayOf(arriveAt);
    const departAt = departureFor({ arriveAt, bufferMin, travelSec: forecast.travelSec });
    if (!doneDays.includes(day)) occurrences.push({ trip, day, arriveAt, departAt });
    arriveAt = nextArrival(when, startOfDay(arriveAt, 1));
  }
  return occurrences;
}

export function nextArrival(when: UpcomingTrip['when'], from: Date): Date | null {
  if ('weekdays' in when) return nextWeekly(when.time, when.weekdays, from);
  return when.arriveAt >= floorToMinute(from) ? when.arriveAt : null;
}

/** Each trip's next occurrence, soonest first. A trip with none left is not in it. */
export function soonestOfEach(trips: UpcomingTrip[], from: Date): Occurrence[] {
  return trips
    .flatMap((trip) => occurrencesOf(trip, from, 1))
    .sort((a, b) => a.departAt.getTime() - b.departAt.getTime());
}

/** The occurrence that a countdown to this place and time stands for, if any. */
export function matchingOccurrence(
  trips: UpcomingTrip[],
  destination: Point,
  arriveAt: Date,
): Occurrence | undefined {
  const gapMin = (occurrence: Occurrence) =>
    Math.abs(minutesBetween(occurrence.arriveAt, arriveAt));
  const toSamePlace = trips.filter((trip) => isSamePlace(trip.destination, destination));
  // Done days count too, or editing a countdown would claim the occurrence next to its own.
  const everyDay = toSamePlace.map((trip) => ({ ...trip, doneDays: [] }));
  return soonestOfEach(everyDay, addMinutes(arriveAt, -SAME_TRIP_MIN))
    .filter((occurrence) => gapMin(occurrence) <= SAME_TRIP_MIN)
    .sort((a, b) => gapMin(a) - gapMin(b))[0];
}

/** Keeps the last week, so that a late tap on a reminder still finds its trip. */
export function withoutOld(trips: UpcomingTrip[], now: Date): UpcomingTrip[] {
  const weekAgo = startOfDay(now, -7);
  return trips
    .filter((trip) => nextArrival(trip.when, weekAgo))
    .map((trip) => ({ ...trip, doneDays: trip.doneDays.filter((day) => day >= dayOf(weekAgo)) }));
}
