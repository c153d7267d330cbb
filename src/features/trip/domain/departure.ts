import { addMinutes, floorToMinute, SECOND_MS, wholeMinutes } from '@/core/time';

type Journey = { arriveAt: Date; travelSec: number; bufferMin: number };

export function departureFor({ arriveAt, travelSec, bufferMin }: Journey): Date {
  const lastMoment = new Date(arriveAt.getTime() - travelSec * SECOND_MS);
  return floorToMinute(addMinutes(lastMoment, -bufferMin));
}

export function arrivalLeavingNow(travelSec: number, now: Date): Date {
  return addMinutes(now, wholeMinutes(travelSec));
}
