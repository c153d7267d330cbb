import { isSamePlace } from '@/core/geo';
import { foundSpot, type Spot } from '@/features/places/domain/spot';
import { routeKeyOf } from '@/features/traffic/domain/route';

import type { Draft } from './draft';
import { awayFromStart, destinationOf, routeOf, startOf, type Trip } from './trip';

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
    return awayFromStart(trip) && start;
  }

  return {
    destination: destinationOf(trip),
    origin: origin(),
    driverAt: startOf(trip),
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

/** An edit that leaves the start point alone goes on following the driver as before. */
export function editedTrip(before: Trip, after: Trip): Trip {
  if (!awayFromStart(before) || !isSamePlace(startOf(before), startOf(after))) return after;
  return { ...after, originKind: 'current', originLabel: '', driverAt: before.driverAt };
}
