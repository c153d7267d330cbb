import { createStore } from 'zustand';

import type { Services } from '@/core/services';
import type { Clock, Direction } from '@/core/services/device';
import { minutesBetween } from '@/core/time';

import { fairConditions, standInPermission, type Conditions } from './conditions';
import { createLockScreen } from './lockScreen';
import { createStandInMapService } from './mapService';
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
export function createStandInPhone(changes: Partial<Conditions> = {}) {
  const conditions = { ...fairConditions(), ...changes };
  const isForeground = createStore(() => true);
  const nativeDirection = createStore<Direction>(() => 'ltr');
  const lifecycle = { isForeground: isForeground.getState, subscribe: isForeground.subscribe };
  const backgroundTask = { isRegistered: false, run: async () => {} };
  const map = createStandInMapService(clock, conditions, () => backgroundTask.isRegistered);
  const alerts = createNotificationCentre(clock, conditions);
  const lockScreen = createLockScreen(clock, lifecycle, conditions);
  const systemCalls: string[] = [];
  const announcements: string[] = [];
  const logged: { step: string; cause: unknown }[] = [];

  const services: Omit<Services, 'storage' | 'MapView' | 'TimeWheel'> = {
    routes: map.service,
    notifier: alerts.service,
    liveActivity: lockScreen.service,
    clock,
    lifecycle,
    locator: {
      ...standInPermission(conditions, 'location'),
      position: () => new Promise((resolve) => conditions.position && resolve(conditions.position)),
    },
    background: {
      define(task) {
        backgroundTask.run = task;
      },
      async setRegistered(isRegistered) {
        backgroundTask.isRegistered = isRegistered;
      },
    },
    locale: {
      languageTags: () => conditions.languageTags,
      regionCode: () => 'US',
      uses24HourClock: () => conditions.uses24HourClock,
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
    services,
    conditions,
    map,
    alerts,
    cards: lockScreen.cards,
    backgroundTask,
    nativeDirection,
    systemCalls,
    announcements,
    logged,
    lock: () => isForeground.setState(false),
    unlock: () => isForeground.setState(true),
  };
}

export type StandInPhone = ReturnType<typeof createStandInPhone>;
