import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { requiredContext } from '@/core/requiredContext';

import type { Trip } from '../domain/trip';
import { isRunning } from '../domain/tripState';
import type { Trips } from './createTrips';

export const [TripsProvider, useTrips] = requiredContext<Trips>('Trips');

export function useRunningTrip(): Trip | null {
  return useStore(useTrips().countdown.trip, ({ value }) =>
    value && isRunning(value) ? value : null,
  );
}

/** Returns a function that brings the countdown to the front, from any screen. */
export function useShowCountdown(): () => void {
  const { isPlanningAnother } = useTrips();
  return useCallback(() => {
    isPlanningAnother.setState(false);
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [isPlanningAnother]);
}
