import { useQuery } from '@tanstack/react-query';

import type { Point } from '@/core/geo';
import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { answeredInTime } from '@/core/services/routeService';

import { foundSpot } from '../domain/spot';

/** A pin is usable at once, and stays exactly where it was dropped. Its label follows. */
export function usePinnedSpot({ lat, lon }: Point) {
  const { routes } = useServices();
  const { t } = useWording();
  const { data: found, isFetching } = useQuery({
    queryKey: ['reverse', lat, lon],
    queryFn: () => answeredInTime(routes.reverse(lat, lon)),
  });

  const spot = foundSpot({
    lat,
    lon,
    name: found?.name || found?.address || t('pin.unnamed'),
    address: found?.address ?? '',
    timeZone: found?.timeZone ?? null,
  });
  return { spot, isLabelling: isFetching };
}
