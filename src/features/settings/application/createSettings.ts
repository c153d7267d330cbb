import { createStore } from 'zustand';

import { createI18n } from '@/core/i18n/createI18n';
import { matchLanguage } from '@/core/i18n/languages';
import { createWording, type Wording } from '@/core/i18n/wording';
import type { Services } from '@/core/services';

import { createSavedPreferences } from '../data/savedPreferences';
import type { Preferences } from '../domain/preferences';
import { createAlertPermission } from './alertPermission';

export function createSettings(services: Services) {
  const { locale, storage } = services;
  const preferences = createSavedPreferences(storage);
  const i18n = createI18n();
  const wording = createStore<Wording>(currentWording);

  function currentWording(): Wording {
    const chosen = preferences.get().language;
    const language = chosen === 'system' ? matchLanguage(locale.languageTags()) : chosen;
    return createWording(i18n.getFixedT(language), language, locale.uses24HourClock());
  }

  /** Follows the chosen language, and the phone's own language and clock. */
  function refreshWording(): void {
    const shown = wording.getState();
    const next = currentWording();
    locale.setNativeDirection(next.direction);
    if (next.language !== shown.language || next.uses24HourClock !== shown.uses24HourClock) {
      wording.setState(next);
    }
  }

  function change(changes: Partial<Preferences>): void {
    void preferences.save({ ...preferences.get(), ...changes });
  }

  preferences.subscribe(refreshWording);

  return {
    preferences,
    change,
    i18n,
    wording,
    refreshWording,
    alertPermission: createAlertPermission(services),
  };
}

export type Settings = ReturnType<typeof createSettings>;
