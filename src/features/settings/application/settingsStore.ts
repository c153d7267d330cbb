import type { i18n } from 'i18next';
import { createStore } from 'zustand';

import { attempt } from '@/core/attempt';
import { matchLanguage } from '@/core/i18n/languages';
import { createWording, type Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';
import type { Permission } from '@/core/services/device';
import type { StorageStore } from '@/core/storage/storageStore';
import { storeContext, type Store } from '@/core/store';

import { PREFERENCES_FORMAT } from '../data/preferencesFormat';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';

export type SettingsStore = {
  preferences: Preferences;
  wording: Wording;
  /** Null until iOS has said. */
  notificationPermission: Permission | null;
  /** Also catches up with the phone's own language and clock. */
  load(): Promise<void>;
  change(changes: Partial<Preferences>): void;
  setChecksWhileLocked(isOn: boolean): Promise<void>;
  readNotificationPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  manageNotifications(): Promise<void>;
  openPhoneSettings(): Promise<void>;
};

export function createSettingsStore(
  { locale, locator, log, notifier, system }: Services,
  storage: Store<StorageStore>,
  translator: i18n,
): Store<SettingsStore> {
  function wordingFor({ language: chosen }: Preferences): Wording {
    const language = chosen === 'system' ? matchLanguage(locale.languageTags()) : chosen;
    return createWording(
      translator.getFixedT(language),
      language,
      locale.uses24HourClock(),
      locale.regionCode(),
    );
  }

  return createStore<SettingsStore>((set, get) => {
    function apply(preferences: Preferences): void {
      const shown = get().wording;
      const next = wordingFor(preferences);
      // A new wording redraws every screen, so an equal one is not taken.
      const isSame =
        next.language === shown.language && next.uses24HourClock === shown.uses24HourClock;
      locale.setNativeDirection(next.direction);
      set({ preferences, wording: isSame ? shown : next });
    }

    function setPermission(answer: Permission | undefined): void {
      if (answer && answer !== get().notificationPermission)
        set({ notificationPermission: answer });
    }

    return {
      preferences: DEFAULT_PREFERENCES,
      wording: wordingFor(DEFAULT_PREFERENCES),
      notificationPermission: null,

      async load() {
        apply((await storage.getState().read(PREFERENCES_FORMAT)) ?? get().preferences);
      },

      change(changes) {
        apply({ ...get().preferences, ...changes });
        void storage.getState().write(PREFERENCES_FORMAT, get().preferences);
      },

      async setChecksWhileLocked(isOn) {
        if (isOn)
          await attempt(log, 'ask for location', () => locator.requestPermission(), Infinity);
        get().change({ checksWhileLocked: isOn });
      },

      async readNotificationPermission() {
        const read = () => notifier.permission();
        setPermission((await attempt(log, 'read notification permission', read)).value);
      },

      async requestNotificationPermission() {
        const ask = () => notifier.requestPermission();
        // The driver may take any time over the prompt.
        setPermission((await attempt(log, 'ask for notifications', ask, Infinity)).value);
      },

      // iOS lists an app's notifications in Settings only after the app has asked once.
      manageNotifications: () =>
        get().notificationPermission === 'undetermined'
          ? get().requestNotificationPermission()
          : get().openPhoneSettings(),

      async openPhoneSettings() {
        await attempt(log, 'open Settings', () => system.openSettings());
      },
    };
  });
}

export const [SettingsProvider, useSettings] = storeContext<SettingsStore>('Settings');

export function usePreferences(): Preferences {
  return useSettings((settings) => settings.preferences);
}
