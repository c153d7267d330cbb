import type { Point } from '@/core/geo';

import type { SegmentStatus } from './level';
import type { RouteEnds } from './route';
import { SEGMENT_COUNT } from './splitRoute';

export type Segment = RouteEnds & { points: Point[]; lengthM: number };

export type Bar = {
  /** Empty until the route's line arrives. */
  segments: Segment[];
  statuses: SegmentStatus[];
  /** False while any answer is awaited. */
  isSettled: boolean;
};

export function allSegments(status: SegmentStatus): SegmentStatus[] {
  return Array.from({ length: SEGMENT_COUNT }, () => status);
}
