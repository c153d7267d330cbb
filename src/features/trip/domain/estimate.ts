import { minutesBetween } from '@/core/time';
import { isNearDeparture, longerOf, type DriveTime } from '@/features/traffic/domain/driveTime';

import { departureFor } from '@/features/traffic/domain/departure';
import type { DraftEstimate } from './draft';

export type Journey = { routeKey: string; arriveAt: Date; bufferMin: number; now: Date };

type Answers = { forecasts: (DriveTime & { arriveAt: Date })[]; live: DriveTime | undefined };

export function leavesSoon(
  { now, ...journey }: Omit<Journey, 'routeKey'>,
  { travelSec }: DriveTime,
): boolean {
  return isNearDeparture(departureFor({ ...journey, travelSec }), now);
}

/**
 * The forecast for the nearest arrival that has been answered. Near departure, it is the longer of
 * that and the live time. `kept` is the draft's last estimate, which outlives a relaunch.
 */
export function bestEstimate(
  journey: Journey,
  { forecasts, live }: Answers,
  kept: DraftEstimate | null,
): DraftEstimate | null {
  const { routeKey, arriveAt } = journey;
  const candidates: DraftEstimate[] = forecasts.map((forecast) => ({
    ...forecast,
    routeKey,
    isRough: false,
  }));
  if (kept?.routeKey === routeKey) candidates.push(kept);

  const gapMin = (candidate: DraftEstimate) =>
    Math.abs(minutesBetween(candidate.arriveAt, arriveAt));
  const [nearest] = candidates.sort((a, b) => gapMin(a) - gapMin(b));
  if (!nearest || !leavesSoon(journey, nearest)) return nearest ?? null;
  return live ? { ...nearest, ...longerOf(nearest, live) } : { ...nearest, isRough: true };
}
