import { createStore } from 'zustand';

import type { Services } from '@/core/services';

import { createSavedPlaceList } from '../data/savedPlaceList';
import { savedInOrder, withoutRecents, withRecent, withSaved } from '../domain/placeList';
import type { Place, SavedKind, Spot } from '../domain/spot';
import type { PickRequest } from './pickRequest';
import { createWhereabouts } from './whereabouts';

/** What the picker and the editor were opened for. Neither fits in a route's parameters. */
type Errand = { request: PickRequest | null; editing: Spot | null };

export function createPlaces(services: Services) {
  const { clock, newId, storage } = services;
  const list = createSavedPlaceList(storage);

  /** Updates the spot if it is already saved. A second Home or Work replaces the first. */
  function save(spot: Spot, kind: SavedKind): Place {
    const now = clock.now();
    const stored = savedInOrder(list.get()).find((place) => place.id === spot.id);
    const { id, createdAt, lastUsedAt } = stored ?? {
      id: newId(),
      createdAt: now,
      lastUsedAt: now,
    };
    const place: Place = { ...spot, kind, id, createdAt, lastUsedAt };
    void list.save(withSaved(list.get(), place));
    return place;
  }

  function recordTripTo(spot: Spot): void {
    const now = clock.now();
    const places = list
      .get()
      .map((place) => (place.id === spot.id ? { ...place, lastUsedAt: now } : place));
    const recent: Place = {
      ...spot,
      kind: 'recent',
      icon: null,
      id: newId(),
      createdAt: now,
      lastUsedAt: now,
    };
    void list.save(withRecent(places, recent));
  }

  function remove(spot: Spot): void {
    void list.save(list.get().filter((place) => place.id !== spot.id));
  }

  function clearRecents(): void {
    void list.save(withoutRecents(list.get()));
  }

  return {
    list,
    save,
    recordTripTo,
    remove,
    clearRecents,
    whereabouts: createWhereabouts(services),
    errand: createStore<Errand>(() => ({ request: null, editing: null })),
  };
}

export type Places = ReturnType<typeof createPlaces>;
