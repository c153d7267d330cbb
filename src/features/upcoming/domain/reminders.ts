import { addMinutes } from '@/core/time';

import { occurrencesOf, type Occurrence, type UpcomingTrip } from './upcomingTrip';

const REMINDER_MIN = 45;

// iOS keeps 64 pending notifications, and the running trip's must always fit.
const MAX_SCHEDULED = 50;

const PREFIX = 'upcoming';

export type Reminder = { id: string; kind: 'start' | 'leave'; at: Date; occurrence: Occurrence };

/** One invites the driver to start the countdown. The other stands in for it if they do not. */
export function remindersOf(occurrence: Occurrence): Reminder[] {
  const { trip, day, departAt } = occurrence;
  const reminder = (kind: Reminder['kind'], at: Date) => ({
    id: [PREFIX, trip.id, day, kind].join('/'),
    kind,
    at,
    occurrence,
  });
  return [reminder('start', addMinutes(departAt, -REMINDER_MIN)), reminder('leave', departAt)];
}

/** The soonest 50 notifications that the trips should have. */
export function remindersFor(trips: UpcomingTrip[], pendingIds: string[], now: Date): Reminder[] {
  // A new forecast can move a pending one into the past. It is then sent at once, if it still helps.
  const isOverdue = ({ id, kind, occurrence }: Reminder) =>
    pendingIds.includes(id) && (kind === 'leave' || occurrence.departAt > now);

  return trips
    .flatMap((trip) => occurrencesOf(trip, now, MAX_SCHEDULED / 2 + 1))
    .flatMap(remindersOf)
    .filter((reminder) => reminder.at > now || isOverdue(reminder))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_SCHEDULED);
}

/** Once the driver has been given a time to leave, a new forecast may only make it earlier. */
export function acceptsForecast(
  { trip, departAt }: Occurrence,
  { routeKey, travelSec }: UpcomingTrip['forecast'],
  now: Date,
): boolean {
  const wasReminded = now >= addMinutes(departAt, -REMINDER_MIN);
  return !wasReminded || routeKey !== trip.forecast.routeKey || travelSec > trip.forecast.travelSec;
}

export function isReminderId(id: string): boolean {
  return id.startsWith(`${PREFIX}/`);
}

/** The occurrence that a notification was for, unless it is done or its trip is gone. */
export function occurrenceFor(id: string, trips: UpcomingTrip[]): Occurrence | undefined {
  const [, tripId, day] = id.split('/');
  const trip = trips.find((upcoming) => upcoming.id === tripId);
  return (
    trip && occurrencesOf(trip, new Date(`${day}T00:00`), 1).find((found) => found.day === day)
  );
}
