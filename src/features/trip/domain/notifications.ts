import { addMinutes, minutesBetween } from '@/core/time';

import type { Trip } from './trip';
import { tripAt } from './tripState';

const HEADS_UP_MIN = 20;
const RECENTLY_MIN = 10;

/** One trip runs at a time, so the ids are fixed and no crash can leave a second set behind. */
export const NOTIFICATION_IDS = ['departure', 'headsUp', 'warning'] as const;

export type NotificationId = (typeof NOTIFICATION_IDS)[number];

/** Scheduled for a date, sent now, left as it was delivered, or removed. */
type Delivery = Date | 'now' | 'delivered' | 'none';

/** Which notifications the trip should have at this moment. */
export function notificationsFor(stored: Trip, now: Date): Record<NotificationId, Delivery> {
  const trip = tripAt(stored, now);
  if (trip.state === 'active') {
    return { departure: trip.departAt, headsUp: headsUp(trip, now), warning: warning(trip) };
  }
  if (trip.state === 'due') {
    const departure = hasFired(trip.notifyAt.departure, now) ? 'delivered' : 'now';
    return { departure, headsUp: 'none', warning: 'none' };
  }
  return { departure: 'none', headsUp: 'none', warning: 'none' };
}

export function hasFired(notifyAt: Date | null, now: Date): boolean {
  return notifyAt !== null && notifyAt <= now;
}

/** Invites the driver to re-check, since iOS may grant no background time at all. */
function headsUp(trip: Trip, now: Date): Delivery {
  const at = addMinutes(trip.departAt, -HEADS_UP_MIN);
  const { headsUp: notifyAt } = trip.notifyAt;
  const firedAt = hasFired(notifyAt, now) ? notifyAt : null;
  const isRecent = (moment: Date | null) => !!moment && minutesBetween(moment, at) <= RECENTLY_MIN;

  if (!isRecent(trip.lastOpenAt) && !isRecent(firedAt)) {
    if (at > now) return at;
    // A re-check has moved a pending one into the past. A warning sent now does the same job.
    if (notifyAt && !firedAt && warning(trip) !== 'now') return 'now';
  }
  return firedAt ? 'delivered' : 'none';
}

function warning(trip: Trip): Delivery {
  if (!trip.warning) return 'none';
  return trip.warning.isSent ? 'delivered' : 'now';
}
