import { router } from 'expo-router';

import { useWording } from '@/core/i18n/wording';
import type { IconName } from '@/shared/components';

import { isTripEnd, openPinMap, type PickParams } from '../application/placeRoutes';
import { usePlaceList } from '../application/placesStore';
import type { Search } from '../application/useSearch';
import { ofKind, recentSpots } from '../domain/placeList';
import { recognise, type Spot } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';

export type PickerItem =
  | { type: 'heading'; label: string }
  | { type: 'action'; label: string; icon: IconName; onPress(): void }
  | { type: 'spot'; spot: Spot };

export function openPinFromPicker(params: PickParams): void {
  openPinMap({ ...params, over: 'picker' });
}

const spotItem = (spot: Spot): PickerItem => ({ type: 'spot', spot });

function section(label: string, spots: Spot[]): PickerItem[] {
  return spots.length > 0 ? [{ type: 'heading', label }, ...spots.map(spotItem)] : [];
}

/** The picker's rows. Saved places are offered as a trip's ends, but not for saving again. */
export function usePickerItems(
  params: PickParams,
  search: Search,
  onPickCurrentLocation: () => void,
): PickerItem[] {
  const { target } = params;
  const { t } = useWording();
  const places = usePlaceList();

  if (search.status !== 'blank') {
    const spots = isTripEnd(target)
      ? search.spots.map((spot) => recognise(spot, places))
      : search.spots;
    return [...new Set(spots)].map(spotItem);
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

  const dropPin: PickerItem = {
    type: 'action',
    label: t('picker.dropPin'),
    icon: 'pin',
    onPress: () => openPinFromPicker(params),
  };
  const currentLocation: PickerItem = {
    type: 'action',
    label: t('picker.currentLocation'),
    icon: 'navigate',
    onPress() {
      router.back();
      onPickCurrentLocation();
    },
  };

  const recents = recentSpots(places);
  if (!isTripEnd(target)) {
    return [
      dropPin,
      ...section(
        t('picker.recent'),
        recents.filter((spot) => spot.kind === 'recent'),
      ),
    ];
  }
  return [
    ...(target === 'origin' ? [currentLocation] : []),
    dropPin,
    homeOrWork('home'),
    homeOrWork('work'),
    ...section(t('picker.favourites'), ofKind(places, 'favourite')),
    ...section(t('picker.recent'), recents),
  ];
}
