import { isSamePlace } from '@/core/geo';

import { isHomeOrWork, recognise, SAVED_KINDS, type Place, type Spot } from './spot';

const MAX_RECENTS = 20;

export function ofKind(places: Place[], kind: Place['kind']): Place[] {
  return places.filter((place) => place.kind === kind);
}

/** Home, Work, then the favourites in the order that they were added. */
export function savedInOrder(places: Place[]): Place[] {
  return SAVED_KINDS.flatMap((kind) => ofKind(places, kind));
}

/** Newest first, with Home and Work under their own names, once each. */
export function recentSpots(places: Place[]): Spot[] {
  return [...new Set(ofKind(places, 'recent').map((recent) => recognise(recent, places)))];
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
  const isEdit = kept.some((place) => place.id === saved.id);
  return isEdit ? kept.map((place) => (place.id === saved.id ? saved : place)) : [...kept, saved];
}

export function withRecent(places: Place[], recent: Place): Place[] {
  const older = ofKind(places, 'recent').filter((place) => !isSamePlace(place, recent));
  return [...withoutRecents(places), ...[recent, ...older].slice(0, MAX_RECENTS)];
}

export function withoutRecents(places: Place[]): Place[] {
  return places.filter((place) => place.kind !== 'recent');
}
