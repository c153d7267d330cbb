import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/core/services';
import type { Places } from '@/features/places/application/createPlaces';
import type { Settings } from '@/features/settings/application/createSettings';
import type { Traffic } from '@/features/traffic/application/createTraffic';

export type Dependencies = {
  services: Services;
  queryClient: QueryClient;
  settings: Settings;
  places: Places;
  traffic: Traffic;
};
