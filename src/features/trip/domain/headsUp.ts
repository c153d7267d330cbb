import { addMinutes } from '@/core/time';
import { isStale } from '@/features/traffic/domain/driveTime';

import type { Trip } from './trip';

export const HEADS_UP_MIN = 20;

/**
 * When to invite the driver to re-check, since iOS may grant no background time at all.
 * Null if that moment has passed, or the estimate will still be fresh then.
 */
export function headsUpAt(trip: Trip, now: Date): Date | null {
  const at = addMinutes(trip.departAt, -HEADS_UP_MIN);
  return at > now && isStale(trip.lastCheckedAt, at) ? at : null;
}
