import { z } from 'zod';

import type { KeyValueStorage } from '@/core/services/device';
import { instant, latitude, longitude } from '@/core/storage/fields';
import { createSavedValue } from '@/core/storage/savedValue';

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

export function createSavedPlaceList(storage: KeyValueStorage) {
  return createSavedValue<Place[]>({ storage, key: 'places', schema, initial: [] });
}
