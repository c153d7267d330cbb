import { z } from 'zod';

import { instant, latitude, longitude, point } from '@/core/storage/fields';
import type { Format, OrElse } from '@/core/storage/format';
import { SPOT_KINDS } from '@/features/places/domain/spot';
import { BASES } from '@/features/traffic/domain/driveTime';
import { SEGMENT_STATUSES } from '@/features/traffic/domain/level';

import { TRIP_STATES, WARNING_REASONS, type Trip } from '../domain/trip';

const tripSchema = (orElse: OrElse) =>
  z.object({
    id: z.string(),
    state: z.enum(TRIP_STATES),
    placeId: z.string().nullable(),
    destKind: z.enum(SPOT_KINDS),
    destLabel: z.string(),
    destAddress: z.string(),
    destTimeZone: z.string().nullable(),
    destLat: latitude,
    destLon: longitude,
    originKind: z.enum([...SPOT_KINDS, 'current']),
    originLabel: z.string(),
    originLat: latitude,
    originLon: longitude,
    driverAt: point.nullable(),
    hasMovedSinceCheck: z.boolean(),
    driveFrom: point.nullable(),
    isKeptAtDestination: z.boolean(),
    arriveAt: instant,
    bufferMin: z.int().nonnegative(),
    departAt: instant,
    dueAt: instant.nullable(),
    initialTravelSec: z.int().nonnegative(),
    currentTravelSec: z.int().nonnegative(),
    basis: z.enum(BASES),
    lastCheckedAt: instant,
    isRough: z.boolean(),
    shortestTravelSec: z.int().nonnegative(),
    warning: z
      .object({ reason: z.enum(WARNING_REASONS), fromTravelSec: z.int(), isSent: z.boolean() })
      .nullable(),
    lastOpenAt: instant,
    levels: z.array(orElse(z.enum(SEGMENT_STATUSES), 'unknown')),
    levelsAt: instant,
    staysAwake: z.boolean(),
    notifyAt: z.object({ departure: instant.nullable(), headsUp: instant.nullable() }),
    activity: orElse(
      z.object({ id: z.string(), startedAt: instant, departAt: instant }).nullable(),
      null,
    ),
  });

const version1 = z.looseObject({
  departAt: z.string(),
  dueAt: z.string().nullable(),
  lastCheckedAt: z.string(),
  initialTravelSec: z.number(),
  currentTravelSec: z.number(),
  warnedTravelSec: z.number(),
  warning: z.enum(['none', 'untold', 'told']),
});

function fromVersion1(data: unknown): unknown {
  if (data === null) return null;
  const { warnedTravelSec, warning, ...trip } = version1.parse(data);
  const fromTravelSec = trip.initialTravelSec;
  return {
    ...trip,
    destAddress: '',
    destTimeZone: null,
    driverAt: null,
    hasMovedSinceCheck: false,
    driveFrom: null,
    isKeptAtDestination: false,
    shortestTravelSec: Math.min(warnedTravelSec, trip.currentTravelSec),
    warning:
      warning === 'none' ? null : { reason: 'traffic', fromTravelSec, isSent: warning === 'told' },
    levelsAt: trip.lastCheckedAt,
    isRough: false,
    staysAwake: false,
    lastOpenAt: trip.lastCheckedAt,
    // Taken as scheduled, so that a trip which is already due does not say "Leave now" twice.
    notifyAt: { departure: trip.dueAt ?? trip.departAt, headsUp: null },
  };
}

export const TRIP_FORMAT: Format<Trip | null> = {
  key: 'trip',
  schema: (orElse) => tripSchema(orElse).nullable(),
  fromVersion1,
  initial: null,
};
