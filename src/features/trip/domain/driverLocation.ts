import { metresBetween, type Point } from '@/core/geo';
import { minutesBetween } from '@/core/time';
import { hasMoved } from '@/features/places/domain/fix';
import { allSegments } from '@/features/traffic/domain/bar';
import { isNearDeparture } from '@/features/traffic/domain/driveTime';

import { destinationOf, startOf, type Trip } from './trip';
import { isRunning } from './tripState';

const AT_DESTINATION_M = 300;
const DROVE_OFF_M = 500;
const JUST_DUE_MIN = 5;

type Sighting = { point: Point; now: Date; lastSeenAt: Date | null };

/** Notes where the driver is, and ends the trip if they have left. */
export function withDriverAt(trip: Trip, sighting: Sighting): Trip {
  const { point, now } = sighting;
  if (!isRunning(trip)) return trip;

  const hasArrived = isNearDeparture(trip.departAt, now) && isAtDestination(trip, point);
  if ((hasArrived && !trip.isKeptAtDestination) || hasDrivenOff(trip, sighting)) {
    return { ...trip, state: 'departed', driverAt: point };
  }
  if (!hasMoved(startOf(trip), point)) return trip.driverAt ? { ...trip, driverAt: null } : trip;

  // Once due, the last place stays put through short moves, so that they add up to driving off.
  const lastPlace = trip.driverAt ?? startOf(trip);
  const isNewPlace = trip.state === 'due' ? isFar(lastPlace, point) : hasMoved(lastPlace, point);
  return isNewPlace ? { ...trip, driverAt: point, hasMovedSinceCheck: true } : trip;
}

export function isAtDestination(trip: Trip, point: Point): boolean {
  const remainingM = metresBetween(point, destinationOf(trip));
  return remainingM <= AT_DESTINATION_M && remainingM < metresBetween(point, startOf(trip));
}

/** The driver's own choice: it is the only way that moving can make the departure later. */
export function startingFromDriver(trip: Trip): Trip {
  const { lat, lon } = trip.driverAt ?? startOf(trip);
  const levels = allSegments('loading');
  return { ...trip, originLat: lat, originLon: lon, driverAt: null, driveFrom: null, levels };
}

function hasDrivenOff(trip: Trip, { point, now, lastSeenAt }: Sighting): boolean {
  if (!trip.dueAt) return false;
  const isRecent = (moment: Date | null) => !!moment && minutesBetween(moment, now) < JUST_DUE_MIN;
  // Just after zero, with no recent fix to compare, the driver may have been here all along.
  if (isRecent(trip.dueAt) && !isRecent(lastSeenAt)) return false;
  return isFar(startOf(trip), point) && isFar(trip.driverAt ?? startOf(trip), point);
}

function isFar(from: Point, to: Point): boolean {
  return metresBetween(from, to) >= DROVE_OFF_M;
}
