import { wholeMinutes } from '@/core/time';
import type { SpotKind } from '@/features/places/domain/spot';
import type { Basis } from '@/features/traffic/domain/driveTime';
import type { SegmentStatus } from '@/features/traffic/domain/level';
import type { RouteEnds } from '@/features/traffic/domain/route';

import { departureFor } from './departure';
import type { Draft } from './draft';
import type { ReadyPlan } from './plan';

export const TRIP_STATES = ['active', 'due', 'departed', 'cancelled', 'expired'] as const;
export const WARNING_STATES = ['none', 'untold', 'told'] as const;

/** The trip's Live Activity, and the departure that it was last given. */
export type LiveActivityRecord = { id: string; startedAt: Date; departAt: Date };

export type Trip = {
  id: string;
  state: (typeof TRIP_STATES)[number];
  placeId: string | null;
  destKind: SpotKind;
  destLabel: string;
  destLat: number;
  destLon: number;
  /** `current` is the phone's location, which follows the driver and has no label. */
  originKind: SpotKind | 'current';
  originLabel: string;
  originLat: number;
  originLon: number;
  arriveAt: Date;
  bufferMin: number;
  departAt: Date;
  /** Later than `departAt` when a re-check put the departure in the past. */
  dueAt: Date | null;
  initialTravelSec: number;
  currentTravelSec: number;
  basis: Basis;
  lastCheckedAt: Date;
  /** The drive from which the growth for the next warning is measured. */
  warnedTravelSec: number;
  warning: (typeof WARNING_STATES)[number];
  levels: SegmentStatus[];
  /** The times for which iOS accepted each notification. One in the past has been delivered. */
  notifyAt: { departure: Date | null; headsUp: Date | null };
  activity: LiveActivityRecord | null;
};

export function newTrip(id: string, draft: Draft, plan: ReadyPlan, levels: SegmentStatus[]): Trip {
  const { destination, origin } = draft;
  return {
    id,
    state: 'active',
    placeId: destination.id,
    destKind: destination.kind,
    destLabel: destination.name,
    destLat: destination.lat,
    destLon: destination.lon,
    originKind: origin?.kind ?? 'current',
    originLabel: origin?.name ?? '',
    originLat: plan.route.origin.lat,
    originLon: plan.route.origin.lon,
    arriveAt: draft.arriveAt,
    bufferMin: plan.bufferMin,
    departAt: plan.departAt,
    dueAt: null,
    initialTravelSec: plan.drive.travelSec,
    currentTravelSec: plan.drive.travelSec,
    basis: plan.drive.basis,
    lastCheckedAt: plan.drive.checkedAt,
    warnedTravelSec: plan.drive.travelSec,
    warning: 'none',
    levels,
    notifyAt: { departure: null, headsUp: null },
    activity: null,
  };
}

export function routeOf(trip: Trip): RouteEnds {
  return {
    origin: { lat: trip.originLat, lon: trip.originLon },
    destination: { lat: trip.destLat, lon: trip.destLon },
  };
}

export function firstDeparture(trip: Trip): Date {
  return departureFor({ ...trip, travelSec: trip.initialTravelSec });
}

/** How much longer the drive is than the first estimate. Negative when it has eased. */
export function delayMin(trip: Trip): number {
  return wholeMinutes(trip.currentTravelSec) - wholeMinutes(trip.initialTravelSec);
}
