import { router } from 'expo-router';
import { useCallback } from 'react';

import { usePlanner } from './plannerStore';

/** Returns a function that brings the countdown to the front, from any screen. */
export function useShowCountdown(): () => void {
  const showCountdown = usePlanner((planner) => planner.showCountdown);
  return useCallback(() => {
    showCountdown();
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [showCountdown]);
}
