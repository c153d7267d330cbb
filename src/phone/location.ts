import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Point } from '@/core/geo';
import type { BackgroundLocation, Locator } from '@/core/services/device';
import { SECOND_MS } from '@/core/time';

const TASK = 'follow-driver';

// About 100 m. The next coarser is a kilometre, which cannot tell a move of 200 m.
const ACCURACY = Location.Accuracy.Balanced;

// With Precise Location off, a fix can be several kilometres out.
const ROUGHEST_FIX_M = 1000;

// A rougher update could look like driving off, and end the trip of a driver who has not moved.
const ROUGHEST_UPDATE_M = 250;

// Core Location's "no fix yet". It keeps trying by itself.
const LOCATION_UNKNOWN = 0;

function errorM({ coords }: Location.LocationObject): number {
  const accuracy = coords.accuracy ?? 0;
  // Core Location marks an invalid fix with a negative accuracy.
  return accuracy < 0 ? Infinity : accuracy;
}

function pointOf({ coords }: Location.LocationObject): Point {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const locator: Locator = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async position() {
    const fix = await Location.getCurrentPositionAsync({ accuracy: ACCURACY });
    if (errorM(fix) > ROUGHEST_FIX_M) throw new Error('The fix is too rough to route from');
    return pointOf(fix);
  },
};

export const backgroundLocation: BackgroundLocation = {
  define({ onFix, onStop }) {
    defineTask<{ locations?: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
      if (error && error.code !== LOCATION_UNKNOWN) return onStop(error);
      const newest = data.locations?.filter((fix) => errorM(fix) <= ROUGHEST_UPDATE_M).at(-1);
      if (newest) onFix(pointOf(newest));
    });
  },

  start: () =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: ACCURACY,
      deferredUpdatesInterval: 10 * SECOND_MS,
      // iOS may suspend a session that pauses, hides its indicator or has a distance filter.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
