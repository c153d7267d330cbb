import { startOfDay, timeOfDay } from '@/core/time';
import { pinSpot, recognise, type Place } from '@/features/places/domain/spot';
import { routeKeyOf } from '@/features/traffic/domain/route';
import type { Occurrence, UpcomingTrip } from '@/features/upcoming/domain/upcomingTrip';

import type { Draft } from './draft';
import type { ReadyPlan } from './plan';

export function draftOfOccurrence({ trip, arriveAt }: Occurrence): Draft {
  const { origin, destination, when, bufferMin, forecast } = trip;
  return {
    destination,
    origin,
    driverAt: null,
    arriveAt,
    day: startOfDay(arriveAt),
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
    when: weekdays.length > 0 ? { time: timeOfDay(arriveAt), weekdays } : { arriveAt },
    bufferMin,
    forecast: {
      routeKey: routeKeyOf(ends),
      travelSec: drive.travelSec,
      checkedAt: drive.checkedAt,
    },
  };
}
