import { createStore } from 'zustand';

import type { Services } from '@/core/services';
import type { MapPlace } from '@/core/services/routeService';
import type { StorageStore } from '@/core/storage/storageStore';
import { storeContext, type Store } from '@/core/store';

import { PLACES_FORMAT } from '../data/placesFormat';
import {
  lastTripTo,
  savedInOrder,
  withoutRecents,
  withoutSaved,
  withRecent,
  withSaved,
} from '../domain/placeList';
import {
  savedTwin,
  withAddress,
  type LastTrip,
  type Place,
  type SavedKind,
  type Spot,
} from '../domain/spot';

export type PlacesStore = {
  list: Place[];
  load(): Promise<void>;
  /** Updates the spot if it is already saved. A second Home or Work replaces the first. */
  saveAs(spot: Spot, kind: SavedKind): Place;
  recordTripTo(spot: Spot, lastTrip: LastTrip): void;
  fillAddress(found: MapPlace): void;
  remove(spot: Spot): void;
  clearRecents(): void;
};

export function createPlacesStore(
  { clock, newId }: Services,
  storage: Store<StorageStore>,
): Store<PlacesStore> {
  const newRecord = () => ({ id: newId(), createdAt: clock.now(), lastUsedAt: clock.now() });

  return createStore<PlacesStore>((set, get) => {
    function update(list: Place[]): void {
      set({ list });
      void storage.getState().write(PLACES_FORMAT, list);
    }

    return {
      list: [],

      async load() {
        const list = await storage.getState().read(PLACES_FORMAT);
        if (list) set({ list });
      },

      saveAs(spot, kind) {
        const stored = savedInOrder(get().list).find((place) => place.id === spot.id);
        const twin = savedTwin(spot, get().list);
        if (!stored && twin?.kind === 'favourite' && kind === 'favourite') return twin;

        const { id, createdAt, lastUsedAt } = stored ?? newRecord();
        const lastTrip = lastTripTo(stored ?? spot, get().list);
        const place: Place = { ...spot, kind, id, createdAt, lastUsedAt, lastTrip };
        update(withSaved(get().list, place));
        return place;
      },

      recordTripTo(spot, lastTrip) {
        const places = get().list.map((place) =>
          place.id === spot.id ? { ...place, lastTrip, lastUsedAt: clock.now() } : place,
        );
        update(
          withRecent(places, { ...spot, kind: 'recent', icon: null, lastTrip, ...newRecord() }),
        );
      },

      fillAddress: (found) => update(get().list.map((place) => withAddress(place, found))),
      remove: (spot) => update(withoutSaved(get().list, spot)),
      clearRecents: () => update(withoutRecents(get().list)),
    };
  });
}

export const [PlacesProvider, usePlaces] = storeContext<PlacesStore>('Places');

export function usePlaceList(): Place[] {
  return usePlaces((places) => places.list);
}
