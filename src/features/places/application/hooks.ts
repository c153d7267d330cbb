import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { requiredContext } from '@/core/requiredContext';
import { useServices } from '@/core/services';

import { openingFrame } from '../domain/openingFrame';
import { isSavedKind, type Spot } from '../domain/spot';
import type { Places } from './createPlaces';
import type { PickRequest } from './pickRequest';

export const [PlacesProvider, usePlaces] = requiredContext<Places>('Places');

export function usePlaceList() {
  return useStore(usePlaces().list, (state) => state.value);
}

export function usePickRequest() {
  return useStore(usePlaces().errand, (errand) => errand.request);
}

export function useDriverPoint() {
  return useStore(usePlaces().whereabouts, (fix) => fix.point);
}

export function useOpeningFrame() {
  const { locale } = useServices();
  const driver = useDriverPoint();
  return useMemo(() => openingFrame(driver, locale.regionCode()), [driver, locale]);
}

/** The ways into the picker, the pin map and the editor. */
export function usePlaceScreens() {
  const { errand, save } = usePlaces();

  function pick(request: PickRequest, screen: '/picker' | '/pin' = '/picker') {
    errand.setState({ request });
    router.navigate(screen);
  }

  function edit(spot: Spot) {
    errand.setState({ editing: spot });
    router.navigate('/place');
  }

  function add() {
    pick({
      purpose: 'add',
      onPick(spot) {
        // The pin map can save a place by itself.
        if (!isSavedKind(spot.kind)) edit(spot);
      },
    });
  }

  function set(kind: 'home' | 'work') {
    pick({ purpose: kind, onPick: (spot) => save(spot, kind) });
  }

  return { pick, edit, add, set };
}
