import { z } from 'zod';

import type { Point } from '@/core/geo';
import {
  RouteError,
  type RouteFailure,
  type RouteService,
  type When,
} from '@/core/services/routeService';
import { latitude, longitude } from '@/core/storage/fields';
import { tidyText } from '@/core/text';

import type { AppleServices, DriveRecord } from './appleServices';

const SEARCH_SPAN_M = 100_000;

const FAILURES = new Map<unknown, RouteFailure>([
  ['ERR_THROTTLED', 'rateLimited'],
  ['ERR_NO_DIRECTIONS', 'noRoute'],
  // A travel time is reported to fail this way when no road leads there.
  ['ERR_NO_PLACEMARK', 'noRoute'],
  // MapKit has no code for being offline, so any other error of its own is taken as that.
  ['ERR_MAP_SERVICE', 'unreachable'],
]);

const amount = z.number().nonnegative().transform(Math.round);
const travelTime = z.object({ expectedTravelSec: amount, distanceM: amount });
const routes = z.array(
  travelTime.extend({ polyline: z.array(z.tuple([latitude, longitude])).min(2) }),
);
const places = z.array(
  z.object({
    name: z.string(),
    address: z.string().transform((lines) => tidyText(lines.replace(/\n/g, ', '))),
    lat: latitude,
    lon: longitude,
    timeZone: z.string().transform((zone) => zone || null),
  }),
);

function codeOf(error: unknown): unknown {
  return z.object({ code: z.unknown() }).safeParse(error).data?.code;
}

async function checked<Answer>(
  schema: z.ZodType<Answer>,
  answer: Promise<unknown>,
): Promise<Answer> {
  try {
    return schema.parse(await answer);
  } catch (error) {
    throw new RouteError(FAILURES.get(codeOf(error)) ?? 'unexpected', { cause: error });
  }
}

/** MapKit reports "no results" as an error. */
function noneIfNotFound(error: unknown): [] {
  if (codeOf(error) === 'ERR_NO_PLACEMARK') return [];
  throw error;
}

// Callers pass whole places, and only the coordinates may leave the app.
const bare = ({ lat, lon }: Point): Point => ({ lat, lon });

function driveRecord(origin: Point, destination: Point, when: When): DriveRecord {
  const time =
    'arriveAt' in when
      ? { arriveAtMs: when.arriveAt.getTime() }
      : { departAtMs: when.departAt.getTime() };
  return { origin: bare(origin), destination: bare(destination), ...time };
}

export function createMapKitRoutes(apple: AppleServices): RouteService {
  return {
    search(text, near) {
      const answer = apple.search({
        text,
        spanM: SEARCH_SPAN_M,
        ...(near && { near: bare(near) }),
      });
      return checked(places, answer.catch(noneIfNotFound));
    },

    async reverse(lat, lon) {
      const [nearest] = await checked(places, apple.reverse({ lat, lon }).catch(noneIfNotFound));
      return nearest ?? null;
    },

    async estimate(origin, destination, arriveAt) {
      const [best] = await checked(
        routes,
        apple.routes(driveRecord(origin, destination, { arriveAt })),
      );
      if (!best) throw new RouteError('noRoute');
      return { ...best, fetchedAt: new Date() };
    },

    travelTime: (origin, destination, when) =>
      checked(travelTime, apple.travelTime(driveRecord(origin, destination, when))),
  };
}
