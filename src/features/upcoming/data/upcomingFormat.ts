import { z } from 'zod';

import { clockTime, instant, weekdays } from '@/core/storage/fields';
import { listOf, type Format, type OrElse } from '@/core/storage/format';
import { spotSchema } from '@/features/places/data/placesFormat';

import type { UpcomingTrip } from '../domain/upcomingTrip';

const tripSchema = (orElse: OrElse) =>
  z.object({
    id: z.string(),
    origin: spotSchema(orElse),
    destination: spotSchema(orElse),
    when: z.union([
      z.object({ arriveAt: instant }),
      z.object({ time: clockTime, weekdays: weekdays.min(1) }),
    ]),
    bufferMin: z.int().nonnegative(),
    forecast: z.object({
      routeKey: z.string(),
      travelSec: z.int().nonnegative(),
      checkedAt: instant,
    }),
    doneDays: orElse(z.array(z.iso.date()), []),
  });

export const UPCOMING_FORMAT: Format<UpcomingTrip[]> = {
  key: 'upcoming',
  schema: (orElse) => listOf(tripSchema(orElse), orElse),
  initial: [],
};
