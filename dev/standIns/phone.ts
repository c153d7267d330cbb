import { createStore } from 'zustand';

import type { Services } from '@/core/services';
import type { Clock, Direction } from '@/core/services/device';
import { minutesBetween } from '@/core/time';

import { createAppProcess } from './appProcess';
import { fairConditions, standInPermission, type Conditions } from './conditions';
import { createLockScreen } from './lockScreen';
import { createStandInMapService } from './mapService';
import { emptyMemory } from './memory';
import { createNotificationCentre } from './notificationCentre';

const wallTime = (at: Date, timeZone: string) =>
  new Date(`${at.toLocaleString('sv', { timeZone })}Z`);

const clock: Clock = {
  // Through `Date.now`, which the preview's panel moves.
  now: () => new Date(Date.now()),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  utcOffsetMin: (timeZone, at) => minutesBetween(wallTime(at, 'UTC'), wallTime(at, timeZone)),
};

/** A phone without the phone: the app's services, and the means to watch and steer them. */
export function createStandInPhone(changes: Partial<Conditions> = {}, memory = emptyMemory()) {
  const conditions = { ...fairConditions(), ...changes };
  const nativeDirection = createStore<Direction>(() => 'ltr');
  const app = createAppProcess(conditions);
  const map = createStandInMapService(clock, conditions, () => app.backgroundTask.isRegistered);
  const alerts = createNotificationCentre(clock, conditions, memory);
  const lockScreen = createLockScreen(clock, app.services.lifecycle, conditions, memory);
  const systemCalls: string[] = [];
  const announcements: string[] = [];
  const logged: { step: string; cause: unknown }[] = [];

  const services: Omit<Services, 'storage' | 'MapView' | 'TimeWheel'> = {
    routes: map.service,
    notifier: alerts.service,
    liveActivity: lockScreen.service,
    clock,
    ...app.services,
    locator: {
      ...standInPermission(conditions, 'location'),
      position: () => new Promise((resolve) => conditions.position && resolve(conditions.position)),
    },
    locale: {
      languageTags: () => conditions.languageTags,
      regionCode: () => 'US',
      uses24HourClock: () => conditions.uses24HourClock,
      firstWeekday: () => conditions.firstWeekday,
      setNativeDirection: (direction) => nativeDirection.setState(direction),
    },
    system: {
      share: async (url) => void systemCalls.push(`Share ${url}`),
      openUrl: async (url) => void systemCalls.push(`Open ${url}`),
      canOpenUrl: async (url) => conditions.installedSchemes.includes(url),
      reload: async () => void systemCalls.push('Reload'),
      openSettings: async () => void systemCalls.push('Open Settings'),
      announce: (text) => void announcements.push(text),
    },
    log: { error: (step, cause) => void logged.push({ step, cause }) },
    newId: () => Math.random().toString(36).slice(2),
  };

  return {
    ...app,
    services,
    memory,
    conditions,
    map,
    alerts,
    cards: lockScreen.cards,
    nativeDirection,
    systemCalls,
    announcements,
    logged,
  };
}
