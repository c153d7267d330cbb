import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { failureOf, type RouteFailure } from '@/core/services/routeService';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { cachedDriveTimes, driveTimeQuery } from '@/features/traffic/application/driveTimeQuery';
import { useTraffic } from '@/features/traffic/application/traffic';
import { RECOVERY_MS } from '@/features/traffic/data/requestBudget';
import { routeKeyOf, type RouteEnds } from '@/features/traffic/domain/route';

import { bufferOf, type Draft, type DraftEstimate } from '../domain/draft';
import { bestEstimate, leavesSoon } from '../domain/estimate';

export type DriveTimeStatus = { failure: RouteFailure | null; isAsking: boolean; retry(): void };

/** The draft's best estimate so far. It asks for the exact one, and keeps that fresh. */
export function useDriveTime(
  draft: Draft,
  route: RouteEnds | null,
  now: Date,
  subscribed: boolean,
): DriveTimeStatus & { estimate: DraftEstimate | null } {
  const traffic = useTraffic();
  const { defaultBufferMin, foregroundRecheckSec } = usePreferences();
  const routeKey = route ? routeKeyOf(route) : '';
  const journey = {
    routeKey,
    arriveAt: draft.arriveAt,
    bufferMin: bufferOf(draft, defaultBufferMin),
    now,
  };

  const intervalMs = foregroundRecheckSec * SECOND_MS;
  const refetchInterval = ({ state }: { state: { error: unknown } }) =>
    state.error ? RECOVERY_MS : intervalMs;
  const priority = draft.estimate?.routeKey === routeKey ? 'refinement' : 'driveTime';

  const forecast = useQuery({
    ...driveTimeQuery(traffic, route, draft.arriveAt, priority),
    staleTime: intervalMs,
    refetchInterval,
    subscribed,
    // The estimate is read from the cache, so any change to either query must draw again.
    notifyOnChangeProps: 'all',
  });
  const estimate =
    route && bestEstimate(journey, cachedDriveTimes(traffic.queryClient, route), draft.estimate);
  const needsLive = !!estimate && leavesSoon(journey, estimate);
  const live = useQuery({
    ...driveTimeQuery(traffic, needsLive ? route : null, 'leavingNow', 'refinement'),
    // Reused for a minute, so that a turn of the wheel costs one request.
    staleTime: MINUTE_MS,
    refetchInterval,
    subscribed,
    notifyOnChangeProps: 'all',
  });

  const isAsking = forecast.isFetching || live.isFetching;
  const lastFailure = useStore(traffic.lastRequest, (last) =>
    last.routeKey === routeKey ? last.failure : null,
  );
  const failureWhileAsking = isAsking || forecast.isPending ? lastFailure : null;
  const error = forecast.error ?? live.error;
  return {
    estimate,
    failure: error ? failureOf(error) : failureWhileAsking,
    isAsking,
    retry() {
      for (const query of [forecast, live]) {
        if (query.isError) void query.refetch({ cancelRefetch: false });
      }
    },
  };
}
