import { queryOptions } from '@tanstack/react-query';

import { toPoint, type LatLon } from '@/core/geo';
import type { Services } from '@/core/services';
import { failureOf } from '@/core/services/routeService';
import { HOUR_MS, MINUTE_MS } from '@/core/time';

import { RECOVERY_MS, type RequestBudget } from '../data/requestBudget';
import type { Part } from '../domain/bar';
import { baselineTime } from '../domain/level';
import { routeKeyOf, type RouteEnds } from '../domain/route';
import { endsOf, lineLengthM, splitRoute } from '../domain/splitRoute';

const REFRESH_MS = 5 * MINUTE_MS;

// Outlasts any one trip, so a route's line and baselines are fetched once.
const KEEP_MS = 25 * HOUR_MS;

function toPart(line: LatLon[]): Part {
  const { first, last } = endsOf(line);
  return {
    origin: toPoint(first),
    destination: toPoint(last),
    points: line.map(toPoint),
    lengthM: lineLengthM(line),
  };
}

/** A part with no road, say on a ferry, has been answered: asking again would not help. */
function nullIfNoRoute(error: unknown): null {
  if (failureOf(error) === 'noRoute') return null;
  throw error;
}

export function createBarQueries({ clock, routes }: Services, budget: RequestBudget) {
  /** The arrival time is left out of the key: the bar belongs to the route. */
  function parts(route: RouteEnds, arriveAt: Date) {
    return queryOptions({
      queryKey: ['bar', 'line', routeKeyOf(route)],
      queryFn: async ({ signal }) => {
        const { polyline } = await budget.line(signal, () =>
          routes.estimate(route.origin, route.destination, arriveAt),
        );
        return splitRoute(polyline).map(toPart);
      },
      staleTime: Infinity,
      gcTime: KEEP_MS,
      refetchInterval: ({ state }) => (state.error ? RECOVERY_MS : false),
    });
  }

  function partTime(part: Part, traffic: 'current' | 'baseline') {
    const isBaseline = traffic === 'baseline';
    return queryOptions({
      queryKey: ['bar', traffic, routeKeyOf(part)],
      queryFn: ({ signal }) =>
        budget.part(signal, () => {
          const departAt = isBaseline ? baselineTime(clock.now()) : clock.now();
          return routes
            .travelTime(part.origin, part.destination, { departAt })
            .catch(nullIfNoRoute);
        }),
      staleTime: isBaseline ? Infinity : REFRESH_MS,
      gcTime: KEEP_MS,
      refetchInterval: ({ state }) => (isBaseline && !state.error ? false : REFRESH_MS),
    });
  }

  return { parts, partTime };
}

export type BarQueries = ReturnType<typeof createBarQueries>;
