import type { Point } from '@/core/geo';
import type { Permission } from '@/core/services/device';
import type { RouteFailure } from '@/core/services/routeService';

import { DRIVER_POSITION } from './places';

/** The world around the stand-in phone. The preview's panel and the tests change it at will. */
export type Conditions = {
  mapDelayMs: number;
  mapFailure: RouteFailure | null;
  directionsPerMinute: number;
  /** These replace the map service's fixed drive times. */
  driveSec: number | null;
  liveSec: number | null;
  /** The drive from anywhere but the driver's usual position. */
  awaySec: number | null;
  hasFailingPart: boolean;
  /** Null never gets a fix. */
  position: Point | null;
  location: Permission;
  notifications: Permission;
  areActivitiesEnabled: boolean;
  installedSchemes: string[];
  languageTags: string[];
  uses24HourClock: boolean;
  firstWeekday: number;
};

export function fairConditions(): Conditions {
  return {
    mapDelayMs: 300,
    mapFailure: null,
    directionsPerMinute: 50,
    driveSec: null,
    liveSec: null,
    awaySec: null,
    hasFailingPart: true,
    position: DRIVER_POSITION,
    location: 'undetermined',
    notifications: 'undetermined',
    areActivitiesEnabled: true,
    installedSchemes: [],
    languageTags: ['en-US'],
    uses24HourClock: true,
    firstWeekday: 1,
  };
}

export function standInPermission(conditions: Conditions, name: 'location' | 'notifications') {
  return {
    permission: async () => conditions[name],
    async requestPermission() {
      if (conditions[name] === 'undetermined') conditions[name] = 'granted';
      return conditions[name];
    },
  };
}
