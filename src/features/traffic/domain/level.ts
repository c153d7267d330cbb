import type { TravelTime } from '@/core/services/routeService';
import { nextOccurrence, startOfDay } from '@/core/time';

export const SEGMENT_STATUSES = ['green', 'amber', 'red', 'unknown', 'loading'] as const;

export type SegmentStatus = (typeof SEGMENT_STATUSES)[number];
type Level = Exclude<SegmentStatus, 'loading'>;

const AMBER_FROM_PCT = 115;
const RED_FROM_PCT = 150;
const ROUNDING_SEC = 2;
const DETOUR_FACTOR = 1.5;
const DETOUR_M = 150;

type Measured = { lengthM: number; current: TravelTime | null; baseline: TravelTime | null };

export function levelOf({ lengthM, current, baseline }: Measured): Level {
  if (!current || !baseline || baseline.expectedTravelSec === 0) return 'unknown';
  if (isDetour(current, lengthM) || isDetour(baseline, lengthM)) return 'unknown';
  if (current.expectedTravelSec - baseline.expectedTravelSec <= ROUNDING_SEC) return 'green';

  const percent = (100 * current.expectedTravelSec) / baseline.expectedTravelSec;
  if (percent < AMBER_FROM_PCT) return 'green';
  return percent < RED_FROM_PCT ? 'amber' : 'red';
}

/** An end of the segment snapped to another road, so the answer is about some other drive. */
function isDetour({ distanceM }: TravelTime, lengthM: number): boolean {
  return distanceM >= lengthM * DETOUR_FACTOR && distanceM - lengthM >= DETOUR_M;
}

/** 03:00 on the next calendar day, when the roads are taken to be empty. */
export function baselineTime(now: Date): Date {
  return nextOccurrence({ hour: 3, minute: 0 }, startOfDay(now, 1));
}
