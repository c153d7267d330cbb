import { addMinutes, floorToMinute, minutesBetween, SECOND_MS, wholeMinutes } from '@/core/time';

type Journey = { arriveAt: Date; travelSec: number; bufferMin: number };

export function departureFor({ arriveAt, travelSec, bufferMin }: Journey): Date {
  const lastMoment = new Date(arriveAt.getTime() - travelSec * SECOND_MS);
  return floorToMinute(addMinutes(lastMoment, -bufferMin));
}

export function arrivalLeavingNow(travelSec: number, now: Date): Date {
  return addMinutes(floorToMinute(now), wholeMinutes(travelSec));
}

/** How early a driver who leaves now would be. Negative when they would be late. */
export function minutesToSpare(arriveAt: Date, travelSec: number, now: Date): number {
  return minutesBetween(arrivalLeavingNow(travelSec, now), arriveAt);
}
