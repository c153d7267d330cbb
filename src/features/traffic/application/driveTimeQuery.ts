import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import { failureOf } from '@/core/services/routeService';

import type { DriveTime } from '../domain/driveTime';
import { routeKeyOf, type RouteEnds } from '../domain/route';
import { retryFailedBars } from './barQueries';
import type { Traffic } from './traffic';

/** An arrival time asks for the forecast, and `leavingNow` for live traffic. */
export type Arrival = Date | 'leavingNow';

type Priority = 'driveTime' | 'refinement';

export async function fetchDriveTime(
  { budget, clock, lastRequest, queryClient, routes }: Traffic,
  route: RouteEnds,
  arrival: Arrival,
  signal: AbortSignal,
  priority: Priority = 'driveTime',
): Promise<DriveTime> {
  const isLive = arrival === 'leavingNow';
  try {
    const { expectedTravelSec } = await budget[priority](signal, () => {
      const when = isLive ? { departAt: clock.now() } : { arriveAt: arrival };
      return routes.travelTime(route.origin, route.destination, when);
    });
    lastRequest.getState().report(routeKeyOf(route), null);
    // An answer shows that the map service is back.
    retryFailedBars(queryClient);
    return {
      travelSec: expectedTravelSec,
      basis: isLive ? 'live' : 'forecast',
      checkedAt: clock.now(),
    };
  } catch (error) {
    if (!signal.aborted) lastRequest.getState().report(routeKeyOf(route), failureOf(error));
    throw error;
  }
}

export function driveTimeKey(route: RouteEnds | null, ...arrival: [Arrival] | []) {
  return ['driveTime', route && routeKeyOf(route), ...arrival];
}

export function driveTimeQuery(
  traffic: Traffic,
  route: RouteEnds | null,
  arrival: Arrival,
  priority: Priority,
) {
  return queryOptions({
    queryKey: driveTimeKey(route, arrival),
    queryFn: route
      ? ({ signal }) => fetchDriveTime(traffic, route, arrival, signal, priority)
      : skipToken,
  });
}

/** Everything that has been answered for a route lately. */
export function cachedDriveTimes(queryClient: QueryClient, route: RouteEnds) {
  const forecasts = queryClient
    .getQueriesData<DriveTime>({ queryKey: driveTimeKey(route) })
    .flatMap(([key, drive]) =>
      drive?.basis === 'forecast' ? { ...drive, arriveAt: key.at(-1) as Date } : [],
    );
  return {
    forecasts,
    live: queryClient.getQueryData<DriveTime>(driveTimeKey(route, 'leavingNow')),
  };
}
