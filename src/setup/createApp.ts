import type { i18n } from 'i18next';

import { createI18n } from '@/core/i18n/createI18n';
import { createQueryClient } from '@/core/queryClient';
import type { Services } from '@/core/services';
import { createStorageStore } from '@/core/storage/storageStore';
import { createPlacesStore } from '@/features/places/application/placesStore';
import { createSettingsStore } from '@/features/settings/application/settingsStore';
import { createTraffic } from '@/features/traffic/application/traffic';
import { createPlannerStore } from '@/features/trip/application/plannerStore';
import { createTripStore } from '@/features/trip/application/tripStore';
import { createUpcomingStore } from '@/features/upcoming/application/upcomingStore';

import {
  onLaunch,
  onLeave,
  onLocationStop,
  onReturn,
  onSettingsChange,
  onTripChange,
  onWake,
  type Stores,
} from './appEvents';

export type App = Stores & { translator: i18n; launched: Promise<void> };

/** Builds and starts everything but the screens, which a background launch never mounts. */
export function createApp(services: Services): App {
  const { background, backgroundLocation, clock, lifecycle, log } = services;
  const translator = createI18n();
  const traffic = createTraffic(services, createQueryClient(log));
  const storage = createStorageStore(services);
  const settings = createSettingsStore(services, storage, translator);
  const places = createPlacesStore(services, storage);
  const shared = { services, storage, settings, places, traffic };
  const stores = {
    ...shared,
    planner: createPlannerStore(shared),
    trip: createTripStore(shared),
    upcoming: createUpcomingStore(shared),
    timeZoneAtLaunch: clock.timeZone(),
  };

  const launched = onLaunch(stores).then(() => {
    lifecycle.subscribe(() => (lifecycle.isForeground() ? onReturn(stores) : onLeave(stores)));
    settings.subscribe(() => onSettingsChange(stores));
    stores.trip.subscribe(({ trip }, before) => onTripChange(stores, trip, before.trip));
    places.subscribe(() => stores.upcoming.getState().followPlaces());
  });
  background.define(() => launched.then(() => onWake(stores)));
  backgroundLocation.define({
    onFix: stores.trip.getState().followDriver,
    onStop: (cause) => onLocationStop(stores, cause),
  });

  return { ...stores, translator, launched };
}
