import { isSamePlace } from '@/core/geo';
import type { MapPlace } from '@/core/services/routeService';

import { shortenName } from './name';

export const SAVED_KINDS = ['home', 'work', 'favourite'] as const;
export const PLACE_KINDS = [...SAVED_KINDS, 'recent'] as const;
export const SPOT_KINDS = [...PLACE_KINDS, 'found'] as const;

export type SavedKind = (typeof SAVED_KINDS)[number];
export type SpotKind = (typeof SPOT_KINDS)[number];

/** Anywhere that a driver can pick: a stored place, or one just found by search or pin. */
export type Spot = MapPlace & { id: string | null; kind: SpotKind; icon: string | null };

export type Place = Spot & {
  id: string;
  kind: (typeof PLACE_KINDS)[number];
  createdAt: Date;
  lastUsedAt: Date;
};

export function isHomeOrWork(kind: string): kind is 'home' | 'work' {
  return kind === 'home' || kind === 'work';
}

export function isSavedKind(kind: SpotKind): kind is SavedKind {
  return isHomeOrWork(kind) || kind === 'favourite';
}

export function foundSpot({ name, address, lat, lon, timeZone }: MapPlace): Spot {
  const label = shortenName(name) || shortenName(address) || `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  return { id: null, kind: 'found', icon: null, name: label, address, lat, lon, timeZone };
}

/** A recent or a search result at Home or Work is Home or Work. */
export function recognise(spot: Spot, places: Place[]): Spot {
  if (isSavedKind(spot.kind)) return spot;
  return places.find((place) => isHomeOrWork(place.kind) && isSamePlace(place, spot)) ?? spot;
}

/** A spot picked earlier, after any edits: "Home" must never mean where Home used to be. */
export function latestVersion(spot: Spot, places: Place[]): Spot {
  if (!isSavedKind(spot.kind)) return recognise(spot, places);
  const stored = places.find((place) =>
    isHomeOrWork(spot.kind) ? place.kind === spot.kind : place.id === spot.id,
  );
  return stored ?? recognise(foundSpot(spot), places);
}
