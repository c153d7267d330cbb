import { hasMoved } from '@/features/places/domain/fix';
import { foundSpot, type Spot } from '@/features/places/domain/spot';
import { departureFor } from '@/features/traffic/domain/departure';
import { routeKeyOf } from '@/features/traffic/domain/route';

import type { Draft } from './draft';
import { secondStartOf, destinationOf, routeOf, startOf, type Trip } from './trip';

/** `plannedStartName` labels a start point that came from the phone, once the driver has left it. */
export function draftOfTrip(trip: Trip, plannedStartName: string): Draft {
  const { arriveAt, basis, bufferMin, originKind } = trip;

  function origin(): Spot | null {
    const start = foundSpot({
      ...startOf(trip),
      name: plannedStartName,
      address: '',
      timeZone: null,
    });
    if (originKind !== 'current') return { ...start, kind: originKind, name: trip.originLabel };
    return secondStartOf(trip) && !trip.driveFrom ? start : null;
  }

  return {
    destination: destinationOf(trip),
    origin: origin(),
    driverAt: routeOf(trip).origin,
    arriveAt,
    day: null,
    weekdays: [],
    setByHand: { time: true },
    bufferMin,
    estimate: {
      routeKey: routeKeyOf(routeOf(trip)),
      arriveAt,
      basis,
      travelSec: trip.currentTravelSec,
      checkedAt: trip.lastCheckedAt,
      isRough: trip.isRough,
    },
  };
}

/** For an edit that leaves the start point alone: the trip keeps the one it was planned from. */
export function editedTrip(before: Trip, after: Trip): Trip {
  const { originKind, originLabel, originLat, originLon, driverAt, driveFrom } = before;
  if (originKind !== 'current') return after;

  const edited = { ...after, originKind, originLabel, originLat, originLon, driverAt, driveFrom };
  if (!hasMoved(routeOf(before).origin, startOf(after))) return edited;

  // The planner found the driver somewhere new. Until a re-check, the longer drive stands.
  const travelSec = Math.max(before.currentTravelSec, after.currentTravelSec);
  return {
    ...edited,
    departAt: departureFor({ ...edited, travelSec }),
    initialTravelSec: travelSec,
    currentTravelSec: travelSec,
    shortestTravelSec: travelSec,
    isRough: true,
  };
}
