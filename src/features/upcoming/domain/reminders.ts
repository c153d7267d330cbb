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

/** The soonest that iOS should have. A pending one that a new forecast made overdue is among them. */
export function remindersFor(trips: UpcomingTrip[], pendingIds: string[], now: Date): Reminder[] {
  return trips
    .flatMap((trip) => occurrencesOf(trip, now, MAX_SCHEDULED / 2 + 1))
    .flatMap(remindersOf)
    .filter(({ id, at }) => at > now || pendingIds.includes(id))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_SCHEDULED);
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
