import { z } from 'zod';

import type { KeyValueStorage } from '@/core/services/device';
import { instant, latitude, longitude } from '@/core/storage/fields';
import { createSavedValue } from '@/core/storage/savedValue';
import { spotSchema } from '@/features/places/data/savedPlaceList';
import { RANGES } from '@/features/settings/domain/preferences';
import { BASES } from '@/features/traffic/domain/driveTime';

import type { Draft } from '../domain/draft';

const estimateSchema = z.object({
  routeKey: z.string(),
  arriveAt: instant,
  travelSec: z.int().nonnegative(),
  basis: z.enum(BASES),
  checkedAt: instant,
});

const draftSchema = z.object({
  destination: spotSchema,
  origin: spotSchema.nullable(),
  driverAt: z.object({ lat: latitude, lon: longitude }).nullable().catch(null),
  arriveAt: instant,
  bufferMin: z.int().nonnegative().max(RANGES.defaultBufferMin.max).nullable().catch(null),
  estimate: estimateSchema.nullable().catch(null),
});

export function createSavedDraft(storage: KeyValueStorage) {
  const schema = draftSchema.nullable().catch(null);
  return createSavedValue<Draft | null>({ storage, key: 'draft', schema, initial: null });
}
