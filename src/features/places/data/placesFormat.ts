import { z } from 'zod';

import { TRANSLATIONS } from '@/core/i18n/translations';
import { clockTime, instant, latitude, longitude } from '@/core/storage/fields';
import { listOf, type Format, type OrElse } from '@/core/storage/format';

import { PLACE_KINDS, SPOT_KINDS, type Place } from '../domain/spot';

const lastTripSchema = z.object({ time: clockTime, bufferMin: z.int().nonnegative().nullable() });

export const spotSchema = (orElse: OrElse) =>
  z.object({
    id: z.string().nullable(),
    kind: z.enum(SPOT_KINDS),
    name: z.string(),
    address: orElse(z.string(), ''),
    lat: latitude,
    lon: longitude,
    icon: orElse(z.string().nullable(), null),
    timeZone: orElse(z.string().nullable(), null),
    hasMapName: z.boolean().optional(),
    needsAddress: z.boolean().optional(),
    lastTrip: orElse(lastTripSchema.optional(), undefined),
  });

const placeSchema = (orElse: OrElse) =>
  spotSchema(orElse).extend({
    id: z.string(),
    kind: z.enum(PLACE_KINDS),
    createdAt: orElse(instant, new Date(0)),
    lastUsedAt: orElse(instant, new Date(0)),
  });

// Format 1 stored a pin with no address as "Dropped pin", in the language of the day.
const unnamedPin = z.looseObject({
  name: z.literal(Object.values(TRANSLATIONS).map(({ pin }) => pin.unnamed)),
  address: z.literal(''),
});

const fromVersion1 = z.array(
  unnamedPin
    .transform((pin) => ({ ...pin, name: '', hasMapName: true, needsAddress: true }))
    .or(z.unknown()),
).parse;

export const PLACES_FORMAT: Format<Place[]> = {
  key: 'places',
  schema: (orElse) => listOf(placeSchema(orElse), orElse),
  fromVersion1,
  initial: [],
};
