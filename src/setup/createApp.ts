import { createQueryClient } from '@/core/queryClient';
import type { Services } from '@/core/services';
import { createPlaces } from '@/features/places/application/createPlaces';
import { createSettings } from '@/features/settings/application/createSettings';
import { createTraffic } from '@/features/traffic/application/createTraffic';
import { createTrips } from '@/features/trip/application/createTrips';

import { createStorageHealth } from './storageHealth';

/** Builds and starts everything but the screens, which a background launch never mounts. */
export function createApp(services: Services) {
  const { background, lifecycle } = services;
  const queryClient = createQueryClient();
  const settings = createSettings(services);
  const places = createPlaces(services);
  const traffic = createTraffic(services, queryClient);
  const trips = createTrips({ services, queryClient, settings, places, traffic });
  const savedValues = [
    settings.preferences,
    places.list,
    trips.planner.draft,
    trips.countdown.trip,
  ];
  const storageHealth = createStorageHealth(savedValues);

  function onReturn(): void {
    // First, so that nothing else acts on a trip that ended while the app was away.
    void trips.countdown.resume();
    settings.refreshWording();
    void settings.alertPermission.read();
    storageHealth.retry();
  }

  async function launch(): Promise<void> {
    await Promise.all([
      ...savedValues.map((saved) => saved.load()),
      settings.alertPermission.read(),
    ]);
    if (lifecycle.isForeground()) void trips.countdown.resume();
    lifecycle.subscribe(() => {
      if (lifecycle.isForeground()) onReturn();
    });
    trips.planner.run();
    trips.countdown.run();
  }

  const launched = launch();
  background.define(() => launched.then(trips.countdown.wake));

  return { services, queryClient, settings, places, trips, storageHealth, launched };
}

export type App = ReturnType<typeof createApp>;
