import type { Services } from '@/core/services';
import type { StorageStore } from '@/core/storage/storageStore';
import type { Store } from '@/core/store';
import type { PlacesStore } from '@/features/places/application/placesStore';
import type { SettingsStore } from '@/features/settings/application/settingsStore';
import type { Traffic } from '@/features/traffic/application/traffic';

export type Dependencies = {
  services: Services;
  storage: Store<StorageStore>;
  settings: Store<SettingsStore>;
  places: Store<PlacesStore>;
  traffic: Traffic;
};
