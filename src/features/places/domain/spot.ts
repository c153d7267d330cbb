import { isSamePlace, metresBetween, type Point } from '@/core/geo';
import type { MapPlace } from '@/core/services/routeService';
import type { TimeOfDay } from '@/core/time';

import { shortenName } from './name';

export const SAVED_KINDS = ['home', 'work', 'favourite'] as const;
export const PLACE_KINDS = [...SAVED_KINDS, 'recent'] as const;
export const SPOT_KINDS = [...PLACE_KINDS, 'found'] as const;

// Near enough to be one front door. Two shops in a street can both be favourites.
const SAME_DOOR_M = 10;

export type SavedKind = (typeof SAVED_KINDS)[number];
export type SpotKind = (typeof SPOT_KINDS)[number];

/** What the driver chose the last time that they went there. A null buffer was the default. */
export type LastTrip = { time: TimeOfDay; bufferMin: number | null };

/** Anywhere that a driver can pick: a stored place, or one just found by search or pin. */
export type Spot = MapPlace & {
  id: string | null;
  kind: SpotKind;
  icon: string | null;
  /** The name is the map's and not the driver's, so it changes with the location. */
  hasMapName?: boolean;
  /** A pin whose address has not been looked up yet. Its name can be empty until then. */
  needsAddress?: boolean;
  lastTrip?: LastTrip;
};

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
  return {
    id: null,
    kind: 'found',
    icon: null,
    name: label,
    address,
    lat,
    lon,
    timeZone,
    hasMapName: true,
  };
}

export function pinSpot({ lat, lon }: Point): Spot {
  return {
    ...foundSpot({ lat, lon, name: '', address: '', timeZone: null }),
    name: '',
    needsAddress: true,
  };
}

/** Fills in a pin from what the map found there. Any other spot is returned as it is. */
export function withAddress<Pin extends Spot>(spot: Pin, found: MapPlace): Pin {
  if (!spot.needsAddress || spot.lat !== found.lat || spot.lon !== found.lon) return spot;
  const name = spot.name || shortenName(found.name) || shortenName(found.address);
  return { ...spot, name, address: found.address, timeZone: found.timeZone, needsAddress: false };
}

/** The saved place that this spot would be a second copy of. */
export function savedTwin(spot: Spot, places: Place[]): Place | undefined {
  return places.find((place) => isSavedKind(place.kind) && isSameDoor(place, spot));
}

export function isSameDoor(a: Spot, b: Spot): boolean {
  return metresBetween(a, b) <= SAME_DOOR_M || (a.name === b.name && isSamePlace(a, b));
}

/** A recent or a search result at a saved place is that place. Of two, it is the nearer. */
export function recognise(spot: Spot, places: Place[]): Spot {
  if (isSavedKind(spot.kind)) return spot;
  const [nearest] = places
    .filter((place) => isSavedKind(place.kind))
    .filter((place) =>
      isHomeOrWork(place.kind) ? isSamePlace(place, spot) : isSameDoor(place, spot),
    )
    .sort((a, b) => metresBetween(a, spot) - metresBetween(b, spot));
  return nearest ?? spot;
}

/** A spot picked earlier, after any edits: "Home" must never mean where Home used to be. */
export function latestVersion(spot: Spot, places: Place[]): Spot {
  if (!isSavedKind(spot.kind)) return recognise(spot, places);
  const stored = places.find((place) =>
    isHomeOrWork(spot.kind) ? place.kind === spot.kind : place.id === spot.id,
  );
  return stored ?? recognise({ ...spot, id: null, kind: 'found', icon: null }, places);
}
