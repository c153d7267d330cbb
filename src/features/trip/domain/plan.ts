import { isSamePlace } from '@/core/geo';
import { isSameInstant } from '@/core/time';
import type { FixStatus } from '@/features/places/domain/fix';
import type { DriveTime } from '@/features/traffic/domain/driveTime';
import { routeKeyOf, type RouteEnds } from '@/features/traffic/domain/route';

import { departureFor } from './departure';
import type { Draft } from './draft';

export type ReadyPlan = {
  status: 'ready';
  route: RouteEnds;
  drive: DriveTime;
  bufferMin: number;
  departAt: Date;
  /** False while the figures rest on another arrival time, or on an unconfirmed location. */
  isConfirmed: boolean;
  isLate: boolean;
};

export type Plan =
  ReadyPlan | { status: 'locating' | 'needsOrigin' | 'alreadyThere' | 'noEstimate' };

export function draftRoute(draft: Draft, fixStatus: FixStatus): RouteEnds | null {
  const isLost = fixStatus === 'denied' || fixStatus === 'unavailable';
  const origin = draft.origin ?? (isLost ? null : draft.driverAt);
  return origin && { origin, destination: draft.destination };
}

function isAwaitingFix(draft: Draft, fixStatus: FixStatus): boolean {
  return draft.origin === null && fixStatus === 'locating';
}

/** The draft's route, if it is worth a request. */
export function routeToCheck(draft: Draft, fixStatus: FixStatus): RouteEnds | null {
  const route = draftRoute(draft, fixStatus);
  if (!route || isAwaitingFix(draft, fixStatus)) return null;
  return isSamePlace(route.origin, route.destination) ? null : route;
}

type Conditions = { fixStatus: FixStatus; defaultBufferMin: number; now: Date };

export function planOf(draft: Draft, { fixStatus, defaultBufferMin, now }: Conditions): Plan {
  const { arriveAt, estimate } = draft;
  const route = draftRoute(draft, fixStatus);
  const isLocating = isAwaitingFix(draft, fixStatus);

  if (route && estimate?.routeKey === routeKeyOf(route)) {
    const bufferMin = draft.bufferMin ?? defaultBufferMin;
    const departAt = departureFor({ arriveAt, travelSec: estimate.travelSec, bufferMin });
    const isConfirmed = !isLocating && isSameInstant(estimate.arriveAt, arriveAt);
    return {
      status: 'ready',
      route,
      drive: estimate,
      bufferMin,
      departAt,
      isConfirmed,
      isLate: now >= departAt,
    };
  }

  if (isLocating) return { status: 'locating' };
  if (!route) return { status: 'needsOrigin' };
  return { status: isSamePlace(route.origin, route.destination) ? 'alreadyThere' : 'noEstimate' };
}

export function canStart(plan: Plan): boolean {
  return plan.status === 'ready' && plan.isConfirmed && !plan.isLate;
}
