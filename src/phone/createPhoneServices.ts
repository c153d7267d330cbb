import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { AccessibilityInfo, AppState, I18nManager, Linking, Share } from 'react-native';
import { createStore } from 'zustand';

import type { Services } from '@/core/services';
import type { Clock, Lifecycle, Locator, PhoneLocale, System } from '@/core/services/device';

import { AppleMap } from './AppleMap';
import { loadAppleServices, type AppleServices } from './appleServices';
import { backgroundRefresh } from './backgroundRefresh';
import { createCountdownActivity } from './liveActivity';
import { createMapKitRoutes } from './mapKitRoutes';
import { NativeTimeWheel } from './NativeTimeWheel';
import { createNotifier } from './notifier';

// With Precise Location off, a fix can be several kilometres out.
const ROUGHEST_FIX_M = 1000;

const locator: Locator = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async position() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    if ((coords.accuracy ?? 0) > ROUGHEST_FIX_M)
      throw new Error('The fix is too rough to route from');
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

const locale: PhoneLocale = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  regionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  setNativeDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};

const system: System = {
  async share(url) {
    await Share.share({ url });
  },
  openUrl: (url) => Linking.openURL(url),
  canOpenUrl: (url) => Linking.canOpenURL(url),
  reload: () => reloadAppAsync(),
  openSettings: () => Linking.openSettings(),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
};

// Hermes's Intl rejects some valid time zones, so Foundation supplies the offset.
function createClock(apple: AppleServices): Clock {
  return {
    now: () => new Date(),
    timeZone: () => getCalendars()[0].timeZone,
    utcOffsetMin(timeZone, at) {
      const seconds = apple.secondsFromGmt(timeZone, at.getTime());
      return typeof seconds === 'number' ? seconds / 60 : null;
    },
  };
}

// `inactive` counts as the foreground: a permission prompt causes it.
function createLifecycle(): Lifecycle {
  const isForeground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setState(state !== 'background'));
  return { isForeground: isForeground.getState, subscribe: isForeground.subscribe };
}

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
    background: backgroundRefresh,
    locale,
    system,
    // React Native writes this to the phone's own log, which Console on a Mac can read.
    log: { error: (step, cause) => console.error(`Failed: ${step}`, cause) },
    newId: randomUUID,
    MapView: AppleMap,
    TimeWheel: NativeTimeWheel,
  };
}
