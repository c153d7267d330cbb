import isEqual from 'fast-deep-equal';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { attempt, RETRY_MS } from '@/core/attempt';
import { isSamePlace } from '@/core/geo';
import type { Services } from '@/core/services';
import type { MapPlace } from '@/core/services/routeService';
import type { StorageStore } from '@/core/storage/storageStore';
import { storeContext, type Store } from '@/core/store';
import { minutesBetween } from '@/core/time';
import type { PlacesStore } from '@/features/places/application/placesStore';
import { latestVersion, withAddress, type Spot } from '@/features/places/domain/spot';
import type { SettingsStore } from '@/features/settings/application/settingsStore';
import { fetchDriveTime } from '@/features/traffic/application/driveTimeQuery';
import type { Traffic } from '@/features/traffic/application/traffic';
import { routeKeyOf } from '@/features/traffic/domain/route';

import { UPCOMING_FORMAT } from '../data/upcomingFormat';
import { acceptsForecast, remindersOf } from '../domain/reminders';
import {
  MAX_UPCOMING,
  soonestOfEach,
  withoutOld,
  type Occurrence,
  type UpcomingTrip,
} from '../domain/upcomingTrip';
import { syncReminders } from './syncReminders';

const REFRESHED_WITHIN_MIN = 24 * 60;

/** Trips saved for later. Every change is saved, and then their reminders are made to match. */
export type UpcomingStore = {
  trips: UpcomingTrip[];
  hasSyncFailed: boolean;
  load(): Promise<void>;
  /** Adds the trip, or replaces one with its id or the same plan. False if there is no room. */
  put(trip: UpcomingTrip): boolean;
  /** For an occurrence that is skipped, or whose countdown has started. */
  markDone(occurrence: Occurrence): Promise<void>;
  markNotDone(occurrence: Occurrence): Promise<void>;
  remove(id: string): Promise<void>;
  fillAddress(found: MapPlace): Promise<void>;
  /** Catches up with saved places, and fetches the forecast for any route that has changed. */
  followPlaces(): Promise<void>;
  /** Fetches a new forecast for each trip that leaves within a day. */
  refreshForecasts(): Promise<void>;
  sync(): Promise<void>;
};

type Dependencies = {
  services: Services;
  storage: Store<StorageStore>;
  settings: Store<SettingsStore>;
  places: Store<PlacesStore>;
  traffic: Traffic;
};

export function createUpcomingStore({
  services,
  storage,
  settings,
  places,
  traffic,
}: Dependencies): Store<UpcomingStore> {
  const { clock, log, notifier } = services;
  const syncQueue = new PQueue({ concurrency: 1 });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<UpcomingStore>((set, get) => {
    const next = () => soonestOfEach(get().trips, clock.now());

    async function update(trips: UpcomingTrip[]): Promise<void> {
      set({ trips });
      await storage.getState().write(UPCOMING_FORMAT, trips);
      await get().sync();
    }

    function change(id: string, changes: (trip: UpcomingTrip) => Partial<UpcomingTrip>) {
      return update(
        get().trips.map((trip) => (trip.id === id ? { ...trip, ...changes(trip) } : trip)),
      );
    }

    async function changeSpots(rule: (spot: Spot) => Spot): Promise<void> {
      const { trips } = get();
      const changed = trips.map((trip) => ({
        ...trip,
        origin: rule(trip.origin),
        destination: rule(trip.destination),
      }));
      if (trips.length > 0) await update(changed);
    }

    async function fetchForecast(occurrence: Occurrence): Promise<void> {
      const { trip, arriveAt } = occurrence;
      const routeKey = routeKeyOf(trip);
      const { travelSec, checkedAt } = await traffic.queryClient.query({
        queryKey: ['upcomingForecast', routeKey, arriveAt],
        queryFn: ({ signal }) => fetchDriveTime(traffic, trip, arriveAt, signal, 'refinement'),
      });
      const forecast = { routeKey, travelSec, checkedAt };
      if (!acceptsForecast(occurrence, forecast, clock.now())) return;
      // The trip may have been changed or moved while the answer was on its way.
      await change(trip.id, (latest) =>
        latest.when === trip.when && routeKeyOf(latest) === routeKey ? { forecast } : {},
      );
    }

    // A request that fails is logged by the query client, and its trip keeps the last forecast.
    const fetchForecasts = (occurrences: Occurrence[]) =>
      Promise.allSettled(occurrences.map(fetchForecast));

    async function syncLatest(): Promise<void> {
      // Reminders for trips that could not be read are better left to fire.
      const problem = storage.getState().problems[UPCOMING_FORMAT.key];
      if (problem && problem !== 'unsaved' && get().trips.length === 0) return;

      const { wording, notificationPermission } = settings.getState();
      const { ok } = await attempt(log, 'reminders', () =>
        syncReminders(services, get().trips, wording),
      );
      // Without permission a failure is expected, and the list says that notifications are off.
      set({ hasSyncFailed: !ok && notificationPermission === 'granted' });
      clearTimeout(retryTimer);
      if (get().hasSyncFailed) retryTimer = setTimeout(get().sync, RETRY_MS);
    }

    return {
      trips: [],
      hasSyncFailed: false,

      async load() {
        const trips = await storage.getState().read(UPCOMING_FORMAT);
        if (trips) set({ trips: withoutOld(trips, clock.now()) });
      },

      put(trip) {
        const isSamePlan = (other: UpcomingTrip) =>
          isSamePlace(other.destination, trip.destination) && isEqual(other.when, trip.when);
        const others = get().trips.filter((other) => other.id !== trip.id && !isSamePlan(other));
        if (soonestOfEach(others, clock.now()).length >= MAX_UPCOMING) return false;
        void update([...others, trip]);
        void settings.getState().requestNotificationPermission();
        return true;
      },

      async markDone(occurrence) {
        await change(occurrence.trip.id, ({ doneDays }) => ({
          doneDays: [...new Set([...doneDays, occurrence.day])],
        }));
        // A sync sees only pending notifications, and one of these may have been delivered.
        const clear = () =>
          Promise.all(remindersOf(occurrence).map(({ id }) => notifier.cancel(id)));
        await attempt(log, 'clear reminders', clear);
      },

      async followPlaces() {
        await changeSpots((spot) => latestVersion(spot, places.getState().list));
        await fetchForecasts(
          next().filter(({ trip }) => trip.forecast.routeKey !== routeKeyOf(trip)),
        );
      },

      async refreshForecasts() {
        await fetchForecasts(
          next().filter(
            ({ departAt }) => minutesBetween(clock.now(), departAt) <= REFRESHED_WITHIN_MIN,
          ),
        );
      },

      markNotDone: ({ trip, day }) =>
        change(trip.id, ({ doneDays }) => ({ doneDays: doneDays.filter((done) => done !== day) })),
      remove: (id) => update(get().trips.filter((trip) => trip.id !== id)),
      fillAddress: (found) => changeSpots((spot) => withAddress(spot, found)),
      sync: () => syncQueue.add(syncLatest),
    };
  });
}

export const [UpcomingProvider, useUpcoming, useUpcomingStore] =
  storeContext<UpcomingStore>('Upcoming');
