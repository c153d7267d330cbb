import { isSamePlace } from '@/core/geo';
import { isSameInstant } from '@/core/time';
import type { FixStatus } from '@/features/places/domain/fix';
import type { DriveTime } from '@/features/traffic/domain/driveTime';
import { routeKeyOf, type RouteEnds } from '@/features/traffic/domain/route';

import { departureFor } from '@/features/traffic/domain/departure';
import { bufferOf, type Draft } from './draft';

type OriginStatus = 'known' | 'locating' | 'needed';

export type ReadyPlan = {
  status: 'ready';
  route: RouteEnds;
  drive: DriveTime;
  bufferMin: number;
  departAt: Date;
  /** False while the figures are rough, for another arrival time, or from an unconfirmed location. */
  isConfirmed: boolean;
  isLate: boolean;
  /** Unless it is known, the figures are from where the driver last was. */
  origin: OriginStatus;
};

export type Plan =
  ReadyPlan | { status: 'locating' | 'needsOrigin' | 'alreadyThere' | 'noEstimate' };

export function draftRoute(draft: Draft, fixStatus: FixStatus): RouteEnds | null {
  const origin = draft.origin ?? (fixStatus === 'notAllowed' ? null : draft.driverAt);
  return origin && { origin, destination: draft.destination };
}

function originStatus(draft: Draft, fixStatus: FixStatus): OriginStatus {
  if (draft.origin || fixStatus === 'found') return 'known';
  return fixStatus === 'locating' ? 'locating' : 'needed';
}

/** The draft's route, if it is worth a request. */
export function routeToCheck(draft: Draft, fixStatus: FixStatus): RouteEnds | null {
  const route = draftRoute(draft, fixStatus);
  if (!route || originStatus(draft, fixStatus) !== 'known') return null;
  return isSamePlace(route.origin, route.destination) ? null : route;
}

type Conditions = { fixStatus: FixStatus; defaultBufferMin: number; now: Date };

export function planOf(draft: Draft, { fixStatus, defaultBufferMin, now }: Conditions): Plan {
  const { arriveAt, estimate } = draft;
  const route = draftRoute(draft, fixStatus);
  const origin = originStatus(draft, fixStatus);

  if (route && estimate?.routeKey === routeKeyOf(route)) {
    const bufferMin = bufferOf(draft, defaultBufferMin);
    const departAt = departureFor({ arriveAt, travelSec: estimate.travelSec, bufferMin });
    const isConfirmed =
      origin === 'known' && !estimate.isRough && isSameInstant(estimate.arriveAt, arriveAt);
    return {
      status: 'ready',
      route,
      drive: estimate,
      bufferMin,
      departAt,
      isConfirmed,
      isLate: now >= departAt,
      origin,
    };
  }

  if (origin === 'locating') return { status: 'locating' };
  if (origin === 'needed' || !route) return { status: 'needsOrigin' };
  return { status: isSamePlace(route.origin, route.destination) ? 'alreadyThere' : 'noEstimate' };
}

export function canStart(plan: Plan): boolean {
  return plan.status === 'ready' && plan.origin === 'known' && !plan.isLate;
}
