import { z } from 'zod';

import { instant, latitude, longitude } from '@/core/storage/fields';
import type { Format } from '@/core/storage/format';
import { SPOT_KINDS } from '@/features/places/domain/spot';
import { BASES } from '@/features/traffic/domain/driveTime';
import { SEGMENT_STATUSES } from '@/features/traffic/domain/level';

import { TRIP_STATES, WARNING_STATES, type Trip } from '../domain/trip';

const tripSchema = z.object({
  id: z.string(),
  state: z.enum(TRIP_STATES),
  placeId: z.string().nullable(),
  destKind: z.enum(SPOT_KINDS),
  destLabel: z.string(),
  destLat: latitude,
  destLon: longitude,
  originKind: z.enum([...SPOT_KINDS, 'current']),
  originLabel: z.string(),
  originLat: latitude,
  originLon: longitude,
  arriveAt: instant,
  bufferMin: z.int().nonnegative(),
  departAt: instant,
  dueAt: instant.nullable(),
  initialTravelSec: z.int().nonnegative(),
  currentTravelSec: z.int().nonnegative(),
  basis: z.enum(BASES),
  lastCheckedAt: instant,
  warnedTravelSec: z.int().nonnegative(),
  warning: z.enum(WARNING_STATES),
  levels: z.array(z.enum(SEGMENT_STATUSES).catch('unknown')),
  notifyAt: z.object({ departure: instant.nullable(), headsUp: instant.nullable() }).optional(),
  activity: z
    .object({ id: z.string(), startedAt: instant, departAt: instant })
    .nullable()
    .catch(null),
});

export const TRIP_FORMAT: Format<Trip | null> = {
  key: 'trip',
  schema: tripSchema
    .transform((trip) => ({
      ...trip,
      notifyAt: trip.notifyAt ?? { departure: trip.departAt, headsUp: null },
    }))
    .nullable()
    .catch(null),
  initial: null,
};
