import type { Point } from '@/core/geo';
import { minutesBetween } from '@/core/time';

import type { SegmentStatus } from './level';
import type { RouteEnds } from './route';
import { SEGMENT_COUNT } from './splitRoute';

const OLD_AFTER_MIN = 30;
const DISTANT_MIN = 2 * 60;

export type Segment = RouteEnds & { points: Point[]; lengthM: number };

export type Bar = {
  /** Empty until the route's line arrives. */
  segments: Segment[];
  statuses: SegmentStatus[];
  /** When its traffic was measured. Null while any answer is awaited. */
  measuredAtMs: number | null;
};

export function isBarOld(measuredAt: Date, now: Date): boolean {
  return minutesBetween(measuredAt, now) > OLD_AFTER_MIN;
}

/** Traffic now says nothing of a drive that is hours away. */
export function isDistant(departAt: Date, now: Date): boolean {
  return minutesBetween(now, departAt) > DISTANT_MIN;
}

export function allSegments(status: SegmentStatus): SegmentStatus[] {
  return Array.from({ length: SEGMENT_COUNT }, () => status);
}
