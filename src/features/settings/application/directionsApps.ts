import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/core/services';
import type { System } from '@/core/services/device';
import { useIsVisible } from '@/core/useIsVisible';

import { DIRECTIONS_APPS, type DirectionsApp } from '../domain/preferences';

// iOS answers only for schemes that app.json lists under LSApplicationQueriesSchemes.
const SCHEMES = { google: 'comgooglemaps://', waze: 'waze://' };

export async function isInstalled(system: System, app: DirectionsApp): Promise<boolean> {
  return app === 'apple' || system.canOpenUrl(SCHEMES[app]);
}

export function useInstalledDirectionsApps(): DirectionsApp[] {
  const { system } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['installedApps'],
    async queryFn() {
      const answers = await Promise.all(DIRECTIONS_APPS.map((app) => isInstalled(system, app)));
      return DIRECTIONS_APPS.filter((_app, index) => answers[index]);
    },
    subscribed: useIsVisible(),
  });
  return data;
}
