import { queryOptions, skipToken } from '@tanstack/react-query';

import type { DriveTime } from '../domain/driveTime';
import { routeKeyOf, type RouteEnds } from '../domain/route';
import type { Traffic } from './traffic';

/** An arrival time asks for the forecast, and `leavingNow` for live traffic. */
export type Arrival = Date | 'leavingNow';

export async function fetchDriveTime(
  { budget, clock, routes }: Traffic,
  route: RouteEnds,
  arrival: Arrival,
  signal: AbortSignal,
): Promise<DriveTime> {
  const isLive = arrival === 'leavingNow';
  const { expectedTravelSec } = await budget.driveTime(signal, () => {
    const when = isLive ? { departAt: clock.now() } : { arriveAt: arrival };
    return routes.travelTime(route.origin, route.destination, when);
  });
  const basis = isLive ? 'live' : 'forecast';
  return { travelSec: expectedTravelSec, basis, checkedAt: clock.now() };
}

export function driveTimeQuery(traffic: Traffic, route: RouteEnds | null, arrival: Arrival) {
  return queryOptions({
    queryKey: ['driveTime', route && routeKeyOf(route), arrival],
    queryFn: route ? ({ signal }) => fetchDriveTime(traffic, route, arrival, signal) : skipToken,
  });
}
