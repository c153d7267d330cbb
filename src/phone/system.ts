import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, I18nManager, Linking, Share } from 'react-native';
import { createStore } from 'zustand';

import type { Clock, Lifecycle, Log, PhoneLocale, System } from '@/core/services/device';

import type { AppleServices } from './appleServices';

export const locale: PhoneLocale = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  regionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  // The library counts Sunday as 1.
  firstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  setNativeDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};

export const system: System = {
  async share(url) {
    await Share.share({ url });
  },
  openUrl: (url) => Linking.openURL(url),
  canOpenUrl: (url) => Linking.canOpenURL(url),
  reload: () => reloadAppAsync(),
  openSettings: () => Linking.openSettings(),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
};

// React Native writes this to the phone's own log, which Console on a Mac can read.
export const log: Log = { error: (step, cause) => console.error(`Failed: ${step}`, cause) };

// Hermes's Intl rejects some valid time zones, so Foundation supplies the offset.
export function createClock(apple: AppleServices): Clock {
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
export function createLifecycle(): Lifecycle {
  const isForeground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setState(state !== 'background'));
  return { isForeground: isForeground.getState, subscribe: isForeground.subscribe };
}
