import type { Point } from '@/core/geo';
import type { MapPlace } from '@/core/services/routeService';
import { wholeMinutes } from '@/core/time';
import { withAddress, type Spot, type SpotKind } from '@/features/places/domain/spot';
import type { Basis } from '@/features/traffic/domain/driveTime';
import type { SegmentStatus } from '@/features/traffic/domain/level';
import type { RouteEnds } from '@/features/traffic/domain/route';

import type { Draft } from './draft';
import type { ReadyPlan } from './plan';

export const TRIP_STATES = ['active', 'due', 'departed', 'cancelled', 'expired'] as const;
export const WARNING_REASONS = ['traffic', 'farther', 'cleared'] as const;

export type Warning = {
  reason: (typeof WARNING_REASONS)[number];
  /** The drive before the change, whose departure the driver may have seen. */
  fromTravelSec: number;
  isSent: boolean;
};

/** The trip's Live Activity, and the departure that it was last given. */
export type LiveActivityRecord = { id: string; startedAt: Date; departAt: Date };

export type Trip = {
  id: string;
  state: (typeof TRIP_STATES)[number];
  placeId: string | null;
  destKind: SpotKind;
  destLabel: string;
  destAddress: string;
  destTimeZone: string | null;
  destLat: number;
  destLon: number;
  /** `current` is where the phone was when the trip was planned. It has no label. */
  originKind: SpotKind | 'current';
  originLabel: string;
  originLat: number;
  originLon: number;
  /** Where the driver was last seen, if that was away from the start point. */
  driverAt: Point | null;
  hasMovedSinceCheck: boolean;
  /** Roughly where the current drive starts, if the drive from the driver was the longer one. */
  driveFrom: Point | null;
  /** The driver undid an ending at the destination, so being there does not end it again. */
  isKeptAtDestination: boolean;
  arriveAt: Date;
  bufferMin: number;
  departAt: Date;
  /** Later than `departAt` when a re-check put the departure in the past. */
  dueAt: Date | null;
  initialTravelSec: number;
  currentTravelSec: number;
  /** The shortest drive since Start or the last warning. Growth is measured from it. */
  shortestTravelSec: number;
  basis: Basis;
  lastCheckedAt: Date;
  /** The trip started before its exact estimate came, and none has come since. */
  isRough: boolean;
  warning: Warning | null;
  levels: SegmentStatus[];
  levelsAt: Date;
  /** Background location has been started, so the app goes on checking while the phone is locked. */
  staysAwake: boolean;
  /** When the driver last had the app open. */
  lastOpenAt: Date;
  /** The times for which iOS accepted each notification. One in the past has been delivered. */
  notifyAt: { departure: Date | null; headsUp: Date | null };
  activity: LiveActivityRecord | null;
};

export function newTrip(id: string, draft: Draft, plan: ReadyPlan, levels: SegmentStatus[]): Trip {
  const { destination, origin } = draft;
  const { travelSec, basis, checkedAt } = plan.drive;
  return {
    id,
    state: 'active',
    placeId: destination.id,
    destKind: destination.kind,
    destLabel: destination.name,
    destAddress: destination.address,
    destTimeZone: destination.timeZone,
    destLat: destination.lat,
    destLon: destination.lon,
    originKind: origin?.kind ?? 'current',
    originLabel: origin?.name ?? '',
    originLat: plan.route.origin.lat,
    originLon: plan.route.origin.lon,
    driverAt: origin && draft.driverAt,
    hasMovedSinceCheck: false,
    driveFrom: null,
    isKeptAtDestination: false,
    arriveAt: draft.arriveAt,
    bufferMin: plan.bufferMin,
    departAt: plan.departAt,
    dueAt: null,
    initialTravelSec: travelSec,
    currentTravelSec: travelSec,
    shortestTravelSec: travelSec,
    basis,
    lastCheckedAt: checkedAt,
    isRough: !plan.isConfirmed,
    warning: null,
    levels,
    levelsAt: checkedAt,
    staysAwake: false,
    lastOpenAt: checkedAt,
    notifyAt: { departure: null, headsUp: null },
    activity: null,
  };
}

export function startOf(trip: Trip): Point {
  return { lat: trip.originLat, lon: trip.originLon };
}

export function destinationOf(trip: Trip): Spot {
  return {
    id: trip.placeId,
    kind: trip.destKind,
    name: trip.destLabel,
    address: trip.destAddress,
    timeZone: trip.destTimeZone,
    lat: trip.destLat,
    lon: trip.destLon,
    icon: null,
    needsAddress: trip.destAddress === '' && trip.destTimeZone === null,
  };
}

export function withPinAddress(trip: Trip, found: MapPlace): Trip {
  const { name, address, timeZone } = withAddress(destinationOf(trip), found);
  return { ...trip, destLabel: name, destAddress: address, destTimeZone: timeZone };
}

/** The route of the drive that the departure rests on. */
export function routeOf(trip: Trip): RouteEnds {
  return { origin: trip.driveFrom ?? startOf(trip), destination: destinationOf(trip) };
}

/** A trip planned from the phone's location is also checked from wherever the driver has gone. */
export function secondStartOf(trip: Trip): Point | null {
  return trip.originKind === 'current' ? trip.driverAt : null;
}

/** How much longer the drive is than the first estimate. Negative when it has eased. */
export function delayMin(trip: Trip): number {
  return wholeMinutes(trip.currentTravelSec) - wholeMinutes(trip.initialTravelSec);
}
