import { useStore } from 'zustand';

import { requiredContext } from '@/core/requiredContext';

import type { Settings } from './createSettings';

export const [SettingsProvider, useSettings] = requiredContext<Settings>('Settings');

export function usePreferences() {
  return useStore(useSettings().preferences, (state) => state.value);
}

export function useAlertPermission() {
  return useStore(useSettings().alertPermission);
}
