import { router } from 'expo-router';

import { useWording } from '@/core/i18n/wording';
import { hasAllWords } from '@/core/text';
import type { IconName } from '@/shared/components';

import { isTripEnd, openPinMap, type PickParams } from '../application/placeRoutes';
import { usePlaceList } from '../application/placesStore';
import { spotLabel } from '../application/spotLabel';
import type { Search } from '../application/useSearch';
import { ofKind, recentSpots, savedInOrder } from '../domain/placeList';
import { isSameDoor, recognise, type Spot } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';

export type PickerItem =
  | { type: 'heading'; label: string }
  | { type: 'currentLocation' }
  | { type: 'action'; label: string; icon: IconName; onPress(): void }
  | { type: 'spot'; spot: Spot };

export function openPinFromPicker(params: PickParams): void {
  openPinMap({ ...params, over: 'picker' });
}

const spotItem = (spot: Spot): PickerItem => ({ type: 'spot', spot });

function section(label: string, spots: Spot[]): PickerItem[] {
  return spots.length > 0 ? [{ type: 'heading', label }, ...spots.map(spotItem)] : [];
}

/** The picker's rows, with each place once. Saved places are offered only as a trip's ends. */
export function usePickerItems(params: PickParams, search: Search): PickerItem[] {
  const { target } = params;
  const { t } = useWording();
  const places = usePlaceList();
  const saved = isTripEnd(target) ? savedInOrder(places) : [];
  const recents = recentSpots(places).filter((spot) => spot.kind === 'recent');

  if (search.status !== 'blank') {
    const known = [...saved, ...recents].filter(
      (spot) => search.query && hasAllWords(`${spotLabel(spot, t)} ${spot.address}`, search.query),
    );
    const found = search.spots
      .filter((spot) => !known.some((other) => isSameDoor(spot, other)))
      .map((spot) => recognise(spot, saved));
    return [...new Set([...known, ...found])].map(spotItem);
  }

  /** Tapping an unset one sets it, and then uses it for the trip. */
  function homeOrWork(kind: 'home' | 'work'): PickerItem {
    const [place] = ofKind(places, kind);
    if (place) return spotItem(place);
    return {
      type: 'action',
      label: t(`picker.title.${kind}`),
      icon: KIND_ICONS[kind],
      onPress: () => router.setParams({ target: kind, andUseAs: target }),
    };
  }

  return [
    ...(target === 'destination' ? [] : [{ type: 'currentLocation' } as const]),
    {
      type: 'action',
      label: t('picker.dropPin'),
      icon: 'pin',
      onPress: () => openPinFromPicker(params),
    },
    ...(isTripEnd(target) ? [homeOrWork('home'), homeOrWork('work')] : []),
    ...section(t('picker.favourites'), ofKind(saved, 'favourite')),
    ...section(t('picker.recent'), recents),
  ];
}
