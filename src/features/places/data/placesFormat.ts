import { z } from 'zod';

import { instant, latitude, longitude } from '@/core/storage/fields';
import type { Format } from '@/core/storage/format';

import { PLACE_KINDS, SPOT_KINDS, type Place } from '../domain/spot';

export const spotSchema = z.object({
  id: z.string().nullable(),
  kind: z.enum(SPOT_KINDS),
  name: z.string().min(1),
  address: z.string(),
  lat: latitude,
  lon: longitude,
  icon: z.string().nullable().catch(null),
  timeZone: z.string().nullable().catch(null),
});

const placeSchema = spotSchema.extend({
  id: z.string(),
  kind: z.enum(PLACE_KINDS),
  createdAt: instant,
  lastUsedAt: instant,
});

// Record by record, so that one bad recent never costs Home.
const schema = z
  .array(placeSchema.nullable().catch(null))
  .transform((places) => places.filter((place) => place !== null));

export const PLACES_FORMAT: Format<Place[]> = { key: 'places', schema, initial: [] };
