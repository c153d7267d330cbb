import { attempt } from '@/core/attempt';
import type { Store } from '@/core/store';
import { SECOND_MS, startOfDay } from '@/core/time';
import { expireLocation } from '@/features/places/application/location';
import type { Dependencies } from '@/features/trip/application/dependencies';
import type { PlannerStore } from '@/features/trip/application/plannerStore';
import type { TripStore } from '@/features/trip/application/tripStore';
import { destinationOf, type Trip } from '@/features/trip/domain/trip';
import { isRunning } from '@/features/trip/domain/tripState';
import type { UpcomingStore } from '@/features/upcoming/application/upcomingStore';
import { matchingOccurrence } from '@/features/upcoming/domain/upcomingTrip';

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

export function onLeave({ planner, traffic, trip }: Stores): void {
  // A reminder that started nothing should not still fill the Trip tab tomorrow.
  if (planner.getState().isFromReminder) planner.getState().showCountdown();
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

/** A countdown takes over from its reminders. One that is called off before its day gives them back. */
export function onTripChange(
  { services, upcoming }: Stores,
  trip: Trip | null,
  before: Trip | null,
): void {
  const [started, stopped] = [trip, before].map((each) => (each && isRunning(each) ? each : null));
  if (started?.id === stopped?.id) return;

  const { trips, markDone, markNotDone } = upcoming.getState();
  const occurrenceOf = (countdown: Trip) =>
    matchingOccurrence(trips, destinationOf(countdown), countdown.arriveAt);
  const givenBack =
    stopped && stopped.departAt >= startOfDay(services.clock.now(), 1) && occurrenceOf(stopped);
  const takenOver = started && occurrenceOf(started);
  if (givenBack) void markNotDone(givenBack);
  if (takenOver) void markDone(takenOver);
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
