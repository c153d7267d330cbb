import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TravelTime } from '@/core/services/routeService';

import { allSegments, type Bar, type Segment } from '../domain/bar';
import { levelOf, type SegmentStatus } from '../domain/level';
import type { RouteEnds } from '../domain/route';
import { segmentsQuery, segmentTimeQuery } from './barQueries';
import { useTraffic } from './traffic';

type Answer = UseQueryResult<TravelTime | null>;

const NO_SEGMENTS: Segment[] = [];

function statusOf({ lengthM }: Segment, current?: Answer, baseline?: Answer): SegmentStatus {
  // The bar says "traffic now", so a colour that could not be refreshed is not kept.
  if (current?.isError || baseline?.isError) return 'unknown';
  if (!current?.isSuccess || !baseline?.isSuccess) return 'loading';
  return levelOf({ lengthM, current: current.data, baseline: baseline.data });
}

/** A route's bar, which fills as answers come. Hiding it drops the requests that still wait. */
export function useTrafficBar(route: RouteEnds | null, arriveAt: Date, isVisible: boolean): Bar {
  const traffic = useTraffic();
  const { data: segments = NO_SEGMENTS, isError } = useQuery({
    ...segmentsQuery(traffic, route, arriveAt),
    subscribed: isVisible,
  });

  // In pairs, so that the bar fills from its start.
  const pairs = route
    ? segments.map((segment) => [
        segmentTimeQuery(traffic, route, segment, 'current'),
        segmentTimeQuery(traffic, route, segment, 'baseline'),
      ])
    : [];
  const answers = useQueries({ queries: pairs.flat(), subscribed: isVisible });

  if (segments.length === 0) {
    return { segments, statuses: allSegments(isError ? 'unknown' : 'loading'), measuredAtMs: null };
  }
  const isSettled = isVisible && answers.every((answer) => !answer.isFetching);
  const answeredAtMs = answers.flatMap((answer) => [answer.dataUpdatedAt, answer.errorUpdatedAt]);
  return {
    segments,
    statuses: segments.map((segment, index) =>
      statusOf(segment, answers[2 * index], answers[2 * index + 1]),
    ),
    measuredAtMs: isSettled ? Math.max(...answeredAtMs) : null,
  };
}
