import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Point } from '@/core/geo';
import { useServices } from '@/core/services';
import { answeredInTime, type MapPlace } from '@/core/services/routeService';
import { MINUTE_MS } from '@/core/time';
import { useIsVisible } from '@/core/useIsVisible';

const NOTHING_THERE = { name: '', address: '', timeZone: null };

/** What the map has at a point. The answer keeps the point exactly where it is. */
export function useAddress({ lat, lon }: Point): UseQueryResult<MapPlace> {
  const { routes } = useServices();
  return useQuery({
    queryKey: ['address', lat, lon],
    async queryFn() {
      const found = await answeredInTime(routes.reverse(lat, lon));
      return { ...(found ?? NOTHING_THERE), lat, lon };
    },
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : false),
    subscribed: useIsVisible(),
  });
}
