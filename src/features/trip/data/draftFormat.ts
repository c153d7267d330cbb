import { z } from 'zod';

import { instant, point, weekdays } from '@/core/storage/fields';
import type { Format, OrElse } from '@/core/storage/format';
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

const draftSchema = (orElse: OrElse) =>
  z.object({
    destination: spotSchema(orElse),
    origin: spotSchema(orElse).nullable(),
    driverAt: orElse(point.nullable(), null),
    arriveAt: instant,
    day: orElse(instant.nullable(), null),
    weekdays: orElse(weekdays, []),
    // Format 1 did not say, so its plan keeps the time that it has.
    setByHand: orElse(z.partialRecord(z.enum(['time', 'buffer', 'origin']), z.boolean()), {
      time: true,
    }),
    bufferMin: orElse(z.int().nonnegative().max(RANGES.defaultBufferMin.max).nullable(), null),
    estimate: orElse(estimateSchema.nullable(), null),
  });

export const DRAFT_FORMAT: Format<Draft | null> = {
  key: 'draft',
  schema: (orElse) => draftSchema(orElse).nullable(),
  initial: null,
};
