import { useEffect } from 'react';

import { useIsVisible } from '@/core/useIsVisible';
import { useTrafficBar } from '@/features/traffic/application/useTrafficBar';
import type { Bar } from '@/features/traffic/domain/bar';

import { routeOf, type Trip } from '../domain/trip';
import { useTrip } from './tripStore';

/** The running trip's bar. The Live Activity gets each finished one, rather than each segment. */
export function useTripBar(trip: Trip): Bar {
  const setLevels = useTrip((trips) => trips.setLevels);
  const bar = useTrafficBar(routeOf(trip), trip.arriveAt, useIsVisible());

  useEffect(() => {
    const { measuredAtMs, statuses } = bar;
    if (measuredAtMs && measuredAtMs !== trip.levelsAt.getTime())
      void setLevels(statuses, new Date(measuredAtMs));
  });

  return bar;
}
