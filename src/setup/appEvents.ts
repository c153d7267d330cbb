import { attempt } from '@/core/attempt';
import type { Store } from '@/core/store';
import { SECOND_MS } from '@/core/time';
import { expireLocation } from '@/features/places/application/location';
import type { Dependencies } from '@/features/trip/application/dependencies';
import type { PlannerStore } from '@/features/trip/application/plannerStore';
import type { TripStore } from '@/features/trip/application/tripStore';
import type { UpcomingStore } from '@/features/upcoming/application/upcomingStore';

// iOS may stop a background task after about 30 s.
const WAKE_LIMIT_MS = 24 * SECOND_MS;

export type Stores = Dependencies & {
  upcoming: Store<UpcomingStore>;
  planner: Store<PlannerStore>;
  trip: Store<TripStore>;
  timeZoneAtLaunch: string | null;
};

/** Resolves once the screens can be drawn. */
export async function onLaunch(app: Stores): Promise<void> {
  await load(app);
  if (app.services.lifecycle.isForeground()) void onOpen(app);
}

export async function onReturn(app: Stores): Promise<void> {
  if (app.services.clock.timeZone() !== app.timeZoneAtLaunch) await reload(app);
  await load(app);
  await onOpen(app);
}

export function onLeave({ traffic, trip }: Stores): void {
  expireLocation(traffic.queryClient);
  void trip.getState().noteAppLeft();
}

export async function onWake(app: Stores): Promise<void> {
  async function steps() {
    await load(app);
    await Promise.all([app.trip.getState().sync(), app.trip.getState().recheck()]);
  }
  await attempt(app.services.log, 'background wake', steps, WAKE_LIMIT_MS);
}

export function onLocationStop({ services, trip }: Stores, cause: unknown): void {
  services.log.error('background location', cause);
  trip.getState().setLockedChecksStopped(true);
}

/** The language, the interval and the permissions all bear on what the phone should have. */
export function onSettingsChange({ trip, upcoming }: Stores): void {
  void trip.getState().sync();
  void upcoming.getState().sync();
}

/** Hermes keeps the time zone that it started in, so only a new runtime reads the new one. */
async function reload({ services: { log, system }, storage }: Stores): Promise<void> {
  await storage.getState().retryWrites();
  await attempt(log, 'reload', () => system.reload());
}

/** Reads only what has not been read yet. */
async function load({ settings, places, planner, trip, upcoming }: Stores): Promise<void> {
  const stores = [settings, places, planner, trip, upcoming];
  await Promise.all(stores.map((store) => store.getState().load()));
}

/** No step needs another, so a slow one holds up nothing. */
async function onOpen({ settings, storage, trip, upcoming }: Stores): Promise<void> {
  await Promise.all([
    trip.getState().sync(),
    trip.getState().recheck(),
    upcoming.getState().sync(),
    upcoming.getState().followPlaces(),
    upcoming.getState().refreshForecasts(),
    settings.getState().readNotificationPermission(),
    storage.getState().retryWrites(),
  ]);
}
