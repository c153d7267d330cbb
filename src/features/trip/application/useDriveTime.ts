import { useQuery } from '@tanstack/react-query';

import { failureOf, type RouteFailure } from '@/core/services/routeService';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { driveTimeQuery } from '@/features/traffic/application/driveTimeQuery';
import { useTraffic } from '@/features/traffic/application/traffic';
import { RECOVERY_MS } from '@/features/traffic/data/requestBudget';
import { isNearDeparture, longerOf, type DriveTime } from '@/features/traffic/domain/driveTime';
import type { RouteEnds } from '@/features/traffic/domain/route';

import { departureFor } from '../domain/departure';

type Journey = { route: RouteEnds | null; arriveAt: Date; bufferMin: number; now: Date };
type Result = { drive: DriveTime | undefined; failure: RouteFailure | null };

/** The forecast for a plan. Near departure it is the longer of that and the live time. */
export function useDriveTime({ route, now, ...journey }: Journey, subscribed: boolean): Result {
  const traffic = useTraffic();
  const intervalMs = usePreferences().foregroundRecheckSec * SECOND_MS;
  const refetchInterval = ({ state }: { state: { error: unknown } }) =>
    state.error ? RECOVERY_MS : intervalMs;

  const forecast = useQuery({
    ...driveTimeQuery(traffic, route, journey.arriveAt),
    staleTime: intervalMs,
    refetchInterval,
    subscribed,
  });
  const isNear =
    !!forecast.data && isNearDeparture(departureFor({ ...journey, ...forecast.data }), now);
  const live = useQuery({
    ...driveTimeQuery(traffic, isNear ? route : null, 'leavingNow'),
    // Reused for a minute, so that a turn of the wheel costs one request.
    staleTime: MINUTE_MS,
    refetchInterval,
    subscribed,
  });

  const error = forecast.failureReason ?? forecast.error ?? live.failureReason ?? live.error;
  const isWaiting = (forecast.isFetching || live.isFetching) && traffic.budget.isWaiting();
  const waitFailure = isWaiting ? 'rateLimited' : null;
  return {
    drive: isNear ? live.data && longerOf(forecast.data, live.data) : forecast.data,
    failure: error ? failureOf(error) : waitFailure,
  };
}
