import { startOfDay, timeOfDay } from '@/core/time';
import { pinSpot, recognise, type Place } from '@/features/places/domain/spot';
import { routeKeyOf } from '@/features/traffic/domain/route';
import { dayOf, type Occurrence, type UpcomingTrip } from '@/features/upcoming/domain/upcomingTrip';

import type { Draft } from './draft';
import type { ReadyPlan } from './plan';

export function draftOfOccurrence({ trip, arriveAt }: Occurrence, now: Date): Draft {
  const { origin, destination, when, bufferMin, forecast } = trip;
  // A repeat moves to today if the wheel allows, unless today's is done.
  const isDayFixed = 'arriveAt' in when || trip.doneDays.some((day) => day >= dayOf(now));
  return {
    destination,
    origin,
    driverAt: null,
    arriveAt,
    day: isDayFixed ? startOfDay(arriveAt) : null,
    weekdays: 'weekdays' in when ? when.weekdays : [],
    setByHand: { time: true, origin: true },
    bufferMin,
    estimate: { ...forecast, arriveAt, basis: 'forecast', isRough: true },
  };
}

export function upcomingOfPlan(
  { origin, destination, arriveAt, weekdays }: Draft,
  { route, drive, bufferMin }: ReadyPlan,
  places: Place[],
): Omit<UpcomingTrip, 'id' | 'doneDays'> {
  const ends = { origin: origin ?? recognise(pinSpot(route.origin), places), destination };
  return {
    ...ends,
    when:
      weekdays.length > 0
        ? { time: timeOfDay(arriveAt), weekdays: [...weekdays].sort() }
        : { arriveAt },
    bufferMin,
    forecast: {
      routeKey: routeKeyOf(ends),
      travelSec: drive.travelSec,
      checkedAt: drive.checkedAt,
    },
  };
}
