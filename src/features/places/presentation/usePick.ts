import { router } from 'expo-router';

import {
  isTripEnd,
  openEditor,
  spotParam,
  type PickParams,
  type TripEnd,
} from '../application/placeRoutes';
import { usePlaceList } from '../application/placesStore';
import { isHomeOrWork, isSavedKind, savedTwin, type Spot } from '../domain/spot';
import { useSaveAskingFirst } from './useSaveAskingFirst';

/** The places feature knows nothing of trips, so the route hands this in. */
export type OnPickTripEnd = (end: TripEnd, spot: Spot) => void;

/** What choosing a spot does, in the picker and on the pin map. The caller renders `dialog`. */
export function usePick({ target, andUseAs, over }: PickParams, onPickTripEnd: OnPickTripEnd) {
  const places = usePlaceList();
  const { save, dialog } = useSaveAskingFirst(finish);

  function finish(spot: Spot): void {
    router.dismiss(over === 'picker' ? 2 : 1);
    const tripEnd = isTripEnd(target) ? target : andUseAs;
    if (tripEnd) onPickTripEnd(tripEnd, spot);
    if (target === 'move') openEditor({ spot: spotParam(spot) });
    if (target === 'add') add(spot);
  }

  function add(spot: Spot): void {
    const twin = savedTwin(spot, places);
    if (twin) openEditor({ id: twin.id });
    // The pin map can save a place by itself.
    else if (!isSavedKind(spot.kind)) openEditor({ spot: spotParam(spot) });
  }

  const pick = (spot: Spot) => (isHomeOrWork(target) ? save(spot, target) : finish(spot));

  return { pick, saveAndPick: save, dialog };
}
