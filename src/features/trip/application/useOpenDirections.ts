import { attempt } from '@/core/attempt';
import { useServices } from '@/core/services';
import { isInstalled } from '@/features/settings/application/directionsApps';
import { usePreferences } from '@/features/settings/application/settingsStore';

import { directionsLink, type DirectionsEnds } from '../domain/directions';

/** Returns a function that opens the driver's maps app, and resolves to whether it opened. */
export function useOpenDirections(): (ends: DirectionsEnds) => Promise<boolean> {
  const { log, system } = useServices();
  const { directionsApp } = usePreferences();

  return async (ends) => {
    const { ok } = await attempt(log, 'open directions', async () => {
      const app = (await isInstalled(system, directionsApp)) ? directionsApp : 'apple';
      await system.openUrl(directionsLink(app, ends));
    });
    return ok;
  };
}
