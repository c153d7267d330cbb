import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import { toPoint, type LatLon } from '@/core/geo';
import { failureOf } from '@/core/services/routeService';
import { HOUR_MS, MINUTE_MS } from '@/core/time';

import { RECOVERY_MS } from '../data/requestBudget';
import type { Segment } from '../domain/bar';
import { baselineTime, levelOf, type SegmentStatus } from '../domain/level';
import { routeKeyOf, type RouteEnds } from '../domain/route';
import { endsOf, lineLengthM, splitRoute } from '../domain/splitRoute';
import type { Traffic } from './traffic';

const REFRESH_MS = 5 * MINUTE_MS;

// Outlasts any one trip, so a route's line and baselines are fetched once.
const KEEP_MS = 25 * HOUR_MS;

// Enough for a running trip's route and a change of mind, beside the one being fetched.
const OTHER_ROUTES_KEPT = 2;

function forgetOldRoutes(queryClient: QueryClient): void {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['bar'], type: 'inactive', fetchStatus: 'idle' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const routeKeys = [...new Set(newestFirst.map(({ queryKey }) => queryKey[1]))];
  for (const routeKey of routeKeys.slice(OTHER_ROUTES_KEPT)) {
    queryClient.removeQueries({ queryKey: ['bar', routeKey] });
  }
}

export function retryFailedBars(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { queryKey: ['bar'], type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

function toSegment(line: LatLon[]): Segment {
  const { first, last } = endsOf(line);
  return {
    origin: toPoint(first),
    destination: toPoint(last),
    points: line.map(toPoint),
    lengthM: lineLengthM(line),
  };
}

/** A segment with no road, say on a ferry, has been answered: asking again would not help. */
function nullIfNoRoute(error: unknown): null {
  if (failureOf(error) === 'noRoute') return null;
  throw error;
}

/** The arrival time is left out of the key: the bar belongs to the route. */
export function segmentsQuery(
  { budget, queryClient, routes }: Traffic,
  route: RouteEnds | null,
  arriveAt: Date,
) {
  return queryOptions({
    queryKey: ['bar', route && routeKeyOf(route), 'line'],
    queryFn: route
      ? async ({ signal }) => {
          forgetOldRoutes(queryClient);
          const { polyline } = await budget.line(signal, () =>
            routes.estimate(route.origin, route.destination, arriveAt),
          );
          return splitRoute(polyline).map(toSegment);
        }
      : skipToken,
    staleTime: Infinity,
    gcTime: KEEP_MS,
    refetchInterval: ({ state }) => (state.error ? RECOVERY_MS : false),
  });
}

export function segmentTimeQuery(
  { budget, clock, routes }: Traffic,
  route: RouteEnds,
  segment: Segment,
  kind: 'current' | 'baseline',
) {
  const isBaseline = kind === 'baseline';
  return queryOptions({
    queryKey: ['bar', routeKeyOf(route), kind, routeKeyOf(segment)],
    queryFn: ({ signal }) =>
      budget.segment(signal, () => {
        const departAt = isBaseline ? baselineTime(clock.now()) : clock.now();
        return routes
          .travelTime(segment.origin, segment.destination, { departAt })
          .catch(nullIfNoRoute);
      }),
    staleTime: isBaseline ? Infinity : REFRESH_MS,
    gcTime: KEEP_MS,
    refetchInterval: ({ state }) => (isBaseline && !state.error ? false : REFRESH_MS),
  });
}

/** The whole bar at once, for when there is no screen to fill it in. */
export async function fetchLevels(
  traffic: Traffic,
  route: RouteEnds,
  arriveAt: Date,
): Promise<SegmentStatus[]> {
  const { queryClient } = traffic;

  async function fetchLevel(segment: Segment): Promise<SegmentStatus> {
    const [current, baseline] = await Promise.allSettled([
      queryClient.query(segmentTimeQuery(traffic, route, segment, 'current')),
      queryClient.query(segmentTimeQuery(traffic, route, segment, 'baseline')),
    ]);
    if (current.status === 'rejected' || baseline.status === 'rejected') return 'unknown';
    return levelOf({ lengthM: segment.lengthM, current: current.value, baseline: baseline.value });
  }

  const segments = await queryClient.query(segmentsQuery(traffic, route, arriveAt));
  return Promise.all(segments.map(fetchLevel));
}
