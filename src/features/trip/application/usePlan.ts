import { useEffect } from 'react';

import { useLocation } from '@/features/places/application/location';
import { usePlaceList } from '@/features/places/application/placesStore';
import { usePreferences } from '@/features/settings/application/settingsStore';
import { wheelStepMin } from '@/features/settings/domain/preferences';
import { useTrafficBar } from '@/features/traffic/application/useTrafficBar';
import type { Bar } from '@/features/traffic/domain/bar';
import type { RouteEnds } from '@/features/traffic/domain/route';

import { bufferOf, refreshDraft, type Draft } from '../domain/draft';
import { draftRoute, planOf, routeToCheck, type Plan } from '../domain/plan';
import { usePlanner } from './plannerStore';
import { useDriveTime, type DriveTimeStatus } from './useDriveTime';

export type Planning = DriveTimeStatus & {
  draft: Draft;
  bufferMin: number;
  route: RouteEnds | null;
  plan: Plan;
  bar: Bar;
};

/** Everything that the planner shows. It sends nothing while it is not visible. */
export function usePlan(chosen: Draft, now: Date, isVisible: boolean): Planning {
  const preferences = usePreferences();
  const { defaultBufferMin } = preferences;
  const places = usePlaceList();
  const isWheelTurning = usePlanner((planner) => planner.isWheelTurning);
  const keepEstimate = usePlanner((planner) => planner.keepEstimate);
  const fix = useLocation({ isVisible, asks: !chosen.origin });

  const draft = refreshDraft(chosen, { places, fix, wheelStepMin: wheelStepMin(preferences), now });
  const { arriveAt, driverAt } = draft;
  const bufferMin = bufferOf(draft, defaultBufferMin);
  const route = routeToCheck(draft, fix.status);
  const { estimate: latest, ...status } = useDriveTime(
    draft,
    route,
    now,
    isVisible && !isWheelTurning,
  );
  const shownRoute = draftRoute(draft, fix.status);
  const bar = useTrafficBar(shownRoute, arriveAt, isVisible && !!route);
  const estimate = status.failure === 'noRoute' ? null : (latest ?? draft.estimate);

  useEffect(() => keepEstimate({ driverAt, estimate }));

  return {
    draft,
    bufferMin,
    route: shownRoute,
    plan: planOf({ ...draft, estimate }, { fixStatus: fix.status, defaultBufferMin, now }),
    bar,
    ...status,
  };
}
