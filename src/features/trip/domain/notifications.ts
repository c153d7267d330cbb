import { addMinutes } from '@/core/time';
import { isStale } from '@/features/traffic/domain/driveTime';

import type { Trip } from './trip';
import { tripAt } from './tripState';

export const HEADS_UP_MIN = 20;

/** One trip runs at a time, so the ids are fixed and no crash can leave a second set behind. */
export type NotificationId = 'departure' | 'headsUp' | 'warning';

/** Scheduled for a date, sent now, left as it was delivered, or removed. */
export type Delivery = Date | 'now' | 'delivered' | 'none';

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
  if (at > now && isStale(trip.lastCheckedAt, at)) return at;
  return hasFired(trip.notifyAt.headsUp, now) ? 'delivered' : 'none';
}

function warning(trip: Trip): Delivery {
  if (trip.warning === 'none') return 'none';
  return trip.warning === 'told' ? 'delivered' : 'now';
}
