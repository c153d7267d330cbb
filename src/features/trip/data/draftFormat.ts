import { z } from 'zod';

import { instant, point } from '@/core/storage/fields';
import type { Format } from '@/core/storage/format';
import { spotSchema } from '@/features/places/data/placesFormat';
import { RANGES } from '@/features/settings/domain/preferences';
import { BASES } from '@/features/traffic/domain/driveTime';

import type { Draft } from '../domain/draft';

const estimateSchema = z.object({
  routeKey: z.string(),
  arriveAt: instant,
  travelSec: z.int().nonnegative(),
  basis: z.enum(BASES),
  checkedAt: instant,
  isRough: z.boolean().default(false),
});

const draftSchema = z.object({
  destination: spotSchema,
  origin: spotSchema.nullable(),
  driverAt: point.nullable().catch(null),
  arriveAt: instant,
  bufferMin: z.int().nonnegative().max(RANGES.defaultBufferMin.max).nullable().catch(null),
  estimate: estimateSchema.nullable().catch(null),
});

export const DRAFT_FORMAT: Format<Draft | null> = {
  key: 'draft',
  schema: draftSchema.nullable().catch(null),
  initial: null,
};
