import { router } from 'expo-router';

import { useWording } from '@/core/i18n/wording';
import type { IconName } from '@/shared/components';

import { usePlaceList, usePlaces } from '../application/hooks';
import { isTripEnd, type PickRequest } from '../application/pickRequest';
import type { Search } from '../application/useSearch';
import { ofKind, recentSpots } from '../domain/placeList';
import { recognise, type Spot } from '../domain/spot';
import { KIND_ICONS } from './SpotRow';

export type PickerItem =
  | { type: 'heading'; label: string }
  | { type: 'action'; label: string; icon: IconName; onPress(): void }
  | { type: 'spot'; spot: Spot };

export function openPinFromPicker(): void {
  router.navigate('/pin?over=picker');
}

const spotItem = (spot: Spot): PickerItem => ({ type: 'spot', spot });

function section(label: string, spots: Spot[]): PickerItem[] {
  return spots.length > 0 ? [{ type: 'heading', label }, ...spots.map(spotItem)] : [];
}

/** The picker's rows. Saved places are offered as a trip's ends, but not for saving again. */
export function usePickerItems(request: PickRequest, search: Search): PickerItem[] {
  const { purpose, onPick, onPickCurrentLocation } = request;
  const { t } = useWording();
  const { errand, save } = usePlaces();
  const places = usePlaceList();

  if (search.status !== 'blank') {
    const spots = isTripEnd(purpose)
      ? search.spots.map((spot) => recognise(spot, places))
      : search.spots;
    return [...new Set(spots)].map(spotItem);
  }

  /** Tapping an unset one sets it, and then uses it for the trip. */
  function homeOrWork(kind: 'home' | 'work'): PickerItem {
    const [place] = ofKind(places, kind);
    if (place) return spotItem(place);
    const setFirst: PickRequest = { purpose: kind, onPick: (spot) => onPick(save(spot, kind)) };
    return {
      type: 'action',
      label: t(`picker.title.${kind}`),
      icon: KIND_ICONS[kind],
      onPress: () => errand.setState({ request: setFirst }),
    };
  }

  const dropPin: PickerItem = {
    type: 'action',
    label: t('picker.dropPin'),
    icon: 'pin',
    onPress: openPinFromPicker,
  };
  const currentLocation: PickerItem = {
    type: 'action',
    label: t('picker.currentLocation'),
    icon: 'navigate',
    onPress() {
      router.back();
      onPickCurrentLocation?.();
    },
  };

  const recents = recentSpots(places);
  if (!isTripEnd(purpose)) {
    return [
      dropPin,
      ...section(
        t('picker.recent'),
        recents.filter((spot) => spot.kind === 'recent'),
      ),
    ];
  }
  return [
    ...(onPickCurrentLocation ? [currentLocation] : []),
    dropPin,
    homeOrWork('home'),
    homeOrWork('work'),
    ...section(t('picker.favourites'), ofKind(places, 'favourite')),
    ...section(t('picker.recent'), recents),
  ];
}
