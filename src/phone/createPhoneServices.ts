import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/core/services';

import { AppleMap } from './AppleMap';
import { loadAppleServices } from './appleServices';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createCountdownActivity } from './liveActivity';
import { backgroundLocation, locator } from './location';
import { createMapKitRoutes } from './mapKitRoutes';
import { NativeTimeWheel } from './NativeTimeWheel';
import { createNotifier } from './notifier';
import { createClock, createLifecycle, locale, log, system } from './system';

export function createPhoneServices(): Services {
  const apple = loadAppleServices();
  return {
    routes: createMapKitRoutes(apple),
    notifier: createNotifier(),
    liveActivity: createCountdownActivity(apple),
    locator,
    storage: AsyncStorage,
    clock: createClock(apple),
    lifecycle: createLifecycle(),
    background: createBackgroundRefresh(apple),
    backgroundLocation,
    locale,
    system,
    log,
    newId: randomUUID,
    MapView: AppleMap,
    TimeWheel: NativeTimeWheel,
  };
}
