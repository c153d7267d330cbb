import { isSamePlace } from '@/core/geo';

import { shortenName } from './name';
import {
  isHomeOrWork,
  isSameDoor,
  recognise,
  SAVED_KINDS,
  type LastTrip,
  type Place,
  type Spot,
} from './spot';

const MAX_RECENTS = 20;

export function ofKind(places: Place[], kind: Place['kind']): Place[] {
  return places.filter((place) => place.kind === kind);
}

/** Home, Work, then the favourites in the order that they were added. */
export function savedInOrder(places: Place[]): Place[] {
  return SAVED_KINDS.flatMap((kind) => ofKind(places, kind));
}

/** Newest first, with saved places under their own names, once each. */
export function recentSpots(places: Place[]): Spot[] {
  return [...new Set(ofKind(places, 'recent').map((recent) => recognise(recent, places)))];
}

/** A search result or a pin has the last trip of the place or the recent that is there. */
export function lastTripTo(spot: Spot, places: Place[]): LastTrip | undefined {
  const recent = ofKind(places, 'recent').find((place) => isSameDoor(place, spot));
  return recognise(spot, places).lastTrip ?? recent?.lastTrip;
}

/** The Home or Work that saving this spot would replace. */
export function displacedBy(
  { id, kind }: Pick<Spot, 'id' | 'kind'>,
  places: Place[],
): Place | undefined {
  return places.find((place) => isHomeOrWork(kind) && place.kind === kind && place.id !== id);
}

export function withSaved(places: Place[], saved: Place): Place[] {
  const displaced = displacedBy(saved, places);
  const kept = places.filter((place) => place !== displaced);
  if (!kept.some((place) => place.id === saved.id)) return [...kept, saved];

  return kept.map((place) => {
    if (place.id === saved.id) return saved;
    if (!isRecentOf(saved, place, places)) return place;
    const { id, kind, icon, createdAt, lastUsedAt } = place;
    return { ...saved, id, kind, icon, createdAt, lastUsedAt };
  });
}

/** The place's recent stays, without a name that the driver gave it. */
export function withoutSaved(places: Place[], saved: Spot): Place[] {
  return places
    .filter((place) => place.id !== saved.id)
    .map((place) =>
      isRecentOf(saved, place, places) && !place.hasMapName
        ? { ...place, name: shortenName(place.address), hasMapName: true }
        : place,
    );
}

function isRecentOf(saved: Spot, place: Place, places: Place[]): boolean {
  return place.kind === 'recent' && recognise(place, places).id === saved.id;
}

export function withRecent(places: Place[], recent: Place): Place[] {
  const older = ofKind(places, 'recent').filter((place) => !isSamePlace(place, recent));
  return [...withoutRecents(places), ...[recent, ...older].slice(0, MAX_RECENTS)];
}

export function withoutRecents(places: Place[]): Place[] {
  return places.filter((place) => place.kind !== 'recent');
}
