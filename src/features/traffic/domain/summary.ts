import type { SegmentStatus } from './level';

type Stretch =
  'mostly' | 'nearStart' | 'nearEnd' | 'beforeHalfway' | 'pastHalfway' | 'midway' | 'inPlaces';

type TrafficSummary =
  'loading' | 'unknown' | 'flowing' | 'flowingWhereKnown' | `${'slow' | 'congested'}.${Stretch}`;

/** The worst traffic on the route, and where it is. */
export function summarise(statuses: SegmentStatus[]): TrafficSummary {
  if (statuses.includes('loading')) return 'loading';
  if (statuses.includes('red')) return `congested.${stretchOf('red', statuses)}`;
  if (statuses.includes('amber')) return `slow.${stretchOf('amber', statuses)}`;
  if (!statuses.includes('green')) return 'unknown';
  return statuses.includes('unknown') ? 'flowingWhereKnown' : 'flowing';
}

function stretchOf(level: SegmentStatus, statuses: SegmentStatus[]): Stretch {
  const share = statuses.filter((status) => status === level).length / statuses.length;
  const from = statuses.indexOf(level) / statuses.length;
  const to = (statuses.lastIndexOf(level) + 1) / statuses.length;

  if (share > 0.5) return 'mostly';
  if (to <= 0.25) return 'nearStart';
  if (from >= 0.75) return 'nearEnd';
  if (to <= 0.5) return 'beforeHalfway';
  if (from >= 0.5) return 'pastHalfway';
  return from >= 0.25 && to <= 0.75 ? 'midway' : 'inPlaces';
}
